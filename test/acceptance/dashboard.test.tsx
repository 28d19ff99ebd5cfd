import { join } from 'node:path';
import { act, screen } from '@testing-library/react-native';
import { createTestPhone, pressButton, renderApp } from './render-app';
import { findHeading, launchWithSettings, listFiles, listMediaFiles } from './transfer-support';

describe('the Dashboard', () => {
  it('shows no drive, no computer, health 0 and no transfers on a fresh install', async () => {
    await renderApp({ photoCount: 3, isDriveAttached: false });
    await screen.findByText('300 KB');
    for (const text of ['3 items', 'No drive connected', 'No computer paired', 'No transfers yet'])
      expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.getByLabelText('Backup health')).toHaveAccessibilityValue({ now: 0 });
    for (const name of ['Offload Now', 'Send to Mac', 'Full Backup'])
      expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('connects a drive through the picker', async () => {
    await renderApp({ drive: { requiresPick: true } });
    await pressButton('Connect a Drive');
    expect(await screen.findByText('Samsung T7')).toBeOnTheScreen();
  });

  it('refuses a folder that is not on an external drive', async () => {
    await renderApp({ isDriveAttached: false });
    await pressButton('Connect a Drive');
    expect(await screen.findByText(/isn’t on an external drive/)).toBeOnTheScreen();
  });

  it('asks for photo access that onboarding skipped', async () => {
    await renderApp({ photoCount: 2, permissions: { photos: 'undetermined' } });
    await pressButton('Allow Photo Access');
    expect(await screen.findByText('2 items')).toBeOnTheScreen();
  });

  it('explains that limited access backs up the selected items only', async () => {
    await renderApp({ permissions: { photos: 'limited' } });
    expect(await screen.findByText('Only selected items are backed up')).toBeOnTheScreen();
  });
});

describe('auto-backup', () => {
  it('asks before the first backup to a drive', async () => {
    const phone = await renderApp({ photoCount: 2 });
    await screen.findByText('Back up to this drive?');
    expect(await listMediaFiles(phone)).toEqual([]);
    await pressButton('Back Up');
    await screen.findByRole('button', { name: /^Backup complete/ });
    expect(await listMediaFiles(phone)).toHaveLength(2);
  });

  it('backs up to a known drive on connection, without opening the sheet', async () => {
    const phone = await createTestPhone({ photoCount: 3 });
    const { drive, sources } = phone.controls;
    sources.setFault('IMG_0003.JPG', 'error');
    await launchWithSettings(phone);
    await pressButton('Offload Now');
    await pressButton('Done');
    sources.setFault('IMG_0003.JPG', null);
    await act(async () => drive.remove());
    await screen.findByText('No drive connected');
    await act(async () => drive.plug());

    await screen.findByRole('button', { name: /^Backup complete, 1 item/ });
    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
    expect(await listMediaFiles(phone)).toHaveLength(3);
  });
});

describe('Full Backup', () => {
  it('copies photos, contacts and files in one tap', async () => {
    const phone = await renderApp({ photoCount: 2, contacts: [{ givenName: 'Ada' }] });
    await phone.controls.documents.writeFile('notes.txt', 'Packing list');
    await pressButton('Full Backup');
    await findHeading('Backup complete');
    const paths = await listFiles(phone.driveDirectory);
    expect(paths).toContain('Files/notes.txt');
    expect(paths).toContainEqual(expect.stringMatching(/^Contacts\/contacts-[\d-]+\.vcf$/));
    expect(await listMediaFiles(phone)).toHaveLength(2);
  });

  it('leaves contacts out, with a note, when their access is denied', async () => {
    const phone = await renderApp({ photoCount: 1, permissions: { contacts: 'denied' } });
    await pressButton('Full Backup');
    expect(await screen.findByText(/^Contacts were left out/)).toBeOnTheScreen();
    expect(await listFiles(join(phone.driveDirectory, 'Contacts'))).toEqual([]);
  });
});
