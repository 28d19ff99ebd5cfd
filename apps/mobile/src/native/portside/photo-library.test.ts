import { createNativeError, NativePhotos } from './native-mock';
import { createPhotoLibrary } from './photo-library';

jest.mock('portside-native', () => require('./native-mock'));

const library = createPhotoLibrary();

function importTypes(types, metadata = null) {
  const resources = types.map((type) => ({ type, filename: type, fileUri: 'file:///' + type }));
  return library.importAsset({ resources, metadata });
}

function getImportedTypeCodes() {
  return NativePhotos.importAsset.mock.calls.map(([{ resources }]) =>
    resources.map(({ typeCode }) => typeCode),
  );
}

beforeEach(() => jest.resetAllMocks());

test('lists a page', async () => {
  NativePhotos.listAssets.mockResolvedValue([{ assetId: 'a' }]);
  await expect(library.listAssets(500, 100)).resolves.toEqual([{ assetId: 'a' }]);
  expect(NativePhotos.listAssets).toHaveBeenCalledWith(500, 100);
});

test('without access a lookup rejects instead of finding nothing', async () => {
  NativePhotos.getAssets.mockRejectedValue(createNativeError('permissionDenied'));
  await expect(library.getAssets(['a'])).rejects.toMatchObject({ code: 'permissionDenied' });
});

test('names resource types, keeps unknown ones, and leaves null for a missing asset', async () => {
  const resource = { id: 'r', filename: 'IMG_0001.MOV', byteSize: null, isLocal: true };
  NativePhotos.getResources.mockResolvedValue([
    null,
    [9, 16].map((typeCode) => ({ ...resource, typeCode })),
  ]);
  await expect(library.getResources(['missing', 'a'])).resolves.toEqual([
    null,
    ['pairedVideo', 'other'].map((type) => ({ ...resource, type })),
  ]);
});

test('a declined deletion resolves', async () => {
  NativePhotos.deleteAssets.mockRejectedValue(createNativeError('cancelled'));
  await expect(library.deleteAssets(['a', 'b'])).resolves.toBeUndefined();
  expect(NativePhotos.deleteAssets.mock.calls).toEqual([[['a', 'b']]]);
});

test('a failed deletion rejects', async () => {
  NativePhotos.deleteAssets.mockRejectedValue(createNativeError('deletionFailed'));
  await expect(library.deleteAssets(['a'])).rejects.toMatchObject({ code: 'deletionFailed' });
});

test('imports one asset with its metadata, without the types that Photos lacks', async () => {
  const metadata = { createdAt: 1, isFavorite: true, location: null, albumNames: ['Trip'] };
  NativePhotos.importAsset.mockResolvedValue('new');
  await expect(importTypes(['photo', 'other'], metadata)).resolves.toBe('new');
  expect(NativePhotos.importAsset).toHaveBeenCalledWith({
    resources: [{ typeCode: 1, filename: 'photo', fileUri: 'file:///photo' }],
    metadata,
  });
});

test('imports the originals alone when Photos refuses an edit', async () => {
  NativePhotos.importAsset.mockRejectedValueOnce(createNativeError('importFailed'));
  NativePhotos.importAsset.mockResolvedValueOnce('new');
  const types = ['photo', 'pairedVideo', 'fullSizePhoto', 'adjustmentData'];
  await expect(importTypes(types)).resolves.toBe('new');
  expect(getImportedTypeCodes()).toEqual([
    [1, 9, 5, 7],
    [1, 9],
  ]);
});

test.each([
  ['importFailed', ['photo', 'pairedVideo']],
  ['phoneFull', ['photo', 'fullSizePhoto']],
])('%s for %j is not retried with fewer resources', async (code, types) => {
  NativePhotos.importAsset.mockRejectedValue(createNativeError(code));
  await expect(importTypes(types)).rejects.toMatchObject({ code });
  expect(NativePhotos.importAsset).toHaveBeenCalledTimes(1);
});

test('an asset with no importable resource fails', async () => {
  await expect(importTypes(['other'])).rejects.toMatchObject({ code: 'importFailed' });
  expect(NativePhotos.importAsset).not.toHaveBeenCalled();
});

test('a thumbnail URI holds the unencoded identifier, as the image loader expects', () => {
  expect(library.getThumbnailUri('9F98/L0/001')).toBe('ph://9F98/L0/001');
});

test('reports library changes until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = library.subscribe(listener);
  NativePhotos.onLibraryChange.emit();
  unsubscribe();
  NativePhotos.onLibraryChange.emit();
  expect(listener).toHaveBeenCalledTimes(1);
});
