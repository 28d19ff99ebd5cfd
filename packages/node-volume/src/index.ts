export { assertNotAborted, getSystemErrorCode, toPortsideError } from './errors';
export { createNodeVolume, type NodeVolumeOptions } from './node-volume';
export {
  openReader,
  openTextReader,
  type ByteReader,
  type ByteSource,
} from './streams/byte-reader';
export { createDigester } from './streams/digester';
export { loadWorkerCode, runStreamTask } from './workers/worker-pool';
export { writeStream } from './write-stream';
