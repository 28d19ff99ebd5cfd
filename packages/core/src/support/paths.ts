export function joinPath(...segments: string[]): string {
  return segments.filter((segment) => segment !== '').join('/');
}

export function getDirectoryPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

export function getFilename(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** `extension` includes its dot, and is empty when the filename has none. */
export function splitExtension(path: string): { stem: string; extension: string } {
  const dotIndex = path.lastIndexOf('.');
  if (dotIndex <= path.lastIndexOf('/') + 1) return { stem: path, extension: '' };
  return { stem: path.slice(0, dotIndex), extension: path.slice(dotIndex) };
}

/** Equal for paths that a case-insensitive or normalising filesystem treats as the same. */
export function getPathKey(path: string): string {
  // Upper case alone keeps `ẞ` apart from `ß`, and lower case alone `ς` from `σ`.
  return path.normalize('NFC').toLowerCase().toUpperCase();
}
