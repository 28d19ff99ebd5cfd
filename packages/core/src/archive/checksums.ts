import type { DriveVolume } from '../devices/drive-volume';
import { CHECKSUMS_PATH } from './layout';
import type { Manifest } from './manifest';
import { writeIndexFile } from './volume-files';

const CHUNK_LENGTH = 500_000;

function* formatChunks(manifest: Manifest): Generator<string> {
  let chunk = '';
  for (const group of manifest.listGroups()) {
    for (const { sha256, path } of group.files) chunk += `${sha256}  ${path}\n`;
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield chunk;
}

/** Writes every file of `manifest` in the format that `shasum -a 256 -c` reads. */
export function writeChecksums(volume: DriveVolume, manifest: Manifest): Promise<void> {
  return writeIndexFile(volume, CHECKSUMS_PATH, formatChunks(manifest));
}
