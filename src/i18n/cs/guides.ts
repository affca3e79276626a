import type { CzechCatalogue } from '../catalogueTypes';
import type { guides as source } from '../en/guides';

export const guides: CzechCatalogue<typeof source> = {};
