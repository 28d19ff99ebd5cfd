export const CHUNK_BYTES = 1_048_576;
const WASM_PAGE_BYTES = 65_536;

declare const WebAssembly: {
  Memory: new (limits: { initial: number; maximum: number; shared: true }) => {
    buffer: SharedArrayBuffer;
  };
};

const idleBuffers: Uint8Array[] = [];

/** Returns a page-aligned buffer, as `O_DIRECT` requires. Only WebAssembly memory is aligned. */
export function acquireBuffer(): Uint8Array {
  const pageCount = CHUNK_BYTES / WASM_PAGE_BYTES;
  return (
    idleBuffers.pop() ??
    new Uint8Array(
      new WebAssembly.Memory({ initial: pageCount, maximum: pageCount, shared: true }).buffer,
    )
  );
}

export function releaseBuffer(buffer: Uint8Array): void {
  idleBuffers.push(buffer);
}
