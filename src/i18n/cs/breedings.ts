import type { CzechCatalogue } from '../catalogueTypes';
import type { breedings as source } from '../en/breedings';

export const breedings: CzechCatalogue<typeof source> = {
  title: 'Data připuštění',
  date: 'Datum připuštění',
  add: 'Přidat připuštění',
  edit: 'Upravit připuštění',
  delete: 'Smazat připuštění',
  bred: 'Připuštění',
  bredTo: 'Připuštění: %{sire}',
  bredOn: 'Připuštěna %{date}',
  last: 'Naposledy %{date}',
  none: 'Bez data připuštění',
  emptyMessage: 'Zadejte den připuštění a uvidíte den březosti, období porodu i termíny vyšetření.',
  lastDateHint: 'Byla-li připuštěna vícekrát, vyberte poslední datum.',
  countsFrom: 'Počítá se jako 1. den',
  explanation:
    'Období porodu se počítá od posledního data. Byla-li s hřebcem ve stádě, zadejte první i poslední den.',
  startsNewPregnancy: 'Založí další březost',
  newPregnancyHint: 'Založí se nová březost. Ta předchozí zůstane v záznamech.',
  gap: {
    question:
      'Od posledního připuštění uplynulo přes 60 dní. Jde o stejnou březost, nebo jak ta předchozí skončila?',
    required: 'Vyberte jednu možnost, ať záznamy souhlasí.',
    answers: {
      ongoing: 'Stejná březost',
      notInFoal: 'Nezabřezla',
      lost: 'O hříbě přišla',
      foaled: 'Ohřebila se',
    },
  },
  confirmYear: {
    title: 'Je rok správně?',
    message: 'Od %{date} uplynulo přes 370 dní, což je déle než téměř každá březost.',
    confirm: 'Ano, uložit',
    cancel: 'Změnit datum',
  },
  deleteMessage: 'Den březosti i události se budou řídit posledním zbývajícím datem.',
  errors: {
    required: 'Vyberte datum připuštění.',
    future: 'Datum připuštění nemůže být v budoucnosti.',
    duplicate: 'Toto datum připuštění už je zapsané.',
    beforePreviousEnd: 'Toto datum spadá do předchozí březosti nebo před ni. Vyberte pozdější.',
    afterEnd: 'Toto datum je až po konci březosti. Přidejte ho jako nové připuštění.',
  },
};
