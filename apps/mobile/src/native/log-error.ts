/** React Native forwards `console.error` to the device's local log, in release builds too. */
export function logError(error: unknown): void {
  console.error(error);
}
