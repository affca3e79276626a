import type { CzechCatalogue } from '../catalogueTypes';
import type { mare as source } from '../en/mare';

export const mare: CzechCatalogue<typeof source> = {
  add: 'Přidat klisnu',
  addFirst: 'Přidat první klisnu',
  edit: 'Upravit klisnu',
  name: 'Jméno klisny',
  nameRequired: 'Zadejte jméno klisny.',
  switch: '%{name}, přepnout klisnu',
  sireAndBreed: 'Otec hříběte a plemeno',
  noSire: 'Otec nezapsán',
  breedType: 'Typ plemene',
  breedTypeHint: 'Americké plemenné knihy, například quarter horse, dovolují delší jména hříbat.',
  breedTypes: {
    standard: 'Běžné',
    american: 'Americké',
  },
  empty: {
    title: 'Zatím žádná klisna',
    message: 'Stačí její jméno a datum připuštění.',
  },
  sections: {
    records: 'Hříbata a záznamy',
    app: 'Aplikace',
    removal: 'Archivace a smazání',
  },
  rows: {
    photos: 'Fotky',
    foalNames: 'Jména pro hříbě',
    share: 'Sdílení a export',
    backup: 'Záloha',
    licences: 'O aplikaci a licence',
  },
  archive: 'Archivovat klisnu',
  archiveDetail: 'Záznamy zůstanou, upozornění se zastaví a místo se uvolní',
  archived: 'Přesunuto do archivu',
  unarchive: 'Vrátit z archivu',
  unarchived: 'Klisna je zpět z archivu',
  delete: 'Smazat klisnu',
  deletion: {
    title: 'Smazat klisnu %{name}?',
    message:
      'Natrvalo se smažou její březosti (%{pregnancyCount}), záznamy hříbat (%{foalCount}), fotky (%{photoCount}), deník i připomínky. V archivu vše zůstane.',
    archiveInstead: 'Archivovat',
  },
  access: {
    archived: {
      title: 'V archivu',
      message: 'Její záznamy jsou jen ke čtení a upozornění nechodí.',
    },
    overLimit: {
      title: 'Jen ke čtení',
      message:
        'Váš tarif pokrývá méně klisen, než máte. Počítání dnů, upozornění i režim porodu fungují dál.',
    },
  },
  list: {
    title: 'Vaše klisny',
    search: 'Hledat podle jména',
    noMatchTitle: 'Taková klisna tu není',
    noMatchMessage: 'Zkontrolujte jméno, nebo zkuste jen jeho část.',
    showAll: 'Zobrazit všechny klisny',
    selected: 'vybraná',
    window: 'Období porodu %{range}',
    windowOpen: 'Období porodu',
    askVet: 'Volejte veterináře',
    ehvOverdue: 'EHV po termínu',
    visitOverdue: 'Návštěva po termínu',
    groups: {
      inFoal: 'Březí · od nejbližšího porodu',
      foaled: 'Po porodu',
      notInFoal: 'Jalové',
      archived: 'V archivu',
    },
  },
};
