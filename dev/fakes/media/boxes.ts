import { readSync } from 'node:fs';

/** One box of an MP4 or QuickTime file. `start` and `end` are the offsets of its payload. */
export interface Box {
  type: string;
  start: number;
  end: number;
}

export type BoxReader = ReturnType<typeof createBoxReader>;

export function createBoxReader(descriptor: number) {
  /** Bytes past the end of the file are zero. */
  function readBytes(offset: number, byteCount: number): Buffer {
    const bytes = Buffer.alloc(byteCount);
    readSync(descriptor, bytes, 0, byteCount, offset);
    return bytes;
  }

  /** The last child ends after `parent` when the file is truncated. */
  function listChildren(parent: Pick<Box, 'start' | 'end'>): Box[] {
    const boxes: Box[] = [];
    for (let offset = parent.start; offset + 8 <= parent.end;) {
      const header = readBytes(offset, 16);
      const size = header.readUInt32BE(0);
      const start = offset + (size === 1 ? 16 : 8);
      const extendedSize = size === 1 ? Number(header.readBigUInt64BE(8)) : size;
      const end = size === 0 ? parent.end : offset + extendedSize;
      if (end < start) break;
      boxes.push({ type: header.toString('latin1', 4, 8), start, end });
      offset = end;
    }
    return boxes;
  }

  function findBox(parent: Box | undefined, ...types: string[]): Box | undefined {
    return types.reduce(
      (box, type) => box && listChildren(box).find((child) => child.type === type),
      parent,
    );
  }

  const readPayload = (box: Box) => readBytes(box.start, box.end - box.start);

  return { readBytes, readPayload, listChildren, findBox };
}
