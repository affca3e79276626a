import { format } from 'date-fns/format';
import { cs } from 'date-fns/locale/cs';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

import type { IsoDate, TimeOfDay, Timestamp } from '@/models/dates';
import type { Language } from '@/models/settings';

const DATE_FORMATS = {
  en: { locale: enGB, date: 'd MMM yyyy', shortDate: 'd MMM', weekdayDate: 'EEEE d MMMM' },
  cs: { locale: cs, date: 'd. M. yyyy', shortDate: 'd. M.', weekdayDate: 'EEEE d. MMMM' },
};

export interface DateFormatter {
  /** `29 Mar 2027` */
  readonly formatDate: (date: IsoDate) => string;
  /** `29 Mar` */
  readonly formatShortDate: (date: IsoDate) => string;
  /** `29 Mar – 18 May 2027`; both years appear when they differ. */
  readonly formatDateRange: (startDate: IsoDate, endDate: IsoDate) => string;
  /** `Monday 29 March` */
  readonly formatWeekdayDate: (date: IsoDate) => string;
  /** `Mo` */
  readonly formatShortWeekday: (date: IsoDate) => string;
  /** `March 2027` */
  readonly formatMonth: (date: IsoDate) => string;
  /** `Mar` */
  readonly formatShortMonth: (date: IsoDate) => string;
  /** `06:40` */
  readonly formatTime: (instant: Timestamp) => string;
  /** `29 Mar 2027, 06:40` */
  readonly formatDateTime: (instant: Timestamp) => string;
}

export function formatTimeOfDay({ hours, minutes }: TimeOfDay): string {
  return [hours, minutes].map((part) => String(part).padStart(2, '0')).join(':');
}

export function createDateFormatter(language: Language): DateFormatter {
  const { locale, ...patterns } = DATE_FORMATS[language];

  function createFormat(pattern: string): (date: IsoDate) => string {
    return (date) => format(parseISO(date), pattern, { locale });
  }

  const formatDate = createFormat(patterns.date);
  const formatShortDate = createFormat(patterns.shortDate);
  const formatYear = createFormat('yyyy');

  return {
    formatDate,
    formatShortDate,
    formatWeekdayDate: createFormat(patterns.weekdayDate),
    formatShortWeekday: createFormat('EEEEEE'),
    formatMonth: createFormat('LLLL yyyy'),
    formatShortMonth: createFormat('LLL'),
    formatTime: (instant) => format(instant, 'HH:mm'),
    formatDateTime: (instant) => format(instant, `${patterns.date}, HH:mm`, { locale }),

    formatDateRange(startDate, endDate) {
      if (startDate === endDate) return formatDate(startDate);
      const isSameYear = formatYear(startDate) === formatYear(endDate);
      return `${(isSameYear ? formatShortDate : formatDate)(startDate)} – ${formatDate(endDate)}`;
    },
  };
}
