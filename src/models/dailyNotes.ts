import { FINAL_WEEKS_PERIODS } from './notePeriods/finalWeeks';
import { FIRST_WEEKS_PERIODS } from './notePeriods/firstWeeks';
import { MIDDLE_MONTHS_PERIODS } from './notePeriods/middleMonths';

/**
 * In ascending order of `firstDay`. A period lasts until the next one and cycles through its
 * notes, so each note must hold for every day on which it recurs.
 */
const NOTE_PERIODS = [...FIRST_WEEKS_PERIODS, ...MIDDLE_MONTHS_PERIODS, ...FINAL_WEEKS_PERIODS];

type DailyNoteKey = (typeof NOTE_PERIODS)[number]['noteKeys'][number];

/** `gestationDay` starts at 1 and has no upper limit. */
export function getDailyNoteKey(gestationDay: number): DailyNoteKey {
  const period = NOTE_PERIODS.filter(({ firstDay }) => firstDay <= gestationDay).at(-1);
  const noteKey = period?.noteKeys[(gestationDay - period.firstDay) % period.noteKeys.length];
  if (!noteKey) throw new RangeError(`gestationDay ${gestationDay} is not a positive integer`);
  return noteKey;
}
