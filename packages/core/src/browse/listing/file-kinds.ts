export type FileKind = 'image' | 'raw' | 'video' | 'adjustment' | 'contacts' | 'other';

const EXTENSIONS: Record<Exclude<FileKind, 'other'>, string> = {
  image: 'jpg jpeg heic heif hif png gif webp avif tif tiff bmp jxl',
  raw: 'dng cr2 cr3 nef arw raf orf rw2 raw',
  video: 'mov mp4 m4v 3gp avi mkv mts webm',
  adjustment: 'aae',
  contacts: 'vcf',
};

const KINDS_BY_EXTENSION = new Map(
  Object.entries(EXTENSIONS).flatMap(([kind, extensions]) =>
    extensions.split(' ').map((extension) => [extension, kind as FileKind] as const),
  ),
);

/** Dot files, which include `.portside` and AppleDouble files, and what other systems leave. */
const SYSTEM_NAME =
  /^(\.|((eh)?thumbs\.db|desktop\.ini|system volume information|\$recycle\.bin|lost\.dir|lost\+found|__macosx|@eadir)$)/i;

export function getFileKind(path: string): FileKind {
  return KINDS_BY_EXTENSION.get(path.slice(path.lastIndexOf('.') + 1).toLowerCase()) ?? 'other';
}

export function isSystemName(name: string): boolean {
  return SYSTEM_NAME.test(name);
}
