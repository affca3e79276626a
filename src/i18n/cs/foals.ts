import type { CzechCatalogue } from '../catalogueTypes';
import type { foals as source } from '../en/foals';

export const foals: CzechCatalogue<typeof source> = {
  offspring: 'Potomci',
  birthRecord: 'Záznam o narození',
  addRecord: 'Vyplnit záznam o narození',
  edit: 'Upravit záznam o narození',
  delete: 'Smazat záznam o narození',
  addSecond: 'Přidat druhé hříbě',
  emptyTitle: 'Zatím žádná hříbata',
  emptyMessage: 'Každé hříbě se tu objeví, jakmile jeho narození zapíšete v režimu porodu.',
  openToday: 'Přejít na Dnes',
  name: 'Jméno',
  nameHint: 'Můžete ho doplnit později.',
  sex: 'Pohlaví',
  sexRequired: 'Vyberte, zda je to hřebeček, nebo klisnička.',
  sexes: {
    colt: 'Hřebeček',
    filly: 'Klisnička',
  },
  unnamed: {
    colt: 'Hřebeček bez jména',
    filly: 'Klisnička bez jména',
  },
  dam: 'Matka',
  sire: 'Otec',
  colour: 'Barva',
  markings: 'Odznaky',
  markingsExample: 'Hvězda, dvě bílé ponožky…',
  bornOn: 'Hříbě se narodilo %{time}',
  carried: {
    one: 'Březost trvala %{count} den',
    few: 'Březost trvala %{count} dny',
    other: 'Březost trvala %{count} dní',
  },
  age: {
    today: 'Narozeno dnes',
    days: {
      one: '%{count} den na světě',
      few: '%{count} dny na světě',
      other: '%{count} dní na světě',
    },
    months: {
      one: '%{count} měsíc na světě',
      few: '%{count} měsíce na světě',
      other: '%{count} měsíců na světě',
    },
    years: {
      one: 'Věk %{count} rok',
      few: 'Věk %{count} roky',
      other: 'Věk %{count} let',
    },
  },
  colours: {
    colt: {
      bay: 'Hnědák',
      chestnut: 'Ryzák',
      black: 'Vraník',
      grey: 'Bělouš',
      dun: 'Plavák',
      pinto: 'Strakoš',
    },
    filly: {
      bay: 'Hnědka',
      chestnut: 'Ryzka',
      black: 'Vranka',
      grey: 'Bělka',
      dun: 'Plavka',
      pinto: 'Strakatá',
    },
  },
};
