import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { LOCKOUT_MS, PIN_LIFETIME_MS } from '@portside/protocol';
import { describe, expect, it } from 'vitest';
import {
  createTemporaryDirectory,
  createTestPhone,
  PIN,
  startPairedComputer,
  startTestComputer,
} from '../../../../test/network/companion-fixture';
import { createRandomPin } from './pairing';
import { startCompanion } from './start-companion';

const WRONG_PIN = '000000';

async function requestPin(computer) {
  const { link, identity, controls } = createTestPhone();
  const start = await link.startPairing(computer.getAddress(), identity);
  function confirmPin(pin) {
    controls.network.closeConnections();
    return link.confirmPairing(start.challenge, pin);
  }
  return { start, link, confirmPin };
}

async function enterWrongPins(computer, count) {
  const { confirmPin } = await requestPin(computer);
  const outcomes = [];
  while (outcomes.length < count) outcomes.push(await confirmPin(WRONG_PIN));
  return outcomes;
}

describe('pairing', () => {
  it('shows the PIN with the name of the phone, and tells the phone who it is', async () => {
    const computer = await startTestComputer();
    const { start } = await requestPin(computer);
    const { computerId, certificateFingerprint } = computer.companion;
    expect(start.challenge).toMatchObject({
      endpoint: { id: computerId, displayName: 'Studio', certificateFingerprint },
      expiresInSec: 120,
    });
    expect((await computer.companion.getState()).pairing).toEqual({
      kind: 'pin',
      pin: PIN,
      phoneName: 'Ana’s iPhone',
      remainingMs: PIN_LIFETIME_MS,
    });
  });

  it('accepts a PIN once', async () => {
    const { confirmPin } = await requestPin(await startTestComputer());
    expect(await confirmPin(PIN)).toEqual({
      status: 'paired',
      sharedKey: expect.stringMatching(/^[0-9a-f]{64}$/),
    });
    expect(await confirmPin(PIN)).toEqual({ status: 'expired' });
  });

  it.each([
    ['two minutes have passed', (computer) => computer.advanceClock(PIN_LIFETIME_MS)],
    ['it is cancelled on the computer', (computer) => computer.companion.cancelPairing()],
    ['another phone has asked for one', requestPin],
  ])('refuses a PIN after %s', async (_, invalidatePin) => {
    const computer = await startTestComputer();
    const { confirmPin } = await requestPin(computer);
    await invalidatePin(computer);
    expect(await confirmPin(PIN)).toEqual({ status: 'expired' });
  });

  it('locks at the fifth wrong PIN, and pairs after the wait', async () => {
    const computer = await startTestComputer();
    expect(await enterWrongPins(computer, 5)).toEqual([
      ...[4, 3, 2, 1].map((attemptsLeft) => ({ status: 'wrongPin', attemptsLeft })),
      { status: 'locked', retryAfterSec: 600 },
    ]);
    computer.advanceClock(LOCKOUT_MS - 1000);
    expect((await requestPin(computer)).start).toEqual({ status: 'locked', retryAfterSec: 1 });
    computer.advanceClock(1000);
    expect(await (await requestPin(computer)).confirmPin(PIN)).toMatchObject({ status: 'paired' });
  });

  it('answers 403 for a wrong PIN, then 429 on both routes with Retry-After', async () => {
    const { phone } = await startPairedComputer();
    const { pairingId } = (await phone.sendRequest('POST', '/pair/start', phone.identity)).body;
    const responses = [];
    for (const pin of [...Array(5).fill(WRONG_PIN), PIN]) {
      responses.push(await phone.sendRequest('POST', '/pair/confirm', { pairingId, pin }));
    }
    responses.push(await phone.sendRequest('POST', '/pair/start', phone.identity));
    expect(
      responses.slice(3).map(({ status, headers }) => [status, headers['retry-after']]),
    ).toEqual([
      [403, undefined],
      [403, '600'],
      [429, '600'],
      [429, '600'],
    ]);
  });

  it('counts wrong PINs over all phones, and keeps the count and the lockout across restarts', async () => {
    const computer = await startTestComputer();
    await enterWrongPins(computer, 3);
    await computer.restart();
    expect((await enterWrongPins(computer, 2))[1]).toMatchObject({ status: 'locked' });
    await computer.restart();
    expect((await requestPin(computer)).start).toMatchObject({ status: 'locked' });
  });

  it('forgets wrong PINs after ten minutes', async () => {
    const computer = await startTestComputer();
    await enterWrongPins(computer, 4);
    computer.advanceClock(LOCKOUT_MS);
    expect(await enterWrongPins(computer, 1)).toEqual([{ status: 'wrongPin', attemptsLeft: 4 }]);
  });

  it('counts wrong PINs that arrive together', async () => {
    const { start, link } = await requestPin(await startTestComputer());
    const outcomes = await Promise.all(
      Array.from({ length: 12 }, () => link.confirmPairing(start.challenge, WRONG_PIN)),
    );
    expect(outcomes.filter(({ status }) => status === 'wrongPin')).toHaveLength(4);
  });

  it('keeps a phone paired across a restart', async () => {
    const { computer, phone } = await startPairedComputer();
    await computer.restart();
    phone.controls.network.closeConnections();
    expect((await phone.sendRequest('GET', '/status')).status).toBe(200);
  });

  it.each([
    ['unpairs', (_, phone) => phone.link.unpair(phone.endpoint, phone.sharedKey)],
    [
      'is removed',
      (computer, phone) => computer.companion.removePhone(phone.identity.installationId),
    ],
    [
      'pairs again',
      async (computer, { link, identity }) =>
        link.confirmPairing(
          (await link.startPairing(computer.getAddress(), identity)).challenge,
          PIN,
        ),
    ],
  ])('refuses the old key of a phone that %s', async (_, revokeKey) => {
    const { computer, phone } = await startPairedComputer();
    await revokeKey(computer, phone);
    await expect(phone.link.connect(phone.endpoint, phone.sharedKey)).rejects.toMatchObject({
      code: 'notPaired',
    });
  });

  it('makes PINs of six digits', () => {
    const pins = Array.from({ length: 500 }, createRandomPin);
    expect(pins.filter((pin) => !/^\d{6}$/.test(pin))).toEqual([]);
    expect(new Set(pins).size).toBeGreaterThan(400);
  });
});

it('leaves the files of a running companion alone when it is started twice', async () => {
  const computer = await startTestComputer();
  writeFileSync(computer.getPath('.portside/tmp/staged'), '');
  const secondStart = startCompanion({ ...computer.options, ...computer.getAddress() });
  await expect(secondStart).rejects.toMatchObject({ code: 'EADDRINUSE' });
  expect(computer.listFilenames('.portside/tmp')).toEqual(['staged']);
});

describe('configuration directory', () => {
  it('is private, and holds no usable phone key', async () => {
    const { computer, phone } = await startPairedComputer();
    const directory = computer.options.configurationDirectory;
    expect(statSync(directory).mode & 0o077).toBe(0);
    for (const filename of readdirSync(directory)) {
      expect(readFileSync(join(directory, filename), 'utf8')).not.toContain(phone.sharedKey);
    }
  });

  it('is refused inside the backup directory', async () => {
    const backupDirectory = createTemporaryDirectory();
    const configurationDirectory = join(backupDirectory, 'keys');
    await expect(
      startTestComputer({ backupDirectory, configurationDirectory }),
    ).rejects.toMatchObject({ code: 'invalidPath' });
  });

  it('names a corrupted file instead of replacing the identity', async () => {
    const { options } = await startTestComputer();
    writeFileSync(join(options.configurationDirectory, 'identity.json'), '{');
    await expect(startCompanion(options)).rejects.toThrow('identity.json is corrupted');
  });
});
