import type { CzechCatalogue } from '../catalogueTypes';
import type { foaling as source } from '../en/foaling';

export const foaling: CzechCatalogue<typeof source> = {
  mode: 'Režim porodu',
  titles: {
    ongoing: 'Porod',
    foaled: 'Hříbě 1-2-3',
    stillborn: 'Péče o klisnu',
  },
  day: '%{day}. den',
  disclaimer: 'Obecné pokyny, ne rada veterináře.',
  notificationsOff: 'Časovače vás upozorní jen na této obrazovce, nechte ji otevřenou.',
  keepOpen:
    'Nechte obrazovku otevřenou a zapněte vyzvánění. Nezhasne a časovač poběží, i když odejdete.',
  question: 'Co vidíte jako první?',
  startTimer: 'Odtekla voda: spustit',
  foalBorn: 'Hříbě je venku',
  alreadyFoaled: 'Už se ohřebila',
  started: 'Začátek %{time}',
  callNow: 'Ihned volejte veterináře',
  overdue: 'Od odtoku vody uplynulo 20 minut a hříbě není venku.',
  timers: {
    stageTwo: 'Vypuzování',
    stand: 'Vstání',
    nurse: 'Napití',
    placenta: 'Lůžko',
  },
  whiteSac: {
    title: 'Bílý vak',
    appearance: 'Tenký, světlý, průsvitný.',
    meaning: 'To je v pořádku.',
    guidance:
      'Bílý vak je v pořádku. Buďte potichu a sledujte, zda se objeví dvě přední nohy a nos.',
  },
  redBag: {
    title: 'Červený vak',
    appearance: 'Tmavě rudý, sametový.',
    meaning: 'Ihned volejte veterináře.',
    danger: 'Červený vak: hříběti dochází kyslík.',
    firstAid:
      'Není-li veterinář u vás ani na telefonu, vak okamžitě otevřete. Nastřihněte ho nůžkami, doširoka roztrhněte a pomozte hříběti ven.',
    undo: 'Není to červený vak',
  },
  warningTitle: 'Volejte dřív než za 20 minut',
  warningSigns: {
    nothingShows: 'Po 5–10 minutách není vidět nic, nebo jen jedna noha.',
    wrongPosition: 'Chybí hlava, nebo kopýtka míří chodidly vzhůru.',
    noProgress: 'Porod se zastavil. Než veterinář přijede, voďte ji.',
  },
  normalTitle: 'Co je v pořádku',
  normalSigns: {
    position: 'Dvě přední nohy, jedna napřed, chodidly dolů, a na nich nos.',
    nose: 'Vak se protrhne. Kryje-li nos, i když je hrudník venku, stáhněte ho.',
    cord: 'Pupeční šňůra se přetrhne sama. Nestříhejte ji.',
  },
  falseAlarm: {
    label: 'Planý poplach',
    title: 'Byl to planý poplach?',
    message: 'Pokud voda opravdu odtekla a porod se zastavil, volejte raději veterináře.',
    confirm: 'Zastavit časovač',
  },
  stillbirth: {
    label: 'Hříbě nepřežilo',
    title: 'Je nám to moc líto',
    message: 'Poběží už jen časovač lůžka, protože klisna dál potřebuje dohled.',
    confirm: 'Zapsat',
    undo: 'Vrátit: hříbě žije',
  },
  undoBirth: {
    label: 'Vrátit: ještě se nenarodilo',
    title: 'Vrátit zápis porodu?',
    message:
      'Klisna bude znovu vedena jako březí. Časy po porodu i případný záznam o narození se odstraní.',
    confirm: 'Vrátit zápis',
  },
  times: {
    title: 'Opravit časy',
    correctionHint: 'Časovače i jejich upozornění se řídí těmito časy.',
    birthHint: 'Kdy se hříbě narodilo? Nejste-li si jisti, zvolte raději dřívější čas.',
    fields: {
      stageTwoAt: 'Odtok vody',
      bornAt: 'Narození',
      standAt: 'Postavilo se',
      nurseAt: 'Napilo se',
      placentaAt: 'Odchod lůžka',
    },
    errors: {
      future: 'Některý čas je v budoucnosti. Zkontrolujte datum i čas.',
      beforeBreeding: 'Některé datum je před posledním připuštěním. Zkontrolujte měsíc a rok.',
      beforeStageTwo:
        'Narození nemůže být před odtokem vody. Oba časy změníte v části „Opravit časy“.',
      beforeBirth: 'Postavení, napití ani odchod lůžka nemohou být před narozením.',
    },
  },
};
