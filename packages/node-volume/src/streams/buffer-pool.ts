const CHUNK_BYTES = 2 * 1_048_576;
const CHUNKS_PER_SLAB = 8;
const WASM_PAGE_BYTES = 65_536;

declare const WebAssembly: {
  Memory: new (limits: { initial: number; maximum: number }) => { buffer: ArrayBuffer };
};

const idleBuffers: Uint8Array[] = [];

/**
 * Returns a buffer that is page-aligned, as `O_DIRECT` requires. WebAssembly
 * memory is the only aligned allocation in Node.
 */
export function acquireBuffer(): Uint8Array {
  const idleBuffer = idleBuffers.pop();
  if (idleBuffer) return idleBuffer;
  const pageCount = (CHUNKS_PER_SLAB * CHUNK_BYTES) / WASM_PAGE_BYTES;
  const slab = new WebAssembly.Memory({ initial: pageCount, maximum: pageCount });
  for (let index = 0; index < CHUNKS_PER_SLAB; index += 1) {
    idleBuffers.push(new Uint8Array(slab.buffer, index * CHUNK_BYTES, CHUNK_BYTES));
  }
  return acquireBuffer();
}

export function releaseBuffer(buffer: Uint8Array): void {
  idleBuffers.push(buffer);
}
