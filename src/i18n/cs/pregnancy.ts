import type { CzechCatalogue } from '../catalogueTypes';
import type { pregnancy as source } from '../en/pregnancy';

export const pregnancy: CzechCatalogue<typeof source> = {
  title: 'Březost',
  sire: 'Otec hříběte',
  sireHint: 'Hřebec této březosti. Dřívějším hříbatům zůstane jejich otec.',
  gestationLength: 'Délka březosti',
  outcomes: {
    ongoing: 'Březí',
    foaled: 'Ohřebena',
    notInFoal: 'Nezabřezla',
    lost: 'Ztráta březosti',
    stillborn: 'Hříbě nepřežilo',
  },
  foalBorn: {
    colt: 'Hřebeček, narozen %{date}',
    filly: 'Klisnička, narozena %{date}',
  },
  risksTitle: 'Rizika',
  noRisks: 'Žádná zapsaná',
  risksQuestion: 'Zjistil veterinář něco z toho, nebo má podezření?',
  risks: {
    placentitis: 'Placentitida',
    twins: 'Dvojčata',
    other: 'Jiné',
  },
  riskAdvice: {
    placentitis:
      'Zánět placenty musí léčit veterinář a test mléka je při něm méně spolehlivý. Výtok, předčasné nalévání vemene nebo odkapávání mléka hlaste ihned.',
    twins:
      'Dvojčata ohrožují klisnu i obě hříbata a test mléka je u nich méně spolehlivý. Poraďte se s veterinářem co nejdříve.',
    other: 'Zapište si, co veterinář zjistil, a zeptejte se, při jakých příznacích máte volat.',
  },
  end: {
    title: 'Březost skončila',
    rowDetail: 'Pokud nezabřezla nebo o hříbě přišla',
    introduction:
      'Je nám líto, jestli to nedopadlo, jak jste doufali. Počítání dnů i jeho upozornění se zastaví. Záznamy a vaše připomínky zůstanou a vše lze vrátit.',
    question: 'Co se stalo?',
  },
  ended: {
    notInFoal: 'Tentokrát nezabřezla',
    lost: 'Je nám to moc líto',
    stillborn: 'Je nám hříběte moc líto',
    recordsKept: 'Její záznamy zůstávají a vaše připomínky běží dál.',
    lossAdvice:
      'Požádejte veterináře, aby ji vyšetřil. Do té doby ji držte stranou od ostatních březích klisen a vše, co vypudila, uschovejte k vyšetření.',
    resume: 'Vrátit: je stále březí',
    resumed: 'Počítání dnů pokračuje',
  },
  earlier: {
    title: 'Dřívější březosti',
    emptyTitle: 'Žádné dřívější březosti',
    emptyMessage: 'Až bude znovu připuštěna, tato březost se sem přesune se všemi záznamy.',
  },
  record: {
    title: 'Přehled březosti',
    outcome: 'Výsledek',
    history: 'Připuštění a návštěvy',
    more: 'Další z této březosti',
  },
};
