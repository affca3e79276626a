import type { CzechCatalogue } from '../catalogueTypes';
import type { documents as source } from '../en/documents';

export const documents: CzechCatalogue<typeof source> = {};
