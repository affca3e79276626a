import type { CzechCatalogue } from '../catalogueTypes';
import type { notifications as source } from '../en/notifications';

export const notifications: CzechCatalogue<typeof source> = {
  title: 'Upozornění',
  rowDetail: 'Vyšetření, testování mléka a zkouška',
  failed: 'Telefon požadavek odmítl. Zkontrolujte Foalward v nastavení oznámení.',
  mareDeleted: 'Upozornění se týkalo klisny, která už tu není.',
  channels: {
    reminders: 'Vyšetření a připomínky',
    foaling: 'Časovače porodu a hříběte',
  },
  permission: {
    off: 'Upozornění jsou vypnutá',
    canAsk: 'Zapněte je, ať se vše dozvíte včas.',
    blocked: 'Povolte je v nastavení telefonu.',
    requestTitle: 'Zapnout upozornění?',
    requestMessage:
      'Foalward potřebuje oznámení, aby vás upozornil na vyšetření, období porodu a časovače při porodu.',
    notNow: 'Teď ne',
  },
  offsets: {
    label: 'Upozornit s předstihem',
    hint: 'V 9:00 před vyšetřeními, očkováním EHV, testováním mléka a začátkem období porodu. Můžete vybrat více možností.',
    noneSelected:
      'Bez výběru nepřijde upozornění na vyšetření, očkování ani začátek období porodu.',
    dates: 'V 9:00 dne %{dates}',
    none: 'Na tuto událost už žádné upozornění nepřijde.',
    reset: 'Použít obvyklé nastavení',
  },
  settings: {
    hasMonthlyNotes: {
      title: 'Měsíční zprávy',
      detail: 'Když začne nový měsíc březosti',
    },
    hasMilkReminder: {
      title: 'Denní připomínka mléka',
      detail: 'V 9:00 od 310. dne až do porodu',
    },
  },
  test: {
    heading: 'Uslyšíte ho?',
    explanation:
      'Zkouška zní stejně jako časovač při porodu. Po odeslání telefon zamkněte. Ztlumený telefon nezazvoní.',
    send: 'Poslat zkoušku',
    sent: 'Dorazí asi za 5 sekund',
    blocked: 'Upozornění jsou vypnutá. Nejdřív je povolte v nastavení telefonu.',
    title: 'Zkušební upozornění Foalward',
    body: 'Upozornění na tomto telefonu fungují.',
  },
  alarms: {
    title: 'Budíky a připomenutí',
    explanation:
      'Dokud je aplikaci Foalward nepovolíte, může Android doručit upozornění časovače až o hodinu později.',
  },
  earlyWindow: {
    title: '%{name}: období porodu může začít dřív',
  },
  month: {
    title: {
      one: '%{name} je březí %{count} měsíc',
      few: '%{name} je březí %{count} měsíce',
      other: '%{name} je březí %{count} měsíců',
    },
    body: 'Dnes je %{day}. den a začíná %{month}. měsíc. Podívejte se, jak je hříbě velké.',
  },
  milk: {
    title: 'Dnes test mléka: %{names}',
    body: 'Zkontrolujte vemeno a večer zapište hodnotu vápníku.',
  },
  reminderBody: 'Vaše připomínka · %{repeat}',
  openApp: {
    title: 'Otevřete aplikaci, ať upozornění chodí dál',
    body: 'Blíží se další termín. Telefon pojme jen omezený počet upozornění a Foalward po otevření naplánuje další.',
  },
  timers: {
    stageTwoNotice: {
      title: '%{name}: 10 minut od odtoku vody',
      body: 'Měly by být vidět dvě přední nohy a nos. Pokud ne, volejte hned. Nebude-li hříbě venku do %{time}, volejte veterináře.',
    },
    stageTwo: {
      title: '%{name}: ihned volejte veterináře',
      body: 'Od odtoku plodové vody uplynulo 20 minut.',
    },
    stand: {
      title: '%{name}: stojí už hříbě?',
      body: 'Od porodu uplynula hodina. Pokud hříbě nestojí, volejte veterináře.',
    },
    nurse: {
      title: '%{name}: napilo se už hříbě?',
      body: 'Od porodu uplynuly 2 hodiny. Pokud se hříbě nenapilo, volejte veterináře.',
    },
    placenta: {
      title: '%{name}: odešlo už lůžko?',
      body: 'Od porodu uplynuly 3 hodiny. Pokud neodešlo, ihned volejte veterináře. Nikdy za něj netahejte.',
    },
  },
};
