import type { CzechCatalogue } from '../catalogueTypes';
import type { licences as source } from '../en/licences';

export const licences: CzechCatalogue<typeof source> = {};
