import type { CzechCatalogue } from '../catalogueTypes';
import type { growth as source } from '../en/growth';

export const growth: CzechCatalogue<typeof source> = {};
