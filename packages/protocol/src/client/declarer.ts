import { createBatcher, getErrorCode } from '@portside/core';
import { ROUTES } from '../constants';
import {
  assetStatusSchema,
  declareBatchResponseSchema,
  type AssetStatus,
  type DeclareAssetRequest,
} from '../schemas';
import type { HttpClient } from './http-client';

export type DeclareAsset = (
  asset: DeclareAssetRequest,
  signal: AbortSignal,
) => Promise<AssetStatus>;

interface PendingDeclaration {
  asset: DeclareAssetRequest;
  signal: AbortSignal;
}

/**
 * Concurrent declarations share one request. An asset that it leaves unanswered is declared by
 * itself, so that it waits for its own read-back only, and gets its own error.
 */
export function createDeclarer(client: HttpClient): DeclareAsset {
  const declareInBatch = createBatcher(async (batch: PendingDeclaration[]) => {
    const body = { assets: batch.map(({ asset }) => asset) };
    // A pause aborts every signal, so one of them stands for all.
    const signal = batch[0]?.signal;
    const request = { method: 'POST', path: ROUTES.declareBatch, body, signal } as const;
    const { statuses } = (await client.sendJson(request, declareBatchResponseSchema)).value;
    return new Map(batch.map(({ asset }, index) => [asset, statuses[index]]));
  });

  return async (asset, signal) => {
    try {
      const status = (await declareInBatch({ asset, signal })).get(asset);
      if (status) return status;
    } catch (error) {
      // A second request would wait for a second timeout.
      if (getErrorCode(error) === 'network') throw error;
    }
    const request = { method: 'POST', path: ROUTES.assets, body: asset, signal } as const;
    return (await client.sendJson(request, assetStatusSchema)).value;
  };
}
