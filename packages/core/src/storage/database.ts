import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../devices/phone';
import { PortsideError } from '../model/errors';
import { createBatcher } from '../support/batcher';
import { parseJson } from '../support/json';

export const RECORD_FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

/** Versioned, validated JSON on the phone's storage. A failed save never throws. */
export class Database {
  /** `hasSaveFailed` holds until a later save succeeds. */
  readonly store = createStore(() => ({ hasSaveFailed: false }));
  /** Resolves to whether every change so far is saved. */
  readonly flush = createBatcher<void, boolean>(() => this.runWriters());
  private readonly storage: KeyValueStorage;
  private readonly logError: (error: unknown) => void;
  private readonly unsavedWriters = new Set<() => Promise<boolean>>();
  private isClosed = false;

  constructor(storage: KeyValueStorage, logError: (error: unknown) => void) {
    this.storage = storage;
    this.logError = logError;
  }

  async listKeys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
  }

  /** Null when `key` is absent or invalid. Rejects with `formatTooNew` for a later version. */
  async read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    const text = await this.storage.getItem(key);
    if (text === null) return null;
    const envelope = envelopeSchema.safeParse(parseJson(text)).data;
    if (envelope && envelope.version > RECORD_FORMAT_VERSION) {
      throw new PortsideError(
        'formatTooNew',
        `record ${key} has version ${envelope.version}, supported ${RECORD_FORMAT_VERSION}`,
      );
    }
    const result = schema.safeParse(envelope?.data);
    if (result.success) return result.data;
    this.logError(new Error(`record ${key} is invalid and was ignored`, { cause: result.error }));
    return null;
  }

  /** Resolves to whether the value was saved. */
  write(key: string, data: unknown): Promise<boolean> {
    const text = JSON.stringify({ version: RECORD_FORMAT_VERSION, data });
    return this.attemptSave(() => this.storage.setItem(key, text));
  }

  remove(keys: readonly string[]): Promise<boolean> {
    return keys.length === 0
      ? Promise.resolve(true)
      : this.attemptSave(() => this.storage.removeMany(keys));
  }

  /** Registers `save` to be run by every `flush`, until it has succeeded. */
  markUnsaved(save: () => Promise<boolean>): void {
    this.unsavedWriters.add(save);
  }

  /** Saves every change, then refuses further writes. */
  async close(): Promise<void> {
    await this.flush();
    this.isClosed = true;
  }

  private async runWriters(): Promise<boolean> {
    const writers = [...this.unsavedWriters];
    this.unsavedWriters.clear();
    const results = await Promise.all(writers.map((save) => save()));
    writers.filter((_, index) => !results[index]).forEach((save) => this.markUnsaved(save));
    return results.every(Boolean);
  }

  private async attemptSave(save: () => Promise<void>): Promise<boolean> {
    if (this.isClosed) return false;
    try {
      await save();
      if (this.store.getState().hasSaveFailed) this.store.setState({ hasSaveFailed: false });
      return true;
    } catch (error) {
      this.logError(error);
      this.store.setState({ hasSaveFailed: true });
      return false;
    }
  }
}
