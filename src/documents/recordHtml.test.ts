import { describe, expect, it } from 'vitest';

import { getTranslator } from '@/i18n/translator';
import {
  buildFoal,
  buildFoaledPregnancy,
  buildLogEntry,
  buildMare,
  buildPregnancy,
} from '@test/builders';
import { buildLongLog, ESCAPED_MARKUP_NAME, MARKUP_NAME } from '@test/sharingBuilders';

import { buildRecordHtml } from './recordHtml';

const EHV_EVENT = {
  id: 'ehv',
  templateKey: 'ehvMonth5',
  gestationDay: 150,
  vaccine: 'Equip',
  batch: 'A1042',
  who: 'Dr Novak',
};

function buildHtml(overrides = {}, language = 'en') {
  return buildRecordHtml(getTranslator(language), {
    mare: buildMare(),
    pregnancy: buildPregnancy(),
    entries: [],
    today: '2027-04-20',
    temperatureUnit: 'celsius',
    ...overrides,
  });
}

function buildText(overrides, language) {
  return buildHtml(overrides, language).replace(/(\s*<[^>]+>\s*)+/g, '|');
}

describe('buildRecordHtml', () => {
  it('shows a name that is markup as text', () => {
    expect(buildHtml({ mare: buildMare({ name: MARKUP_NAME }) })).toContain(
      `<h1>${ESCAPED_MARKUP_NAME}</h1>`,
    );
  });

  it('lets no typed field become markup', () => {
    const text = MARKUP_NAME;
    const html = buildHtml({
      mare: buildMare({ name: text, vetName: text, vetPhone: text }),
      pregnancy: buildFoaledPregnancy({
        sire: text,
        riskNote: text,
        breedings: [{ id: 'breeding', date: '2026-05-14', note: text }],
        events: [
          {
            id: 'event',
            gestationDay: 9,
            doneDate: '2026-05-22',
            title: text,
            vaccine: text,
            batch: text,
            who: text,
            note: text,
          },
        ],
        foals: [buildFoal({ name: text, colour: text, markings: text, note: text })],
      }),
      entries: [buildLogEntry('2027-04-09T06:40', { note: text })],
    });

    expect(html).not.toContain('<b>');
  });

  it.each([
    ['en', 'Foaling window|29 Mar – 18 May 2027'],
    ['cs', 'Období porodu|29. 3. – 18. 5. 2027'],
  ])('gives the window in language %s', (language, expectedText) => {
    expect(buildText({}, language)).toContain(expectedText);
  });

  it('lists a vaccination with its vaccine, batch and vet', () => {
    const pregnancy = buildPregnancy({ events: [{ ...EHV_EVENT, doneDate: '2026-10-12' }] });

    expect(buildText({ pregnancy })).toContain(
      '12 Oct 2026|EHV vaccine, month 5|Done|Equip|A1042|Dr Novak',
    );
  });

  it('gives no vaccine for an event that is not done', () => {
    const text = buildText({ pregnancy: buildPregnancy({ events: [EHV_EVENT] }) });

    expect(text).toContain('EHV vaccine, month 5|Not recorded|Log');
  });

  it('gives the gestation length as elapsed days', () => {
    expect(buildText({ pregnancy: buildFoaledPregnancy() })).toContain('Gestation length|337 days');
  });

  it('records a red bag delivery', () => {
    const pregnancy = buildFoaledPregnancy();
    pregnancy.foalingSession.hasRedBag = true;

    expect(buildText({ pregnancy })).toContain('Complication|Red bag');
  });

  it('lists all of 300 log entries', () => {
    expect(buildHtml({ entries: buildLongLog(300) }).match(/<td>\d+ ppm</g)).toHaveLength(300);
  });

  it('uses the chosen temperature unit', () => {
    const entries = [buildLogEntry('2027-04-09T06:40', { temperatureCelsius: 38 })];

    expect(buildText({ entries, temperatureUnit: 'fahrenheit' })).toContain('100.4 °F');
  });

  it.each([
    [{ calciumPpm: 0 }, true],
    [{ ph: 7 }, false],
  ])('draws the chart only with a calcium reading: %o', (fields, expectedHasChart) => {
    const html = buildHtml({ entries: [buildLogEntry('2027-04-09T06:40', fields)] });

    expect(html.includes('<polyline')).toBe(expectedHasChart);
  });
});
