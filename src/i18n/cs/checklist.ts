import type { CzechCatalogue } from '../catalogueTypes';
import type { checklist as source } from '../en/checklist';

export const checklist: CzechCatalogue<typeof source> = {};
