import type { CzechCatalogue } from '../catalogueTypes';
import type { premium as source } from '../en/premium';

export const premium: CzechCatalogue<typeof source> = {
  badge: 'Premium',
  seePlans: 'Zobrazit tarify',
  features: {
    timeline: {
      title: 'Celý plán březosti',
      message:
        'Uvidíte všechna vyšetření a očkování, přesunete termíny a každé odškrtnete i s vakcínou, šarží a veterinářem.',
    },
    calendar: {
      title: 'Všechny klisny v jednom kalendáři',
      message:
        'Období porodů, návštěvy a připomínky měsíc po měsíci. Náročné noci uvidíte s předstihem.',
    },
    logHistory: {
      title: 'Historie deníku a vývoj vápníku',
      message:
        'Sledujte den po dni, jak vápník v mléce stoupá ke 200 ppm. Každý váš zápis se ukládá už teď.',
    },
    growth: {
      title: 'Vaše hříbě měsíc po měsíci',
      message:
        'Jedenáct zvířat, která otočíte prstem, k tomu velikost hříběte a co se právě vyvíjí.',
    },
    dailyNote: {
      title: 'Poznámka na každý den',
      message: 'Co se v její fázi děje a co stojí za to udělat, každý den na kartě Dnes.',
    },
    watchTeam: {
      title: 'Mějte hlídku v obraze',
      message: 'Pošlete den březosti a poslední hodnotu z mléka tomu, kdo hlídá po vás.',
    },
    foalNames: {
      title: 'Jména podle plemenné knihy',
      message: 'Návrhy od AI se správným počátečním písmenem, délkou a názvem vašeho chovu.',
    },
    certificate: {
      title: 'Rodný list na památku',
      message: 'Jméno hříběte, rodiče a narození na jedné stránce, připravené k tisku i sdílení.',
    },
    photos: {
      title: 'Fotky bříška a snímky ze sona',
      message: 'Mějte fotky hezky popořadě, každou označenou dnem březosti.',
    },
    album: {
      title: 'Album na památku',
      message: 'Fotky od prvního sona až po hříbě jako PDF s titulní stranou.',
    },
    pregnancyRecord: {
      title: 'Záznam o březosti v PDF',
      message:
        'Připuštění, očkování, měření a porod v jednom dokumentu pro veterináře, plemennou knihu nebo kupce.',
    },
    wallpaper: {
      title: 'Nová tapeta kdykoli',
      message:
        'Výběr zdarma už jste u této klisny využili. S Premium ji můžete měnit, jak často chcete.',
    },
  },
};
