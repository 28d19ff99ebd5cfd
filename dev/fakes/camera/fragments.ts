import { readFileSync } from 'node:fs';
import type { LensType } from '@portside/core';
import { getClipPath } from './clip-path.cjs';

/** The offset of a box's size field, which precedes its type. */
function findBoxOffset(bytes: Buffer, boxType: string): number {
  return bytes.indexOf(boxType) - 4;
}

/** Splits a lens's one-second clip into parts from which a movie of any length can be written. */
export function loadMovieParts(lensType: LensType) {
  const clip = readFileSync(getClipPath(lensType));
  const header = clip.subarray(0, findBoxOffset(clip, 'moof'));
  const template = clip.subarray(header.length);
  const timescale = header.readUInt32BE(findBoxOffset(header, 'mdhd') + 20);
  const dataOffset = findBoxOffset(template, 'mdat');

  /** The second of video at `index`, with its `mdat` padded so that the fragment has `byteSize`. */
  function createFragment(index: number, byteSize: number): Buffer {
    const fragment = Buffer.concat([template], byteSize);
    fragment.writeUInt32BE(index + 1, findBoxOffset(template, 'mfhd') + 12);
    fragment.writeBigUInt64BE(BigInt(index * timescale), findBoxOffset(template, 'tfdt') + 12);
    fragment.writeUInt32BE(byteSize - dataOffset, dataOffset);
    return fragment;
  }

  return { header, createFragment };
}
