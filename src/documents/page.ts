import type { Language } from '@/models/settings';
import type { LabelledValue } from '@/selectors/labelledValues';
import { LIGHT_COLORS as colors } from '@/theme/colors';

import { buildMarkup, type Markup } from './markup';

// The web view that prints cannot see the app's fonts, so these are the nearest system fonts.
const BASE_STYLES = buildMarkup`
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { color: ${colors.text}; overflow-wrap: break-word; padding: 0 1px;
    font: 12.5px/1.45 -apple-system, Roboto, Arial, sans-serif; }
  h1, h2 { font-family: ui-serif, 'Noto Serif', Georgia, serif; font-weight: 600; line-height: 1.35; }
  h2 { font-size: 19px; }
  svg { display: block; }
  .overline { color: ${colors.windowText}; font-size: 11px; font-weight: 600; letter-spacing: 0.14em;
    text-transform: uppercase; }
  .muted { color: ${colors.textMuted}; }
  .unbroken { break-inside: avoid; }
  .facts { display: flex; flex-wrap: wrap; }
  .facts div { width: 33.3%; padding: 5px 14px 5px 0; }
  .facts .wide { width: 100%; }
  dt { color: ${colors.textMuted}; font-size: 11px; }
  dd { font-size: 13.5px; font-weight: 600; white-space: pre-line; }
  .wide dd { font-weight: 400; }
`;

const MAX_COLUMN_FACT_LENGTH = 50;

/** Returns whether `fact` needs the full page width instead of one of three columns. */
export function isWideFact(fact: LabelledValue): boolean {
  return fact.value.length > MAX_COLUMN_FACT_LENGTH;
}

export function buildFactList(facts: readonly LabelledValue[]): Markup {
  const items = facts.map(
    (fact) =>
      buildMarkup`<div class="${isWideFact(fact) && 'wide'}"><dt>${fact.label}</dt><dd>${fact.value}</dd></div>`,
  );
  return buildMarkup`<dl class="facts">${items}</dl>`;
}

interface HtmlPage {
  readonly language: Language;
  readonly title: string;
  readonly styles: Markup;
  readonly body: Markup;
}

/** Returns a complete document that runs no script and loads nothing from outside itself. */
export function buildHtmlPage({ language, title, styles, body }: HtmlPage): string {
  return buildMarkup`<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${title}</title>
<style>${BASE_STYLES}${styles}</style>
</head>
<body>${body}</body>
</html>`.source;
}
