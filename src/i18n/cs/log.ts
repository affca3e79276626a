import type { CzechCatalogue } from '../catalogueTypes';
import type { log as source } from '../en/log';

export const log: CzechCatalogue<typeof source> = {
  quickLog: 'Rychlý zápis',
  edit: 'Upravit zápis',
  delete: 'Smazat zápis',
  addFirst: 'Přidat první zápis',
  emptyTitle: 'Zatím žádné zápisy',
  emptyMessage: 'Zapisujte si mléko, vemeno a teplotu a uvidíte, jak se porod blíží.',
  fields: {
    calciumPpm: 'Vápník',
    ph: 'pH',
    temperatureCelsius: 'Teplota',
    milk: 'Mléko',
    udder: 'Vemeno',
    observedAt: 'Kdy',
  },
  switchUnit: 'Jednotka %{unit}, přepnout',
  dilutionHint: 'Zadejte hodnotu z testu zředěného vzorku.',
  lastCalcium: 'Poslední vápník: %{ppm} ppm, %{age}',
  addToNote: 'Přidat do poznámky',
  milkChoices: {
    none: 'Žádné',
    clear: 'Čiré',
    yellowSticky: 'Žluté, lepkavé',
    cloudy: 'Zakalené',
    white: 'Bílé',
  },
  milkSummaries: {
    none: 'bez mléka',
    clear: 'čiré mléko',
    yellowSticky: 'žluté lepkavé mléko',
    cloudy: 'zakalené mléko',
    white: 'bílé mléko',
  },
  udderChoices: {
    noChange: 'Beze změny',
    filling: 'Nalévá se',
    full: 'Nalité',
    waxing: 'Voskové kapky (jantar)',
  },
  udderSummaries: {
    noChange: 'vemeno beze změny',
    filling: 'vemeno se nalévá',
    full: 'vemeno nalité',
    waxing: 'voskové kapky na strucích',
  },
  fever: 'horečka',
  tags: {
    restless: 'Neklidná',
    sweating: 'Potí se',
    softTailHead: 'Povolené vazy',
    eatingWell: 'Dobře žere',
    lyingDown: 'Polehává',
  },
  errors: {
    empty: 'Vyplňte alespoň jeden údaj.',
    comparison: '%{field}: zadejte nejbližší číslo ze stupnice, bez znaků jako < nebo >.',
    interval: '%{field}: zadejte jedno číslo, ne rozmezí.',
    multipleSeparators: '%{field}: použijte jen jednu desetinnou čárku nebo tečku.',
    notNumber: '%{field}: použijte jen číslice v zobrazené jednotce, bez písmen a mezer.',
    notWhole: '%{field}: ppm zadejte jako celé číslo, bez čárky či tečky.',
  },
  ranges: {
    ppm: 'Vápník musí být mezi %{min} a %{max} ppm.',
    dH: 'Vápník musí být mezi %{min} a %{max} °dH. Pro ppm klepněte na jednotku.',
    ph: 'pH musí být mezi %{min} a %{max}.',
    celsius: 'Teplota musí být mezi %{min} a %{max} °C. Pro °F klepněte na jednotku.',
    fahrenheit: 'Teplota musí být mezi %{min} a %{max} °F. Pro °C klepněte na jednotku.',
  },
  chart: {
    empty: 'Vývoj vápníku se tu objeví po prvním měření.',
    high: '%{threshold} ppm a více',
    low: 'Pod %{threshold} ppm',
    summary:
      'Graf vápníku v mléce. Počet měření: %{readingCount}, od %{min} do %{max} ppm. Poslední je %{latest} ppm z %{time}. Hranice je %{threshold} ppm.',
  },
  vetPrompt: {
    title: 'Zavolejte veterináři',
    earlySigns:
      'Vysoký vápník, voskové kapky nebo bílé mléko před 320. dnem jsou předčasné. Mohou znamenat spíš placentitidu nebo dvojčata než připravené hříbě.',
    fever: '38,6 °C (101,5 °F) a více je horečka a infekce může ohrozit klisnu i hříbě.',
    reportTitle: 'Co veterináři říct',
    report: {
      reading: 'Co jste právě zapsali a kdy to začalo.',
      discharge: 'Zda má výtok nebo jí odkapává mléko.',
      behaviour: 'Zda žere a chová se jako obvykle.',
    },
  },
};
