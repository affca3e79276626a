import type { CzechCatalogue } from '../catalogueTypes';
import type { dailyNotes as source } from '../en/dailyNotes';

export const dailyNotes: CzechCatalogue<typeof source> = {
  title: 'Poznámka na dnešek',
  notes: {
    breedingDay:
      'Dnes se začíná počítat. Bude-li v této říji připuštěna znovu, přidejte i další datum a období porodu se posune podle posledního.',
    ovulationDate:
      'Pokud veterinář sledoval ovulaci, zapište její datum do poznámky k připuštění. Termíny sona se počítají od ní.',
    bookFirstScan:
      'Objednejte už teď první sono na 14.–16. den po ovulaci. V připouštěcí sezoně mívají veterináři plno.',
    earlyDischarge:
      'Podívejte se jí pod ocas. Zakalený nebo páchnoucí výtok po připuštění je důvod zavolat veterináři ještě dnes.',
    coveringPapers:
      'Připouštěcí lístek nebo doklad o inseminaci uložte k průkazu koně. Plemenná kniha ho bude za rok chtít.',
    steadyRoutine:
      'Stejný výběh, stejné stádo a stejné krmení: klidný režim je v prvních týdnech ta nejlepší péče.',
    reachesUterus:
      'Pokud zabřezla, zárodek zhruba teď doputuje do dělohy. Na sono je zatím příliš malý.',
    earlyMedicines:
      'V prvních 60 dnech se zakládají orgány. Každý lék, odčervení i očkování nejdřív proberte s veterinářem.',
    earlyFeed:
      'Za dva zatím žrát nemusí. Pokud nekojí ani nepracuje, stačí jí obvyklá krmná dávka.',
    earlyWork:
      'Klisna v kondici může obvykle zůstat v lehké práci, na kterou je zvyklá. Velké zátěži se vyhněte, hlavně v horku.',
    mobileEmbryo:
      'Zárodek v tomto stáří putuje po celé děloze. Právě tak tělo klisny pozná, že je březí.',
    twinHistory:
      'Měla někdy dvojčata nebo dvojitou ovulaci? Řekněte to veterináři ještě před sonem.',
    scanPreparation:
      'Na sono připravte průkaz koně, pomocníka a bezpečné místo ve stínu, kde bude dobře vidět na obrazovku.',
    firstScan:
      'Začínají dny pro první sono. Veterináři počítají od ovulace, a tak může ten váš zvolit termín o den či dva pozdější.',
    scanImage:
      'Na sonu teď březost vypadá jako malé černé kolečko. Je to tekutina, která zárodek obklopuje.',
    twinTiming:
      'Dvojčata se řeší nejsnáz, dokud se zárodky ještě pohybují. Nemáte-li objednané sono, zavolejte dnes veterináři.',
    embryoSettles:
      'Zhruba teď zárodek přestává putovat a usazuje se u základny jednoho z děložních rohů.',
    returnToSeason:
      'Klisna, která nezabřezla, se obvykle touto dobou vrací do říje. Příštích pár dní ji pozorujte.',
    emptyScan:
      'Řada klisen potřebuje víc než jeden cyklus. Po novém připuštění přidejte datum a celý plán se posune.',
    noSeason:
      'Když se říje neobjeví, je to nadějné, ale důkaz to není. Březost potvrdí jen veterinář.',
    bookHeartbeatScan:
      'Zeptejte se na druhé sono mezi 25. a 30. dnem. Ukáže, zda zárodek žije a roste.',
    foalAtFoot:
      'Má-li pod sebou hříbě, krmte ji jako kojící. Mléko ji stojí mnohem víc než nová březost.',
    baselineTemperature:
      'Zapište jí teplotu v několika klidných dnech. Když znáte její běžnou hodnotu, horečku poznáte snáz.',
    heartForms:
      'Srdce začíná pracovat mezi prvními orgány. Tluče už v době, kdy zárodek měří jen pár milimetrů.',
    heartbeat: 'Přibližně od nynějška může sono ukázat tlukot srdce jako drobné, rychlé blikání.',
    scanPicture: 'Poproste veterináře o snímek ze sona. Je to úplně první portrét vašeho hříběte.',
    secondTwinCheck:
      'Jedno dvojče se může schovat za druhé. Druhá kontrola před 35. dnem dává veterináři nejvíc možností.',
    limbBuds:
      'Objevují se čtyři drobné pupeny. Za necelý rok z nich budou nohy, na které se hříbě postaví do hodiny po narození.',
    conditionScore:
      'Přejeďte jí rukou po žebrech. Mají být snadno hmatná, ale ne vidět: to je výživný stav 5–6 z 9.',
    firstMonth:
      'Uplynul skoro měsíc a zárodek měří asi centimetr. Většina růstu přijde mnohem později.',
    bookThirdScan:
      'Objednejte kontrolu kolem 45. dne. Potvrdí, že březost přečkala nejkřehčí týdny.',
    earlyLoss:
      'Vstřebání zárodku často není navenek znát, proto se sono opakuje. Říji nebo výtok veterináři ohlaste.',
    travel:
      'Čeká-li ji cesta z hřebčína domů, domluvte termín s veterinářem a naplánujte zastávky na napojení.',
    newArrivals:
      'Nově příchozí koně držte první týdny odděleně od ní, s vlastními kbelíky i nářadím.',
    placentaForms: 'Začíná se tvořit placenta. Postupně vystele téměř celou dělohu.',
    water:
      'Zkontrolujte napáječku a solný liz. Stálý přístup k čisté vodě je stejně důležitý jako krmení.',
    cleanHay:
      'Ke každému novému balíku si přivoňte. Plesnivé seno ani zkažená senáž do dávky březí klisny nepatří.',
    insurance:
      'Přečtěte si znovu podmínky připouštění. Někde chtějí do určitého data potvrzení březosti od veterináře.',
    fetus:
      'Kolem 40. dne se ze zárodku stává plod. Hlavní orgány jsou založené a dál už rostou a dozrávají.',
    firstPhoto:
      'Vyfoťte ji dnes z boku. Když to každý měsíc zopakujete na stejném místě, změnu krásně uvidíte.',
    vetPlan:
      'Sepište si otázky na příští návštěvu veterináře: očkování, odčervení, práce a krmení.',
    thirdScan:
      'V těchto dnech je čas na další kontrolu březosti. Dopadne-li dobře, riziko ztráty už klesá.',
    studUpdate:
      'Dejte výsledek sona vědět majiteli hřebce. Potřebuje ho do připouštěcího rejstříku.',
    wormingPlan:
      'Odčervujte podle rozboru trusu a rady veterináře, a jen přípravkem schváleným pro březí klisny.',
    tinyHooves:
      'Tento měsíc se tvarují drobná kopýtka, a přitom by se vám celý plod vešel do dlaně.',
    sexing:
      'Hřebeček, nebo klisnička? Zhruba od 60. dne to zkušený veterinář může poznat na sonu. Domluvte se včas, vhodných dní je málo.',
    farrier: 'Podkováře zvěte dál každých 6–8 týdnů. Opakovaná připomínka to pohlídá za vás.',
    ehvPlan:
      'Zeptejte se, jakou vakcínu proti herpesviru veterinář používá. Obvykle se očkuje v 5., 7. a 9. měsíci, někdy se ale začíná dřív.',
    turnout: 'Každodenní výběh s klidnými koňmi ji udržuje v kondici a prospívá trávení.',
    horseShape:
      'Na konci tohoto měsíce vypadá plod jako miniaturní kůň, dlouhý asi jako vaše ruka.',
    noBelly:
      'Že zatím není nic vidět, je v pořádku. Kulatější břicho je v této fázi spíš od trávy než od hříběte.',
    teeth:
      'Pokud jí krmivo padá z huby nebo žvýká pomalu, nechte zkontrolovat zuby. Před sedací vždy řekněte, že je březí.',
    paddockCheck: 'Projděte dnes její pastvinu. Hledejte uvolněné dráty, díry a jedovaté rostliny.',
    activeFetus: 'Plod má spoustu místa a často se převrací, i když to zvenčí ještě vidět není.',
    placentaGrows: 'Placenta postupně přebírá od vaječníků tvorbu hormonů, které udržují březost.',
    hayStock:
      'Nejlepší seno si nechte na poslední tři měsíce a na kojení, kdy ho bude potřebovat nejvíc.',
    weaning:
      'Pokud ještě kojí, naplánujte odstav tak, aby se před dalším hříbětem stihla dostat do kondice.',
    weighTape:
      'Jednou měsíčně ji změřte váhovým pásmem a výsledek zapište. Pomalou změnu při každodenním pohledu snadno přehlédnete.',
    firstEhv:
      'V 5. měsíci se obvykle poprvé očkuje proti herpesviru. Ověřte, že je očkování objednané nebo hotové.',
    midCheck:
      'Řada chovatelů nechává březost v 5. měsíci znovu potvrdit. Může na tom záviset připouštěcí poplatek.',
    gradualFeed:
      'Od 5. měsíce její potřeby rostou, ale jen pozvolna. Řiďte se výživným stavem a krmení měňte postupně.',
    lighterWork:
      'Pokud ještě chodí pod sedlem, pracujte s ní zlehka a domluvte se s veterinářem, kdy přestat.',
    hayAnalysis: 'Rozbor sena ukáže, co v píci chybí, a vy dokoupíte jen to, co opravdu potřebuje.',
    youngstock:
      'Držte ji odděleně od mladých koní a od těch, kteří jezdí na závody. Právě oni nejčastěji přinesou herpesvirus.',
    batchNumber:
      'Každé očkování odškrtněte v Plánu i s vakcínou a šarží. Objeví se pak v záznamu o březosti.',
    firstHairs:
      'Na pyscích a kolem očí už vyrašily první jemné chloupky. Srst naroste mnohem později.',
    bellyShows:
      'Na některých klisnách začíná být březost znát, jiné ji tají ještě měsíce. Tvar břicha o velikosti hříběte mnoho neřekne.',
    saddleFit:
      'S postavou se mění i to, jak jí sedí sedlo a podbřišník. Když se jim brání, věřte jí.',
    balancer:
      'Dobře krmitelná klisna nemusí jádro vůbec potřebovat. Minerální doplněk pro březí klisny jí dodá živiny bez energie navíc.',
    coldWeather:
      'V zimě a za deště přidávejte nejdřív seno, teprve potom jádro, a zajistěte jí přístřešek.',
    secondEhv:
      'Druhá dávka proti herpesviru připadá obvykle na 7. měsíc. Ochrana trvá krátce, proto termín dodržte.',
    movement:
      'Sledujte její slabinu, když žere nebo pije, a možná zahlédnete kopnutí. I klidnější období jsou běžná.',
    udderBaseline:
      'Prohlédněte si vemeno, dokud je ještě malé. Předčasné změny si pak snáz všimnete.',
    rugFit: 'Nosí-li deku, povolujte postupně popruhy a kontrolujte, zda ji nikde nedře.',
    chooseFoalingSite:
      'Bude se hřebit doma, nebo v hřebčíně? Místa bývají brzy obsazená a přestěhovat by se měla 4–6 týdnů předem.',
    maneAndTail: 'Hříběti začíná růst hříva a ocas a každý týden přibývá rychleji.',
    earlyUdder:
      'Vemeno má být ještě v klidu. Pokud se před 270. dnem nalévá nebo z něj kape, volejte veterináře: může jít o placentitidu či dvojčata.',
    fescue:
      'Zeptejte se veterináře, zda je u vás rizikem kostřava rákosovitá. Pokud ano, od 250. dne ji vyřaďte z pastvy i ze sena.',
    rotavirus:
      'Ve velkých chovech se klisny někdy v 8., 9. a 10. měsíci očkují proti rotaviru. Zeptejte se, zda to potřebuje.',
    lateDischarge:
      'Při čištění se jí podívejte pod ocas. Jakýkoli výtok nebo slepené žíně jsou důvod zavolat veterináři.',
    thirdEhv:
      'Poslední ze tří obvyklých dávek proti herpesviru patří do 9. měsíce. Ověřte, že je objednaná nebo hotová.',
    growthSpurt:
      'V posledních třech měsících nabere hříbě víc než polovinu porodní hmotnosti. Krmná dávka má růst s ním.',
    minerals:
      'Hříbě si ukládá měď a další stopové prvky na první měsíce života. Dodá je směs nebo doplněk pro březí klisny.',
    smallMeals:
      'Hříbě ubírá místo trávicímu traktu. Několik menších dávek jí vyhovuje víc než jedna velká.',
    udderHandling:
      'Jemně ji zvykejte na dotek na slabinách a vemeni. Pomůže to při testech mléka i při prvním sání.',
    previousGestation:
      'Pokud už hříbě měla, dohledejte, jak dlouho nosila. Klisny se často drží své obvyklé délky.',
    coatComplete:
      'Hříbě je už téměř celé osrstěné, ale plíce zralé nemá. Každý další týden v děloze se počítá.',
    watchRota: 'Hlídání může trvat týdny. Zjistěte už teď, kdo by se s vámi mohl v noci střídat.',
    lastTrim:
      'Úpravu kopyt naplánujte před posledním měsícem, dokud se jí ještě dobře stojí na třech nohách.',
    lateColic:
      'Když hříbě kopne, může sebou trhnout. Trvající bolest, válení nebo pocení ale vyžadují veterináře ihned.',
    camera: 'Chcete-li použít kameru nebo porodní alarm, nainstalujte je teď a vyzkoušejte potmě.',
    bookBoosters:
      'Objednejte přeočkování zhruba na 298.–312. den, aby se protilátky stihly dostat do mleziva.',
    startChecklist:
      'Za pět týdnů začíná období porodu. Seznam příprav v Rádci vám pomůže práci rozložit.',
    slowUdder:
      'Pomalé zvětšování vemene už může být v pořádku. Rychlé nalévání nebo odkapávání mléka ne, to volejte veterináře.',
    orderMilkTest:
      'Objednejte test vápníku v mléce a destilovanou vodu, ať je máte do 310. dne doma.',
    colostrumSource:
      'Zeptejte se veterináře nebo v blízkém hřebčíně, kde byste uprostřed noci sehnali zmrazené mlezivo.',
    bellySwelling:
      'Mírný měkký otok pod břichem je běžný a pohybem ustupuje. Je-li velký, horký nebo bolestivý, volejte veterináře.',
    transport:
      'Dokázali byste ji dnes v noci odvézt na kliniku? Zkontrolujte pneumatiky a světla vozíku a zjistěte si cestu.',
    gentleExercise:
      'Je sice pomalá, ale pohyb stále potřebuje. Denní výběh prospívá nohám i trávení.',
    nightNumber:
      'Řekněte veterináři, kdy jí začíná období porodu, a ověřte si, které číslo zvedá v noci.',
    orderStraw:
      'Objednejte čistou slámu do porodního boxu. Hobliny se na mokré hříbě lepí a dostávají se mu do nozder.',
    maidenMare:
      'Prvnička nemusí dát porod předem moc najevo. Vemeno se jí může nalít za den či dva.',
    readRedBag:
      'Přečtěte si teď návody k porodu a červenému vaku a ukažte je pomocníkům. Při porodu na to nebude čas.',
    moveToSite:
      'Má-li se hřebit jinde, přestěhujte ji teď. Mlezivo potřebuje čas, aby odpovídalo tamním mikrobům.',
    boosters:
      'Je čas na přeočkování před porodem. Hříbě se rodí bez protilátek a získá je až z mleziva.',
    tryFoalingMode:
      'Je 300. den. Otevřete si Režim porodu jednou v klidu, ať ho znáte dřív, než ho budete potřebovat.',
    lateWorming:
      'Zeptejte se veterináře, zda ji před porodem odčervit. Při dobře vedeném programu to nemusí být nutné.',
    caslick:
      'Má-li sešitou vulvu (Caslickova operace), objednejte veterináře, aby ji otevřel před začátkem období porodu.',
    prepareBox:
      'Vydrhněte a vydezinfikujte porodní box. Pak ve výšce hříběte zkontrolujte mezery, háky a ostré hrany.',
    packKit: 'Porodní výbavu uložte do jedné bedny s víkem u dveří boxu, nůžky navrch.',
    eveningCheck:
      'Vemeno kontrolujte každý večer ve stejnou dobu a zapisujte. Vývoj řekne víc než jeden pohled.',
    prematureSigns:
      'Voskové kapky, bílé mléko nebo vysoký vápník před 320. dnem jsou předčasné. V takovém případě volejte veterináře.',
    testNotification:
      'Přímo ve stáji si pošlete zkušební upozornění a ověřte, že tam máte signál na volání.',
    udderPhoto: 'Foťte vemeno každých pár dní ze stejného úhlu. Drobné změny pak uvidíte snadno.',
    startMilkTests:
      'S testy mléka můžete začít, jakmile jde snadno oddojit pár kapek. Testujte večer a s čistýma rukama.',
    dilution:
      'Na vápník smíchejte 1 díl mléka se 6 díly destilované vody. Neředěné mléko ukáže asi sedmkrát víc.',
    noFluid:
      'Zatím nejde nic oddojit? To je běžné. Nezkoušejte to silou a vraťte se k tomu za den či dva.',
    udderFills:
      'Vemeno se obvykle nalévá 2–4 týdny před porodem. Zpočátku může po pohybu ve výběhu zase splasknout.',
    milkColour:
      'Sekret se obvykle mění z čirého na žlutý a lepkavý, pak na zakalený a bílý. Vzhled zapisujte při každém testu.',
    phStrips:
      'V neředěném mléce měřte pH. Pokles na 6,4 a níž ukazuje na blízký porod, vyšší hodnota ale nic nezaručuje.',
    tailHead:
      'Jemně zatlačte po stranách kořene ocasu. S blížícím se porodem pánevní vazy měknou a propadají se.',
    oneTwoThree: 'Pamatujte na 1-2-3: hříbě stojí do 1 hodiny, saje do 2 a lůžko odejde do 3.',
    windowEve:
      'Zítra začíná období porodu. Projděte ještě jednou seznam příprav: box, výbavu a telefon.',
    windowOpens:
      'Období porodu začalo. Takhle brzy se hřebí málokterá klisna, přesto ji odteď kontrolujte každý večer před spaním.',
    calciumThreshold:
      'Jakmile vápník v mléce dosáhne 200 ppm, je porod pravděpodobnější během 24–72 hodin. Hlídejte už od té noci.',
    teatsFill: 'Samotné struky se obvykle nalévají jako poslední, asi 4–6 dní před porodem.',
    wax: 'Voskové kapky na strucích („jantar“) se často objeví 1–4 dny před porodem. Některé klisny je nemají vůbec.',
    nightFoaling:
      'Většina klisen se hřebí v noci, když je ve stáji klid. Sviťte tlumeně a kontrolujte ji potichu.',
    firstStage:
      'Porod začíná přecházením, pocením a uléháním. Trvá-li to 2 hodiny bez pokroku, volejte veterináře.',
    watersBreak:
      'Jakmile odteče voda, spusťte časovač v Režimu porodu. Není-li hříbě do 20 minut venku, volejte veterináře.',
    presentation:
      'Správně uvidíte světlý vak, dvě přední nohy chodidly dolů a pak nos. Při čemkoli jiném ihned volejte.',
    redBag: 'Tmavě rudý sametový vak místo světlého znamená ohrožení života. Mějte nůžky po ruce.',
    drippingMilk:
      'Pokud jí mléko stéká po nohou, přichází o mlezivo. Řekněte to veterináři ještě před porodem.',
    lowCalcium:
      'Nízká hodnota vápníku platí nanejvýš jeden den. Vypadá-li klisna připraveně, věřte víc jí než testu.',
    cord: 'Po porodu nechte oba ležet. Pupeční šňůra se přetrhne sama, až jeden z nich vstane. Nestříhejte ji.',
    placenta:
      'Za lůžko nikdy netahejte. Podvažte ho nad hlezny, a až odejde, uschovejte ho pro veterináře.',
    colostrum:
      'Hříbě vstřebává protilátky nejlépe v prvních 6–8 hodinách. Proto první napití nemůže čekat do rána.',
    navel: 'Připravte si dezinfekci na pupek: 0,5% chlorhexidin, první den každých 6 hodin.',
    newbornExam:
      'I čilé hříbě má za 12–24 hodin vidět veterinář. Krevní test ukáže, zda dostalo dost protilátek.',
    chargePhone: 'Před spaním: nabitý telefon, zapnuté vyzvánění, baterka a boty u dveří.',
    quietBonding:
      'Když jde všechno dobře, stačí se dívat. Klisna a hříbě potřebují klid, aby se sblížili, a návštěvy počkají.',
    averageDay:
      'Dnešní 340. den je jen průměr. Zhruba polovina klisen se do této doby ještě neohřebila.',
    laterIsNormal:
      'Po průměru neznamená pozdě. Zdravá hříbata se rodí během celého období, až jsou připravená.',
    season:
      'Klisny, které se hřebí koncem zimy, nosí obvykle o 5–10 dní déle než ty, které se hřebí v létě.',
    colts:
      'Hřebečky nosí klisny v průměru asi o dva dny déle než klisničky. Na sázku je to ale málo.',
    rest: 'Unavený člověk leccos přehlédne. Pokud to jde, předejte jednu noc hlídku a vyspěte se.',
    noInduction:
      'Samotné datum nikdy není důvodem k vyvolání porodu. Pokud vás čekání znepokojuje, nechte ji prohlédnout.',
    freshBox:
      'Udržujte box připravený i během čekání: důkladně kydejte, přistýlejte a vraťte, co si kdo z výbavy půjčil.',
    pastWindow:
      'Obvyklé období porodu uplynulo. Pokud ji veterinář ještě neviděl, požádejte o kontrolu hříběte a placenty.',
    checkDates:
      'Porovnejte data připuštění se záznamy hřebčína. Pozdější připuštění by posunulo celé období porodu.',
    longGestation:
      'Zdravá hříbata se narodila i po více než 400 dnech. Je to vzácné, proto zůstaňte s veterinářem v kontaktu.',
    noUdder:
      'Pokud stále nemá nalité vemeno, řekněte veterináři i to, na čem se pase. Napadená kostřava může zdržet porod i mléko.',
    keepWatching:
      'Pokračujte ve večerních kontrolách a testech mléka. Po dlouhé březosti nechte hříbě prohlédnout co nejdřív.',
  },
};
