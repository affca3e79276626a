import type { CzechCatalogue } from '../catalogueTypes';
import type { photos as source } from '../en/photos';

export const photos: CzechCatalogue<typeof source> = {
  add: 'Přidat fotku',
  edit: 'Upravit fotku',
  delete: 'Smazat fotku',
  replace: 'Vyměnit fotku',
  kind: 'Co je na fotce',
  kinds: {
    all: 'Vše',
    belly: 'Bříško',
    ultrasound: 'Sono',
  },
  takenDate: 'Datum pořízení',
  pregnancyDay: 'To je %{day}. den březosti.',
  outsidePregnancy: 'To je mimo tuto březost, u fotky proto bude jen datum.',
  imageRequired: 'Nejdřív fotku pořiďte nebo vyberte.',
  count: {
    one: '%{count} fotka',
    few: '%{count} fotky',
    other: '%{count} fotek',
  },
  position: '%{number} z %{total}',
  previous: 'Předchozí fotka',
  next: 'Další fotka',
  recovered: 'Tady je vaše fotka. Ještě ji uložte.',
  empty: {
    all: {
      title: 'Zatím žádné fotky',
      message:
        'Ukládejte sem snímky ze sona i rostoucí bříško. U každé fotky uvidíte den březosti.',
    },
    belly: {
      title: 'Zatím žádné fotky bříška',
      message: 'Foťte ji každý měsíc ze stejné strany a uvidíte, jak se mění.',
    },
    ultrasound: {
      title: 'Zatím žádné snímky ze sona',
      message: 'Požádejte o snímek veterináře, nebo vyfoťte obrazovku přístroje.',
    },
  },
  missing: {
    title: 'Fotka není k dispozici',
    message: 'Její soubor v telefonu chybí. Obnovte zálohu, ve které je, nebo fotku vyměňte.',
  },
};
