import { isOriginalResource, type ResourceType } from '../model/media';
import { getPathKey, splitExtension } from '../support/paths';

/** Control characters, lone surrogates, and what exFAT and Windows refuse. */
const REFUSED_CHARACTERS = /[\p{Cc}\p{Cs}"*/:<>?\\|]/gu;
const WINDOWS_DEVICE_NAME = /^(CON|PRN|AUX|NUL|(?:COM|LPT)[\d¹²³])(?=\.|$)/i;
const EXTENSION = /^\.[A-Za-z0-9]{1,16}$/;
const EDIT_SUFFIX = /_(edited(_\d+)?)$/i;
const CLASH_SUFFIX = /_[1-9]\d*$/;

/** Leaves room for suffixes and an extension within the 255-byte limit of a filename. */
const MAX_STEM_BYTES = 200;

function truncateStem(stem: string): string {
  const encoder = new TextEncoder();
  const characters = [...stem].slice(0, MAX_STEM_BYTES);
  while (encoder.encode(characters.join('')).length > MAX_STEM_BYTES) characters.pop();
  return characters.join('');
}

/** Returns a visible, non-empty name that exFAT, FAT32, APFS and Windows all accept. */
export function sanitizeName(name: string): string {
  const normalizedName = name.normalize('NFC').replace(REFUSED_CHARACTERS, '_');
  // One UTF-16 code unit takes at most 3 bytes of UTF-8.
  const mayExceedLimit = normalizedName.length * 3 > MAX_STEM_BYTES;
  const safeName = (mayExceedLimit ? truncateStem(normalizedName) : normalizedName)
    .replace(/^[. ]|[. ]$/g, '_')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return safeName === '' ? '_' : safeName;
}

export function sanitizeFilename(filename: string): { stem: string; extension: string } {
  const { stem, extension } = splitExtension(filename);
  return EXTENSION.test(extension)
    ? { stem: sanitizeName(stem), extension }
    : { stem: sanitizeName(filename), extension: '' };
}

/** The stem for a new asset. It never looks like an edit, which would join another asset's stem. */
export function getAssetStem(primaryFilename: string): string {
  return sanitizeFilename(primaryFilename).stem.replace(EDIT_SUFFIX, '-$1');
}

/** `clashIndex` 0 is the stem itself; 1 and up are suffixed. */
export function addClashSuffix(stem: string, clashIndex: number): string {
  return clashIndex === 0 ? stem : `${stem}_${clashIndex}`;
}

export function removeClashSuffix(stem: string): string {
  return stem.replace(CLASH_SUFFIX, '');
}

/** The path without its extension and edit suffix: what the files of one asset share. */
export function getStemPath(path: string): string {
  return splitExtension(path).stem.replace(EDIT_SUFFIX, '');
}

export function getStemKey(path: string): string {
  return getPathKey(getStemPath(path));
}

/** The path of a resource under `stemPath`. `version` starts at 1 and grows with each edit. */
export function getResourcePath(
  stemPath: string,
  resource: { type: ResourceType; filename: string },
  version: number,
): string {
  const isAdjustment = resource.type === 'adjustmentData';
  // Without an extension, a dot in the stem would be read as the start of one.
  const defaultExtension = splitExtension(stemPath).extension === '' ? '' : '.bin';
  const extension = isAdjustment
    ? '.AAE'
    : sanitizeFilename(resource.filename).extension || defaultExtension;
  if (version > 1) return `${stemPath}_edited_${version}${extension}`;
  const hasPlainName = isAdjustment || isOriginalResource(resource.type);
  return `${stemPath}${hasPlainName ? '' : '_edited'}${extension}`;
}
