import { fireEventAsync, screen } from '@testing-library/react-native';
import { createTestPhone, pressButton, pressControl } from './render-app';
import { findHeading, launchWithSettings } from './transfer-support';

async function openFromSettings(rowName: string | RegExp) {
  await launchWithSettings(await createTestPhone({ isDriveAttached: false }));
  await pressControl('tab', 'Settings');
  await pressButton(rowName);
}

async function searchHelp(query: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('Search Help'), query);
}

test('search ignores case and accents, and Back returns from an answer to the results', async () => {
  await openFromSettings('Help & FAQ');
  await searchHelp('ÉXFÄT');
  await findHeading('1 answer');
  await pressButton(/^Which drive and format/);
  expect(await screen.findByText(/^FAT32 works/)).toBeOnTheScreen();
  await pressButton('Back');
  expect(await findHeading('1 answer')).toBeOnTheScreen();
});

test('a search without a match leads back to every question', async () => {
  await openFromSettings('Help & FAQ');
  await searchHelp('podcast');
  await findHeading('No answers found');
  await pressButton('Show All Questions');
  expect(await screen.findByRole('button', { name: 'How does pairing work?' })).toBeOnTheScreen();
});

test('a link opens its answer, which leads to related answers and to the list', async () => {
  await openFromSettings(/^Your Folder in Files/);
  await findHeading('How do I back up other files?');
  await pressButton('Is the Hidden album backed up?');
  await findHeading('Is the Hidden album backed up?');
  await pressButton('Show All Questions');
  expect(await screen.findByLabelText('Search Help')).toBeOnTheScreen();
});
