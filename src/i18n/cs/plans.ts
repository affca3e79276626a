import type { CzechCatalogue } from '../catalogueTypes';
import type { plans as source } from '../en/plans';

export const plans: CzechCatalogue<typeof source> = {
  title: 'Váš tarif',
  tiers: {
    free: 'Zdarma',
    monthly: 'Premium měsíčně',
    lifetime: 'Premium navždy',
  },
  slotsInUse: 'Obsazená místa pro klisny: %{usedCount} z %{limit}',
  unlimitedSlots: 'Neomezený počet klisen. Teď máte %{usedCount}.',
  extraSlots: {
    monthly: 'Z toho místa navíc: %{extraSlots}',
    free: 'Místa navíc, která čekají na měsíční tarif: %{extraSlots}',
  },
  premiumAdds: 'S Premium získáte',
  included: 'V ceně',
  cancellation:
    'Předplatné můžete spravovat či zrušit v účtu obchodu s aplikacemi. Když skončí, nic se nesmaže.',
  alwaysFree: 'Režim porodu a záloha jsou vždy zdarma.',
  headlines: {
    general: 'Foalward Premium',
    addMare: 'Místo pro další klisnu',
    unarchive: 'Udělejte jí znovu místo',
    readOnly: 'Upravujte všechny své klisny',
  },
  benefits: {
    timeline: 'Celý plán se záznamy o očkování',
    logHistory: 'Historie deníku a vývoj vápníku',
    photos: 'Fotky, PDF a rodný list',
    foalNames: 'Růst měsíc po měsíci a jména hříbat',
  },
  loading: 'Načítám ceny z obchodu…',
  purchasing: 'Čekám na obchod…',
  unavailable: {
    title: 'Obchod není dostupný',
    message: 'Tarify teď nejde koupit. Váš současný tarif i záznamy zůstávají beze změny.',
  },
  products: {
    lifetime: {
      title: 'Navždy',
      detail: 'Klisny bez omezení, jedna platba',
      buy: 'Koupit navždy',
      terms: 'Jedna platba %{price}. Bez obnovování.',
    },
    monthly: {
      title: 'Měsíčně',
      detail: '2 klisny, obnovuje se měsíčně',
      buy: 'Předplatit měsíčně',
      terms:
        '%{price} měsíčně. Obnovuje se automaticky, dokud ho nezrušíte v účtu obchodu nejméně 24 hodin předem.',
    },
    extraSlot: {
      title: 'Místo navíc',
      detail: 'Jedna klisna navíc, jedna platba',
      buy: 'Koupit místo pro klisnu',
      terms:
        'Jedna platba %{price}. Platí s měsíčním tarifem. V novém telefonu ho obnovíte kódem od podpory.',
    },
  },
  subscriberLifetimeTerms: 'Jedna platba %{price}. Měsíční předplatné potom zrušte v účtu obchodu.',
  availability: {
    owned: 'Váš současný tarif',
    notNeeded: 'S tarifem Navždy není potřeba',
    needsMonthly: 'K měsíčnímu tarifu, jedna platba',
  },
  outcomes: {
    purchased: 'Děkujeme! Váš tarif je aktualizován.',
    cancelled: 'Nákup byl zrušen. Nic se nezměnilo.',
    pending: 'Nákup čeká na schválení. Potom se sám aktivuje.',
    failed: 'Nákup se nezdařil. Váš tarif se nezměnil.',
    timedOut: 'Obchod neodpovídá. Pokud se nákup dokončí, sám se aktivuje.',
    notSaved:
      'Nákup proběhl, ale nepodařilo se ho uložit. Uvolněte místo a otevřete aplikaci znovu.',
  },
  restore: {
    title: 'Obnovit nákupy',
    done: 'Váš tarif je obnoven',
    nothingFound: 'Na tomto účtu obchodu není žádný tarif k obnovení.',
    failed: 'Obchod není dostupný. Váš tarif se nezměnil.',
  },
  code: {
    title: 'Zadat kód',
    rowDetail: 'Obnoví místa pro klisny navíc',
    explanation:
      'Místa navíc obchod obnovit neumí. Pošlete doklad o nákupu podpoře přes stránku aplikace Foalward v obchodě a dostanete na ně kód. Místa platí s měsíčním tarifem.',
    label: 'Kód od podpory',
    hint: 'Vložte ho celý. Na mezerách a řádcích nezáleží.',
    redeem: 'Uplatnit kód',
    redeemed: 'Místa navíc jsou obnovena',
    errors: {
      empty: 'Nejdřív vložte kód.',
      noPublicKey: 'Tato verze aplikace neumí kódy ověřit. Dejte prosím vědět podpoře.',
      invalidCharacter: 'V kódu je znak, který tam nepatří. Obsahuje jen číslice a písmena A až F.',
      invalidLength: 'Část kódu chybí nebo přebývá. Zkopírujte ho znovu celý.',
      invalidSignature: 'Kód není platný. Zkontrolujte překlepy, nebo požádejte podporu o nový.',
      redeemed: 'Tento kód už byl v telefonu použit.',
    },
  },
  editable: {
    title: 'Upravitelné klisny',
    choose: 'Vybrat klisny',
    explanation: {
      one: 'Váš tarif pokrývá %{count} klisnu. Ostatní zůstanou ke čtení a nic se nesmaže.',
      few: 'Váš tarif pokrývá %{count} klisny. Ostatní zůstanou ke čtení a nic se nesmaže.',
      other: 'Váš tarif pokrývá %{count} klisen. Ostatní zůstanou ke čtení a nic se nesmaže.',
    },
  },
};
