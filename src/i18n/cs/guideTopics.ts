import type { CzechCatalogue } from '../catalogueTypes';
import { calcium } from './calcium';
import { foaling } from './foaling';
import { newborn } from './newborn';
import type { guideTopics as source } from '../en/guideTopics';

export const guideTopics: CzechCatalogue<typeof source> = {
  earlyPregnancy: {
    title: 'Raná březost',
    summary: 'Sona a klidné první čtyři měsíce',
    introduction:
      'Navenek zatím není skoro nic vidět, a tak rozhoduje sono. Zhruba 10–20 % březostí zanikne na začátku, často bez příznaků.',
    normal: {
      scans: 'Sono 14.–16., 25.–30. a kolem 45. dne ukáže jeden rostoucí zárodek.',
      season: 'Říje se nevrací.',
      shape: 'Postava, chuť k jídlu i povaha se téměř nemění.',
      routine: 'Zůstává u obvyklého krmení, výběhu a lehké práce.',
    },
    callVet: {
      season: 'Jeví známky říje.',
      discharge: 'Pod ocasem je krev nebo výtok.',
      illness: 'Má koliku, nežere nebo má teplotu 38,6\u00a0°C a více.',
      medicines: 'Před každým lékem, odčervením či očkováním, hlavně v prvních 60 dnech.',
    },
  },
  laterPregnancy: {
    title: 'Střední a pozdní březost',
    summary: 'Očkování, rostoucí břicho a co sledovat',
    introduction:
      'Hříbě nejvíc vyroste v posledních třech měsících. Proti herpesviru (EHV) se obvykle očkuje v 5., 7. a 9. měsíci, přeočkování následuje 4–6 týdnů před porodem.',
    normal: {
      belly: 'Břicho pozvolna roste a klisna je rozvážnější.',
      movement: 'Asi od 6. měsíce můžete vidět pohyby hříběte, střídané obdobími klidu.',
      swelling: 'Ke konci mírně otékají nohy či břicho a pohybem otok ustupuje.',
      udder: 'Zhruba od 280. dne se může pomalu zvětšovat vemeno.',
    },
    callVet: {
      udder: 'Vemeno roste před 270. dnem nebo mléko odkapává před 320. dnem.',
      discharge: 'Objeví se jakýkoli výtok nebo krvácení.',
      illness: 'Má koliku, nežere nebo má teplotu 38,6\u00a0°C a více.',
      belly: 'Břicho se náhle zvětší, změní tvar nebo bolí.',
      abortion: 'Ona nebo jiná klisna ve stáji zmetá. Ostatní klisny držte stranou.',
    },
  },
  twins: {
    title: 'Dvojčata',
    summary: 'Proč první sono nepočká',
    introduction:
      'Děloha klisny jen zřídka uživí dvě hříbata. Většina neřešených dvojčat končí zmetáním, obvykle v 5.–9. měsíci.',
    normal: {
      firstScan: 'Veterinář hledá dvojčata 14–16 dní po ovulaci.',
      reduction: 'Najde-li dva zárodky, obvykle jeden odstraní. Nejlépe se to daří do 16. dne.',
      secondScan: 'Druhé sono před 35. dnem ukáže jediné bijící srdce.',
    },
    callVet: {
      noScan: 'Je 16. den a sono není objednané.',
      udder: 'Vemeno se předčasně nalévá, odkapává mléko nebo má výtok.',
      plan: 'Nosí dvojčata. Naplánujte porod společně a nespoléhejte na testy mléka.',
      labour: 'U dvojčat hned při prvním příznaku porodu.',
    },
  },
  placentitis: {
    title: 'Placentitida',
    summary: 'Předčasně nalité vemeno je varování',
    introduction:
      'Zánět placenty může vyvolat předčasný porod. Klisna často vypadá zdravě, proto denně kontrolujte vemeno a okolí vulvy. Největší naději dává včasná léčba.',
    normal: {
      udder: 'Vemeno zůstává malé asi do 280. dne a nalévá se v posledních 2–4 týdnech.',
      tail: 'Pod ocasem je čistá a suchá.',
      temperature: 'Teplota je přibližně 36,7–38,3\u00a0°C. To samo zánět nevylučuje.',
    },
    callVet: {
      udder:
        'Vemeno roste před 270. dnem. Odkapává-li mléko nebo má-li přes 38,3\u00a0°C, volejte ihned.',
      discharge: 'Objeví se jakýkoli výtok, i nepatrný.',
      earlySigns: 'Před 320. dnem zjistíte voskové kapky, bílé mléko nebo vysoký vápník.',
      labour:
        'Měla placentitidu a začíná rodit. Červený vak i nemocné hříbě jsou pravděpodobnější a testy mléka méně spolehlivé.',
    },
  },
  foalingSigns: {
    title: 'Příznaky porodu',
    summary: 'Od posledních týdnů po dnešní noc',
    introduction:
      'Příznaky obvykle přicházejí v tomto pořadí, ale ne každá klisna má všechny. Prvnička se může ohřebit téměř bez varování.',
    normal: {
      udder: '2–4 týdny předem: nalévá se vemeno.',
      tailHead: 'V posledních týdnech: břicho klesá a povolují pánevní vazy.',
      teats: '4–6 dní předem: nalévají se struky.',
      wax: '1–4 dny předem: na strucích se tvoří voskové kapky („jantar“).',
      labour: '1–4 hodiny předem: přechází, potí se, lehá si a vstává.',
    },
    callVet: {
      early: 'Voskové kapky, bílé mléko nebo porod přijdou před 320. dnem.',
      milk: 'Mléko z ní vytéká. Přichází o mlezivo pro hříbě.',
      noProgress:
        'Je 2 hodiny neklidná a porod nepostupuje, nebo se prudce válí. Může jít o koliku.',
      pastWindow: 'Uplynul 370. den.',
    },
  },
  milkTesting: {
    title: 'Testování mléka',
    summary: 'Jak ředit a co znamená 200 ppm',
    introduction:
      'Krátce před porodem vápník stoupá a pH klesá. Od 310. dne testujte každý večer, jakmile jde snadno oddojit pár kapek.',
    steps: {
      ph: 'Oddojte trochu mléka do čisté nádobky. Neředěné použijte na pH.',
      dilute: 'Na vápník smíchejte 1 díl mléka se 6 díly destilované vody, třeba 1,5 ml s 9 ml.',
      record: 'Zapište hodnotu tak, jak ji test ukáže. Nenásobte ji.',
      units:
        'Ověřte jednotku. Zde ppm znamená uhličitan vápenatý a 200 ppm je asi 11 °dH. Proužky na tvrdost vody jsou jen orientační.',
    },
    normal: {
      low: calcium.outlooks.unlikely,
      high: 'Při 200 ppm a více je porod pravděpodobnější během 24–72 h, třeba už dnes v noci.',
      ph: 'Hodnota pH 6,4 a nižší ukazuje na blízký porod. Vyšší ho ale nevylučuje.',
    },
    callVet: {
      early: 'Vápník dosáhne 200 ppm před 320. dnem.',
      staysHigh: 'Zůstává vysoký přes 3 dny a porod nepřichází.',
      unreliable: 'Má placentitidu, dvojčata nebo jí uniká mléko. Test je pak méně spolehlivý.',
    },
  },
  birth: {
    title: 'Porod',
    summary: 'Dvacet minut od odtoku vody',
    introduction:
      'Po odtoku vody jde všechno rychle. Spusťte časovač, buďte potichu a dívejte se ode dveří. Asi devět porodů z deseti se obejde bez pomoci.',
    normal: {
      sac: 'Během pár minut se objeví tenký světlý vak.',
      position: foaling.normalSigns.position,
      duration: 'Klisna silně tlačí, obvykle vleže, a hříbě je venku zhruba do 20 minut.',
      nose: foaling.normalSigns.nose,
      cord: foaling.normalSigns.cord,
    },
    callVet: {
      redBag: 'Jako první se objeví tmavě rudý sametový vak. Jde o život.',
      nothingShows: foaling.warningSigns.nothingShows,
      wrongPosition: foaling.warningSigns.wrongPosition,
      noProgress: foaling.warningSigns.noProgress,
      timeLimit: foaling.overdue,
    },
  },
  redBag: {
    title: 'Červený vak',
    summary: 'Stav, kdy nelze čekat na příjezd veterináře',
    introduction:
      'Místo světlého vaku se objeví tmavě rudý, sametový. Placenta se odloučila předčasně a hříběti dochází kyslík. Stává se to asi u 2 porodů ze 100.',
    steps: {
      call: 'Ihned volejte veterináře. Může vás vést po telefonu.',
      open: foaling.redBag.firstAid,
      breathing: 'Roztrhněte i bílý vak uvnitř, uvolněte nozdry a hříbě silně třete.',
    },
    normal: {
      waters: 'Nejdřív proudem odteče voda.',
      sac: 'Vak, který následuje, je tenký, světlý a průsvitný a je v něm vidět noha.',
    },
    callVet: {
      sign: 'Jako první vidíte něco tmavě rudého, sametového a neprůhledného.',
      afterwards: newborn.afterRedBag,
      laterSigns: 'V dalších dnech je hříbě apatické, bloudí po boxu nebo přestává sát.',
    },
  },
  newborn: {
    title: 'První den hříběte',
    summary: 'Postavení, napití a první prohlídka',
    introduction:
      'Hříbě získává protilátky z mleziva a nejlépe je vstřebává v prvních 6–8 hodinách.',
    steps: {
      navel: newborn.firstDay.navel,
      exam: newborn.firstDay.exam,
    },
    normal: {
      reflexes: 'Do 5 minut leží na hrudníku a do 30 minut má sací reflex.',
      steps: 'Do 1 hodiny stojí a do 2 hodin saje.',
      dung: 'Smolka začne odcházet asi do 3 hodin, moč do 6–10 hodin.',
      temperature: 'Teplota je přibližně 37,2–38,6\u00a0°C.',
    },
    callVet: {
      breathing:
        'Nedýchá nebo lapá po dechu. Uvolněte nozdry a silně ho třete, zatímco někdo volá.',
      steps: 'Po 1 hodině nestojí nebo po 2 hodinách nesaje.',
      dull: 'Je apatické či studené, saje méně nebo má mléko na hlavě či v nozdrách.',
      pain: 'Marně tlačí, válí se, má křeče nebo horký či oteklý pupek.',
    },
  },
  mareAfterwards: {
    title: 'Klisna po porodu',
    summary: 'Lůžko a několik dalších dní',
    introduction:
      'I klisna potřebuje dohled. První dny jí dvakrát denně měřte teplotu a lůžko uschovejte, aby veterinář ověřil, že je celé.',
    normal: {
      placenta: 'Lůžko odejde samo do 3 hodin.',
      cramps: 'Při jeho odchodu má krátké mírné stahy.',
      appetite: 'Je čilá, žere, pije a kálí.',
    },
    callVet: {
      placenta:
        'Lůžko do 3 hodin neodešlo nebo kus chybí. Nikdy za něj netahejte, podvažte ho nad hlezny.',
      shock: 'Ihned: kolika, bledé dásně, pocení, třes nebo zrychlený tep.',
      bleeding: 'Ihned: silné krvácení nebo tkáň vyhřezlá z vulvy.',
      infection: 'Je apatická, nežere, má páchnoucí výtok nebo teplotu od 38,6\u00a0°C.',
      laminitis: 'Má horká kopyta nebo se nechce hýbat. Může jít o schvácení.',
      rejection: 'Má hříbě a nenechá ho napít.',
    },
  },
};
