export const APP_SOCKET_PATH = '/rpc/app';
export const PANEL_SOCKET_PATH = '/rpc/panel';
export const COMPANION_PATH = '/companion';
export const FILES_PATH = '/files';
export const THUMBNAILS_PATH = '/thumbnails';

const FILE_SCHEME = 'file://';

/** A browser cannot load a `file:` URI, so the app sees the server's URL for that file instead. */
export function convertToBrowserUri(fileUri: string): string {
  return FILES_PATH + fileUri.slice(FILE_SCHEME.length);
}

export function convertToFileUri(browserUri: string): string {
  return FILE_SCHEME + browserUri.slice(FILES_PATH.length);
}
