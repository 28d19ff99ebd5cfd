import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  isSessionUnfinished,
  transferItemSchema,
  transferSessionSchema,
  type TransferItem,
  type TransferSession,
} from '../model/records';
import type { Database } from './database';
import { PersistentMap, openSegments } from './persistent-map';

function getItemsName(sessionId: string): string {
  return `items/${sessionId}`;
}

function getAssetIdsKey(sessionId: string): string {
  return `assetIds/${sessionId}`;
}

export interface SessionItems {
  failed: TransferItem[];
  verified: TransferItem[];
  /** True when `verified` is not complete. */
  hasMore: boolean;
}

/** Sessions and their items. Nothing else is derived from it, so deleting from it is harmless. */
export class History {
  /** Newest first. An unfinished session is there too, with its counts as last saved. */
  readonly store: StoreApi<{ sessions: TransferSession[] }>;
  private readonly database: Database;
  private readonly sessions: PersistentMap<TransferSession>;

  private constructor(database: Database, sessions: PersistentMap<TransferSession>) {
    this.database = database;
    this.sessions = sessions;
    this.store = createStore(() => ({ sessions: this.listSessions() }));
  }

  /** Closes any session that a kill left unfinished. */
  static async load(database: Database): Promise<History> {
    const sessions = await PersistentMap.load(database, 'sessions', transferSessionSchema);
    for (const session of sessions.listValues().filter(isSessionUnfinished)) {
      sessions.set(session.id, {
        ...session,
        state: 'cancelled',
        pauseReason: 'none',
        errorCode: 'interrupted',
        endedAt: session.startedAt,
      });
    }
    return new History(database, sessions);
  }

  saveSession(session: TransferSession): void {
    this.sessions.set(session.id, session);
    this.store.setState({ sessions: this.listSessions() });
  }

  /** Each item is set once and never deleted: `loadItems` reads the changes as a list. */
  createItemLog(sessionId: string): PersistentMap<TransferItem> {
    return PersistentMap.create(this.database, getItemsName(sessionId));
  }

  /** Every failed item, and the first `verifiedLimit` others, in the order in which they finished. */
  async loadItems(
    session: Pick<TransferSession, 'id' | 'itemsFailed' | 'errorCode'>,
    verifiedLimit: number,
  ): Promise<SessionItems> {
    const name = getItemsName(session.id);
    const { segmentKeys, readSegment } = await openSegments(
      this.database,
      name,
      transferItemSchema,
    );
    // A kill can leave the session's counts behind its items.
    const failedCount = session.errorCode === 'interrupted' ? Infinity : session.itemsFailed;
    const items: SessionItems = { failed: [], verified: [], hasMore: false };
    for (const segmentKey of segmentKeys) {
      if (items.hasMore && items.failed.length >= failedCount) break;
      for (const [, item] of await readSegment(segmentKey)) {
        if (item?.state === 'failed') items.failed.push(item);
        else if (items.verified.length === verifiedLimit) items.hasMore = true;
        else if (item) items.verified.push(item);
      }
    }
    return items;
  }

  /** For a session whose request names its assets. */
  async saveAssetIds(sessionId: string, assetIds: readonly string[]): Promise<void> {
    await this.database.write(getAssetIdsKey(sessionId), assetIds);
  }

  /** Null when none are saved. */
  loadAssetIds(sessionId: string): Promise<string[] | null> {
    return this.database.read(getAssetIdsKey(sessionId), z.array(z.string()));
  }

  async removeAssetIds(sessionId: string): Promise<void> {
    await this.database.remove([getAssetIdsKey(sessionId)]);
  }

  async deleteSession(sessionId: string): Promise<void> {
    this.sessions.delete(sessionId);
    this.store.setState({ sessions: this.listSessions() });
    await this.sessions.flush();
    await PersistentMap.remove(this.database, getItemsName(sessionId));
    await this.removeAssetIds(sessionId);
  }

  private listSessions(): TransferSession[] {
    return this.sessions.listValues().reverse();
  }
}
