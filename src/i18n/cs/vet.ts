import type { CzechCatalogue } from '../catalogueTypes';
import type { vet as source } from '../en/vet';

export const vet: CzechCatalogue<typeof source> = {
  title: 'Veterinář',
  rowTitle: 'Jméno a číslo veterináře',
  name: 'Jméno veterináře',
  phone: 'Telefon na veterináře',
  phoneHint: 'Zadejte číslo, na kterém se dovoláte i v noci.',
  noPhone: 'Zatím bez čísla',
  invalidPhone: 'Zadejte jedno telefonní číslo bez písmen, například +420 601 234 567.',
  call: 'Volat veterináře',
  callNumber: 'Zavolat',
  saveAndCall: 'Uložit a zavolat',
  cannotCall: 'Hovor nezačal. Toto číslo můžete vytočit z jakéhokoli telefonu:',
  request: {
    title: 'Přidejte číslo na veterináře',
    message: 'Ať je v noci pomoc na jedno klepnutí.',
  },
};
