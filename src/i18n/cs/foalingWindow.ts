import type { CzechCatalogue } from '../catalogueTypes';
import type { foalingWindow as source } from '../en/foalingWindow';

export const foalingWindow: CzechCatalogue<typeof source> = {
  title: 'Období porodu',
  spreadTitle: 'Kdy klisny rodí · přibližně',
  curveLabel:
    'Zvonovitá křivka porodů stoupá od 320. dne, vrcholí krátce po 340. dni a do 370. dne klesá. Dnes je %{day}. den.',
  share: 'Do %{day}. dne se ohřebí přibližně %{percent} ze 100 klisen.',
  shareNone: '%{day}. den je na hříbě ještě příliš brzy.',
  shareAll: 'Do %{day}. dne se ohřebí téměř všechny klisny.',
  source:
    'Vyhlazená křivka z 19 315 porodů hannoverských klisen. Velmi časné a velmi pozdní porody jsou o něco častější, než ukazuje.',
  dates: {
    startDate: 'Začátek · %{day}. den',
    averageDate: 'Průměr · %{day}. den',
    endDate: 'Konec · %{day}. den',
  },
  countedFrom: 'Počítáno od %{date}',
  dayOne:
    'Poslední připuštění se počítá jako 1. den, jiné kalkulačky proto mohou vyjít o den později.',
  whyTitle: 'Proč rozmezí?',
  why: 'Hříbě se narodí, až je připravené, a zdravé březosti se liší o celé týdny. Do tří dnů od průměru porodí jen asi každá čtvrtá klisna, proto mějte vše nachystané od začátku období.',
  factorsTitle: 'Co porod uspíší nebo oddálí',
  factors: {
    season: 'Klisny, které rodí koncem zimy, nosí asi o 5–10 dní déle než v létě.',
    history: 'Klisna se často opakuje: nosila-li dlouho minule, nejspíš bude zase.',
    sex: 'Hřebečky nosí asi o 2–4 dny déle než klisničky.',
    conception: 'Mohla zabřeznout až několik dní po připuštění.',
  },
  vetTitle: 'Kdy volat veterináře',
  vetSigns: {
    earlySigns:
      'Vemeno se nalévá před 270. dnem, nebo se před 320. dnem objeví voskové kapky, mléko či porodní stahy.',
    unwell: 'Kdykoli má výtok, horečku nebo koliku.',
    late: 'Neporodí ani po 370. dni.',
  },
};
