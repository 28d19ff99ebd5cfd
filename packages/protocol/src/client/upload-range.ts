import type { CopyContext, FileSource } from '@portside/core';
import { ROUTES } from '../constants';
import { uploadResponseSchema, type AssetStatus, type MissingRange } from '../schemas';
import type { HttpClient } from './http-client';

export interface UploadRange extends MissingRange {
  source: FileSource;
  byteSize: number;
}

/**
 * Sends a file from `offset` to its end. The source read ends with the last byte sent, not with the
 * response, so the next file uses the network while the computer checks this one.
 */
export async function uploadRange(
  { client, context }: { client: HttpClient; context: CopyContext },
  declarationId: string,
  { hash, offset, source, byteSize }: UploadRange,
): Promise<AssetStatus> {
  const byteCount = byteSize - offset;
  const { response } = await context.readSource(async ({ signal, onProgress }) => {
    let endRead: () => void;
    const bodySent = new Promise<void>((resolve) => (endRead = resolve));
    const response = client.sendUpload(
      {
        path: `${ROUTES.files}/${hash}?declarationId=${declarationId}`,
        headers: {
          'content-type': 'application/octet-stream',
          'content-range': `bytes ${offset}-${byteSize - 1}/${byteSize}`,
        },
        body: { source, offset, byteCount },
        signal,
        onProgress(sentCount) {
          onProgress(sentCount);
          if (sentCount === byteCount) endRead();
        },
      },
      uploadResponseSchema,
    );
    await Promise.race([bodySent, response]);
    return { response };
  });
  return (await response).asset;
}
