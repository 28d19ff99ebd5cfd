import {
  PortsideError,
  sortResources,
  splitIntoChunks,
  type BackupTarget,
  type SourceReader,
} from '@portside/core';
import type { z } from 'zod';
import { MAX_BATCH_SIZE, ROUTES } from '../constants';
import {
  assetIdsResponseSchema,
  directoryResponseSchema,
  emptyResponseSchema,
  statusResponseSchema,
} from '../schemas';
import { createDeclarer } from './declarer';
import type { HttpClient } from './http-client';
import { sendAsset } from './send-asset';

/** For routes that read a whole directory or manifest before they answer, perhaps on a slow disk. */
const INDEX_TIMEOUT_MS = 60_000;

export async function connectComputerTarget(
  client: HttpClient,
  sourceReader: SourceReader,
): Promise<BackupTarget> {
  async function fetchStatus() {
    return (await client.sendJson({ method: 'GET', path: ROUTES.status }, statusResponseSchema))
      .value;
  }

  async function queryIndex<Value>(path: string, body: unknown, schema: z.ZodType<Value>) {
    const method = body === undefined ? 'GET' : 'POST';
    const request = { method, path, body, idleTimeoutMs: INDEX_TIMEOUT_MS } as const;
    return (await client.sendJson(request, schema)).value;
  }

  async function filterAssets(path: string, allAssets: readonly unknown[]): Promise<string[]> {
    const assetIds: string[] = [];
    for (const assets of splitIntoChunks(allAssets, MAX_BATCH_SIZE)) {
      assetIds.push(...(await queryIndex(path, { assets }, assetIdsResponseSchema)).assetIds);
    }
    return assetIds;
  }

  const declareAsset = createDeclarer(client);
  const { connectionId } = await fetchStatus();

  return {
    async isConnected() {
      const [result] = await Promise.allSettled([fetchStatus()]);
      return result.status === 'fulfilled' && result.value.connectionId === connectionId;
    },

    async getCapacity() {
      const { freeBytes, clusterBytes, maxFileBytes } = await fetchStatus();
      return { freeBytes, clusterBytes, maxFileBytes };
    },

    async beginSession() {
      const path = `${ROUTES.status}?checkLayout=true`;
      const { writeBlocker } = await queryIndex(path, undefined, statusResponseSchema);
      if (writeBlocker) {
        throw new PortsideError(writeBlocker, `computer is not writable: ${writeBlocker}`);
      }
    },

    async endSession() {
      await queryIndex(ROUTES.updateChecksums, {}, emptyResponseSchema);
    },

    async listFiles(directory) {
      const path = `${ROUTES.listDirectory}?path=${encodeURIComponent(directory)}`;
      return (await queryIndex(path, undefined, directoryResponseSchema)).files;
    },

    findDuplicateCandidates(items) {
      const assets = items.map(({ assetId, filename, resources }) => {
        return { assetId, filename, byteSize: sortResources(resources)[0]?.byteSize ?? 0 };
      });
      return filterAssets(ROUTES.findDuplicates, assets);
    },

    storeAsset: (request, context) =>
      sendAsset({ client, declareAsset, sourceReader, context }, request),

    verifyAssets: (assets) => filterAssets(ROUTES.verifyAssets, assets),
  };
}
