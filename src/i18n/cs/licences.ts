import type { CzechCatalogue } from '../catalogueTypes';
import type { licences as source } from '../en/licences';

export const licences: CzechCatalogue<typeof source> = {
  version: 'Verze %{version}',
  linkFailed: 'Stránku se nepodařilo otevřít. Zkontrolujte, zda máte v telefonu prohlížeč.',
  privacy: {
    title: 'Vaše soukromí',
    records:
      'Aplikace je bez účtu a bez reklam. Záznamy a fotky zůstávají v tomto telefonu a v jeho záloze, dokud je sami nenasdílíte nebo nevyexportujete.',
    names:
      'Na náš server něco odesílají jen návrhy jmen: název chovu, pohlaví hříběte, počáteční písmeno a zda je po matce, či po otci, nejvyšší délku a typ plemene. Když jméno nahlásíte, odešle se toto jméno a váš důvod.',
    purchases: 'Nákupy vyřizuje obchod s aplikacemi ve vašem telefonu.',
  },
  art: {
    title: 'Kresby a fotky',
    ownTitle: 'Koně, krajiny a obrázky v Rádci',
    ownDetail: 'Vznikly pro Foalward. Jediné fotky v aplikaci jsou ty vaše.',
  },
  fonts: 'Písma',
  software: {
    title: 'Software',
    packages: 'Open-source balíčky',
    packageCount: {
      one: '%{count} balíček',
      few: '%{count} balíčky',
      other: '%{count} balíčků',
    },
    openProject: 'Otevřít stránku projektu',
    noText:
      'Tento balíček je vydán pod licencí %{licence}. Její podmínky najdete na stránce projektu.',
  },
  sources: {
    title: 'Hlavní zdroje návodů',
    note: 'Údaje pocházejí z těchto a dalších publikovaných zdrojů. Jejich autoři aplikaci neposuzovali a míry hříběte jsou hrubé odhady.',
    subjects: {
      gestation: 'Délka březosti a ztížené porody',
      prematurity: 'Předčasně narozená hříbata',
      care: 'Sona a péče o klisnu',
      vaccination: 'Očkování chovných klisen',
      feeding: 'Krmení chovných klisen',
      preparation: 'Příprava na porod',
      signs: 'Příznaky porodu',
      calcium: 'Vápník v mléce',
      ph: 'pH mléka',
      birth: 'Porod',
      redBag: 'Červený vak',
      newborn: 'Péče o novorozené hříbě',
      birthWeight: 'Porodní hmotnost',
    },
  },
};
