import { joinDetails } from '@/i18n/text';
import type { Translator } from '@/i18n/translator';
import { type Timestamp, toIsoDate } from '@/models/dates';
import type { LogEntry } from '@/models/logEntries';
import { getCurrentPregnancy, type Mare } from '@/models/mare';
import { isCalciumReading, isMilkTestUnreliable } from '@/models/milkCalcium';
import { getGestationProgress } from '@/selectors/gestationProgress';
import { formatMeasurement, formatObservations } from '@/selectors/logEntryText';
import { formatMareSummary } from '@/selectors/pregnancySummary';

function formatEntry(translator: Translator, entry: LogEntry): string {
  const { calciumPpm, ph } = entry;
  const details = joinDetails(
    calciumPpm !== undefined && translator.t('calcium.reading', { ppm: calciumPpm }),
    ph !== undefined && formatMeasurement(translator, ph, 'ph'),
    formatObservations(translator, entry),
  );
  return `${translator.formatDateTime(entry.observedAt)} – ${details}`;
}

/** Lists the latest calcium, pH and signs, so that an older low reading cannot hide newer wax. */
function listReadingLines(
  translator: Translator,
  mare: Mare,
  entries: readonly LogEntry[],
): string[] {
  const { t } = translator;
  const calciumEntry = entries.findLast(isCalciumReading);
  const phEntry = entries.findLast(({ ph }) => ph !== undefined);
  const signsEntry = entries.findLast(({ milk, udder }) => milk ?? udder);
  const lines = entries
    .filter((entry) => [calciumEntry, phEntry, signsEntry].includes(entry))
    .toReversed()
    .map((entry) => formatEntry(translator, entry));

  if (!calciumEntry && !phEntry) return [...lines, t('documents.status.noReading')];
  const isUnreliable = isMilkTestUnreliable(getCurrentPregnancy(mare).risks);
  return isUnreliable ? [...lines, t('calcium.unreliable')] : lines;
}

/** The message is read later than it is sent, so every date and time in it is absolute. */
export function buildWatchTeamStatus(
  translator: Translator,
  mare: Mare,
  entries: readonly LogEntry[],
  now: Timestamp,
): string {
  const { t, formatDate, formatDateRange, formatDateTime } = translator;
  const today = toIsoDate(now);
  const { foalingWindow, earliestStartDate } = getGestationProgress(mare, today) ?? {};
  const vet = joinDetails(mare.vetName, mare.vetPhone);

  const paragraphs = [
    [
      joinDetails(mare.name, formatMareSummary(translator, mare, today)),
      foalingWindow &&
        t('documents.status.window', {
          range: formatDateRange(foalingWindow.startDate, foalingWindow.endDate),
        }),
      earliestStartDate && t('gestation.earliestStart', { date: formatDate(earliestStartDate) }),
    ],
    listReadingLines(translator, mare, entries),
    [
      vet && t('documents.status.vet', { vet }),
      t('documents.status.asOf', { time: formatDateTime(now) }),
    ],
  ];
  return paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
}
