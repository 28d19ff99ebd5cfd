import { randomBytes } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { createNodeVolume } from '@portside/node-volume';
import { describe, expect, it, vi } from 'vitest';
import {
  computeDigest,
  createCopyContext,
  METADATA,
  pairTestPhone,
  startPairedComputer,
} from '../../../../test/network/companion-fixture';

const MONTH = 'Media/2026/05';

async function preparePhoto(byteCount = 2000, overrides?) {
  const { computer, phone } = await startPairedComputer(overrides);
  const bytes = randomBytes(byteCount);
  const file = phone.createFile('IMG_1.JPG', bytes);
  const sendPhoto = (context?) => phone.storeAsset('a', [file], context);
  const getSentCount = () => phone.controls.network.getState().sentByteCount;
  const hasCopy = (filename) => computer.readFile(`${MONTH}/${filename}`).equals(bytes);
  return { computer, phone, bytes, file, sendPhoto, getSentCount, hasCopy };
}

/** Routes the phone's requests through `handleRequest(request, sendRequest)`. */
function interceptRequests({ services: { transport } }, handleRequest) {
  const { sendRequest } = transport;
  return vi
    .spyOn(transport, 'sendRequest')
    .mockImplementation((request) => handleRequest(request, sendRequest));
}

describe('storing', () => {
  it('takes two requests for a new photo', async () => {
    const { phone, bytes, sendPhoto } = await preparePhoto();
    const requests = vi.spyOn(phone.services.transport, 'sendRequest');
    expect(await sendPhoto()).toEqual({
      isDuplicate: false,
      resources: [
        {
          type: 'photo',
          filename: 'IMG_1.JPG',
          path: `${MONTH}/IMG_1.JPG`,
          ...computeDigest(bytes),
        },
      ],
    });
    expect(requests).toHaveBeenCalledTimes(2);
  });

  it('stores every resource under one stem, identical and empty ones too', async () => {
    const { computer, phone, bytes, file } = await preparePhoto();
    await phone.storeAsset('a', [
      phone.createFile('IMG_1.MOV', randomBytes(10), 'pairedVideo'),
      file,
      phone.createFile('FullSizeRender.JPG', bytes, 'fullSizePhoto'),
      phone.createFile('Adjustments.plist', Buffer.alloc(0), 'adjustmentData'),
    ]);
    expect(computer.listFilenames(MONTH)).toEqual([
      'IMG_1.AAE',
      'IMG_1.JPG',
      'IMG_1.MOV',
      'IMG_1_edited.JPG',
    ]);
    expect(computer.listFilenames('.portside/uploads')).toEqual([]);
  });

  it('sends no byte of a duplicate', async () => {
    const { phone, file, sendPhoto, getSentCount } = await preparePhoto();
    await sendPhoto();
    expect(await phone.storeAsset('b', [file])).toMatchObject({ isDuplicate: true });
    expect(getSentCount()).toBe(2000);
  });

  it('sends only the new resource of an edited asset', async () => {
    const { phone, file, sendPhoto, getSentCount } = await preparePhoto();
    await sendPhoto();
    await phone.storeAsset('a', [
      file,
      phone.createFile('R.JPG', randomBytes(500), 'fullSizePhoto'),
    ]);
    expect(getSentCount()).toBe(2500);
  });

  it('sends a file again that the computer has lost', async () => {
    const { computer, sendPhoto, hasCopy } = await preparePhoto();
    await sendPhoto();
    rmSync(computer.getPath(`${MONTH}/IMG_1.JPG`));
    expect(await sendPhoto()).toMatchObject({ isDuplicate: false });
    expect(hasCopy('IMG_1.JPG')).toBe(true);
  });

  it('leaves a changed copy alone, and stores the file again beside it', async () => {
    const { computer, sendPhoto, hasCopy } = await preparePhoto();
    await sendPhoto();
    writeFileSync(computer.getPath(`${MONTH}/IMG_1.JPG`), randomBytes(2000));
    await sendPhoto();
    expect([hasCopy('IMG_1.JPG'), hasCopy('IMG_1_1.JPG')]).toEqual([false, true]);
  });

  it('receives from two phones at once, with clashing names and shared content', async () => {
    const { computer, phone, bytes } = await preparePhoto(2e6);
    const phones = [phone, await pairTestPhone(computer, 'Ben’s iPhone')];
    await Promise.all(
      phones.flatMap(({ storeAsset, createFile }) => [
        storeAsset('shared', [createFile('IMG_1.JPG', bytes)]),
        storeAsset('own', [createFile('IMG_2.JPG', randomBytes(2e6))]),
      ]),
    );
    expect(computer.listFilenames(MONTH)).toEqual(['IMG_1.JPG', 'IMG_2.JPG', 'IMG_2_1.JPG']);
  });

  it('rejects a source that ends early', async () => {
    const { phone, file, sendPhoto } = await preparePhoto();
    phone.controls.sources.setFault(file.source.path, 'truncate');
    await expect(sendPhoto()).rejects.toMatchObject({ code: 'sourceTruncated' });
  });

  it('rejects a source that changes between its two reads', async () => {
    const { phone, file, sendPhoto } = await preparePhoto();
    interceptRequests(phone, (request, sendRequest) => {
      phone.controls.documents.writeFile(file.source.path, randomBytes(2000));
      return sendRequest(request);
    });
    await expect(sendPhoto()).rejects.toMatchObject({ code: 'verificationFailed' });
  });

  it('rejects an acknowledgement of other content', async () => {
    const { phone, bytes, sendPhoto } = await preparePhoto();
    interceptRequests(phone, async (request, sendRequest) => {
      const response = await sendRequest(request);
      const { sha256 } = computeDigest(bytes);
      return {
        ...response,
        body: response.body.replace(`"sha256":"${sha256}"`, `"sha256":"${'0'.repeat(64)}"`),
      };
    });
    await expect(sendPhoto()).rejects.toMatchObject({ code: 'verificationFailed' });
  });

  it('polls during a slow read-back instead of waiting idle', async () => {
    let finishReadBack;
    const readBack = new Promise((resolve) => (finishReadBack = resolve));
    function createVolume(options) {
      const volume = createNodeVolume(options);
      return { ...volume, hashFile: (path) => readBack.then(() => volume.hashFile(path)) };
    }
    const { phone, sendPhoto } = await preparePhoto(2000, { createVolume });
    const requests = interceptRequests(phone, (request, sendRequest) => {
      if (request.method === 'GET') finishReadBack();
      return sendRequest(request);
    });
    expect(await sendPhoto()).toMatchObject({ isDuplicate: false });
    expect(requests.mock.calls.slice(0, 3).map(([{ method }]) => method)).toEqual([
      'POST',
      'PUT',
      'GET',
    ]);
  });
});

describe('resuming', () => {
  it('completes without starting over when the connection drops every 3 MB', async () => {
    const { phone, sendPhoto, getSentCount, hasCopy } = await preparePhoto(8e6);
    phone.controls.network.configure({ dropEveryBytes: 3e6 });
    await sendPhoto();
    expect(hasCopy('IMG_1.JPG')).toBe(true);
    expect(getSentCount()).toBeLessThan(10e6);
  });

  it('rejects with network when the offset does not advance', async () => {
    const { phone, sendPhoto } = await preparePhoto();
    phone.controls.network.configure({ dropEveryBytes: 0 });
    await expect(sendPhoto()).rejects.toMatchObject({ code: 'network' });
  });

  it('declares the asset again when the companion has restarted', async () => {
    const { computer, phone, sendPhoto, hasCopy } = await preparePhoto();
    const restartOnce = vi.fn().mockImplementationOnce(() => computer.restart());
    interceptRequests(phone, async (request, sendRequest) => {
      if (request.method === 'PUT') await restartOnce();
      return sendRequest(request);
    });
    await sendPhoto();
    expect(hasCopy('IMG_1.JPG')).toBe(true);
  });

  it('rejects with cancelled on a pause, and completes when it is run again', async () => {
    const { phone, sendPhoto, hasCopy } = await preparePhoto(8e6);
    const controller = new AbortController();
    interceptRequests(phone, (request, sendRequest) =>
      sendRequest({ ...request, onProgress: (byteCount) => byteCount > 3e6 && controller.abort() }),
    );
    await expect(sendPhoto(createCopyContext(controller.signal))).rejects.toMatchObject({
      code: 'cancelled',
    });
    await sendPhoto();
    expect(hasCopy('IMG_1.JPG')).toBe(true);
  });
});

describe('querying', () => {
  it('verifies only assets whose files and metadata are current', async () => {
    const { computer, phone, sendPhoto } = await preparePhoto();
    const asset = { assetId: 'a', metadata: METADATA, resources: (await sendPhoto()).resources };
    const favorite = { ...asset, metadata: { ...METADATA, isFavorite: true } };
    expect(await phone.target.verifyAssets([asset])).toEqual(['a']);
    expect(await phone.target.verifyAssets([favorite])).toEqual([]);
    rmSync(computer.getPath(`${MONTH}/IMG_1.JPG`));
    expect(await phone.target.verifyAssets([asset])).toEqual([]);
  });

  it('lists the files of a directory, and none for one that does not exist', async () => {
    const { phone, sendPhoto } = await preparePhoto();
    await sendPhoto();
    expect(await phone.target.listFiles(MONTH)).toEqual([{ name: 'IMG_1.JPG', byteSize: 2000 }]);
    expect(await phone.target.listFiles('Media/1999/01')).toEqual([]);
  });

  it('finds a duplicate candidate among more items than one request holds', async () => {
    const { phone, file, sendPhoto } = await preparePhoto();
    await sendPhoto();
    const items = Array.from({ length: 2500 }, (_, index) => ({
      assetId: `${index}`,
      filename: `IMG_${2500 - index}.JPG`,
      resources: [file],
    }));
    expect(await phone.target.findDuplicateCandidates(items)).toEqual(['2499']);
  });

  it('brings SHA256SUMS up to date at the end of a session', async () => {
    const { computer, phone, bytes, sendPhoto } = await preparePhoto();
    await sendPhoto();
    await phone.target.endSession();
    expect(String(computer.readFile('.portside/SHA256SUMS'))).toBe(
      `${computeDigest(bytes).sha256}  ${MONTH}/IMG_1.JPG\n`,
    );
  });
});
