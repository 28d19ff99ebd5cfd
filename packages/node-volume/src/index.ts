export { openFileReader, openTextReader, type ByteReader, type OpenSource } from './byte-reader';
export { createDigester, type Digester } from './digester';
export { assertNotAborted, getSystemErrorCode, toPortsideError } from './errors';
export { createNodeVolume, type NodeVolumeOptions } from './node-volume';
export { streamBytes } from './stream-bytes';
export { writeStream } from './write-stream';
