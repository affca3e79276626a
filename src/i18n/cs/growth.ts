import type { CzechCatalogue } from '../catalogueTypes';
import type { growth as source } from '../en/growth';

export const growth: CzechCatalogue<typeof source> = {
  title: 'Jak hříbě roste',
  summary: 'Za 11 měsíců od včely k ovci',
  sizeDetail: 'Vaše hříbě, %{month}. měsíc',
  month: '%{month}. měsíc',
  thisMonth: 'právě teď',
  hidden: 'Tato stránka je teď skrytá. Vrátí se s její další březostí.',
  length: 'Délka',
  weight: 'Hmotnost',
  centimetres: 'asi %{value} cm',
  grams: 'asi %{value} g',
  kilograms: 'asi %{value} kg',
  underOneGram: 'do 1 g',
  sizeNote:
    'Orientační míry ke konci měsíce pro hříbě, které se narodí asi s 50 kg. Poníci jsou menší, chladnokrevníci větší.',
  turntable: {
    label: '%{size}. Dřevěná hračka, kterou lze otáčet',
    hint: 'Otočte tažením',
    turnLeft: 'Otočit doleva',
    turnRight: 'Otočit doprava',
  },
  animals: {
    honeybee: {
      size: 'Velké jako včela',
      development:
        'Zárodek putuje dělohou a kolem 16. dne se usadí. Koncem měsíce je na sonu vidět tlukot srdce a čtyři pupeny naznačují budoucí nohy.',
    },
    mouse: {
      size: 'Velké jako myš',
      development:
        'Zhruba od 40. dne se zárodku říká plod. Tvoří se víčka, uši a nozdry a nohy jsou zakončené drobnými kopýtky.',
    },
    chipmunk: {
      size: 'Velké jako čipmank',
      development:
        'Už vypadá jako maličký kůň s protáhlou hlavou a zřetelným krkem. Začátkem měsíce může zkušený veterinář poznat pohlaví.',
    },
    hedgehog: {
      size: 'Velké jako ježek',
      development:
        'Vyvíjejí se pohlavní orgány a kůže je ještě holá. Plod má dost místa, protahuje se a převrací, i když zvenčí není nic znát.',
    },
    rabbit: {
      size: 'Velké jako králík',
      development:
        'Na pyscích a víčkách raší první jemné chloupky. Hříbě víc než zdvojnásobí hmotnost a potřeby klisny začínají růst.',
    },
    cat: {
      size: 'Velké jako kočka',
      development:
        'Hříbě je dlouhé, štíhlé a tak silné, že můžete zahlédnout jeho pohyb ve slabině. Většinu růstu má ještě před sebou.',
    },
    badger: {
      size: 'Velké jako jezevec',
      development:
        'Hlava už má konečný tvar. Kosti tvrdnou, a tak si hříbě bere od klisny víc vápníku a fosforu.',
    },
    beaver: {
      size: 'Velké jako bobr',
      development:
        'Roste hříva a žíně na ocase. Hříbě má asi třetinu porodní hmotnosti a čeká ho nejrychlejší růst.',
    },
    dog: {
      size: 'Velké jako pes',
      development:
        'Jemná srst pokrývá téměř celé tělo. Hříbě nabírá svaly a ukládá si minerály na první měsíce života.',
    },
    goat: {
      size: 'Velké jako koza',
      development:
        'Srst houstne a místa ubývá. Hříbě vypadá hotové, ale jeho plíce ještě nejsou připravené dýchat.',
    },
    ewe: {
      size: 'Velké jako ovce',
      development:
        'Plíce dozrávají jako poslední, těsně před porodem, a každé hříbě má své tempo. Při porodu se natočí předníma nohama a nosem napřed.',
    },
  },
};
