import { calcium } from './calcium';
import { foaling } from './foaling';
import { newborn } from './newborn';

/** Advice that another screen also gives is taken from its catalogue, so that the two agree. */
export const guideTopics = {
  earlyPregnancy: {
    title: 'Early pregnancy',
    summary: 'The scans, and a quiet first four months',
    introduction:
      'There is little to see yet, so the scans tell the story. Roughly 10–20% of pregnancies are lost early, often with no outward sign.',
    normal: {
      scans: 'Scans on days 14–16, 25–30 and about 45 find one growing embryo.',
      season: 'She does not come back into season.',
      shape: 'Her shape, appetite and temper stay much the same.',
      routine: 'She stays on her usual feed, turnout and light work.',
    },
    callVet: {
      season: 'She shows signs of being in season.',
      discharge: 'There is blood or a discharge under her tail.',
      illness: 'She has colic, is off her feed, or has a temperature of 38.6\u00a0°C or more.',
      medicines: 'Before any medicine, wormer or vaccine, above all in the first 60 days.',
    },
  },
  laterPregnancy: {
    title: 'Mid and late pregnancy',
    summary: 'Vaccinations, a growing belly and what to watch',
    introduction:
      'The foal does most of its growing in the last three months. Herpesvirus (EHV) vaccinations usually fall in months 5, 7 and 9, and boosters 4–6 weeks before foaling.',
    normal: {
      belly: 'Her belly grows slowly, and she takes life more easily.',
      movement: 'From about month 6 you may see the foal move, with quiet spells between.',
      swelling: 'Late on, slight swelling of the legs or belly eases with walking.',
      udder: 'The udder may grow slowly from about day 280.',
    },
    callVet: {
      udder: 'The udder grows before day 270, or milk drips before day 320.',
      discharge: 'There is any discharge or bleeding.',
      illness: 'She has colic, is off her feed, or has a temperature of 38.6\u00a0°C or more.',
      belly: 'Her belly suddenly grows, changes shape or hurts.',
      abortion: 'She or another mare loses a foal. Keep the other mares away.',
    },
  },
  twins: {
    title: 'Twins',
    summary: 'Why the first scan cannot wait',
    introduction:
      'A mare’s uterus can rarely support two foals. Most twin pregnancies that are left alone end in a loss, usually in months 5–9.',
    normal: {
      firstScan: 'The vet looks for twins 14–16 days after ovulation.',
      reduction: 'If there are two, the vet usually removes one. That works best by day 16.',
      secondScan: 'A second scan, before day 35, shows a single heartbeat.',
    },
    callVet: {
      noScan: 'She has reached day 16 with no scan booked.',
      udder: 'Her udder fills or drips early, or she has a discharge.',
      plan: 'She is carrying twins. Plan the birth together, and do not rely on milk tests.',
      labour: 'With twins, at the very first sign of labour.',
    },
  },
  placentitis: {
    title: 'Placentitis',
    summary: 'An early udder is a warning',
    introduction:
      'An infection of the placenta can bring the foal too soon. The mare often seems well, so check her udder and under her tail each day. Early treatment gives the best chance.',
    normal: {
      udder: 'The udder stays small until about day 280, and fills in the last 2–4 weeks.',
      tail: 'She is clean and dry under her tail.',
      temperature: 'Her temperature is about 36.7–38.3\u00a0°C. That alone does not rule it out.',
    },
    callVet: {
      udder:
        'The udder grows before day 270. With dripping milk or a temperature above 38.3\u00a0°C, call at once.',
      discharge: 'There is any discharge, however slight.',
      earlySigns: 'You find wax, white milk or high calcium before day 320.',
      labour:
        'She has had placentitis and labour starts. Red bag and a sick foal are more likely, and milk tests are less reliable.',
    },
  },
  foalingSigns: {
    title: 'Signs of foaling',
    summary: 'From weeks away to tonight',
    introduction:
      'The signs usually come in this order, but no mare shows them all. One having her first foal may give almost no warning.',
    normal: {
      udder: '2–4 weeks before: the udder fills.',
      tailHead: 'In the last weeks: the belly drops and the tail head softens.',
      teats: '4–6 days before: the teats fill.',
      wax: '1–4 days before: beads of wax form on the teats.',
      labour: '1–4 hours before: she paces, sweats, lies down and gets up.',
    },
    callVet: {
      early: 'Wax, white milk or labour comes before day 320.',
      milk: 'Milk streams from her. She is losing the foal’s colostrum.',
      noProgress:
        'She is restless for 2 hours with no progress, or rolls violently. It may be colic.',
      pastWindow: 'She passes day 370.',
    },
  },
  milkTesting: {
    title: 'Milk testing',
    summary: 'How to dilute, and what 200 ppm means',
    introduction:
      'Calcium rises and pH falls shortly before foaling. From day 310, test each evening once a few drops come easily.',
    steps: {
      ph: 'Draw a little milk into a clean cup. Test pH undiluted.',
      dilute:
        'For calcium, mix 1 part milk with 6 parts distilled water, such as 1.5 ml with 9 ml.',
      record: 'Log the kit’s reading as it is. Do not multiply it.',
      units:
        'Check the unit. Here ppm means calcium carbonate, and 200 ppm is about 11 °dH. Water hardness strips are only a rough guide.',
    },
    normal: {
      low: calcium.outlooks.unlikely,
      high: 'At 200 ppm or more, foaling is more likely within 24–72 h, and it could be tonight.',
      ph: 'A pH of 6.4 or less points to foaling soon. A higher pH does not rule it out.',
    },
    callVet: {
      early: 'Calcium reaches 200 ppm before day 320.',
      staysHigh: 'It stays high for over 3 days with no foal.',
      unreliable: 'She has placentitis, twins or leaking milk, which make the test less reliable.',
    },
  },
  birth: {
    title: 'The birth',
    summary: 'Twenty minutes from the waters breaking',
    introduction:
      'Once the waters break, a mare foals fast. Start the timer, keep quiet and watch from the door. About nine births in ten need no help.',
    normal: {
      sac: 'A thin, pale sac appears within minutes.',
      position: foaling.normalSigns.position,
      duration: 'She pushes hard, usually lying down, and the foal is out within about 20 minutes.',
      nose: foaling.normalSigns.nose,
      cord: foaling.normalSigns.cord,
    },
    callVet: {
      redBag: 'A dark red, velvety bag comes first. This is an emergency.',
      nothingShows: foaling.warningSigns.nothingShows,
      wrongPosition: foaling.warningSigns.wrongPosition,
      noProgress: foaling.warningSigns.noProgress,
      timeLimit: foaling.overdue,
    },
  },
  redBag: {
    title: 'Red bag',
    summary: 'The emergency that cannot wait for the vet',
    introduction:
      'A dark red, velvety bag appears in place of the pale sac. The placenta has come away too early, and the foal is losing its oxygen. It happens in about 2 births in 100.',
    steps: {
      call: 'Call the vet now. They can talk you through it.',
      open: foaling.redBag.firstAid,
      breathing: 'Tear the white sac inside too, clear the nostrils and rub the foal hard.',
    },
    normal: {
      waters: 'The waters break first, with a gush.',
      sac: 'The sac that follows is thin, pale and see-through, with a foot inside.',
    },
    callVet: {
      sign: 'The first thing you see is dark red and velvety, and you cannot see through it.',
      afterwards: newborn.afterRedBag,
      laterSigns: 'Over the next days the foal turns dull, wanders or stops nursing.',
    },
  },
  newborn: {
    title: 'The newborn’s first day',
    summary: 'Standing, nursing and the vet’s first visit',
    introduction:
      'A foal gets its antibodies from the first milk, and absorbs them best in the first 6–8 hours.',
    steps: {
      navel: newborn.firstDay.navel,
      exam: newborn.firstDay.exam,
    },
    normal: {
      reflexes: 'It is up on its chest within 5 minutes, and tries to suck within 30.',
      steps: 'It stands within 1 hour and nurses within 2.',
      dung: 'The first dung comes by about 3 hours, and urine within 6–10.',
      temperature: 'Its temperature is about 37.2–38.6\u00a0°C.',
    },
    callVet: {
      breathing:
        'It is not breathing, or gasps. Clear the nostrils and rub hard while someone calls.',
      steps: 'It is not standing at 1 hour, or not nursing at 2.',
      dull: 'It is dull or cold, nurses less, or has milk on its face or from its nose.',
      pain: 'It strains, rolls or has fits, or the navel is hot or swollen.',
    },
  },
  mareAfterwards: {
    title: 'The mare afterwards',
    summary: 'The placenta, and her next few days',
    introduction:
      'She needs watching too. Take her temperature twice a day for the first days, and keep the placenta so that your vet can check it is whole.',
    normal: {
      placenta: 'The placenta comes away by itself within 3 hours.',
      cramps: 'She has brief, mild cramps while she passes it.',
      appetite: 'She is bright, eats, drinks and passes dung.',
    },
    callVet: {
      placenta:
        'The placenta is not out at 3 hours, or a piece is missing. Never pull it: tie it up above her hocks.',
      shock: 'At once: colic, pale gums, sweating, shivering or a racing pulse.',
      bleeding: 'At once: heavy bleeding, or tissue bulging from the vulva.',
      infection: 'She is dull or off her feed, has a smelly discharge, or reaches 38.6\u00a0°C.',
      laminitis: 'Her feet are hot or she is unwilling to move. It may be laminitis.',
      rejection: 'She has a foal and will not let it nurse.',
    },
  },
};
