import { describe, expect, it } from 'vitest';

import { loadLog } from '@/storage/logStorage';
import { buildLogEntry, buildLogs, buildMare } from '@test/builders';
import { loadContext, reloadContext } from '@test/loadContext';

import { deleteLogEntry, saveLogEntry } from './logEntries';

const mare = buildMare();
const oldEntry = buildLogEntry('2027-04-06T19:00', { calciumPpm: 50 });
const latestReading = buildLogEntry('2027-04-07T19:00', { calciumPpm: 100 });
const latestEntry = buildLogEntry('2027-04-08T19:00', { udder: 'full' });

function loadLogContext(entries = [oldEntry, latestReading, latestEntry]) {
  return loadContext({ mares: [mare], logs: buildLogs(mare, entries), now: '2027-04-09T07:00' });
}

const loadEntries = (context) => loadLog(context, mare.pregnancies[0].id);

describe('saveLogEntry', () => {
  it('keeps the log in order of time', async () => {
    const context = await loadLogContext([oldEntry, latestEntry]);

    await saveLogEntry(context, mare.id, latestReading);

    expect(await loadEntries(context)).toEqual([oldEntry, latestReading, latestEntry]);
  });

  it('writes one key', async () => {
    const context = await loadLogContext([]);

    await saveLogEntry(context, mare.id, latestEntry);

    expect(context.services.disk.getWriteCount()).toBe(1);
  });

  it('refuses a future time', async () => {
    const entry = buildLogEntry('2027-04-09T07:01', { ph: 7 });

    await expect(saveLogEntry(await loadLogContext(), mare.id, entry)).rejects.toThrow('future');
  });

  it('refuses entry 1001', async () => {
    const context = await loadLogContext(Array(1000).fill(oldEntry));

    await expect(saveLogEntry(context, mare.id, latestEntry)).rejects.toThrow('limit 1000');
  });

  it('stores a readable log at both limits', async () => {
    const note = 'ž'.repeat(500);
    const context = await loadLogContext(Array(999).fill({ ...oldEntry, note }));

    await saveLogEntry(context, mare.id, { ...latestEntry, note });

    expect(await loadEntries(await reloadContext(context))).toHaveLength(1000);
  });
});

describe('deleteLogEntry on the free tier', () => {
  it.each([
    ['the latest entry', latestEntry],
    ['the entry behind the calcium card', latestReading],
  ])('deletes %s', async (_description, entry) => {
    const context = await loadLogContext();

    await deleteLogEntry(context, mare.id, entry.id);

    expect(await loadEntries(context)).not.toContainEqual(entry);
  });

  it('refuses an older entry', async () => {
    await expect(deleteLogEntry(await loadLogContext(), mare.id, oldEntry.id)).rejects.toThrow(
      'paid tier',
    );
  });
});
