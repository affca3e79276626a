import type { CzechCatalogue } from '../catalogueTypes';
import type { feeding as source } from '../en/feeding';

export const feeding: CzechCatalogue<typeof source> = {
  title: 'Krmení podle fáze',
  summary: 'Co potřebuje od připuštění po kojení',
  currentStage: 'Její fáze',
  otherStages: 'Ostatní fáze',
  stages: {
    early: {
      period: '1.–4. měsíc',
      title: 'Krmte jako obvykle',
      energy: 'Energie: jako obvykle',
      advice: {
        forage: 'Většině klisen stačí dobrá pastva nebo seno a minerální doplněk.',
        extra:
          'Přidávejte, jen když je hubená, pracuje nebo ještě kojí. Překrmování je teď nejčastější chyba.',
      },
    },
    middle: {
      period: '5.–8. měsíc',
      title: 'Pozvolna přidávejte',
      energy: 'Energie: každý měsíc o trochu víc',
      advice: {
        forage: 'Než přidáte jádro, zlepšete kvalitu píce.',
        balancer: 'Doplněk pro březí klisny dodá bílkoviny a minerály, aniž by ztloustla.',
      },
    },
    late: {
      period: 'Od 9. měsíce do porodu',
      title: 'Krmte i rostoucí hříbě',
      energy: 'Energie: až asi 1,3násobek',
      advice: {
        minerals:
          'Dávejte směs pro chovné klisny, dobře krmitelným jen doplněk. Hříbě si ukládá měď a další stopové prvky.',
        meals: 'Jádro rozdělte do menších dávek. Celkem přibere asi 12–15 %.',
        fescue: 'Kde je rizikem kostřava rákosovitá, vyřaďte ji od 250. dne z pastvy i ze sena.',
      },
    },
    lactation: {
      period: 'Kojení',
      title: 'Nejnáročnější měsíce',
      energy: 'Energie: zpočátku téměř dvojnásobek',
      advice: {
        amount: 'Denně sežere včetně píce asi 2–3 % své hmotnosti: 10–15 kg u 500kg klisny.',
        water: 'Vypije asi o 50–75 % víc, proto vodu často kontrolujte.',
        condition: 'Začnou-li jí být vidět žebra, potřebuje přidat.',
      },
    },
  },
  general: {
    title: 'V každé fázi',
    advice: {
      condition: 'Držte výživný stav 5–6 z 9: žebra jsou snadno hmatná, ale nejsou vidět.',
      basics: 'Základem je píce, čistá voda a sůl. Krmení měňte postupně.',
      vet: 'Když přestane žrát nebo hubne, volejte veterináře.',
    },
  },
};
