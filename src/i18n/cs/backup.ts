import type { CzechCatalogue } from '../catalogueTypes';
import type { backup as source } from '../en/backup';

export const backup: CzechCatalogue<typeof source> = {
  status: {
    noneTitle: 'Zatím žádná záloha',
    noneMessage:
      'Jeden soubor uchová všechny vaše klisny, deníky i fotky. Uložte si ho jinam než do tohoto telefonu.',
    createdTitle: 'Poslední záloha vytvořena %{day}',
    createdMessage: '%{time}. Ověřte si, že máte soubor uložený i mimo tento telefon.',
    emptyTitle: 'Zatím není co zálohovat',
    emptyMessage: 'Nejdřív přidejte klisnu, nebo obnovte zálohu z jiného telefonu.',
  },
  steps: {
    title: 'Přechod na nový telefon',
    create: {
      title: 'Vytvořte zálohu',
      detail: 'Záznamy, nastavení a fotky v jednom souboru zip',
    },
    send: {
      title: 'Pošlete si ji',
      detail: 'Do cloudu, e-mailem nebo do počítače',
    },
    restore: {
      title: 'Obnovte ji v novém telefonu',
      detail: 'Na úvodní obrazovce zvolte „Obnovit ze zálohy“',
    },
  },
  androidNote:
    'Cloudová záloha Androidu uchová záznamy, ale ne fotky. Soubor se zálohou obsahuje obojí, stejně jako přímý přenos z telefonu s Androidem 12 nebo novějším.',
  privacyNote: 'Soubor není chráněný heslem. Kdo ho získá, uvidí vaše záznamy.',
  planNote: 'Tarif součástí zálohy není. Vrátíte ho volbou Obnovit nákupy.',
  timerRunning:
    'Dokud běží časovač porodu nebo prvních hodin hříběte, zálohovat ani obnovovat nejde. Vraťte se, až skončí.',
  export: {
    button: 'Vytvořit zálohu',
    saveTitle: 'Uložit zálohu do složky',
    saveDetail: 'V telefonu, na paměťové kartě nebo na USB disku',
    saved: 'Záloha je uložená ve složce',
    failedTitle: 'Zálohování se nedokončilo',
    failed: 'Zkontrolujte volné místo v telefonu a zkuste to znovu.',
    continueIncomplete: 'Zálohovat ostatní',
  },
  omissions: {
    title: 'Tato záloha není úplná',
    photos: {
      one: '%{count} fotka v telefonu chyběla, a proto v záloze není.',
      few: '%{count} fotky v telefonu chyběly, a proto v záloze nejsou.',
      other: '%{count} fotek v telefonu chybělo, a proto v záloze nejsou.',
    },
    records: {
      one: '%{count} záznam (klisna, deník nebo nastavení) nešel přečíst, a proto v záloze není.',
      few: '%{count} záznamy (klisny, deníky nebo nastavení) nešly přečíst, a proto v záloze nejsou.',
      other:
        '%{count} záznamů (klisny, deníky nebo nastavení) nešlo přečíst, a proto v záloze nejsou.',
    },
  },
  import: {
    heading: 'Záloha z %{time}',
    verified: 'Soubor prošel kontrolou a není poškozený.',
    moreMares: '%{names} a další (%{remainingCount})',
    inBackup: 'Záloha',
    onPhone: 'Telefon',
    replaceTitle: 'Záloha nahradí vše v aplikaci',
    replaceMessage:
      'Záznamy, fotky a nastavení, které v záloze nejsou, se smažou. Nejde to vrátit zpět.',
    removedMares: 'V záloze chybí: %{names}.',
    replaceUnreadable:
      'Nahradí se i záznamy, které v tomto telefonu nejde přečíst. Pokud je můžete potřebovat, vraťte se a nejdřív exportujte surová data.',
    confirm: 'Obnovit tuto zálohu',
    confirmReplace: 'Nahradit touto zálohou',
    done: 'Záloha je obnovená',
    rejectedTitle: 'Z tohoto souboru nejde obnovit',
    unchanged: 'V telefonu se nic nezměnilo.',
    chooseAnother: 'Vybrat jiný soubor',
    openFailed:
      'Soubor se nepodařilo otevřít. Zkontrolujte, že je celý stažený a že je v telefonu volné místo.',
    failedTitle: 'Zálohu se nepodařilo obnovit',
    failed: 'Vaše záznamy se nezměnily. Zkontrolujte volné místo v telefonu a zkuste to znovu.',
  },
  counts: {
    mares: 'Klisny',
    pregnancies: 'Březosti',
    foals: 'Hříbata',
    logEntries: 'Zápisy',
    photos: 'Fotky',
  },
  progress: {
    percent: '%{percent} %',
    hint: 'Nechte Foalward otevřený, dokud nebude hotovo.',
    readingRecords: 'Načítají se záznamy…',
    readingLogs: 'Načítají se deníky…',
    addingPhotos: 'Přidávají se fotky…',
    addingRecords: 'Přidávají se záznamy…',
    finishing: 'Dokončuje se…',
    openingFile: 'Otevírá se záloha…',
    checkingIntegrity: 'Kontroluje se soubor…',
    checkingRecords: 'Kontrolují se záznamy…',
    checkingLogs: 'Kontrolují se deníky…',
    checkingPhotos: 'Kontrolují se fotky…',
    restoringPhotos: 'Obnovují se fotky…',
    restoringRecords: 'Obnovují se záznamy…',
  },
  errors: {
    emptyFile: 'Soubor je prázdný. Možná se ještě nestáhl.',
    notZip: 'Toto není soubor zip. Název zálohy začíná „foalward-backup“ a končí „.zip“.',
    truncatedZip: 'Souboru chybí konec. Stáhněte nebo zkopírujte ho znovu.',
    damagedZip: 'Soubor zip je poškozený. Zkopírujte ho znovu, nebo použijte jinou zálohu.',
    unsupportedZip:
      'Zip má heslo nebo neobvyklou kompresi. Rozbalte ho a znovu zabalte s běžným nastavením.',
    unsafeEntryName:
      'Zip obsahuje název souboru, který vede mimo zálohu. Použijte původní soubor z aplikace Foalward.',
    tooManyEntries: 'Zip obsahuje více než %{limit} souborů, tolik jich žádná záloha nemá.',
    notBackup: 'Zip neobsahuje záznamy aplikace Foalward (backup.json).',
    multipleBackups:
      'Zip obsahuje více záloh. Rozbalte ho a zabalte jen tu, kterou chcete obnovit.',
    newerSchema:
      'Zálohu vytvořila novější verze aplikace Foalward. Aktualizujte aplikaci a zkuste to znovu.',
    invalidJson:
      'Soubor se záznamy (backup.json) je neúplný, nebo už není platný JSON. Zkopírujte znovu původní zálohu, nebo použijte jinou.',
    damagedRecords:
      'Záznamy v záloze jsou poškozené nebo upravené. Zkopírujte znovu původní soubor, nebo použijte jinou zálohu.',
    invalidRecord: 'V jednom záznamu v záloze chybí údaj, nebo není platný. Použijte jinou zálohu.',
    oversizedRecord: 'Jeden záznam v záloze je příliš velký a nejde uložit. Použijte jinou zálohu.',
    duplicateId: 'Záloha obsahuje stejný záznam dvakrát. Použijte jinou zálohu.',
    danglingLog: 'Záloha obsahuje deník, ke kterému chybí březost. Použijte jinou zálohu.',
    missingPhoto: 'V zipu chybí fotka. Pokud jste ho balili sami, přidejte celou složku „photos“.',
    damagedPhoto:
      'Fotka v záloze je poškozená nebo upravená. Zkopírujte znovu původní soubor, nebo použijte jinou zálohu.',
    tooManyPhotos: 'Fotek je více než %{limit}, tolik se jich do zálohy nevejde.',
    tooLarge: {
      archive: 'Soubor má více než %{limit} MB, tak velká záloha být nemůže.',
      records: 'Záznamy zabírají více než %{limit} MB, tolik se do zálohy nevejde.',
      photos: 'Fotky zabírají více než %{limit} MB, tolik se do zálohy nevejde.',
      photo: 'Jedna fotka má více než %{limit} MB, tak velká se do zálohy nevejde.',
    },
  },
};
