import { randomBytes } from 'node:crypto';
import { existsSync, renameSync, rmSync, statSync } from 'node:fs';
import { createNodeVolume } from '@portside/node-volume';
import { describe, expect, it } from 'vitest';
import {
  computeDigest,
  METADATA,
  pairTestPhone,
  startPairedComputer,
} from '../../../../test/network/companion-fixture';
import { RESERVED_BYTES, UPLOAD_LIFETIME_MS } from './upload-store';

const BYTES = randomBytes(1000);
const FILE = { type: 'photo', filename: 'IMG_0001.JPG', ...computeDigest(BYTES) };
const ASSET = { assetId: 'a', metadata: METADATA, month: '2026/05', files: [FILE] };
const HASH = FILE.sha256;
const STORED_PATH = 'Media/2026/05/IMG_0001.JPG';

async function declareAsset(phone, asset = ASSET) {
  const { status, body } = await phone.sendRequest('POST', '/assets', asset);
  const path = `/files/${HASH}?declarationId=${body.declarationId}`;
  const sendBody = (bytes, headers = {}) => phone.sendRequest('PUT', path, bytes, headers);
  const sendRange = (start, end) =>
    sendBody(BYTES.subarray(start, end), { 'content-range': `bytes ${start}-${end - 1}/1000` });
  return { status, body, path, sendBody, sendRange };
}

async function startUpload(overrides?) {
  const { computer, phone } = await startPairedComputer(overrides);
  return { computer, phone, upload: await declareAsset(phone) };
}

/** Options for a disk that reports the current values of `info`. */
function overrideVolumeInfo(info) {
  return {
    createVolume(options) {
      const volume = createNodeVolume(options);
      return { ...volume, getInfo: async () => ({ ...(await volume.getInfo()), ...info }) };
    },
  };
}

function expectRefusal(response, status, error) {
  expect(response).toMatchObject({ status, body: { error, message: expect.any(String) } });
}

describe('uploading', () => {
  it('stores a whole file under its month and date, and acknowledges it', async () => {
    const { computer, phone, upload } = await startUpload();
    const acknowledgement = { hash: HASH, size: 1000, ok: true };
    expect((await upload.sendBody(BYTES)).body).toMatchObject(acknowledgement);
    expect((await phone.sendRequest('GET', `/files/${HASH}`)).body).toEqual(acknowledgement);
    expect(computer.readFile(STORED_PATH)).toEqual(BYTES);
    expect(statSync(computer.getPath(STORED_PATH)).mtimeMs).toBe(METADATA.createdAt);
    expect(computer.listFilenames('.portside/uploads')).toEqual([]);
  });

  it.each(['application/json', 'text/plain', 'video/quicktime'])(
    'stores a body of type %s unparsed',
    async (type) => {
      const { upload } = await startUpload();
      expect((await upload.sendBody(BYTES, { 'content-type': type })).body.ok).toBe(true);
    },
  );

  it('does not acknowledge a partial file', async () => {
    const { computer, phone, upload } = await startUpload();
    expect((await upload.sendRange(0, 400)).body).toMatchObject({ size: 400, ok: false });
    expect((await phone.sendRequest('GET', `/files/${HASH}`)).body.ok).toBe(false);
    expect(existsSync(computer.getPath(STORED_PATH))).toBe(false);
  });

  it('stops acknowledging a file that is gone', async () => {
    const { computer, phone, upload } = await startUpload();
    await upload.sendBody(BYTES);
    rmSync(computer.getPath(STORED_PATH));
    expect((await phone.sendRequest('GET', `/files/${HASH}`)).body.ok).toBe(false);
  });

  it('accepts a range that repeats received bytes', async () => {
    const { upload } = await startUpload();
    await upload.sendRange(0, 600);
    expect((await upload.sendRange(400, 1000)).body.ok).toBe(true);
  });

  it('resumes a partial file after a restart', async () => {
    const { computer, phone, upload } = await startUpload();
    await upload.sendRange(0, 400);
    await computer.restart();
    phone.controls.network.closeConnections();
    expectRefusal(await upload.sendRange(400, 1000), 404, 'notDeclared');
    const resumed = await declareAsset(phone);
    expect(resumed.body.missing).toEqual([{ hash: HASH, offset: 400 }]);
    expect((await resumed.sendRange(400, 1000)).body.ok).toBe(true);
  });

  it('removes a partial file that has been abandoned for a week', async () => {
    const { computer, upload } = await startUpload();
    await upload.sendRange(0, 400);
    computer.advanceClock(UPLOAD_LIFETIME_MS + 60_000);
    await computer.restart();
    expect(computer.listFilenames('.portside/uploads')).toEqual([]);
  });

  it('keeps a filename with a path in it inside the month directory', async () => {
    const { computer, phone } = await startPairedComputer();
    const upload = await declareAsset(phone, {
      ...ASSET,
      files: [{ ...FILE, filename: '../../../../x.jpg' }],
    });
    await upload.sendBody(BYTES);
    expect(computer.listFilenames('Media/2026/05')).toEqual(['_._.._.._.._x.jpg']);
  });

  it('shows progress, then lists the file under its day, also after a restart', async () => {
    const { computer, upload } = await startUpload();
    await upload.sendRange(0, 400);
    expect((await computer.companion.getState()).transfers).toMatchObject([
      { phoneName: 'Ana’s iPhone', currentFile: { filename: FILE.filename, receivedBytes: 400 } },
    ]);
    await upload.sendRange(400, 1000);
    await computer.restart();
    const { transfers, receivedDays } = await computer.companion.getState();
    expect({ transfers, receivedDays }).toMatchObject({
      transfers: [],
      receivedDays: [{ fileCount: 1, byteCount: 1000 }],
    });
    expect(computer.companion.listReceivedFiles(receivedDays[0].date, 5)).toMatchObject([
      { path: STORED_PATH },
    ]);
  });
});

describe('refusals', () => {
  it.each([
    ['GET', '/status'],
    ['DELETE', '/pair'],
    ['POST', '/assets'],
    ['POST', '/assets/batch'],
    ['GET', '/assets/1'],
    ['POST', '/assets/duplicates'],
    ['POST', '/assets/verify'],
    ['PUT', `/files/${HASH}`],
    ['GET', `/files/${HASH}`],
    ['GET', '/directory?path=Media'],
    ['POST', '/checksums'],
  ])('401: %s %s with an unknown key', async (method, path) => {
    const { phone } = await startPairedComputer();
    const response = await phone.sendRequest(method, path, undefined, {
      authorization: 'Bearer 1',
    });
    expectRefusal(response, 401, 'notPaired');
  });

  it.each([
    ['a month that leaves the directory', 'POST', '/assets', { ...ASSET, month: '../../x' }],
    ['an asset without files', 'POST', '/assets', { ...ASSET, files: [] }],
    ['a path in place of a hash', 'GET', '/files/..%2Fdrive.json', undefined],
    ['a parent directory', 'GET', '/directory?path=..', undefined],
    ['an absolute directory', 'GET', '/directory?path=/Media', undefined],
    ['the index directory', 'GET', '/directory?path=.portside', undefined],
    ['a phone without a name', 'POST', '/pair/start', { installationId: 'a', name: ' ' }],
    ['a body that is not JSON', 'POST', '/assets', BYTES],
  ])('400: %s', async (_, method, path, body) => {
    const { phone } = await startPairedComputer();
    expectRefusal(await phone.sendRequest(method, path, body), 400, 'invalidRequest');
  });

  it('400: a range that disagrees with the body', async () => {
    const { upload } = await startUpload();
    expectRefusal(
      await upload.sendBody(BYTES, { 'content-range': 'bytes 0-9/1000' }),
      400,
      'invalidRequest',
    );
  });

  it('404: the declaration of another phone', async () => {
    const { computer, upload } = await startUpload();
    const otherPhone = await pairTestPhone(computer);
    expectRefusal(await otherPhone.sendRequest('PUT', upload.path, BYTES), 404, 'notDeclared');
  });

  it('404: an unknown route', async () => {
    const { phone } = await startPairedComputer();
    expectRefusal(await phone.sendRequest('GET', '/'), 404, 'unknownRoute');
  });

  it('409: a range that leaves a gap', async () => {
    const { upload } = await startUpload();
    await upload.sendRange(0, 400);
    expectRefusal(await upload.sendRange(500, 1000), 409, 'offsetMismatch');
  });

  it('413: a body that is longer than declared, which is not written', async () => {
    const { computer, upload } = await startUpload();
    expectRefusal(await upload.sendBody(randomBytes(1001)), 413, 'bodyTooLarge');
    expect(computer.listFilenames('.portside/uploads')).toEqual([]);
  });

  it('413: oversized JSON', async () => {
    const { phone } = await startPairedComputer();
    expectRefusal(
      await phone.sendRequest('POST', '/pair/start', { name: 'a'.repeat(5000) }),
      413,
      'bodyTooLarge',
    );
  });

  it('413: a file that the filesystem cannot hold', async () => {
    const { upload } = await startUpload(overrideVolumeInfo({ maxFileBytes: 999 }));
    expectRefusal(upload, 413, 'fileTooLarge');
  });

  it('422: bytes that have another hash, of which nothing is kept', async () => {
    const { computer, phone, upload } = await startUpload();
    expectRefusal(await upload.sendBody(randomBytes(1000)), 422, 'hashMismatch');
    expect(existsSync(computer.getPath(STORED_PATH))).toBe(false);
    expect(computer.listFilenames('.portside/tmp')).toEqual([]);
    expect((await declareAsset(phone)).body.missing).toEqual([{ hash: HASH, offset: 0 }]);
  });

  it('500: a read-only disk', async () => {
    const { upload } = await startUpload(overrideVolumeInfo({ isReadOnly: true }));
    expectRefusal(upload, 500, 'readOnly');
  });

  it('503: a backup directory that is gone, until it returns', async () => {
    const { computer, phone } = await startPairedComputer();
    const directory = computer.options.backupDirectory;
    renameSync(directory, `${directory}-away`);
    expectRefusal(await phone.sendRequest('GET', '/status'), 503, 'storageUnavailable');
    expectRefusal(await declareAsset(phone), 503, 'storageUnavailable');
    expect((await computer.companion.getState()).capacity).toBeNull();
    renameSync(`${directory}-away`, directory);
    expect(await phone.target.isConnected()).toBe(true);
  });

  it('507: a declaration that would use the reserved space', async () => {
    const { upload } = await startUpload(overrideVolumeInfo({ freeBytes: RESERVED_BYTES + 999 }));
    expectRefusal(upload, 507, 'diskFull');
  });

  it('507: an upload after the disk has filled since its declaration', async () => {
    const info = { freeBytes: RESERVED_BYTES + 1000 };
    const { upload } = await startUpload(overrideVolumeInfo(info));
    expect(upload.status).toBe(200);
    info.freeBytes -= 1;
    expectRefusal(await upload.sendBody(BYTES), 507, 'diskFull');
  });
});
