import { CONTACTS_DIRECTORY, FILES_DIRECTORY, formatLocalDay } from '../archive/layout';
import type { FileDestination } from '../archive/store-file';
import type { SourceFile } from '../devices/backup-target';
import { getDirectoryPath, getFilename, joinPath } from '../support/paths';
import { forEachSliced } from '../support/scheduling';
import type { BackupRun } from './backup-run';
import type { PlannedTask } from './copy-phase';
import { formatVCard } from './vcard';

function planFile(
  run: BackupRun,
  destination: FileDestination,
  file: SourceFile,
  byteSize: number,
): PlannedTask {
  const { createdAt } = destination;
  return {
    createdAt,
    fileSizes: [byteSize],
    task: {
      id: joinPath(destination.directory, file.filename),
      assetId: null,
      name: file.filename,
      byteSize,
      async run(context) {
        const connection = run.parts.drives.requireConnection(run.handle.id);
        const incomingFile = connection.createIncomingFile(
          file,
          createdAt,
          run.createCopyContext(context),
        );
        const { isDuplicate } = await connection.archive.storeFile(
          destination,
          incomingFile,
          context,
        );
        return isDuplicate ? 'skipped' : 'done';
      },
    },
  };
}

/** A listing that fails becomes one failed item, so that the photos are still backed up. */
function planFailure(name: string, error: unknown): PlannedTask[] {
  const task = { id: name, assetId: null, name, byteSize: 0, run: () => Promise.reject(error) };
  return [{ createdAt: 0, fileSizes: [], task }];
}

async function planContacts(run: BackupRun): Promise<PlannedTask[]> {
  const { permissions, contacts } = run.parts.services;
  const access = await permissions.request('contacts');
  if (access !== 'granted' && access !== 'limited') {
    run.control.addNote('contactsDenied');
    return [];
  }
  const cards: string[] = [];
  await forEachSliced(await contacts.listContacts(), (contact) => cards.push(formatVCard(contact)));
  if (cards.length === 0) return [];

  const text = cards.join('');
  const byteSize = new TextEncoder().encode(text).length;
  const createdAt = Date.now();
  const filename = `contacts-${formatLocalDay(createdAt)}.vcf`;
  const destination = {
    category: 'contacts',
    directory: CONTACTS_DIRECTORY,
    createdAt,
    durationSec: null,
  } as const;
  return [
    planFile(
      run,
      destination,
      { type: 'other', filename, byteSize, source: { kind: 'text', text } },
      byteSize,
    ),
  ];
}

async function planDocuments(run: BackupRun): Promise<PlannedTask[]> {
  return (await run.parts.services.documents.listFiles()).map(({ path, byteSize, modifiedAt }) => {
    const directory = joinPath(FILES_DIRECTORY, getDirectoryPath(path));
    return planFile(
      run,
      { category: 'document', directory, createdAt: modifiedAt, durationSec: null },
      { type: 'other', filename: getFilename(path), byteSize, source: { kind: 'document', path } },
      byteSize,
    );
  });
}

/** The contacts file and the Files directory, as far as the Full Backup settings include them. */
export async function planFullBackupFiles(run: BackupRun): Promise<PlannedTask[]> {
  const scope = run.parts.settings.store.getState().fullBackupScope;
  const contactTasks = scope.contacts
    ? await planContacts(run).catch((error: unknown) => planFailure(CONTACTS_DIRECTORY, error))
    : [];
  const documentTasks = scope.files
    ? await planDocuments(run).catch((error: unknown) => planFailure(FILES_DIRECTORY, error))
    : [];
  return contactTasks.concat(documentTasks);
}
