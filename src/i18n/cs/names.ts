import type { CzechCatalogue } from '../catalogueTypes';
import type { names as source } from '../en/names';

export const names: CzechCatalogue<typeof source> = {
  preview: {
    title: 'Jméno začíná',
    limits: {
      standard: 'Běžný limit je %{maxLength} znaků včetně názvu chovu a mezer.',
      american: 'U amerických plemen je běžný limit %{maxLength} znaků včetně názvu chovu a mezer.',
    },
  },
  prefix: 'Název chovu (nepovinné)',
  prefixExample: 'Například Lipová',
  initialSource: 'Po kom zdědí písmeno',
  initial: 'Počáteční písmeno',
  initialHint: 'Pokud vaše plemenná kniha vyžaduje jiné, přepište ho.',
  noSire: 'Jeho počáteční písmeno můžete zadat i ručně níže.',
  addSire: 'Doplnit otce',
  suggest: 'Navrhnout jména',
  studbookAdvice: 'Pravidla se liší, proto si jméno před registrací ověřte u své plemenné knihy.',
  privacy:
    'Naší službě se odešlou jen tyto volby a typ plemene. Jména a záznamy vašich koní zůstávají v telefonu.',
  length: '%{length} z %{maxLength} znaků',
  excessLength: '%{length} znaků, její limit je %{maxLength}',
  chosen: 'Vybráno',
  results: {
    title: 'Návrhy AI · vyberte klepnutím',
    limit: 'do %{maxLength} znaků',
    loading: 'Vymýšlíme jména…',
    more: 'Další jména',
    exhausted: 'Tentokrát žádné nové jméno. Zkuste to znovu, nebo změňte počáteční písmeno.',
  },
  empty: {
    title: 'Tentokrát žádné jméno nevyhovuje',
    message:
      'Nezbyl žádný návrh, který splňuje pravidla. S kratším názvem chovu nebo jiným písmenem bude výběr větší.',
    change: 'Upravit zadání',
  },
  offline: {
    title: 'Je potřeba připojení',
    message:
      'Se službou pro návrhy jmen se nepodařilo spojit. Zadání zůstává vyplněné. Zkontrolujte signál a zkuste to znovu.',
  },
  ended: {
    title: 'Tato březost skončila',
    message: 'Návrhy jmen tu najdete, pokud bude znovu březí.',
  },
  shortlist: {
    title: 'Oblíbená jména',
    add: 'Přidat jméno %{name} do oblíbených',
    remove: 'Odebrat jméno %{name} z oblíbených',
    added: 'Uloženo do oblíbených',
    removed: 'Odebráno z oblíbených',
  },
  report: {
    button: 'Nahlásit',
    label: 'Nahlásit jméno %{name}',
    hint: 'Nahlášením nevhodné jméno skryjete a odešlete nám ho, bez názvu chovu.',
    done: 'Nahlášeno. Už vám ho nenabídneme.',
  },
  assign: {
    onlyFoal: 'Pojmenovat hříbě',
    firstFoal: 'Pojmenovat první hříbě',
    secondFoal: 'Pojmenovat druhé hříbě',
    replaces: 'Místo jména %{name}',
    noFoal: 'Hříbě pojmenujete, až uložíte záznam o narození.',
    done: 'Hříbě se teď jmenuje %{name}',
  },
  share: {
    button: 'Sdílet jméno',
    text: 'Co říkáte na jméno %{name} pro hříbě z klisny %{mareName}?',
    failed: 'Jméno se nepodařilo sdílet. Zkuste to znovu.',
  },
  errors: {
    prefixCharacters: 'Použijte jen písmena, mezery a apostrofy.',
    prefixLength: 'Na jméno by nezbylo místo. Použijte nejvýše %{maxPrefixLength} znaků.',
    initial: 'Zadejte jedno písmeno, nebo Ch.',
    tooManyReports:
      'Na odeslání čeká příliš mnoho hlášení. Připojte se k internetu a otevřete aplikaci znovu.',
  },
};
