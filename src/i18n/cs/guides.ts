import type { CzechCatalogue } from '../catalogueTypes';
import type { guides as source } from '../en/guides';

export const guides: CzechCatalogue<typeof source> = {
  currentStage: 'Právě teď',
  sections: {
    care: 'Péče a příprava',
    pregnancy: 'Březost',
    foaling: 'Hřebení',
    afterBirth: 'Po porodu',
  },
  steps: 'Jak postupovat',
  normal: 'Co je v pořádku',
  callVet: 'Kdy volat veterináře',
};
