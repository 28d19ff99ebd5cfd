import type { FileSource, StreamOptions, Unsubscribe } from './io';

export interface PinnedRequest extends StreamOptions {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** An `https:` URL. Redirects are not followed. */
  url: string;
  headers: Record<string, string>;
  /**
   * SHA-256 of the server's DER certificate, in lowercase hex. A different certificate rejects with
   * `certificateChanged` before any header is sent. Null, for first contact, accepts any.
   */
  certificateFingerprint: string | null;
  /** `byteCount` bytes of `source` from `offset`, streamed with no staged file. */
  body: { source: FileSource; offset: number; byteCount: number } | string | null;
  /** Rejects with `network` when no byte moves in either direction for this long. */
  idleTimeoutMs: number;
}

export interface PinnedResponse {
  status: number;
  /** Names are lowercase. */
  headers: Record<string, string>;
  body: string;
  certificateFingerprint: string;
}

export interface PinnedTransport {
  /**
   * Resolves for every HTTP status. `onProgress` counts body bytes sent. Rejects with `network`,
   * `certificateChanged`, `cancelled`, or a code of `SourceReader.hashSource`.
   */
  sendRequest(request: PinnedRequest): Promise<PinnedResponse>;
}

export interface DiscoveredService {
  name: string;
  host: string;
  port: number;
  txt: Record<string, string>;
}

export interface ServiceDiscovery {
  /** Shows the system's local network prompt the first time. */
  requestAccess(): Promise<'granted' | 'denied' | 'unknown'>;
  /** Browses `_<serviceType>._tcp`, and calls `listener` with the whole list after each change. */
  browse(serviceType: string, listener: (services: DiscoveredService[]) => void): Unsubscribe;
}
