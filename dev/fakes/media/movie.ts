import { closeSync, fstatSync, openSync } from 'node:fs';
import { createBoxReader, type Box, type BoxReader } from './boxes';

/** Returns null when the file is not a playable MP4 or QuickTime movie. */
export function readPlayableDuration(filePath: string): number | null {
  const descriptor = openSync(filePath, 'r');
  try {
    const reader = createBoxReader(descriptor);
    const byteSize = fstatSync(descriptor).size;
    const boxes = reader.listChildren({ start: 0, end: byteSize });
    const completeBoxes = boxes.filter((box) => box.end <= byteSize);
    const moov = completeBoxes.find((box) => box.type === 'moov');
    if (!moov || !completeBoxes.some((box) => box.type === 'mdat')) return null;
    return (
      readFragmentDuration(reader, moov, completeBoxes) || readMovieDuration(reader, moov) || null
    );
  } finally {
    closeSync(descriptor);
  }
}

/** `mvhd` and `mdhd` begin with the same fields. */
function readTimeHeader(reader: BoxReader, box: Box) {
  const header = reader.readBytes(box.start, 32);
  return header[0] === 1
    ? { timescale: header.readUInt32BE(20), duration: Number(header.readBigUInt64BE(24)) }
    : { timescale: header.readUInt32BE(12), duration: header.readUInt32BE(16) };
}

function readMovieDuration(reader: BoxReader, moov: Box): number {
  const mvhd = reader.findBox(moov, 'mvhd');
  if (!mvhd) return 0;
  const { duration, timescale } = readTimeHeader(reader, mvhd);
  return timescale === 0 ? 0 : duration / timescale;
}

/** The first track's duration up to the last fragment whose data is complete; 0 with none. */
function readFragmentDuration(reader: BoxReader, moov: Box, boxes: Box[]): number {
  const mdhd = reader.findBox(moov, 'trak', 'mdia', 'mdhd');
  const fragments = boxes.filter(
    (box, index) => box.type === 'moof' && boxes[index + 1]?.type === 'mdat',
  );
  if (!mdhd || fragments.length === 0) return 0;
  const { duration, timescale } = readTimeHeader(reader, mdhd);
  return fragments.reduce((sum, moof) => sum + readRunTicks(reader, moof), duration) / timescale;
}

/** Sums the sample durations of a fragment's first track run (ISO/IEC 14496-12, 8.8.7–8.8.8). */
function readRunTicks(reader: BoxReader, moof: Box): number {
  const tfhdBox = reader.findBox(moof, 'traf', 'tfhd');
  const trunBox = reader.findBox(moof, 'traf', 'trun');
  if (!tfhdBox || !trunBox) return 0;
  const tfhd = reader.readBytes(tfhdBox.start, 24);
  const trun = reader.readPayload(trunBox);
  const countFlags = (payload: Buffer, ...flags: number[]) =>
    flags.filter((flag) => payload.readUInt32BE(0) & flag).length;

  const sampleCount = trun.readUInt32BE(4);
  if (!countFlags(trun, 0x100)) {
    const defaultOffset = 8 + 8 * countFlags(tfhd, 0x1) + 4 * countFlags(tfhd, 0x2);
    return countFlags(tfhd, 0x8) ? sampleCount * tfhd.readUInt32BE(defaultOffset) : 0;
  }
  const firstOffset = 8 + 4 * countFlags(trun, 0x1, 0x4);
  const sampleBytes = 4 * countFlags(trun, 0x100, 0x200, 0x400, 0x800);
  let ticks = 0;
  for (let index = 0; index < sampleCount; index += 1) {
    ticks += trun.readUInt32BE(firstOffset + index * sampleBytes);
  }
  return ticks;
}
