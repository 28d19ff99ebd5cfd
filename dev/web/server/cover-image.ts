import { closeSync, fstatSync, openSync } from 'node:fs';
import { createBoxReader } from '../../fakes/media/boxes';

/** Node has no video decoder, so a movie's cover image (`covr`) stands in for its first frame. */
export function readCoverImage(filePath: string): Buffer | null {
  const descriptor = openSync(filePath, 'r');
  try {
    const reader = createBoxReader(descriptor);
    const file = { type: '', start: 0, end: fstatSync(descriptor).size };
    const meta = reader.findBox(file, 'moov', 'udta', 'meta');
    // `meta` begins with a version and flags, and `data` with a type and a locale.
    const data = reader.findBox(meta && { ...meta, start: meta.start + 4 }, 'ilst', 'covr', 'data');
    return data && data.end <= file.end ? reader.readPayload(data).subarray(8) : null;
  } finally {
    closeSync(descriptor);
  }
}
