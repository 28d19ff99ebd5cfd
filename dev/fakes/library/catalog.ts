import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { copyFile, mkdir } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sortResources, type AssetSummary, type ImportRequest } from '@portside/core';
import { openPersistentMap } from '../persistent-map';
import { readLibraryAttributes, type AssetAttributes } from './attributes';
import { createDirectoryIndex } from './directory-index';
import type { LibraryFile } from './group-files';

/** What has happened to an asset on this phone. */
interface AssetState {
  isDeleted?: boolean;
  attributes?: AssetAttributes;
  editCount?: number;
  /** For an imported asset: its files, relative to the state directory. */
  importedFiles?: LibraryFile[];
}

export interface CatalogAsset {
  summary: AssetSummary;
  attributes: AssetAttributes;
  isImported: boolean;
  primaryFilePath: string;
  files: (LibraryFile & { filePath: string; byteSize: number })[];
}

/** The library directory, which is only read, overlaid with the changes in the state directory. */
export function createCatalog(libraryDirectory: string, stateDirectory: string) {
  const index = createDirectoryIndex(libraryDirectory);
  const states = openPersistentMap<AssetState>(join(stateDirectory, 'library.jsonl'));
  let libraryAttributes = readLibraryAttributes(libraryDirectory);

  function readAsset(assetId: string, libraryFiles?: LibraryFile[]): CatalogAsset | null {
    const { isDeleted, importedFiles, editCount = 0, ...state } = states.values.get(assetId) ?? {};
    if (isDeleted) return null;
    const files = (importedFiles ?? libraryFiles ?? index.findFiles(assetId) ?? []).map((file) => {
      const filePath = join(importedFiles ? stateDirectory : libraryDirectory, file.path);
      // A name that is not UTF-8 cannot be opened from its string. Its read then fails that asset alone.
      const { size = 0, mtimeMs = 0 } = statSync(filePath, { throwIfNoEntry: false }) ?? {};
      return { ...file, filePath, byteSize: size, modifiedAt: Math.round(mtimeMs) };
    });
    const [primary] = files;
    if (!primary) return null;
    const attributes = { ...libraryAttributes.get(assetId), ...state.attributes };
    const summary: AssetSummary = {
      assetId,
      mediaType: primary.type === 'video' ? 'video' : 'photo',
      createdAt: attributes.createdAt ?? primary.modifiedAt,
      modifiedAt: Math.max(...files.map((file) => file.modifiedAt)) + editCount,
      isFavorite: attributes.isFavorite ?? false,
      isDeletable: attributes.isDeletable ?? true,
      burstId: attributes.burstId ?? null,
    };
    const isImported = importedFiles !== undefined;
    return { summary, attributes, isImported, primaryFilePath: primary.filePath, files };
  }

  return {
    findAsset: (assetId: string) => readAsset(assetId),
    /** Newest first. */
    listAssets(): CatalogAsset[] {
      libraryAttributes = readLibraryAttributes(libraryDirectory);
      const imported = [...states.values].filter(([, state]) => state.importedFiles);
      return [
        ...index.listAssets().flatMap(([assetId, files]) => readAsset(assetId, files) ?? []),
        ...imported.flatMap(([assetId]) => readAsset(assetId) ?? []),
      ].sort((left, right) => right.summary.createdAt - left.summary.createdAt);
    },
    deleteAssets(assetIds: readonly string[]) {
      states.update(assetIds.map((assetId) => [assetId, { isDeleted: true }]));
    },
    /** Advances `modifiedAt` too, as Photos does. */
    editAttributes(assetId: string, update: AssetAttributes) {
      const state = states.values.get(assetId);
      const attributes = { ...state?.attributes, ...update };
      states.update([[assetId, { ...state, attributes, editCount: (state?.editCount ?? 0) + 1 }]]);
    },
    async importAsset({ resources, metadata }: ImportRequest): Promise<string> {
      const assetId = `imported/${randomUUID()}`;
      await mkdir(join(stateDirectory, assetId), { recursive: true });
      const importedFiles: LibraryFile[] = [];
      let attributes: AssetAttributes | null = metadata;
      for (const [resourceIndex, resource] of sortResources(resources).entries()) {
        const sourcePath = fileURLToPath(resource.fileUri);
        const path = `${assetId}/${resourceIndex}${extname(sourcePath)}`;
        await copyFile(sourcePath, join(stateDirectory, path));
        importedFiles.push({ path, filename: resource.filename, type: resource.type });
        attributes ??= { createdAt: Math.round(statSync(sourcePath).mtimeMs) };
      }
      if (!attributes || importedFiles.length === 0) throw new Error('resources is empty');
      states.update([[assetId, { importedFiles, attributes }]]);
      return assetId;
    },
  };
}
