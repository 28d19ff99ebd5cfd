import { RefusalError } from '@portside/protocol';

const RANGE_START = /^bytes (\d+)-/;

export interface UploadHeaders {
  'content-length'?: string;
  'content-range'?: string;
}

/**
 * Returns the offset at which a request's body starts, once the body is known to end within
 * `byteSize`. Node's HTTP parser delivers no more than `Content-Length`.
 */
export function parseUploadOffset(headers: UploadHeaders, byteSize: number): number {
  const { 'content-length': contentLength, 'content-range': contentRange } = headers;
  if (contentLength === undefined)
    throw new RefusalError('lengthRequired', 'Content-Length is missing');
  const byteCount = Number(contentLength);
  const offset = Number(RANGE_START.exec(contentRange ?? '')?.[1] ?? 0);
  if (offset + byteCount > byteSize) {
    throw new RefusalError(
      'bodyTooLarge',
      `body ends at ${offset + byteCount}, declared byteSize ${byteSize}`,
    );
  }
  const expectedRange = `bytes ${offset}-${offset + byteCount - 1}/${byteSize}`;
  if (contentRange !== undefined && contentRange !== expectedRange) {
    throw new RefusalError(
      'invalidRequest',
      `Content-Range is ${contentRange}, expected ${expectedRange}`,
    );
  }
  return offset;
}
