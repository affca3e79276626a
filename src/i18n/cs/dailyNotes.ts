import type { CzechCatalogue } from '../catalogueTypes';
import type { dailyNotes as source } from '../en/dailyNotes';

export const dailyNotes: CzechCatalogue<typeof source> = {};
