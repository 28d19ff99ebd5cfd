export function printResult(result: unknown): void {
  process.stdout.write(`${JSON.stringify(result)}\n`);
}

/** Prints one line to standard error. */
export function printDiagnostic(level: 'error' | 'warning', reason: unknown): void {
  const message = reason instanceof Error ? reason.message : String(reason);
  process.stderr.write(`${level}: ${message.replace(/\s*\n\s*/g, ' ')}\n`);
}
