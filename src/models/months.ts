import { addMonths } from 'date-fns/addMonths';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

import { type IsoDate, toIsoDate } from './dates';

/** Returns the first day of the month that lies `monthOffset` months after that of `date`. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  return toIsoDate(addMonths(startOfMonth(parseISO(date)), monthOffset));
}

/** Returns the number of whole months from `startDate` to `endDate`. */
export function countMonthsBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInMonths(parseISO(endDate), parseISO(startDate));
}
