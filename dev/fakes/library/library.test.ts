import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { describe, expect, it } from 'vitest';
import { listFilePaths } from '../list-files';
import { createFakePhone } from '../phone';
import { createTestPhone, TEST_FILE_DATE, writeTestFiles } from '../test-phone';

const createFiles = (...paths: string[]) => Object.fromEntries(paths.map((path) => [path, path]));
const createAttributes = (attributes) => ({ 'library.json': JSON.stringify(attributes) });

async function listAssetIds({ photoLibrary }) {
  return (await photoLibrary.listAssets(0, 100)).map((asset) => asset.assetId).sort();
}

describe('fake photo library', () => {
  it('groups the files of one stem into an asset with typed resources', async () => {
    const { services } = createTestPhone(
      createFiles('a.HEIC', 'a.DNG', 'a.mov', 'a_edited.heic', 'a_edited.mov', 'a.AAE', 'a.xmp'),
    );
    const [resources] = await services.photoLibrary.getResources(['a.HEIC']);
    expect(resources.map(({ filename, type }) => [filename, type])).toEqual([
      ['a.HEIC', 'photo'],
      ['a.DNG', 'alternatePhoto'],
      ['a.mov', 'pairedVideo'],
      ['a_edited.heic', 'fullSizePhoto'],
      ['a_edited.mov', 'fullSizePairedVideo'],
      ['a.AAE', 'adjustmentData'],
      ['a.xmp', 'other'],
    ]);
  });

  it('reads subdirectories, and ignores hidden, system and unrelated files', async () => {
    const { services } = createTestPhone(
      createFiles('a.JPG', 'trip/a.MOV', '._a.JPG', '.cache/b.JPG', 'Thumbs.db', 'notes.txt'),
    );
    expect(await listAssetIds(services)).toEqual(['a.JPG', 'trip/a.MOV']);
  });

  it('dates an asset by its primary file, and its modification by the newest file', async () => {
    const { services, directories } = createTestPhone(createFiles('a.JPG'));
    await listAssetIds(services);
    const editDate = new Date(Date.UTC(2026, 6, 1));
    writeTestFiles(directories.libraryDirectory, createFiles('a_edited.JPG'), editDate);
    expect(await services.photoLibrary.getAssets(['a.JPG'])).toMatchObject([
      { createdAt: TEST_FILE_DATE.getTime(), modifiedAt: editDate.getTime() },
    ]);
  });

  it('pages through a snapshot, newest first', async () => {
    const { services, controls } = createTestPhone({
      ...createFiles('a.JPG', 'b.JPG'),
      ...createAttributes({ 'a.JPG': { createdAt: 1 } }),
    });
    expect(await services.photoLibrary.listAssets(0, 1)).toMatchObject([{ assetId: 'b.JPG' }]);
    controls.library.removeAssets(['b.JPG']);
    expect(await services.photoLibrary.listAssets(1, 1)).toMatchObject([{ assetId: 'a.JPG' }]);
  });

  it('keeps deletions and imports across a restart, outside the library directory', async () => {
    const { services, directories } = createTestPhone(createFiles('a.JPG'));
    const fileUri = pathToFileURL(join(directories.libraryDirectory, 'a.JPG')).href;
    const metadata = { createdAt: 5, isFavorite: true, location: null, albumNames: ['Trip'] };
    const resources = [{ type: 'photo' as const, filename: 'b.JPG', fileUri }];
    const assetId = await services.photoLibrary.importAsset({ resources, metadata });
    await services.photoLibrary.deleteAssets(['a.JPG']);

    const restarted = createFakePhone(directories).services;
    expect(await listAssetIds(restarted)).toEqual([assetId]);
    expect(await restarted.photoLibrary.getAssets([assetId])).toMatchObject([metadata]);
    expect(listFilePaths(directories.libraryDirectory)).toEqual(['a.JPG']);
  });

  it('deletes nothing when the pending prompt is declined', async () => {
    const { services, controls } = createTestPhone(createFiles('a.JPG'));
    controls.prompts.setMode('deletion', 'pending');
    const deletion = services.photoLibrary.deleteAssets(['a.JPG']);
    expect(controls.prompts.getPending()).toMatchObject({ assetIds: ['a.JPG'] });
    controls.prompts.answer('decline');
    await deletion;
    expect(await listAssetIds(services)).toEqual(['a.JPG']);
  });

  it('fails a whole batch that holds an undeletable asset', async () => {
    const { services } = createTestPhone({
      ...createFiles('a.JPG', 'b.JPG'),
      ...createAttributes({ 'b.JPG': { isDeletable: false } }),
    });
    const deletion = services.photoLibrary.deleteAssets(['a.JPG', 'b.JPG']);
    await expect(deletion).rejects.toMatchObject({ code: 'deletionFailed' });
    expect(await listAssetIds(services)).toHaveLength(2);
  });

  it('deletes every frame of a burst with its oldest frame', async () => {
    const { services } = createTestPhone({
      ...createFiles('a.JPG', 'b.JPG', 'c.JPG'),
      ...createAttributes({ 'a.JPG': { burstId: 'x', createdAt: 1 }, 'b.JPG': { burstId: 'x' } }),
    });
    await services.photoLibrary.deleteAssets(['a.JPG']);
    expect(await listAssetIds(services)).toEqual(['c.JPG']);
  });

  it('advances the modification date when only metadata changes', async () => {
    const { services, controls } = createTestPhone(createFiles('a.JPG'));
    controls.library.editMetadata('a.JPG', { albumNames: ['Trip'] });
    const [asset] = await services.photoLibrary.getAssets(['a.JPG']);
    expect(asset.albumNames).toEqual(['Trip']);
    expect(asset.modifiedAt).toBeGreaterThan(TEST_FILE_DATE.getTime());
  });

  it('delivers an iCloud-only original only when a download is allowed', async () => {
    const { services } = createTestPhone({
      ...createFiles('a.JPG'),
      ...createAttributes({ 'a.JPG': { isCloudOnly: true } }),
    });
    const source = { kind: 'resource' as const, assetId: 'a.JPG', resourceId: 'a.JPG' };
    const hashSource = (allowsDownload) =>
      services.sourceReader.hashSource({ ...source, allowsDownload });
    await expect(hashSource(false)).rejects.toMatchObject({ code: 'cloudOnly' });
    await expect(hashSource(true)).resolves.toMatchObject({ byteSize: 5 });
  });

  it('shows the selection with limited access, and nothing without access', async () => {
    const { services, controls } = createTestPhone(createFiles('a.JPG', 'b.JPG'));
    controls.permissions.setStatus('photos', 'limited');
    controls.library.setLimitedSelection(['b.JPG']);
    expect(await listAssetIds(services)).toEqual(['b.JPG']);
    controls.permissions.setStatus('photos', 'denied');
    await expect(listAssetIds(services)).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});
