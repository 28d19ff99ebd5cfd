import {
  appendFileSync,
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';

const MIN_COMPACTION_LENGTH = 4_000_000;

export interface PersistentMap<Value> {
  readonly values: ReadonlyMap<string, Value>;
  /** Applies all of `changes` or, after a kill, none. A null value removes its key. */
  update(changes: [key: string, value: Value | null][]): void;
}

/** A map stored as an append-only JSON Lines log, which is compacted when it has doubled. */
export function openPersistentMap<Value>(filePath: string): PersistentMap<Value> {
  const values = new Map<string, Value>();
  const applyChanges: PersistentMap<Value>['update'] = (changes) => {
    for (const [key, value] of changes) {
      if (value === null) values.delete(key);
      else values.set(key, value);
    }
  };

  mkdirSync(dirname(filePath), { recursive: true });
  const log = existsSync(filePath) ? readFileSync(filePath, 'utf8') : '';
  // JSON escapes tabs, so only a complete record ends with one.
  for (const line of log.split('\n')) if (line.endsWith('\t')) applyChanges(JSON.parse(line));
  let logLength = log.length;
  let compactedLength = JSON.stringify([...values]).length;

  function compactLog() {
    const record = formatRecord([...values]);
    writeFileSync(`${filePath}.tmp`, record);
    renameSync(`${filePath}.tmp`, filePath);
    logLength = compactedLength = record.length;
  }

  return {
    values,
    update(changes) {
      const record = formatRecord(changes);
      appendFileSync(filePath, record);
      applyChanges(changes);
      logLength += record.length;
      if (logLength > 2 * compactedLength + MIN_COMPACTION_LENGTH) compactLog();
    },
  };
}

function formatRecord(changes: unknown[]): string {
  return `\n${JSON.stringify(changes)}\t`;
}
