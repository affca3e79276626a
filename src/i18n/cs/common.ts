import type { CzechCatalogue } from '../catalogueTypes';
import type { common as source } from '../en/common';

export const common: CzechCatalogue<typeof source> = {
  appName: 'Foalward',
  tabs: {
    Today: 'Dnes',
    Timeline: 'Plán',
    Log: 'Deník',
    Guides: 'Rádce',
    Mare: 'Klisna',
  },
  add: 'Přidat',
  back: 'Zpět',
  cancel: 'Zrušit',
  close: 'Zavřít',
  minimize: 'Skrýt',
  continue: 'Pokračovat',
  delete: 'Smazat',
  deleted: 'Smazáno',
  irreversible: 'Tento krok nejde vrátit.',
  done: 'Hotovo',
  edit: 'Upravit',
  gotIt: 'Rozumím',
  loading: 'Načítání…',
  openSettings: 'Otevřít nastavení',
  retry: 'Zkusit znovu',
  save: 'Uložit',
  saved: 'Uloženo',
  undo: 'Vrátit',
  title: 'Název',
  date: 'Datum',
  time: 'Čas',
  note: 'Poznámka',
  notRecorded: 'Nezapsáno',
  chooseDate: 'Vyberte datum',
  previousMonth: 'Předchozí měsíc',
  nextMonth: 'Další měsíc',
  dayCount: {
    one: '%{count} den',
    few: '%{count} dny',
    other: '%{count} dní',
  },
  monthCount: {
    one: '%{count} měsíc',
    few: '%{count} měsíce',
    other: '%{count} měsíců',
  },
  days: {
    today: 'dnes',
    tomorrow: 'zítra',
    yesterday: 'včera',
    future: {
      one: 'za %{count} den',
      few: 'za %{count} dny',
      other: 'za %{count} dní',
    },
    past: {
      one: 'před %{count} dnem',
      few: 'před %{count} dny',
      other: 'před %{count} dny',
    },
  },
  disclaimer:
    'Informace jsou obecné a přibližné, nenahrazují radu veterináře. Máte-li pochybnosti, zavolejte mu.',
  discard: {
    title: 'Zahodit změny?',
    message: 'To, co jste zadali, zatím není uloženo.',
    confirm: 'Zahodit',
    cancel: 'Pokračovat v úpravách',
  },
  missingRecord: {
    title: 'Tento záznam už tu není',
    message: 'Byl smazán, nebo ho nahradila záloha.',
  },
  photo: {
    label: 'Fotka (nepovinná)',
    camera: 'Vyfotit',
    library: 'Galerie',
    remove: 'Odebrat fotku',
    deniedTitle: 'Foalward nemá přístup k fotoaparátu',
    deniedMessage: 'Povolte ho v nastavení telefonu, nebo vyberte fotku z galerie.',
    failed: 'Fotku se nepodařilo otevřít. Zkuste jinou.',
  },
  errors: {
    saveFailed: 'Uložení se nezdařilo. Zkontrolujte volné místo v telefonu a zkuste to znovu.',
    unreadable:
      'Neuloženo, protože dřívější záznam nejde přečíst. Otevřete upozornění na kartě Dnes.',
    recordTooLarge:
      'Záznam dosáhl největší možné velikosti. Nejdřív zkraťte nebo smažte starší poznámky.',
    tooLong: 'Použijte nejvýše %{maxLength} znaků. Teď jich je %{length}.',
    dateRequired: 'Vyberte datum.',
    checkFields: 'Neuloženo. Opravte označená pole.',
    unsaved:
      'Časovače běží, ale časy se zatím nepodařilo uložit. Nechte aplikaci otevřenou a uvolněte místo.',
    futureDate: 'Toto datum je v budoucnosti. Vyberte dnešek nebo dřívější den.',
    futureTime: 'Tento čas je v budoucnosti. Zkontrolujte datum i čas.',
    dateTooEarly: 'To je příliš brzy. První možný den je %{date}.',
    dateTooLate: 'To je příliš pozdě. Poslední možný den je %{date}.',
    premiumOnly: 'Tato funkce je součástí Premium.',
    noFreeSlot:
      'Ve vašem tarifu není místo pro další klisnu. Některou archivujte, nebo se podívejte na tarify.',
    archived: 'Klisna je v archivu, její záznamy proto nejde měnit.',
    overLimit: 'Ve vašem tarifu je tato klisna jen ke čtení.',
    listFull: 'Seznam je plný, pojme nejvýše %{limit} položek. Některou nejdřív smažte.',
    photoLimit:
      'Foalward pojme nejvýše %{photoCount} fotek nebo %{megabytes} MB, aby se vždy vešly do zálohy. Některou fotku nejdřív smažte.',
  },
};
