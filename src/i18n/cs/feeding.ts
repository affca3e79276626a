import type { CzechCatalogue } from '../catalogueTypes';
import type { feeding as source } from '../en/feeding';

export const feeding: CzechCatalogue<typeof source> = {};
