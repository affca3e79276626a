import { getEventTitle } from '@/i18n/gestationText';
import type { Translator } from '@/i18n/translator';
import { type IsoDate, toIsoDate } from '@/models/dates';
import { isVisit } from '@/models/eventSchedule';
import type { LogEntry } from '@/models/logEntries';
import type { Unit } from '@/models/measurements';
import { hasFever, hasHighCalcium } from '@/models/milkCalcium';
import { getPregnancyDay, type Pregnancy } from '@/models/pregnancy';
import { formatMeasurement, formatObservations } from '@/selectors/logEntryText';
import { listTimelineEvents } from '@/selectors/timeline';

export interface RecordRow {
  readonly cells: readonly string[];
  /** Spans the columns after the first, under the cells. */
  readonly note?: string;
  readonly emphasis?: 'muted' | 'highlighted';
}

export interface RecordTable {
  readonly columns: readonly { readonly label: string; readonly widthPercent: number }[];
  readonly rows: readonly RecordRow[];
}

export function buildBreedingTable(
  { t, formatDate }: Translator,
  pregnancy: Pregnancy,
): RecordTable {
  return {
    columns: [
      { label: t('common.date'), widthPercent: 17 },
      { label: t('common.note'), widthPercent: 63 },
      { label: '', widthPercent: 20 },
    ],
    rows: pregnancy.breedings.map((breeding) => ({
      cells: [
        formatDate(breeding.date),
        breeding.note ?? '',
        breeding === pregnancy.breedings.at(-1) ? t('breedings.countsFrom') : '',
      ],
    })),
  };
}

/** An event that is not done keeps its typed details in storage, but they are not on record. */
export function buildEventTable(
  { t, formatDate }: Translator,
  pregnancy: Pregnancy,
  today: IsoDate,
): RecordTable {
  const events = listTimelineEvents(pregnancy, today).filter(
    (event) => event.status === 'done' || isVisit(event),
  );
  return {
    columns: [
      { label: t('common.date'), widthPercent: 14 },
      { label: t('documents.record.event'), widthPercent: 26 },
      { label: t('documents.record.status'), widthPercent: 17 },
      { label: t('events.vaccine'), widthPercent: 16 },
      { label: t('events.batch'), widthPercent: 11 },
      { label: t('events.who'), widthPercent: 16 },
    ],
    rows: events.map((event): RecordRow => {
      const { status, doneDate, dueDate, vaccine = '', batch = '', who = '', note } = event;
      const cells = [
        formatDate(doneDate ?? dueDate),
        getEventTitle(t, event),
        t(status === 'upcoming' ? 'documents.record.planned' : `events.statuses.${status}`),
      ];
      return doneDate
        ? { cells: [...cells, vaccine, batch, who], note }
        : { cells: [...cells, '', '', ''], emphasis: 'muted' };
    }),
  };
}

export function buildLogTable(
  translator: Translator,
  pregnancy: Pregnancy,
  entries: readonly LogEntry[],
  temperatureUnit: Unit,
): RecordTable {
  const { t, formatDateTime } = translator;
  const formatValue = (value: number | undefined, unit: Unit): string =>
    value === undefined ? '' : formatMeasurement(translator, value, unit);

  return {
    columns: [
      { label: t('log.fields.observedAt'), widthPercent: 21 },
      { label: t('gestation.day'), widthPercent: 7 },
      { label: t('log.fields.calciumPpm'), widthPercent: 12 },
      { label: t('log.fields.ph'), widthPercent: 10 },
      { label: t('log.fields.temperatureCelsius'), widthPercent: 14 },
      { label: t('documents.record.signs'), widthPercent: 36 },
    ],
    rows: entries.map((entry) => ({
      cells: [
        formatDateTime(entry.observedAt),
        String(getPregnancyDay(pregnancy, toIsoDate(entry.observedAt)) ?? ''),
        formatValue(entry.calciumPpm, 'ppm'),
        formatValue(entry.ph, 'ph'),
        formatValue(entry.temperatureCelsius, temperatureUnit),
        formatObservations(translator, entry),
      ],
      note: entry.note,
      emphasis: hasHighCalcium(entry) || hasFever(entry) ? 'highlighted' : undefined,
    })),
  };
}
