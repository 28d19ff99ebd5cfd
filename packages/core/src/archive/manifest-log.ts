import { z } from 'zod';
import type { DriveVolume } from '../devices/drive-volume';
import { PortsideError } from '../model/errors';
import { parseJson } from '../support/json';
import { joinPath } from '../support/paths';
import { forEachSliced } from '../support/scheduling';
import { MANIFEST_DIRECTORY } from './layout';
import { Manifest } from './manifest';
import { manifestEntrySchema, type ManifestEntry } from './manifest-entry';
import { createFlushedDirectory, listFiles } from './volume-files';

const LOG_FILENAME = /^\d{1,12}\.jsonl$/;

/** A writer starts a new file at this length, so that reading one never blocks the UI for long. */
const ROTATION_LENGTH = 1_000_000;
const MAX_LOG_FILE_BYTES = 64_000_000;

const lineSchema = z.compile(manifestEntrySchema);

/** Undefined for a line that is torn, corrupted or invalid. */
function parseLine(line: string): ManifestEntry | undefined {
  return line === '' ? undefined : lineSchema.safeParse(parseJson(line)).data;
}

/** The append-only files of `.portside/manifest/`, for one connection. */
export class ManifestLog {
  private readonly volume: DriveVolume;
  /** For each file of this connection, the range of its entries' `writtenAt`. */
  private readonly writtenRanges = new Map<string, { min: number; max: number }>();
  private openFile: { path: string; length: number } | null = null;

  constructor(volume: DriveVolume) {
    this.volume = volume;
  }

  /** Skips every line that is torn, corrupted or invalid. */
  async load(): Promise<Manifest> {
    this.openFile = null;
    const manifest = new Manifest();
    for (const { path, byteSize } of await this.listLogFiles()) {
      if (byteSize > MAX_LOG_FILE_BYTES) {
        throw new PortsideError(
          'ioError',
          `${path} has ${byteSize} bytes, limit ${MAX_LOG_FILE_BYTES}`,
        );
      }
      await forEachSliced(await this.readLines(path), (line) => {
        const entry = parseLine(line);
        if (entry) manifest.apply(entry);
      });
    }
    return manifest;
  }

  /** Resolves when `entries` are flushed. Calls must not overlap. */
  async append(entries: readonly ManifestEntry[]): Promise<void> {
    const text = entries.map((entry) => `${JSON.stringify(entry)}\n`).join('');
    const file = this.openFile ?? { path: await this.allocatePath(), length: 0 };
    // A failed append may leave a torn line, so the file is reused only after a success.
    this.openFile = null;
    await this.volume.appendText(file.path, text);
    if (file.length === 0) await this.volume.flush(MANIFEST_DIRECTORY);
    this.extendWrittenRange(file.path, entries);
    const length = file.length + text.length;
    if (length < ROTATION_LENGTH) this.openFile = { path: file.path, length };
  }

  /** Returns those of `entries` that `load` would find in this connection's files, by reading them. */
  async findWrittenEntries<Entry extends ManifestEntry>(
    entries: readonly Entry[],
  ): Promise<Entry[]> {
    const entriesByLine = new Map<string, Entry>();
    await forEachSliced(entries, (entry) => entriesByLine.set(JSON.stringify(entry), entry));
    const writtenEntries = new Set<Entry>();
    for (const { path } of await this.listLogFiles()) {
      if (!this.mayHoldAny(path, entries)) continue;
      await forEachSliced(await this.readLines(path), (line) => {
        const entry = entriesByLine.get(line);
        if (entry && parseLine(line)) writtenEntries.add(entry);
      });
    }
    return [...writtenEntries];
  }

  /** False for a file of an earlier connection. */
  private mayHoldAny(path: string, entries: readonly ManifestEntry[]): boolean {
    const range = this.writtenRanges.get(path);
    if (!range) return false;
    return entries.some(({ writtenAt }) => writtenAt >= range.min && writtenAt <= range.max);
  }

  private extendWrittenRange(path: string, entries: readonly ManifestEntry[]): void {
    const { min, max } = this.writtenRanges.get(path) ?? { min: Infinity, max: -Infinity };
    const times = entries.map(({ writtenAt }) => writtenAt);
    this.writtenRanges.set(path, { min: Math.min(min, ...times), max: Math.max(max, ...times) });
  }

  private async readLines(path: string): Promise<string[]> {
    return (await this.volume.readText(path)).split('\n');
  }

  private async listLogFiles(): Promise<{ path: string; index: number; byteSize: number }[]> {
    return (await listFiles(this.volume, MANIFEST_DIRECTORY))
      .filter(({ name }) => LOG_FILENAME.test(name))
      .map(({ name, byteSize }) => ({
        path: joinPath(MANIFEST_DIRECTORY, name),
        index: Number.parseInt(name, 10),
        byteSize,
      }))
      .sort((left, right) => left.index - right.index);
  }

  private async allocatePath(): Promise<string> {
    const lastIndex = (await this.listLogFiles()).at(-1)?.index;
    if (lastIndex === undefined) await createFlushedDirectory(this.volume, MANIFEST_DIRECTORY);
    const filename = `${String((lastIndex ?? 0) + 1).padStart(6, '0')}.jsonl`;
    return joinPath(MANIFEST_DIRECTORY, filename);
  }
}
