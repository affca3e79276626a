import { describe, expect, it } from 'vitest';

import { getTranslator } from '@/i18n/translator';
import { buildBreedings, buildLogEntry, buildMare, toTimestamp } from '@test/builders';

import { buildWatchTeamStatus } from './watchTeamStatus';

const reading = buildLogEntry('2027-04-09T06:40', { calciumPpm: 250, ph: 6.6 });

function buildStatus(entries, mare = buildMare(), language = 'en') {
  return buildWatchTeamStatus(
    getTranslator(language),
    mare,
    entries,
    toTimestamp('2027-04-09T20:00'),
  );
}

describe('buildWatchTeamStatus', () => {
  it('gives the day, the window, the latest reading and the vet, with absolute times', () => {
    const olderReading = buildLogEntry('2027-04-08T19:00', { calciumPpm: 100, ph: 7.4 });
    const mare = buildMare({ vetName: 'Dr Novak', vetPhone: '601 234 567' });

    expect(buildStatus([olderReading, reading], mare).split('\n')).toEqual([
      'Bella · Day 331 of ~340',
      'Foaling window: 29 Mar – 18 May 2027',
      '',
      '9 Apr 2027, 06:40 – Calcium 250 ppm · pH 6.6',
      '',
      'Vet: Dr Novak · 601 234 567',
      'As of 9 Apr 2027, 20:00',
    ]);
  });

  it('uses Czech dates and decimals', () => {
    expect(buildStatus([reading], buildMare(), 'cs')).toContain(
      '9. 4. 2027, 06:40 – Vápník 250 ppm · pH 6,6',
    );
  });

  it('lists newer wax above an older reading', () => {
    const status = buildStatus([reading, buildLogEntry('2027-04-09T19:00', { udder: 'waxing' })]);

    expect(status).toContain('9 Apr 2027, 19:00 – Wax on the teats\n9 Apr 2027, 06:40 – Calcium');
  });

  it('treats 0 ppm as a reading', () => {
    expect(buildStatus([buildLogEntry('2027-04-09T06:40', { calciumPpm: 0 })])).toContain(
      'Calcium 0 ppm',
    );
  });

  it('says when there is no reading', () => {
    expect(buildStatus([])).toContain('No milk reading yet.');
  });

  it('flags a reading that a risk makes less reliable', () => {
    expect(buildStatus([reading], buildMare({ pregnancy: { risks: ['twins'] } }))).toContain(
      'less reliable',
    );
  });

  it('gives the earliest opening after pasture breeding', () => {
    const mare = buildMare({
      pregnancy: { breedings: buildBreedings('2026-05-01', '2026-06-30') },
    });

    expect(buildStatus([], mare)).toContain('as early as 16 Mar 2027');
  });
});
