import type { CzechCatalogue } from '../catalogueTypes';
import type { backup as source } from '../en/backup';

export const backup: CzechCatalogue<typeof source> = {};
