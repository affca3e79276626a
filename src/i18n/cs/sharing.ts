import type { CzechCatalogue } from '../catalogueTypes';
import type { sharing as source } from '../en/sharing';

export const sharing: CzechCatalogue<typeof source> = {};
