import { joinDetails } from '@/i18n/text';
import type { Translator } from '@/i18n/translator';
import { LIGHT_COLORS as colors } from '@/theme/colors';

import { buildEmblemSvg } from './drawings';
import { buildMarkup, type Markup } from './markup';
import { buildFactList, buildHtmlPage } from './page';
import { buildRecordContent, type RecordInput, type RecordSection } from './recordContent';
import type { RecordRow, RecordTable } from './recordTables';

/** A longer table may continue on the next page. */
const MAX_UNBROKEN_ROW_COUNT = 6;

const STYLES = buildMarkup`
  @page { @bottom-right { content: counter(page) ' / ' counter(pages); font: 10px sans-serif;
    color: ${colors.textMuted}; } }
  header { display: flex; align-items: center; margin-bottom: 16px; }
  header div { flex: 1; min-width: 0; }
  header svg { width: 88px; height: 88px; margin-left: 16px; }
  h1 { font-size: 34px; margin: 3px 0; }
  h2 { color: ${colors.primary}; margin-bottom: 6px; break-after: avoid; }
  .caption { font-size: 11.5px; margin-bottom: 6px; break-after: avoid; }
  section { margin-top: 22px; }
  .summary { background: ${colors.background}; border: 1px solid ${colors.border};
    border-radius: 14px; padding: 11px 4px 11px 18px; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 11.5px; }
  th, td { padding: 4px 6px; text-align: left; vertical-align: top; white-space: pre-line; }
  th { background: ${colors.primarySoft}; color: ${colors.primary}; font-size: 11px; }
  tbody { border-bottom: 1px solid ${colors.border}; }
  tbody, tr { break-inside: avoid; }
  .highlighted { background: ${colors.windowSoft}; }
  .note td { color: ${colors.textMuted}; font-style: italic; padding-top: 0; }
  footer { margin-top: 22px; font-size: 10.5px; }
`;

/** Each row is a `tbody`, which keeps it on one page with its note. */
function buildRow({ cells, note, emphasis }: RecordRow): Markup {
  const noteRow =
    note &&
    buildMarkup`<tr class="note"><td></td><td colspan="${cells.length - 1}">${note}</td></tr>`;
  const dataCells = cells.map((cell) => buildMarkup`<td>${cell}</td>`);
  return buildMarkup`<tbody class="${emphasis}"><tr>${dataCells}</tr>${noteRow}</tbody>`;
}

function buildTable({ columns, rows }: RecordTable): Markup {
  const headerCells = columns.map(
    ({ label, widthPercent }) => buildMarkup`<th style="width:${widthPercent}%">${label}</th>`,
  );
  return buildMarkup`<table><thead><tr>${headerCells}</tr></thead>${rows.map(buildRow)}</table>`;
}

function buildSection({ title, facts, chartSvg, table, caption }: RecordSection): Markup {
  const isUnbroken = !table || table.rows.length <= MAX_UNBROKEN_ROW_COUNT;
  return buildMarkup`<section class="${isUnbroken && 'unbroken'}">
    <h2>${title}</h2>
    ${caption && buildMarkup`<p class="caption muted">${caption}</p>`}
    ${facts && buildFactList(facts)}${chartSvg}${table && buildTable(table)}
  </section>`;
}

export function buildRecordHtml(translator: Translator, input: RecordInput): string {
  const { t, formatDate, language } = translator;
  const { summary, sections } = buildRecordContent(translator, input);
  const title = t('documents.titles.pregnancyRecord');
  const body = buildMarkup`
    <header>
      <div>
        <p class="overline">${title}</p>
        <h1>${input.mare.name}</h1>
        <p class="muted">${t('documents.record.issued', { date: formatDate(input.today) })}</p>
      </div>
      ${buildEmblemSvg('mare')}
    </header>
    <div class="summary">${buildFactList(summary)}</div>
    ${sections.map(buildSection)}
    <footer class="muted unbroken">${t('documents.record.footer')} ${t('common.disclaimer')}</footer>`;
  return buildHtmlPage({
    language,
    title: joinDetails(input.mare.name, title),
    styles: STYLES,
    body,
  });
}
