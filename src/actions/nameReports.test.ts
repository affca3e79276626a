import { describe, expect, it, vi } from 'vitest';

import { flushPromises, loadContext } from '@test/loadContext';

import { reportName, sendPendingNameReports } from './nameReports';

function buildFullHistory(isPending: (index: number) => boolean) {
  return Array.from({ length: 500 }, (_, index) => ({
    givenName: `Name ${index}`,
    isPending: isPending(index),
  }));
}

describe('reportName', () => {
  it('sends each report once when deliveries overlap', async () => {
    const context = await loadContext({ tier: 'lifetime' });
    const reportSpy = vi.spyOn(context.services.nameService, 'reportName');

    await Promise.all([reportName(context, 'Bonita', ''), reportName(context, 'Bessa', '')]);
    await sendPendingNameReports(context);

    expect(reportSpy.mock.calls.map(([{ name }]) => name)).toEqual(['Bonita', 'Bessa']);
  });

  it('ignores a second report of the same name', async () => {
    const context = await loadContext({ tier: 'lifetime' });

    await reportName(context, 'Bonita', '');
    await reportName(context, 'Oak Bonita', 'Oak');
    await flushPromises();

    expect(context.store.getState().settings.reportedNames).toEqual([
      { givenName: 'Bonita', isPending: false },
    ]);
  });

  it('removes the name from the shortlist', async () => {
    const context = await loadContext({ settings: { shortlistedNames: ['Oak Bonita', 'Bessa'] } });

    await reportName(context, 'Oak Bonita', 'Oak');

    expect(context.store.getState().settings.shortlistedNames).toEqual(['Bessa']);
  });

  it('evicts the oldest delivered report at 500, and no pending one', async () => {
    const reportedNames = buildFullHistory((index) => index === 0);
    const context = await loadContext({
      settings: { reportedNames },
      standIns: { nameService: 'fail' },
    });

    await reportName(context, 'Bonita', '');

    const names = context.store.getState().settings.reportedNames.map(({ givenName }) => givenName);
    expect([names[0], names[1], names[499]]).toEqual(['Name 0', 'Name 2', 'Bonita']);
  });

  it('refuses a report when 500 are pending', async () => {
    const context = await loadContext({
      settings: { reportedNames: buildFullHistory(() => true) },
    });

    await expect(reportName(context, 'Bonita', '')).rejects.toThrow('MAX_REPORTED_NAMES 500');
  });
});
