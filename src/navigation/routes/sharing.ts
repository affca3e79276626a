import type { PregnancyParams } from './params';

export type SharingRoutes = {
  Photos: PregnancyParams;
  Share: PregnancyParams;
};
