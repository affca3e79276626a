import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { buildEmblemSvg, CHART_SIZE } from '@/documents/drawings';
import { isWideFact } from '@/documents/page';
import { buildRecordContent, type RecordInput } from '@/documents/recordContent';
import type { RecordTable } from '@/documents/recordTables';
import { useTranslation } from '@/i18n/TranslationContext';
import type { LabelledValue } from '@/selectors/labelledValues';
import { LIGHT_COLORS } from '@/theme/colors';
import { LIGHT_THEME, ThemeContext } from '@/theme/ThemeContext';

import { CanvasOverline, CanvasScaleContext, CanvasText, CanvasView } from './Canvas';

const DESIGN_WIDTH = 500;
const MAX_PREVIEW_ROW_COUNT = 8;

function FactList({ facts }: { readonly facts: readonly LabelledValue[] }): ReactNode {
  return (
    <CanvasView style={styles.facts}>
      {facts.map((fact) => (
        <CanvasView
          key={fact.label}
          accessible
          style={[styles.fact, isWideFact(fact) && styles.wideFact]}
        >
          <CanvasText size={9.5} color="textMuted" align="left">
            {fact.label}
          </CanvasText>
          <CanvasText size={11} font="semibold" align="left">
            {fact.value}
          </CanvasText>
        </CanvasView>
      ))}
    </CanvasView>
  );
}

function Table({ columns, rows }: RecordTable): ReactNode {
  const { t } = useTranslation();
  const omittedCount = rows.length - MAX_PREVIEW_ROW_COUNT;

  function renderCells(cells: readonly string[], font: 'regular' | 'semibold'): ReactNode {
    return columns.map(({ widthPercent }, index) => (
      <CanvasText
        key={index}
        size={8.5}
        font={font}
        align="left"
        style={[styles.cell, { width: `${widthPercent}%` }]}
      >
        {cells[index]}
      </CanvasText>
    ));
  }

  return (
    <CanvasView>
      <CanvasView accessible style={[styles.row, styles.headerRow]}>
        {renderCells(
          columns.map(({ label }) => label),
          'semibold',
        )}
      </CanvasView>
      {rows.slice(0, MAX_PREVIEW_ROW_COUNT).map(({ cells, note, emphasis }, index) => (
        <CanvasView
          key={index}
          accessible
          style={[styles.dataRow, emphasis === 'highlighted' && styles.highlighted]}
        >
          <CanvasView style={styles.row}>{renderCells(cells, 'regular')}</CanvasView>
          {note ? (
            <CanvasText size={8.5} color="textMuted" align="left" style={styles.cell}>
              {note}
            </CanvasText>
          ) : null}
        </CanvasView>
      ))}
      {omittedCount > 0 && (
        <CanvasText size={11} font="semibold" color="primary" style={styles.omission}>
          {t('sharing.pdf.moreRows', { count: omittedCount })}
        </CanvasText>
      )}
    </CanvasView>
  );
}

/** The record's content on one sheet, with long tables shortened. */
export function RecordPage({
  input,
  width,
}: {
  readonly input: RecordInput;
  readonly width: number;
}): ReactNode {
  const translator = useTranslation();
  const { t, formatDate } = translator;
  const { summary, sections } = useMemo(
    () => buildRecordContent(translator, input),
    [translator, input],
  );

  return (
    <ThemeContext value={LIGHT_THEME}>
      <CanvasScaleContext value={width / DESIGN_WIDTH}>
        <CanvasView style={styles.page} testID="record-page">
          <CanvasView style={styles.row}>
            <CanvasView style={styles.heading}>
              <CanvasOverline size={10} align="left">
                {t('documents.titles.pregnancyRecord')}
              </CanvasOverline>
              <CanvasText size={28} font="heading" align="left">
                {input.mare.name}
              </CanvasText>
              <CanvasText size={10} color="textMuted" align="left">
                {t('documents.record.issued', { date: formatDate(input.today) })}
              </CanvasText>
            </CanvasView>
            <CanvasView style={styles.emblem}>
              <SvgXml xml={buildEmblemSvg('mare').source} width="100%" height="100%" />
            </CanvasView>
          </CanvasView>
          <CanvasView style={styles.summary}>
            <FactList facts={summary} />
          </CanvasView>
          {sections.map(({ title, facts, chartSvg, table, caption }, index) => (
            <CanvasView key={index} style={styles.section}>
              <CanvasText role="heading" size={16} font="heading" color="primary" align="left">
                {title}
              </CanvasText>
              {caption ? (
                <CanvasText size={10} color="textMuted" align="left">
                  {caption}
                </CanvasText>
              ) : null}
              {facts && <FactList facts={facts} />}
              {chartSvg && (
                <CanvasView aria-hidden style={styles.chart}>
                  <SvgXml xml={chartSvg.source} width="100%" height="100%" />
                </CanvasView>
              )}
              {table && <Table {...table} />}
            </CanvasView>
          ))}
        </CanvasView>
      </CanvasScaleContext>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  page: {
    gap: 16,
    padding: 24,
    borderRadius: 16,
    borderWidth: 1.5,
    borderColor: LIGHT_COLORS.border,
    backgroundColor: LIGHT_COLORS.card,
  },
  row: { flexDirection: 'row' },
  heading: { flex: 1, gap: 3 },
  emblem: { width: 64, height: 64 },
  summary: {
    padding: 12,
    paddingRight: 4,
    borderRadius: 12,
    backgroundColor: LIGHT_COLORS.background,
  },
  section: { gap: 5 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  fact: { width: '33.3%', paddingRight: 8 },
  wideFact: { width: '100%' },
  chart: { aspectRatio: CHART_SIZE.width / CHART_SIZE.height },
  headerRow: { backgroundColor: LIGHT_COLORS.primarySoft },
  dataRow: { borderBottomWidth: 1, borderColor: LIGHT_COLORS.border },
  highlighted: { backgroundColor: LIGHT_COLORS.windowSoft },
  cell: { padding: 3 },
  omission: { paddingTop: 8 },
});
