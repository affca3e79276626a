import type { CzechCatalogue } from '../catalogueTypes';
import type { documents as source } from '../en/documents';

export const documents: CzechCatalogue<typeof source> = {
  titles: {
    dayCount: 'Kartička březosti',
    announcement: 'Oznámení o narození',
    certificate: 'Rodný list',
    pregnancyRecord: 'Záznam o březosti',
    album: 'Album na památku',
  },
  lastBreeding: 'Poslední připuštění',
  average: 'Průměrný den porodu',
  earliestStart: 'Období podle prvního připuštění',
  status: {
    window: 'Období porodu: %{range}',
    noReading: 'Mléko se zatím netestovalo.',
    vet: 'Veterinář: %{vet}',
    asOf: 'Stav k %{time}',
  },
  card: {
    inFoalTo: 'Březí po hřebci %{sire}',
    welcome: 'Vítej na světě',
    unnamed: {
      colt: 'Náš hřebeček',
      filly: 'Naše klisnička',
    },
    headlines: {
      colt: 'Máme hřebečka!',
      filly: 'Máme klisničku!',
    },
  },
  certificate: {
    introduction: 'Na památku narození hříběte',
    date: 'Datum narození',
    breeder: 'Podpis chovatele',
    keepsake: 'Na památku, nenahrazuje potvrzení o původu',
  },
  record: {
    issued: 'Vystaveno %{date}',
    mare: 'Klisna',
    status: 'Stav',
    events: 'Vyšetření a očkování',
    event: 'Úkon',
    planned: 'V plánu',
    signs: 'Příznaky',
    complication: 'Komplikace',
    foal: 'Hříbě: %{name}',
    chartLegend: 'Hodnoty v ppm. Barevný pás značí %{threshold} ppm a více.',
    logLegend: 'Barevné řádky značí horečku nebo vápník %{threshold} ppm a více.',
    empty: 'Bez záznamu.',
    footer: 'Vytvořeno v aplikaci Foalward ze zápisů majitele.',
  },
  album: {
    sire: 'Otec hříběte: %{sire}',
    volume: '%{number}. díl',
    firstHours: 'První hodiny',
  },
};
