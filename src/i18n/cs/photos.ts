import type { CzechCatalogue } from '../catalogueTypes';
import type { photos as source } from '../en/photos';

export const photos: CzechCatalogue<typeof source> = {};
