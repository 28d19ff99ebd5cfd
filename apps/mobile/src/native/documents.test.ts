import { readDir } from '@dr.pogodin/react-native-fs';
import { createDocumentDirectory } from './documents';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  readDir: jest.fn(),
}));

function createEntry(name, type) {
  return {
    name,
    size: 12,
    mtime: new Date(5000),
    isFile: () => type === 'file',
    isDirectory: () => type === 'directory',
  };
}

function setListings(entriesByDirectory) {
  readDir.mockImplementation(async (directory) => {
    if (!entriesByDirectory[directory]) throw new Error('The folder couldn’t be opened.');
    return entriesByDirectory[directory];
  });
}

test('regular files are listed recursively by relative path', async () => {
  setListings({
    '/Documents/': [createEntry('Tax 2026', 'directory'), createEntry('link', 'symlink')],
    '/Documents/Tax 2026/': [createEntry('.notes', 'file')],
  });
  expect(await createDocumentDirectory().listFiles()).toEqual([
    { path: 'Tax 2026/.notes', byteSize: 12, modifiedAt: 5000 },
  ]);
});

test('deleted files and the marker file are left out', async () => {
  setListings({
    '/Documents/': [createEntry('.Trash', 'directory'), createEntry('.portside-keep', 'file')],
  });
  expect(await createDocumentDirectory().listFiles()).toEqual([]);
});

test('an unreadable subdirectory rejects instead of giving a partial list', async () => {
  setListings({ '/Documents/': [createEntry('a.pdf', 'file'), createEntry('b', 'directory')] });
  await expect(createDocumentDirectory().listFiles()).rejects.toMatchObject({
    code: 'sourceUnreadable',
  });
});
