import type { CzechCatalogue } from '../catalogueTypes';
import type { checklist as source } from '../en/checklist';

export const checklist: CzechCatalogue<typeof source> = {
  title: 'Přípravy na porod',
  summary: 'Box, výbava a váš telefon',
  progress: 'Hotovo %{doneCount} z %{totalCount}',
  hint: 'Snažte se mít vše odškrtnuté do 320. dne.',
  complete: 'Na hříbě je vše připraveno',
  noPregnancy: 'Odškrtávat můžete u klisny, která je březí. Každá březost má svůj nový seznam.',
  groups: {
    weeksBefore: '4–6 týdnů předem',
    box: 'Porodní box',
    kit: 'Výbava',
    phone: 'Váš telefon',
  },
  links: {
    addVetPhone: 'Přidat číslo',
    editVetPhone: 'Zkontrolovat číslo',
    notifications: 'Ověřit upozornění',
  },
  items: {
    boosters: {
      title: 'Přeočkování',
      detail: 'Zvýší množství protilátek v mlezivu.',
    },
    foalingSite: {
      title: 'Ustájení v místě porodu',
      detail: 'Mlezivo pak odpovídá místním mikrobům.',
    },
    worming: {
      title: 'Domluvené odčervení',
      detail: 'Veterinář řekne, zda je vůbec potřeba.',
    },
    caslick: {
      title: 'Kontrola sešití vulvy',
      detail: 'Sešitou vulvu otevře veterinář 3–4 týdny před porodem.',
    },
    emergencyPlan: {
      title: 'Plán pro případ nouze',
      detail: 'Náhradní veterinář, odvoz a zdroj mleziva.',
    },
    cleanBox: {
      title: 'Čistý, prostorný box',
      detail: 'Asi 4,3 × 4,3 m, vydezinfikovaný a bez ostrých hran.',
    },
    straw: {
      title: 'Vysoká vrstva slámy',
      detail: 'Hobliny se na mokré hříbě lepí.',
    },
    lighting: {
      title: 'Světlo a výhled do boxu',
      detail: 'Tlumená lampa, baterka a kamera nebo klidné místo.',
    },
    scissors: {
      title: 'Nůžky',
      detail: 'Pro případ červeného vaku. Mějte je navrchu.',
    },
    gloves: {
      title: 'Rukavice a lubrikant',
      detail: 'Krátké i dlouhé porodnické rukavice.',
    },
    towels: {
      title: 'Ručníky a dečka',
      detail: 'Na vytření a zahřátí slabého či prochladlého hříběte.',
    },
    tailWrap: {
      title: 'Bandáž na ocas a mytí',
      detail: 'Jemné mýdlo, vata a kbelík. Bandáž neutahujte.',
    },
    navelDip: {
      title: 'Dezinfekce na pupek',
      detail: '0,5% chlorhexidin, kelímek a pupeční svorka.',
    },
    placentaBag: {
      title: 'Motouz a kbelík s víkem',
      detail: 'Na podvázání lůžka a jeho uschování pro veterináře.',
    },
    thermometer: {
      title: 'Teploměr a láhev',
      detail: 'Láhev i klystýr použijte jen na radu veterináře.',
    },
    milkTest: {
      title: 'Test mléka',
      detail: 'Test vápníku, pH proužky, stříkačka a destilovaná voda.',
    },
    vetPhone: {
      title: 'Noční číslo na veterináře',
      detail: 'Uložené číslo vytočíte jedním klepnutím.',
    },
    ringer: {
      title: 'Vyzvánění i v noci',
      detail: 'Povolte veterináře i Foalward v režimu Nerušit.',
    },
    notifications: {
      title: 'Vyzkoušená upozornění',
      detail: 'Časovače je používají při zhasnuté obrazovce.',
    },
    exactAlarms: {
      title: 'Povolené „Budíky a připomenutí“',
      detail: 'Jinak může Android upozornění časovače zpozdit až o hodinu.',
    },
    powerBank: {
      title: 'Powerbanka a signál',
      detail: 'Zkuste si zavolat přímo z boxu.',
    },
  },
};
