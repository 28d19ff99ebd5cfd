import type { Readable } from 'node:stream';
import { createKeyedLock } from '@portside/core';
import {
  MAX_HOLD_MS,
  RefusalError,
  type AssetStatus,
  type DeclareAssetRequest,
  type UploadResponse,
} from '@portside/protocol';
import type { PhoneSummary } from '../state';
import { parseUploadOffset, type UploadHeaders } from './content-range';
import { createDeclaration, getUpload, type Declaration } from './declaration';
import { evaluateDeclaration, findMissingBytes, type ReceiverScope } from './evaluate-declaration';

const MAX_DECLARATION_COUNT = 256;

interface UploadRequest {
  declarationId: string;
  hash: string;
  headers: UploadHeaders;
  body: Readable;
}

/** Resolves to `fallback` when `operation` takes longer than `MAX_HOLD_MS`. It is not stopped. */
function limitHold<Result>(operation: Promise<Result>, fallback: Result): Promise<Result> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<Result>((resolve) => {
    timer = setTimeout(() => resolve(fallback), MAX_HOLD_MS);
  });
  return Promise.race([operation, timeout]).finally(() => clearTimeout(timer));
}

export type Receiver = ReturnType<typeof createReceiver>;

/** Takes assets from declaration to storage. A forgotten declaration is simply made again. */
export function createReceiver(scope: ReceiverScope) {
  const declarations = new Map<string, Declaration>();
  const lockAsset = createKeyedLock();

  function addDeclaration(declaration: Declaration): void {
    if (declarations.size >= MAX_DECLARATION_COUNT) {
      const oldestFirst = [...declarations.values()];
      const evicted = oldestFirst.find(({ isFinished }) => isFinished) ?? oldestFirst[0];
      if (evicted) declarations.delete(evicted.declarationId);
    }
    declarations.set(declaration.declarationId, declaration);
  }

  function getDeclaration(phone: PhoneSummary, declarationId: string): Declaration {
    const declaration = declarations.get(declarationId);
    if (declaration?.phone.id === phone.id) return declaration;
    throw new RefusalError('notDeclared', `declarationId ${declarationId} is unknown`);
  }

  async function runEvaluation(declaration: Declaration): Promise<AssetStatus> {
    try {
      const status = await lockAsset(declaration.assetKey, () =>
        evaluateDeclaration(scope, declaration),
      );
      if (status.state === 'incomplete') declaration.evaluation = null;
      return status;
    } finally {
      declaration.isFinished = declaration.evaluation !== null;
    }
  }

  /** Answers within `MAX_HOLD_MS`. A longer evaluation goes on, and a later call gets its result. */
  function waitForStatus(declaration: Declaration): Promise<AssetStatus> {
    declaration.evaluation ??= runEvaluation(declaration);
    const { declarationId, evaluation } = declaration;
    return limitHold(evaluation, { declarationId, state: 'checking' });
  }

  function isEvaluating(assetKey: string): boolean {
    return [...declarations.values()].some(
      (other) => other.assetKey === assetKey && other.evaluation !== null && !other.isFinished,
    );
  }

  async function declareIfIncomplete(declaration: Declaration): Promise<AssetStatus | null> {
    // An earlier declaration of this asset may be moving its complete uploads into the archive.
    if (isEvaluating(declaration.assetKey)) return null;
    const status = await findMissingBytes(scope, declaration);
    if (status) addDeclaration(declaration);
    return status;
  }

  return {
    declareAsset(phone: PhoneSummary, asset: DeclareAssetRequest): Promise<AssetStatus> {
      const declaration = createDeclaration(phone, asset);
      addDeclaration(declaration);
      return waitForStatus(declaration);
    },

    /** Declares the assets that need an upload. The others get null, and are not declared. */
    async declareBatch(phone: PhoneSummary, assets: DeclareAssetRequest[]) {
      const results = await Promise.allSettled(
        assets.map((asset) =>
          limitHold(declareIfIncomplete(createDeclaration(phone, asset)), null),
        ),
      );
      // Declaring a failed asset by itself reports its error.
      return results.map((result) => (result.status === 'fulfilled' ? result.value : null));
    },

    getAssetStatus: (phone: PhoneSummary, declarationId: string) =>
      waitForStatus(getDeclaration(phone, declarationId)),

    async receiveFile(phone: PhoneSummary, request: UploadRequest): Promise<UploadResponse> {
      const { declarationId, hash, headers, body } = request;
      const declaration = getDeclaration(phone, declarationId);
      const { files, metadata } = declaration.asset;
      const file = files.find(({ sha256 }) => sha256 === hash);
      if (!file || declaration.isFinished) {
        throw new RefusalError(
          'notDeclared',
          `declarationId ${declarationId} awaits no file ${hash}`,
        );
      }
      const { filename, byteSize } = file;
      const offset = parseUploadOffset(headers, byteSize);
      const progress = { filename, mediaType: metadata.mediaType, byteSize, receivedBytes: offset };
      const onChunk = (byteCount: number) => scope.activity.addBytes(phone, progress, byteCount);
      await scope.uploads.receiveRange(getUpload(declaration, file), { body, offset, onChunk });

      const asset = await waitForStatus(declaration);
      return { hash, size: progress.receivedBytes, ok: asset.state === 'stored', asset };
    },

    async waitUntilIdle(): Promise<void> {
      await Promise.allSettled(
        [...declarations.values()].flatMap(({ evaluation }) => evaluation ?? []),
      );
    },
  };
}
