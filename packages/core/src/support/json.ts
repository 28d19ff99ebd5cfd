/** Returns undefined for text that is not JSON. Ignores the byte order mark that editors add. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}
