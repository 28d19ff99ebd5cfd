import { getHelpTopic, listHelpTopics } from './help-catalog';
import { findExcerpt, searchTopics } from './search-topics';

function searchIds(query: string) {
  return searchTopics(listHelpTopics(), query).map((topic) => topic.id);
}

test.each([
  ['exfat', 'driveFormat'],
  ['Recently Deleted', 'spaceNotFreed'],
  ['icloud', 'icloudPhotos'],
  ['live photos', 'livePhotos'],
  ['hidden', 'hiddenAlbum'],
  ["can't find computer", 'computerNotFound'],
  ['wifi', 'computerNotFound'],
  ['companion', 'getCompanion'],
  ['background', 'backgroundLimits'],
  ['new phone', 'newPhone'],
  ['contacts', 'contactsBackup'],
  ['4k', 'driveTooSlow'],
])('the best match for "%s" is %s', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test.each(['VIDÉO', 'vide\u0301o', '  Vídeo? '])('"%s" matches what "video" does', (query) => {
  expect(searchIds(query)).toEqual(searchIds('video'));
  expect(searchIds(query)).not.toEqual([]);
});

test('the excerpt is the sentence that matches', () => {
  expect(findExcerpt(getHelpTopic('driveFormat'), 'ntfs')).toBe('iPhone can’t write to NTFS.');
});

test('accents in a topic are ignored too', () => {
  const topic = { ...listHelpTopics()[0], question: 'Où est la Caméra ?' };
  expect(searchTopics([topic], 'ou camera')).toEqual([topic]);
});

test.each(['drive zebra', '写真', '[a-z]+*\\'])('"%s" matches nothing', (query) => {
  expect(searchIds(query)).toEqual([]);
});
