import type { CzechCatalogue } from '../catalogueTypes';
import type { events as source } from '../en/events';

export const events: CzechCatalogue<typeof source> = {
  next: 'Další',
  add: 'Přidat událost',
  edit: 'Upravit název nebo datum',
  move: 'Přesunout',
  moveHint: 'Při změně posledního připuštění se posune také.',
  windowMoveHint: 'Přesune se událost a její upozornění. Samotné období zůstává 320.–370. den.',
  resetDate: 'Vrátit obvyklé datum',
  presets: 'Nebo přidejte obvyklou',
  visitsDone: 'hotovo %{doneCount} z %{totalCount} návštěv',
  doneDate: 'Provedeno dne',
  vaccine: 'Vakcína',
  batch: 'Šarže',
  batchNumber: 'šarže %{batch}',
  who: 'Provedl(a)',
  markDone: 'Označit jako hotové',
  markNotDone: 'Označit jako nehotové',
  markedNotDone: 'Označeno jako nehotové',
  delete: 'Smazat událost',
  followVet: 'Má-li váš veterinář jiný plán, řiďte se jím.',
  pastEventsNote:
    'Některé návštěvy připadly na dobu, než jste klisnu přidali, a jsou proto nezapsané. Pokud některá opravdu neproběhla, zeptejte se veterináře.',
  endedNote: 'Pro tuto březost už není nic naplánováno. Nové připuštění založí nový plán.',
  statuses: {
    done: 'Hotovo',
    started: 'Probíhá',
    overdue: 'Po termínu',
    notRecorded: 'Nezapsáno',
  },
  errors: {
    titleRequired: 'Zadejte název události.',
    outsidePregnancy: 'Vyberte datum mezi posledním připuštěním a %{maxDay}. dnem.',
  },
  templates: {
    firstCheck: {
      title: 'Vyšetření březosti',
      description:
        'Sono potvrdí březost a odhalí dvojčata v době, kdy se řeší nejsnáze. Veterináři počítají dny od ovulace, která může přijít o něco později než připuštění.',
    },
    heartbeatScan: {
      title: 'Sono srdeční činnosti',
      description:
        'Na sonu už je vidět, jak zárodku bije srdce. Je to také druhá příležitost včas odhalit dvojče.',
    },
    secondCheck: {
      title: 'Druhé vyšetření březosti',
      description:
        'K většině ztrát dochází v prvních týdnech, často bez vnějších příznaků. Vyšetření potvrdí, že je klisna stále březí.',
    },
    ehvMonth5: {
      title: 'Očkování EHV, 5. měsíc',
      description:
        'Koňský herpesvirus může způsobit zmetání a očkování toto riziko snižuje. Toto je první ze tří obvyklých dávek.',
    },
    ehvMonth7: {
      title: 'Očkování EHV, 7. měsíc',
      description:
        'Ochrana proti koňskému herpesviru trvá krátce, proto se obnovuje. Toto je druhá ze tří obvyklých dávek.',
    },
    ehvMonth9: {
      title: 'Očkování EHV, 9. měsíc',
      description:
        'Tato dávka proti koňskému herpesviru pokrývá poslední měsíce březosti. Je poslední ze tří obvyklých.',
    },
    boosters: {
      title: 'Revakcinace před porodem',
      description:
        'Revakcinace 4–6 týdnů před porodem zvýší hladinu protilátek v mlezivu. Vakcíny vybere veterinář podle místní situace.',
    },
    milkTesting: {
      title: 'Začátek testování mléka',
      description:
        'Vápník v mléce krátce před porodem stoupá. Jakmile jde snadno oddojit pár kapek, testujte každý večer a hodnotu zapište.',
    },
    windowStart: {
      title: 'Začátek období porodu',
      description:
        'Od 320. dne se hříbě už nepovažuje za nedonošené, většina se ale rodí později. Mějte připravený box, výbavu a číslo na veterináře.',
    },
  },
};
