import pLimit from 'p-limit';
import type { StoredResource } from '../../archive/manifest-entry';
import { sumByteSizes } from '../../model/media';
import type { SessionTask } from '../../session/session-job';
import { createKeyedLock } from '../../support/keyed-lock';
import { getFilename } from '../../support/paths';
import { settleAll } from '../../support/scheduling';
import { COPY_PASS_WEIGHT, throwIfCancelled, type WorkContext } from '../../support/work-context';
import type { DriveSession } from '../drive-session';
import type { DriveItem } from '../listing/drive-item';
import { isOriginal } from '../listing/file-kinds';
import { importItem, recordImport, type ImportedAsset } from './import-item';
import type { LibraryContents } from './library-contents';

const IMPORT_CONCURRENCY = 2;

/** Makes the tasks of one restore, which share what the library is known to hold. */
export class RestoreRun {
  private readonly session: DriveSession;
  private readonly library: LibraryContents;
  private readonly lock = createKeyedLock();
  private readonly limitImports = pLimit(IMPORT_CONCURRENCY);
  private hasRefusedEdits = false;

  constructor(session: DriveSession, library: LibraryContents) {
    this.session = session;
    this.library = library;
  }

  createTask(item: DriveItem): SessionTask {
    // A task that is interrupted after its import runs again, and must then only record it.
    let importedAsset: ImportedAsset | null = null;
    return {
      id: item.path,
      assetId: null,
      name: getFilename(item.path),
      byteSize: sumByteSizes(item.resources),
      run: async (context) => {
        importedAsset ??= await this.importUnlessPresent(item, context);
        if (!importedAsset) return 'skipped';
        await recordImport(this.session, item, importedAsset);
        return 'done';
      },
    };
  }

  private async importUnlessPresent(item: DriveItem, context: WorkContext) {
    const { manifest, reader } = this.session;
    const knownFiles: StoredResource[] = [];
    const resources = await settleAll(
      item.resources.map(async (resource): Promise<StoredResource> => {
        const knownFile = manifest.getFile(resource.path);
        if (knownFile) knownFiles.push(knownFile);
        const { byteSize, contentHash, sha256 } =
          knownFile ?? (await reader.hashFile(resource.path, context, COPY_PASS_WEIGHT));
        return { ...resource, byteSize, contentHash, sha256 };
      }),
    );

    // Identical items run one after another, so that the second finds the first in the library.
    return this.lock(resources[0]?.sha256 ?? '', async () => {
      if (await this.library.hasFiles(resources.filter(isOriginal), context.signal)) return null;
      await settleAll(knownFiles.map((file) => reader.verifyFile(file, context, COPY_PASS_WEIGHT)));
      const importedAsset = await this.limitImports(() => {
        throwIfCancelled(context.signal);
        return importItem(this.session, item, resources, () => this.noteRefusedEdits());
      });
      this.library.addFiles(importedAsset.resources);
      return importedAsset;
    });
  }

  private noteRefusedEdits(): void {
    if (!this.hasRefusedEdits) this.session.control.addNote('editsNotRestored');
    this.hasRefusedEdits = true;
  }
}
