import type { CzechCatalogue } from '../catalogueTypes';
import type { names as source } from '../en/names';

export const names: CzechCatalogue<typeof source> = {};
