import { screen, waitFor } from '@testing-library/react-native';

import { readAllData } from '../backupArchives';
import { buildFoalingSession, buildMare, buildStoredImage, toTimestamp } from '../builders';
import { createFakeServices } from '../fakes/fakeServices';
import { createFrozenServices, FROZEN_DATA } from '../frozenData';
import { doublePressButton, pressButton, pressTab } from '../interactions';
import { launchApp, renderApp } from '../renderApp';

async function openBackupScreen(services = createFakeServices({ mares: [buildMare()] })) {
  const app = await launchApp(services);
  await pressTab('Mare');
  await pressButton(/^Backup/);
  return app;
}

const waitUntilExportEnds = () =>
  screen.findByTestId('backup-export-button', {}, { timeout: 20_000 });

describe('acceptance check 11: export, reinstall and import', () => {
  async function moveToNewPhone() {
    const oldPhone = await openBackupScreen(createFrozenServices());
    await pressButton('Create backup');
    await waitUntilExportEnds();
    const bytes = oldPhone.fileStore.readFile(oldPhone.shareSheet.sharedFiles[0].uri);
    screen.unmount();

    const newPhone = await renderApp({ documentDirectoryUri: 'file:///other-container/' });
    newPhone.backupFiles.setNextPick(bytes);
    await pressButton('Restore from a backup');
    await pressButton('Restore this backup');
    return { oldPhone, newPhone };
  }

  it('restores equal mares and logs and identical photos', async () => {
    const { newPhone } = await moveToNewPhone();

    expect(await readAllData({ services: newPhone })).toMatchObject(FROZEN_DATA);
  });

  it('rebuilds the notifications', async () => {
    const { oldPhone, newPhone } = await moveToNewPhone();

    expect(newPhone.notifier.listPendingTimes('Farrier')[0]).toBe('2026-09-01T07:00');
    expect(newPhone.notifier.getPending()).toEqual(oldPhone.notifier.getPending());
  });

  it('opens Today', async () => {
    await moveToNewPhone();

    expect(screen.getByTestId('day-count')).toHaveTextContent('101');
  });
});

describe('the Backup screen', () => {
  it('shows when a backup was last created', async () => {
    const app = await openBackupScreen();
    await pressButton('Create backup');
    await waitUntilExportEnds();

    await app.advanceClockTo('2026-08-25T08:00');

    expect(screen.getByText('Last backup created 3 days ago')).toBeOnTheScreen();
  });

  it('shares one file after a double tap', async () => {
    const app = await openBackupScreen();

    await doublePressButton('Create backup');
    await waitUntilExportEnds();

    expect(app.shareSheet.sharedFiles).toHaveLength(1);
  });

  it('shares nothing after Cancel', async () => {
    const app = await openBackupScreen(createFrozenServices());
    let finishRead;
    app.fileStore.readBytes = () => new Promise((resolve) => (finishRead = resolve));
    await pressButton('Create backup');
    expect(screen.getByRole('progressbar', { name: 'Adding photos…' })).toBeOnTheScreen();

    await pressButton('Cancel');
    finishRead(Uint8Array.of(1));
    await waitUntilExportEnds();

    expect(app.shareSheet.sharedFiles).toEqual([]);
  });

  it('asks before sharing a backup that lacks a photo', async () => {
    const mares = [buildMare({ photo: buildStoredImage() })];
    const app = await openBackupScreen(createFakeServices({ mares }));

    await pressButton('Create backup');

    await waitFor(() =>
      expect(app.dialogs.getOpenDialog()?.message).toMatch(/^1 photo was missing/),
    );
    expect(app.shareSheet.sharedFiles).toEqual([]);
  });

  it('reports a full disk', async () => {
    const app = await openBackupScreen();
    app.disk.failWrites();

    await pressButton('Create backup');

    expect(screen.getByRole('alert')).toHaveTextContent(/did not finish.*free space/);
  });

  it('saves to a folder where the system offers one', async () => {
    const services = createFakeServices({ mares: [buildMare()] });
    services.backupFiles.saveToDirectory = async () => true;
    await openBackupScreen(services);

    await pressButton(/^Save a backup to a folder/);
    await waitUntilExportEnds();

    expect(screen.getByText('Backup saved to the folder')).toBeOnTheScreen();
  });

  it('says when the cloud backup leaves the photos out', async () => {
    const services = createFakeServices({ mares: [buildMare()] });
    services.backupFiles.hasPhotosInCloudBackup = false;

    await openBackupScreen(services);

    expect(screen.getByText(/keeps your records but not your photos/)).toBeOnTheScreen();
  });

  it('is disabled while a foaling timer runs', async () => {
    const foalingSession = buildFoalingSession({ stageTwoAt: toTimestamp('2027-04-16T02:52') });
    await renderApp({
      now: '2027-04-16T03:00',
      mares: [buildMare({ pregnancy: { foalingSession } })],
    });
    await pressButton('Minimise');
    await pressTab('Mare');

    await pressButton(/^Backup/);

    expect(screen.getByTestId('backup-export-button')).toBeDisabled();
    expect(screen.getByTestId('backup-import-button')).toBeDisabled();
  });
});
