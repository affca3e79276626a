import type { CzechCatalogue } from '../catalogueTypes';
import type { calendar as source } from '../en/calendar';

export const calendar: CzechCatalogue<typeof source> = {
  views: {
    events: 'Události',
    calendar: 'Kalendář',
    reminders: 'Připomínky',
  },
  allMares: 'Všechny klisny',
  nothingPlanned: 'Nic v plánu',
  legend: {
    windows: 'Období porodu',
    events: 'Událost',
    reminders: 'Připomínka',
  },
};
