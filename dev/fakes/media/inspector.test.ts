import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createTestPhone } from '../test-phone';

function encodeIntegers(...values: number[]): Buffer {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => bytes.writeUInt32BE(value, 4 * index));
  return bytes;
}

function encodeBox(type: string, ...children: Buffer[]): Buffer {
  const payload = Buffer.concat(children);
  return Buffer.concat([encodeIntegers(8 + payload.length), Buffer.from(type), payload]);
}

function createInspector(filename: string, bytes: Buffer) {
  const { services, directories } = createTestPhone({ [filename]: bytes });
  const fileUri = pathToFileURL(join(directories.libraryDirectory, filename)).href;
  return {
    getDuration: () => services.mediaInspector.getPlayableDuration(fileUri),
    createThumbnail: () =>
      services.mediaInspector.createThumbnail({ fileUri, cacheKey: 'a', maxPixelSize: 20 }),
  };
}

const MDAT = encodeBox('mdat', Buffer.alloc(100));
const MOVIE = Buffer.concat([
  MDAT,
  encodeBox('moov', encodeBox('mvhd', encodeIntegers(0, 0, 0, 600, 1500))),
]);

describe('fake media inspector', () => {
  it('reads the duration of a movie', async () => {
    expect(await createInspector('a.mov', MOVIE).getDuration()).toBe(2.5);
  });

  it('finds a truncated movie unplayable', async () => {
    expect(await createInspector('a.mov', MOVIE.subarray(0, -1)).getDuration()).toBeNull();
  });

  it('plays a fragmented movie up to its last complete fragment', async () => {
    const mdhd = encodeBox('mdhd', encodeIntegers(0, 0, 0, 600, 0));
    const moov = encodeBox('moov', encodeBox('trak', encodeBox('mdia', mdhd)));
    const tfhd = encodeBox('tfhd', encodeIntegers(0x8, 1, 20));
    const moof = encodeBox(
      'moof',
      encodeBox('traf', tfhd, encodeBox('trun', encodeIntegers(0, 30))),
    );
    const bytes = Buffer.concat([moov, moof, MDAT, moof, MDAT, moof, MDAT]).subarray(0, -1);
    expect(await createInspector('a.mov', bytes).getDuration()).toBe(2);
  });

  it('downsamples an image', async () => {
    const image = sharp({ create: { width: 80, height: 40, channels: 3, background: 'red' } });
    const { uri } = await createInspector('a.png', await image.png().toBuffer()).createThumbnail();
    expect(await sharp(fileURLToPath(uri)).metadata()).toMatchObject({ width: 20, height: 10 });
  });

  it('rejects a file that is no image', async () => {
    const thumbnail = createInspector('a.jpg', Buffer.from('text')).createThumbnail();
    await expect(thumbnail).rejects.toMatchObject({ code: 'sourceUnreadable' });
  });
});
