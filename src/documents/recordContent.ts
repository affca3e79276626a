import { joinDetails } from '@/i18n/text';
import type { Translator } from '@/i18n/translator';
import type { IsoDate } from '@/models/dates';
import type { LogEntry } from '@/models/logEntries';
import type { Mare } from '@/models/mare';
import { CALCIUM_THRESHOLD_PPM, isMilkTestUnreliable } from '@/models/milkCalcium';
import { getGestationLength, getPregnancyDay, type Pregnancy } from '@/models/pregnancy';
import type { Settings } from '@/models/settings';
import { listFoalDetails, listFoalingTimes } from '@/selectors/foalingText';
import { type LabelledValue, omitEmptyFacts } from '@/selectors/labelledValues';
import { getFoalName } from '@/selectors/offspring';
import { formatOutcome, formatRisks } from '@/selectors/pregnancySummary';

import { buildCalciumChartSvg } from './drawings';
import type { Markup } from './markup';
import { listWindowFacts } from './pregnancyFacts';
import {
  buildBreedingTable,
  buildEventTable,
  buildLogTable,
  type RecordTable,
} from './recordTables';

export interface RecordInput {
  readonly mare: Mare;
  readonly pregnancy: Pregnancy;
  readonly entries: readonly LogEntry[];
  readonly today: IsoDate;
  readonly temperatureUnit: Settings['temperatureUnit'];
}

export interface RecordSection {
  readonly title: string;
  readonly facts?: readonly LabelledValue[];
  readonly chartSvg?: Markup;
  readonly table?: RecordTable;
  readonly caption?: string;
}

/** What the pregnancy record says. The PDF and its preview both render this. */
interface RecordContent {
  readonly summary: readonly LabelledValue[];
  readonly sections: readonly RecordSection[];
}

function listSummaryFacts(
  translator: Translator,
  { mare, pregnancy, today }: RecordInput,
): LabelledValue[] {
  const { t } = translator;
  const day = pregnancy.outcome === 'ongoing' ? getPregnancyDay(pregnancy, today) : undefined;
  const length = pregnancy.outcome === 'notInFoal' ? undefined : getGestationLength(pregnancy);
  return omitEmptyFacts([
    { label: t('documents.record.mare'), value: mare.name },
    { label: t('pregnancy.sire'), value: pregnancy.sire ?? t('common.notRecorded') },
    {
      label: t('documents.record.status'),
      value: joinDetails(
        formatOutcome(translator, pregnancy),
        day !== undefined && t('gestation.dayNumber', { day }),
      ),
    },
    ...listWindowFacts(translator, pregnancy),
    {
      label: t('pregnancy.gestationLength'),
      value: length !== undefined && t('common.dayCount', { count: length }),
    },
    { label: t('vet.title'), value: [mare.vetName, mare.vetPhone].filter(Boolean).join('\n') },
    { label: t('pregnancy.risksTitle'), value: formatRisks(translator, pregnancy) },
  ]);
}

function listBirthSections(
  translator: Translator,
  { mare, pregnancy }: RecordInput,
): RecordSection[] {
  const { t } = translator;
  const session = pregnancy.foalingSession;
  const foalSections = pregnancy.foals.map((foal) => ({
    title: t('documents.record.foal', { name: getFoalName(t, foal) }),
    facts: listFoalDetails(translator, mare, { foal, pregnancy }),
  }));
  if (session?.bornAt === undefined) return foalSections;

  const facts = omitEmptyFacts([
    ...listFoalingTimes(translator, session),
    {
      label: t('documents.record.complication'),
      value: session.hasRedBag && t('foaling.redBag.title'),
    },
  ]);
  return [{ title: t('foaling.titles.ongoing'), facts }, ...foalSections];
}

function listChartSections(
  translator: Translator,
  { pregnancy, entries }: RecordInput,
): RecordSection[] {
  const { t } = translator;
  const chartSvg = buildCalciumChartSvg(translator, entries);
  if (!chartSvg) return [];
  const legend = t('documents.record.chartLegend', { threshold: CALCIUM_THRESHOLD_PPM });
  const caption = isMilkTestUnreliable(pregnancy.risks)
    ? `${legend} ${t('calcium.unreliable')}`
    : legend;
  return [{ title: t('calcium.title'), chartSvg, caption }];
}

export function buildRecordContent(translator: Translator, input: RecordInput): RecordContent {
  const { t } = translator;
  const { pregnancy, entries, today, temperatureUnit } = input;

  function createTableSection(title: string, table: RecordTable, caption?: string): RecordSection {
    return table.rows.length > 0
      ? { title, table, caption }
      : { title, caption: t('documents.record.empty') };
  }

  return {
    summary: listSummaryFacts(translator, input),
    // The log can fill many pages, so it comes last.
    sections: [
      createTableSection(t('breedings.title'), buildBreedingTable(translator, pregnancy)),
      createTableSection(
        t('documents.record.events'),
        buildEventTable(translator, pregnancy, today),
      ),
      ...listBirthSections(translator, input),
      ...listChartSections(translator, input),
      createTableSection(
        t('common.tabs.Log'),
        buildLogTable(translator, pregnancy, entries, temperatureUnit),
        t('documents.record.logLegend', { threshold: CALCIUM_THRESHOLD_PPM }),
      ),
    ],
  };
}
