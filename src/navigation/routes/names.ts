import type { PregnancyParams } from './params';

export type NameRoutes = {
  Names: PregnancyParams & { foalId?: string };
};
