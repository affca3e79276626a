import type { CzechCatalogue } from '../catalogueTypes';
import type { guideTopics as source } from '../en/guideTopics';

export const guideTopics: CzechCatalogue<typeof source> = {};
