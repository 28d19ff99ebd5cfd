export function compileWorker(): Promise<string>;
