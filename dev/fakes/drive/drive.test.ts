import { afterEach, describe, expect, it, vi } from 'vitest';
import { createTestPhone } from '../test-phone';
import { DEFAULT_DRIVE_SETTINGS, type DriveSettings } from './settings';
import { createThrottle } from './throttle';

async function openDrive(drive: Partial<DriveSettings> = {}) {
  const { services, controls } = createTestPhone({}, { drive });
  const volume = await services.driveAccess.openVolume([]);
  const writeBytes = (path: string, byteCount: number) => {
    controls.documents.writeFile(path, Buffer.alloc(byteCount));
    return volume.writeFile({ kind: 'document', path }, path, { modifiedAt: 0 });
  };
  return { services, controls, volume, writeBytes };
}

afterEach(() => vi.useRealTimers());

describe('fake drive', () => {
  it('shares its speed between concurrent transfers', async () => {
    vi.useFakeTimers();
    const throttle = createThrottle({ ...DEFAULT_DRIVE_SETTINGS, bytesPerSecond: 1000 });
    const onTransferred = vi.fn();
    void throttle.waitForTransfer(1000).then(onTransferred);
    void throttle.waitForTransfer(1000).then(onTransferred);
    await vi.advanceTimersByTimeAsync(1900);
    expect(onTransferred).toHaveBeenCalledTimes(1);
    await vi.advanceTimersByTimeAsync(100);
    expect(onTransferred).toHaveBeenCalledTimes(2);
  });

  it('fills up in whole clusters, and regains the space of a removed file', async () => {
    const { volume, writeBytes } = await openDrive({ totalBytes: 2048, clusterBytes: 1024 });
    await writeBytes('a', 1);
    expect((await volume.getInfo()).freeBytes).toBe(1024);
    await expect(writeBytes('b', 1025)).rejects.toMatchObject({ code: 'diskFull' });
    await volume.removeFile('a');
    await expect(writeBytes('c', 1025)).resolves.toMatchObject({ byteSize: 1025 });
  });

  it.each([
    [{ maxFileBytes: 9 }, 'fileTooLarge'],
    [{ isReadOnly: true }, 'readOnly'],
  ])('refuses a write with %j', async (settings, code) => {
    const { writeBytes } = await openDrive(settings);
    await expect(writeBytes('a', 10)).rejects.toMatchObject({ code });
  });

  it('fails a copy on a worker thread when it is removed', async () => {
    const { controls, writeBytes } = await openDrive({ totalBytes: null });
    const writing = writeBytes('a', 20e6);
    setImmediate(controls.drive.remove);
    await expect(writing).rejects.toMatchObject({ code: 'ioError' });
  });

  it('treats names that differ in case as one when it is case-insensitive', async () => {
    const { writeBytes } = await openDrive({ isCaseSensitive: false });
    await writeBytes('a.jpg', 1);
    await expect(writeBytes('A.JPG', 1)).rejects.toMatchObject({ code: 'alreadyExists' });
  });

  it('rejects a write in flight on removal, and keeps the old volume dead', async () => {
    const { services, controls, volume, writeBytes } = await openDrive({ holdAfterBytes: 0 });
    const write = writeBytes('a', 10);
    await vi.waitFor(async () => expect(await volume.listDirectory('')).toHaveLength(1));
    controls.drive.remove();
    await expect(write).rejects.toMatchObject({ code: 'ioError' });
    expect(await services.driveAccess.openVolume([])).toBeNull();
    controls.drive.plug();
    await expect(volume.getInfo()).rejects.toMatchObject({ code: 'ioError' });
    expect(await services.driveAccess.openVolume([])).not.toBeNull();
  });

  it('can require a bookmark from the picker', async () => {
    const { services, volume } = await openDrive({ requiresPick: true });
    expect(volume).toBeNull();
    const bookmark = await services.driveAccess.pickDrive();
    expect(await services.driveAccess.openVolume([bookmark])).toMatchObject({ bookmark });
  });

  it('writes a filler of the requested size', async () => {
    const { volume } = await openDrive();
    await volume.writeFile({ kind: 'filler', byteCount: 3_000_001 }, 'a', { modifiedAt: 0 });
    expect(await volume.listDirectory('')).toMatchObject([{ byteSize: 3_000_001 }]);
  });

  it('appends to a file by its URI', async () => {
    const { controls, volume } = await openDrive();
    await controls.drive.appendBytes(volume.getFileUri('a b.mov'), Buffer.from('one '));
    await controls.drive.appendBytes(volume.getFileUri('a b.mov'), Buffer.from('two'));
    expect(await volume.readText('a b.mov')).toBe('one two');
  });
});
