import type { CzechCatalogue } from '../catalogueTypes';
import type { welcome as source } from '../en/welcome';

export const welcome: CzechCatalogue<typeof source> = {
  tagline: 'Od připuštění\npo první hodiny hříběte.',
  privacy: 'Bez účtu a bez reklam. Záznamy zůstávají v telefonu.',
  lookAround: 'Nejdřív se porozhlédnout',
  restoreBackup: 'Obnovit ze zálohy',
};
