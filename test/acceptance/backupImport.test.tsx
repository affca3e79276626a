import { screen } from '@testing-library/react-native';

import { MANIFEST_KEY } from '@/storage/keys';

import { editBackupData, readAllData } from '../backupArchives';
import { buildLogEntry, buildMare } from '../builders';
import { createFakeServices } from '../fakes/fakeServices';
import { readFixture } from '../frozenData';
import { pressButton, pressTab } from '../interactions';
import { launchApp, renderApp } from '../renderApp';

const BACKUP = readFixture('backup.zip');

async function pickOnFirstScreen(bytes, services = createFakeServices()) {
  const app = await launchApp(services);
  app.backupFiles.setNextPick(bytes);
  await pressButton('Restore from a backup');
  return app;
}

async function pickOverExistingMare() {
  const app = await renderApp({ mares: [buildMare()] });
  await pressTab('Mare');
  await pressButton(/^Backup/);
  app.backupFiles.setNextPick(BACKUP);
  await pressButton('Restore from a backup');
  return app;
}

describe('restoring over existing records', () => {
  it('compares the backup with the phone', async () => {
    await pickOverExistingMare();

    expect(screen.getByLabelText('Pregnancies: This phone 1, Backup 5')).toBeOnTheScreen();
  });

  it('names the mares that would be deleted', async () => {
    await pickOverExistingMare();

    expect(screen.getByRole('alert')).toHaveTextContent(/Not in the backup: Bella\./);
  });

  it('leaves no write and no file when the user goes back', async () => {
    const app = await pickOverExistingMare();

    await pressButton('Back');

    expect(app.disk.getWriteCount()).toBe(0);
    expect(app.fileStore.files.size).toBe(0);
  });

  it('cancels the notifications of the replaced mare', async () => {
    const app = await pickOverExistingMare();
    expect(app.notifier.listPendingTimes('Bella')).not.toEqual([]);

    await pressButton('Replace with this backup');

    expect(app.notifier.listPendingTimes('Bella')).toEqual([]);
  });

  it('can be repeated after a failed write', async () => {
    const app = await pickOverExistingMare();
    app.disk.failWrites({ successCount: 3, failureCount: 1 });
    await pressButton('Replace with this backup');
    expect(screen.getByText('The backup was not restored')).toBeOnTheScreen();

    await pressButton('Replace with this backup');

    expect(screen.getByText('Your backup has been restored')).toBeOnTheScreen();
  });
});

describe('restoring from Welcome', () => {
  it('stays on Welcome when the picker is cancelled', async () => {
    await renderApp();

    await pressButton('Restore from a backup');

    expect(screen.getByRole('button', { name: 'Add your first mare' })).toBeOnTheScreen();
  });

  it('names the cause when the file is wrong', async () => {
    await pickOnFirstScreen(Buffer.from('%PDF-1.7'));

    expect(screen.getByText(/^This is not a zip file/)).toBeOnTheScreen();
  });

  it('accepts another file after a wrong one', async () => {
    const app = await pickOnFirstScreen(Buffer.from('%PDF-1.7'));
    app.backupFiles.setNextPick(BACKUP);

    await pressButton('Choose another file');

    expect(screen.getByText('Backup from 22 Aug 2026, 10:00')).toBeOnTheScreen();
  });

  it('says what the backup lacked when it was made', async () => {
    await pickOnFirstScreen(
      await editBackupData(({ metadata }) => ({
        metadata: { ...metadata, unreadableRecordCount: 2 },
      })),
    );

    expect(screen.getByText(/^2 records .* could not be read/)).toBeOnTheScreen();
  });

  it('continues in the language of the backup', async () => {
    await pickOnFirstScreen(
      await editBackupData(({ settings }) => ({ settings: { ...settings, language: 'cs' } })),
    );

    await pressButton('Restore this backup');

    expect(screen.getByText('Záloha je obnovená')).toBeOnTheScreen();
  });

  it('keeps characters that straddle the chunks in which the JSON is decoded', async () => {
    const note = '🐴ř'.repeat(250);
    const entries = Array.from({ length: 200 }, () => buildLogEntry('2026-08-01', { note }));
    const app = await pickOnFirstScreen(
      await editBackupData(() => ({ logs: [{ pregnancyId: 'luna-1', entries }] })),
    );

    await pressButton('Restore this backup');

    expect((await readAllData({ services: app })).logs['luna-1']).toEqual(entries);
  });
});

describe.each(['{"sche', '{"schemaVersion":999,"generation":"seed"}'])(
  'restoring from Recovery with the manifest %s',
  (manifest) => {
    function pickOnRecovery() {
      const services = createFakeServices({ mares: [buildMare({ breedingDate: '2026-08-01' })] });
      services.keyValueStore.entries.set(MANIFEST_KEY, manifest);
      return pickOnFirstScreen(BACKUP, services);
    }

    it('warns that the unreadable records will be replaced', async () => {
      await pickOnRecovery();

      expect(screen.getByRole('alert')).toHaveTextContent(/cannot be read will be replaced/);
    });

    it('opens Today with the restored mare', async () => {
      await pickOnRecovery();

      await pressButton('Replace with this backup');

      expect(screen.getByTestId('day-count')).toHaveTextContent('101');
    });
  },
);
