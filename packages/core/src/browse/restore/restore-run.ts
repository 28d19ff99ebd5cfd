import pLimit from 'p-limit';
import type { StoredResource } from '../../archive/manifest-entry';
import { catchErrorCode, getErrorCode } from '../../model/errors';
import { isOriginalResource, sumByteSizes } from '../../model/media';
import type { SessionTask } from '../../session/session-job';
import { createKeyedLock } from '../../support/keyed-lock';
import { getFilename } from '../../support/paths';
import { settleAll } from '../../support/scheduling';
import { COPY_PASS_WEIGHT, throwIfCancelled, type WorkContext } from '../../support/work-context';
import type { DriveSession } from '../drive-session';
import { listOriginals, type DriveItem } from '../listing/drive-item';
import {
  findAcceptedResources,
  splitUnindexedPair,
  importResources,
  recordImport,
  type ImportedAsset,
} from './import-item';
import type { LibraryContents } from './library-contents';

const IMPORT_CONCURRENCY = 2;

interface ItemWork {
  item: DriveItem;
  context: WorkContext;
  /** Receives each asset as soon as the library has created it. */
  importedAssets: ImportedAsset[];
}

/** Makes the tasks of one restore, which share what the library is known to hold. */
export class RestoreRun {
  private readonly session: DriveSession;
  private readonly library: LibraryContents;
  private readonly lock = createKeyedLock();
  private readonly limitImports = pLimit(IMPORT_CONCURRENCY);
  private hasNotedLostEdits = false;

  constructor(session: DriveSession, library: LibraryContents) {
    this.session = session;
    this.library = library;
  }

  createTask(item: DriveItem): SessionTask {
    // A task that is interrupted after an import runs again, and must then only record it.
    const importedAssets: ImportedAsset[] = [];
    return {
      id: item.path,
      assetId: null,
      name: getFilename(item.path),
      byteSize: sumByteSizes(item.resources),
      run: async (context) => {
        const resources = await this.readDigests(item, context);
        // Identical items run one after another, so that the second finds the first in the library.
        await this.lock(resources[0]?.sha256 ?? '', () =>
          this.importUnlessPresent({ item, context, importedAssets }, resources),
        );
        for (const asset of importedAssets) await this.recordAsset(item, asset);
        return importedAssets.length > 0 ? 'done' : 'skipped';
      },
    };
  }

  /** From the manifest, and from the drive for a file that the manifest lacks. */
  private readDigests(item: DriveItem, context: WorkContext): Promise<StoredResource[]> {
    const { manifest, reader } = this.session;
    return settleAll(
      item.resources.map(async (resource) => {
        const { byteSize, contentHash, sha256 } =
          manifest.getFile(resource.path) ??
          (await reader.hashFile(resource.path, context, COPY_PASS_WEIGHT));
        return { ...resource, byteSize, contentHash, sha256 };
      }),
    );
  }

  /** Returns the files to import. People delete `.AAE` files as clutter, so a missing edit is left out. */
  private async verifyFiles(
    files: StoredResource[],
    context: WorkContext,
  ): Promise<StoredResource[]> {
    const { manifest, reader } = this.session;
    const checks = files
      .filter(({ path }) => manifest.getFile(path))
      .map((file) => {
        const check = reader.verifyFile(file, context, COPY_PASS_WEIGHT).then(() => true);
        return isOriginalResource(file.type) ? check : catchErrorCode(check, 'copyMissing', false);
      });
    if ((await settleAll(checks)).every(Boolean)) return files;
    this.noteLostEdits();
    return listOriginals(files);
  }

  private noteLostEdits(): void {
    if (!this.hasNotedLostEdits) this.session.control.addNote('editsNotRestored');
    this.hasNotedLostEdits = true;
  }

  private async importUnlessPresent(work: ItemWork, files: StoredResource[]): Promise<void> {
    const { item, context, importedAssets } = work;
    if (await this.library.hasItem(item.path, files, context.signal)) return;
    const resources = await this.verifyFiles(files, context);
    try {
      const asset = await this.limitImports(() => {
        throwIfCancelled(context.signal);
        return importResources(this.session, item, resources);
      });
      importedAssets.push(asset);
      this.library.addImport(item.path, resources);
    } catch (error) {
      const separateFiles = splitUnindexedPair(item, resources);
      if (getErrorCode(error) !== 'importFailed' || separateFiles.length === 0) throw error;
      this.session.engine.services.logError(error);
      for (const file of separateFiles) await this.importUnlessPresent(work, [file]);
    }
  }

  private async recordAsset(item: DriveItem, asset: ImportedAsset): Promise<void> {
    const resources = await findAcceptedResources(this.session, asset);
    const hasLostEdit = asset.resources.some(
      (file) => file.type !== 'other' && !resources.includes(file),
    );
    if (hasLostEdit) this.noteLostEdits();
    await recordImport(this.session, item, { ...asset, resources });
  }
}
