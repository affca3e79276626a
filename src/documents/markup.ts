const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** HTML or SVG source in which all text is already escaped. */
export interface Markup {
  readonly source: string;
}

type MarkupValue = Markup | string | number | false | undefined | readonly MarkupValue[];

function serializeMarkupValue(value: MarkupValue): string {
  if (value === undefined || value === false) return '';
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
  }
  return 'source' in value ? value.source : value.map(serializeMarkupValue).join('');
}

/** A template tag that escapes every interpolated string, so that a user's text stays text. */
export function buildMarkup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  const parts = literals.map((literal, index) => literal + serializeMarkupValue(values[index]));
  return { source: parts.join('') };
}
