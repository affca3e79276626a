import { type IsoDate, toIsoDate } from '@/models/dates';
import type { LogEntry } from '@/models/logEntries';

export interface LogDay {
  readonly date: IsoDate;
  readonly data: LogEntry[];
}

/** Groups a log by local date, with the newest day and the newest entry first. */
export function groupEntriesByDay(entries: readonly LogEntry[]): LogDay[] {
  const days: LogDay[] = [];
  for (const entry of entries.toReversed()) {
    const date = toIsoDate(entry.observedAt);
    const currentDay = days.at(-1);
    if (currentDay?.date === date) currentDay.data.push(entry);
    else days.push({ date, data: [entry] });
  }
  return days;
}
