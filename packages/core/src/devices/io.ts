export type Unsubscribe = () => void;

/** A reference to bytes on the phone. Media bytes never pass through JavaScript. */
export type FileSource =
  | { kind: 'resource'; assetId: string; resourceId: string; allowsDownload: boolean }
  /** `path` is relative to the app's directory in the Files app. */
  | { kind: 'document'; path: string }
  /** `byteCount` bytes of no meaning, for measuring a drive's speed. */
  | { kind: 'filler'; byteCount: number }
  /** Encoded as UTF-8. */
  | { kind: 'text'; text: string };

export interface StreamOptions {
  /** Aborting rejects the operation with `cancelled`. */
  signal?: AbortSignal;
  /** Receives the cumulative byte count, at least once a second or once for each 4 MiB. */
  onProgress?: (byteCount: number) => void;
}
