import type { NameRequest } from '@/models/foalNames';

import type { PregnancyParams } from './params';

/** With `foalId`, a chosen name goes to that foal. Otherwise the user picks the foal. */
type NameParams = PregnancyParams & { foalId?: string };

export type NameRoutes = {
  Names: NameParams;
  NameSuggestions: NameParams & { request: NameRequest };
};
