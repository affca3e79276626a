import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import { isWithinLength } from './textLength';

export const MAX_NAME_LENGTH = 40;
export const MAX_SHORT_TEXT_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;

/** 2200-01-01T00:00:00Z. Larger values are corrupt, and date-fns throws beyond the `Date` range. */
const MAX_TIMESTAMP = 7_258_118_400_000;

export type CreateId = () => string;

function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check((text) => isWithinLength(text, maxLength), `Text exceeds maxLength ${maxLength}`),
  );
}

/** Identifiers are embedded in storage keys and file paths, so separators are excluded. */
export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

export const isoDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((date) => isValid(parseISO(date)), 'Date does not exist in the calendar'),
);

export const timestampSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(MAX_TIMESTAMP),
);

export const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
export const nameSchema = v.pipe(createTextSchema(MAX_NAME_LENGTH), v.nonEmpty());
export const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
