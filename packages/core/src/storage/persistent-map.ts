import { z } from 'zod';
import { createBatcher } from '../support/batcher';
import { splitIntoChunks } from '../support/collections';
import type { Database } from './database';

/** Small enough to parse and validate without dropping frames. */
const SEGMENT_ENTRY_COUNT = 250;
const SAVE_DELAY_MS = 1000;
const SPARE_SEGMENT_COUNT = 50;

function getKeyPrefix(name: string): string {
  return `${name}#`;
}

/** The saved changes of a `PersistentMap`, for reading a part of them. Segments are oldest first. */
export async function openSegments<Value>(
  database: Database,
  name: string,
  valueSchema: z.ZodType<Value>,
) {
  const segmentSchema = z.compile(z.array(z.tuple([z.string(), valueSchema.nullable()])));
  return {
    segmentKeys: await database.listKeys(getKeyPrefix(name)),
    readSegment: async (key: string) => (await database.read(key, segmentSchema)) ?? [],
  };
}

/**
 * A map that is held in memory and saved as an append-only series of segments, so that the bytes
 * written for one change do not depend on the size of the map. A null value is a deletion.
 */
export class PersistentMap<Value extends object> {
  /** Saves the changes so far, and resolves to whether that succeeded. */
  readonly flush = createBatcher<void, boolean>(() => this.saveChanges());

  private readonly database: Database;
  private readonly keyPrefix: string;
  private readonly values = new Map<string, Value>();
  private readonly changedKeys = new Set<string>();
  /** Removed once the changes that replace them are saved. */
  private obsoleteSegmentKeys: string[] = [];
  private lastSegmentIndex = 0;
  private saveTimer: ReturnType<typeof setTimeout> | null = null;

  private constructor(database: Database, name: string) {
    this.database = database;
    this.keyPrefix = getKeyPrefix(name);
  }

  /** For a name that has never been used. */
  static create<Value extends object>(database: Database, name: string): PersistentMap<Value> {
    return new PersistentMap(database, name);
  }

  static async load<Value extends object>(
    database: Database,
    name: string,
    valueSchema: z.ZodType<Value>,
  ): Promise<PersistentMap<Value>> {
    const map = new PersistentMap<Value>(database, name);
    const { segmentKeys, readSegment } = await openSegments(database, name, valueSchema);
    for (const segmentKey of segmentKeys) {
      for (const [key, value] of await readSegment(segmentKey)) {
        if (value === null) map.values.delete(key);
        else map.values.set(key, value);
      }
      map.lastSegmentIndex = Number(segmentKey.slice(map.keyPrefix.length));
    }
    const minimumSegmentCount = map.size / SEGMENT_ENTRY_COUNT;
    if (segmentKeys.length > minimumSegmentCount * 2 + SPARE_SEGMENT_COUNT)
      map.compact(segmentKeys);
    return map;
  }

  static async remove(database: Database, name: string): Promise<void> {
    await database.remove(await database.listKeys(getKeyPrefix(name)));
  }

  get size(): number {
    return this.values.size;
  }

  get(key: string): Value | undefined {
    return this.values.get(key);
  }

  listEntries(): Iterable<[string, Value]> {
    return this.values.entries();
  }

  listValues(): Value[] {
    return [...this.values.values()];
  }

  set(key: string, value: Value): void {
    this.values.set(key, value);
    this.markChanged(key);
  }

  delete(key: string): void {
    if (this.values.delete(key)) this.markChanged(key);
  }

  private compact(segmentKeys: string[]): void {
    this.obsoleteSegmentKeys = segmentKeys;
    for (const key of this.values.keys()) this.changedKeys.add(key);
    this.scheduleSave();
  }

  private markChanged(key: string): void {
    this.changedKeys.add(key);
    this.scheduleSave();
  }

  private scheduleSave(): void {
    this.database.markUnsaved(this.flush);
    this.saveTimer ??= setTimeout(() => void this.flush(), SAVE_DELAY_MS);
  }

  private async saveChanges(): Promise<boolean> {
    if (this.saveTimer !== null) clearTimeout(this.saveTimer);
    this.saveTimer = null;
    for (const keys of splitIntoChunks([...this.changedKeys], SEGMENT_ENTRY_COUNT)) {
      keys.forEach((key) => this.changedKeys.delete(key));
      this.lastSegmentIndex += 1;
      const segmentKey = this.keyPrefix + String(this.lastSegmentIndex).padStart(10, '0');
      const segment = keys.map((key) => [key, this.values.get(key) ?? null]);
      if (!(await this.database.write(segmentKey, segment))) {
        keys.forEach((key) => this.changedKeys.add(key));
        return false;
      }
    }
    if (await this.database.remove(this.obsoleteSegmentKeys)) this.obsoleteSegmentKeys = [];
    return true;
  }
}
