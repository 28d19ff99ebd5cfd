import { getStemPath } from '../../archive/file-names';
import { isOriginalResource, sortResources, type ResourceType } from '../../model/media';
import { getFilename, splitExtension } from '../../support/paths';
import { createDriveItem, type DriveFile, type DriveItem, type ItemResource } from './drive-item';
import { getFileKind, type FileKind } from './file-kinds';

const PRIMARY_TYPES: Partial<Record<FileKind, ResourceType>> = {
  image: 'photo',
  raw: 'photo',
  video: 'video',
};
const PRIMARY_KINDS: readonly FileKind[] = ['image', 'raw', 'video'];

/** 0 for an original, 1 for `_edited`, and N for `_edited_N`. */
function getEditVersion({ path }: DriveFile): number {
  const suffix = splitExtension(path).stem.slice(getStemPath(path).length);
  return suffix === '' ? 0 : Number(/\d+$/.exec(suffix)?.[0] ?? 1);
}

function describeFile({ path, byteSize }: DriveFile, type: ResourceType): ItemResource {
  return { type, path, filename: getFilename(path), byteSize };
}

/** The resource of a file that stands alone. */
export function describeSingleFile(file: DriveFile): ItemResource {
  return describeFile(file, PRIMARY_TYPES[getFileKind(file.path)] ?? 'other');
}

/** Null for a file that cannot be part of the asset whose primary file is `primary`. */
function getCompanionType(file: DriveFile, primary: DriveFile): ResourceType | null {
  const isEdit = getEditVersion(file) > 0;
  const isVideoAsset = getFileKind(primary.path) === 'video';
  switch (getFileKind(file.path)) {
    case 'adjustment':
      return 'adjustmentData';
    case 'raw':
      return isEdit || getFileKind(primary.path) !== 'image' ? null : 'alternatePhoto';
    case 'image':
      return isEdit && !isVideoAsset ? 'fullSizePhoto' : null;
    case 'video':
      if (isVideoAsset) return isEdit ? 'fullSizeVideo' : null;
      return isEdit ? 'fullSizePairedVideo' : 'pairedVideo';
    default:
      return null;
  }
}

function findPrimary(files: readonly DriveFile[]): DriveFile | undefined {
  const originals = files.filter((file) => getEditVersion(file) === 0);
  for (const kind of PRIMARY_KINDS) {
    const primary = originals.find((file) => getFileKind(file.path) === kind);
    if (primary) return primary;
  }
  return undefined;
}

/** Makes items of files that share a stem, from their names alone. What does not pair stands alone. */
export function pairByStem(stemFiles: readonly DriveFile[]): DriveItem[] {
  const primary = stemFiles.length > 1 ? findPrimary(stemFiles) : undefined;
  if (!primary) {
    return stemFiles.flatMap((file) => createDriveItem([describeSingleFile(file)], [file], null));
  }

  const files = [primary];
  const resources = [describeSingleFile(primary)];
  const unpairedFiles: DriveFile[] = [];
  const latestFirst = stemFiles
    .filter((file) => file !== primary)
    .sort((left, right) => getEditVersion(right) - getEditVersion(left));
  for (const file of latestFirst) {
    const type = getCompanionType(file, primary);
    const isTaken = resources.some((resource) => resource.type === type);
    if (type === null || (isTaken && isOriginalResource(type))) {
      unpairedFiles.push(file);
      continue;
    }
    files.push(file);
    if (!isTaken) resources.push(describeFile(file, type));
  }
  return [createDriveItem(sortResources(resources), files, null), pairByStem(unpairedFiles)].flat();
}
