import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startCompanion } from '@portside/companion';
import { LOCKOUT_MS, PIN_LIFETIME_MS } from '@portside/protocol';
import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  completeOnboarding,
  createTemporaryDirectory,
  createTestPhone,
  launchApp,
  pressButton,
  pressControl,
} from './render-app';

const WRONG_PIN = '000000';
const CORRECT_PIN = '482913';

let companion;

function advanceClock(offsetMs) {
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + offsetMs);
}

async function openPairScreen(phone, services = [companion.service]) {
  phone.controls.discovery.setServices(services);
  await launchApp(phone);
  await completeOnboarding();
  await pressButton(/^Pair/);
}

async function enterPin(pin) {
  await fireEventAsync.changeText(await screen.findByLabelText('PIN'), pin);
}

async function pairPhone(phone) {
  await openPairScreen(phone);
  await pressButton(/^Studio/);
  await enterPin(CORRECT_PIN);
  await pressButton('Done');
}

async function hashMediaFiles(directory) {
  const paths = (await readdir(directory, { recursive: true })).filter((path) =>
    path.endsWith('.MOV'),
  );
  const contents = await Promise.all(paths.sort().map((path) => readFile(join(directory, path))));
  return contents.map((content) => createHash('sha256').update(content).digest('hex'));
}

// Inside `describe`, so that the companion stops before its directories are removed.
describe('with a companion on loopback', () => {
  beforeEach(async () => {
    companion = await startCompanion({
      backupDirectory: await createTemporaryDirectory(),
      configurationDirectory: await createTemporaryDirectory(),
      host: '127.0.0.1',
      port: 0,
      isAdvertised: false,
      name: 'Studio',
      createPin: () => CORRECT_PIN,
      getTime: () => Date.now(),
    });
  });

  afterEach(async () => {
    jest.restoreAllMocks();
    await companion.stop();
  });

  test('check 7: five wrong PINs lock pairing, and the correct PIN pairs after the wait', async () => {
    await openPairScreen(await createTestPhone());
    await pressButton(/^Studio/);
    for (const message of [/4 tries/, /3 tries/, /2 tries/, /1 try/, 'Too many wrong PINs']) {
      await enterPin(WRONG_PIN);
      await screen.findByText(message);
    }
    expect(screen.getByText(/^(10:00|9:\d\d)$/)).toBeOnTheScreen();

    advanceClock(LOCKOUT_MS + 1000);
    await enterPin(CORRECT_PIN);

    expect(await screen.findByText('Paired with Studio')).toBeOnTheScreen();
  });

  test('check 8: Send to Mac stores three videos with matching hashes, and History shows it', async () => {
    const phone = await createTestPhone({ isDriveAttached: false });
    for (const filename of ['IMG_0001.MOV', 'IMG_0002.MOV', 'IMG_0003.MOV']) {
      await writeFile(join(phone.libraryDirectory, filename), Buffer.alloc(2_000_000, filename));
    }
    await pairPhone(phone);

    await pressButton('Send to Mac');
    await screen.findByLabelText('Copied: 3');
    await pressButton('Done');
    await pressControl('tab', 'History');

    expect(await hashMediaFiles(companion.backupDirectory)).toEqual(
      await hashMediaFiles(phone.libraryDirectory),
    );
    expect(await screen.findByRole('button', { name: /^Send to Mac.*Studio/ })).toBeOnTheScreen();
  });

  test('a pasted PIN with a space pairs', async () => {
    await openPairScreen(await createTestPhone());
    await pressButton(/^Studio/);

    await enterPin('482 913');

    expect(await screen.findByText('Paired with Studio')).toBeOnTheScreen();
  });

  test('an expired PIN offers a new one', async () => {
    await openPairScreen(await createTestPhone());
    await pressButton(/^Studio/);
    await screen.findByLabelText('PIN');

    advanceClock(PIN_LIFETIME_MS);
    await pressButton('Get a New PIN');

    expect(await screen.findByText('Enter the PIN')).toBeOnTheScreen();
  });

  test('a typed address reaches a computer that discovery does not find', async () => {
    await openPairScreen(await createTestPhone(), []);
    await pressButton(/^Enter an Address/);

    await fireEventAsync.changeText(
      await screen.findByLabelText('Address'),
      `127.0.0.1:${companion.port}`,
    );
    await pressButton('Connect');

    expect(await screen.findByText('Type the 6 digits shown on Studio.')).toBeOnTheScreen();
  });

  test('denied local network access shows instructions', async () => {
    const phone = await createTestPhone();
    phone.controls.discovery.setAccess('denied');

    await openPairScreen(phone, []);

    expect(await screen.findByText(/Turn on Local Network in iPhone Settings/)).toBeOnTheScreen();
  });

  test('unpairing removes the phone from the computer', async () => {
    await pairPhone(await createTestPhone());
    await pressButton(/^Manage/);

    await pressButton('Unpair');
    await screen.findByText('Unpair Studio?');
    await pressButton('Unpair');
    await screen.findByText('Send over Wi-Fi');

    expect((await companion.getState()).phones).toEqual([]);
  });
});
