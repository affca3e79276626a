export const checklist = {
  title: 'Foaling checklist',
  summary: 'The box, the kit and your phone',
  progress: '%{doneCount} of %{totalCount} ready',
  hint: 'Aim to have it all ticked by day 320.',
  complete: 'Everything is ready for the foal',
  noPregnancy:
    'You can tick these off for a mare who is in foal. Each pregnancy starts a fresh list.',
  groups: {
    weeksBefore: '4–6 weeks before',
    box: 'The box',
    kit: 'The kit',
    phone: 'Your phone',
  },
  links: {
    addVetPhone: 'Add the number',
    editVetPhone: 'Check the number',
    notifications: 'Check notifications',
  },
  items: {
    boosters: {
      title: 'Booster vaccinations',
      detail: 'They raise the antibodies in her colostrum.',
    },
    foalingSite: {
      title: 'Settled where she will foal',
      detail: 'Her colostrum then matches the local germs.',
    },
    worming: {
      title: 'Worming agreed with the vet',
      detail: 'She may not need a dose.',
    },
    caslick: {
      title: 'Checked for stitches',
      detail: 'The vet opens a Caslick 3–4 weeks before foaling.',
    },
    emergencyPlan: {
      title: 'An emergency plan',
      detail: 'A second vet, transport and a source of colostrum.',
    },
    cleanBox: {
      title: 'A clean, roomy box',
      detail: 'About 4.3 × 4.3 m, disinfected, with no sharp edges.',
    },
    straw: {
      title: 'A deep straw bed',
      detail: 'Shavings stick to a wet foal.',
    },
    lighting: {
      title: 'Light and a way to watch',
      detail: 'A dim lamp, a torch, and a camera or a quiet spot.',
    },
    scissors: {
      title: 'Scissors',
      detail: 'For a red bag. Keep them on top.',
    },
    gloves: {
      title: 'Gloves and lubricant',
      detail: 'Short gloves and arm-length ones.',
    },
    towels: {
      title: 'Towels and a foal rug',
      detail: 'To rub and warm a weak or cold foal.',
    },
    tailWrap: {
      title: 'Tail wrap and washing things',
      detail: 'Mild soap, cotton wool and a bucket. Wrap loosely.',
    },
    navelDip: {
      title: 'Navel dip',
      detail: '0.5% chlorhexidine, a small cup and a cord clamp.',
    },
    placentaBag: {
      title: 'Twine and a lidded bucket',
      detail: 'To tie up the placenta, then keep it for the vet.',
    },
    thermometer: {
      title: 'Thermometer and feeding bottle',
      detail: 'Use the bottle, or an enema, only on your vet’s advice.',
    },
    milkTest: {
      title: 'Milk test',
      detail: 'A calcium kit, pH strips, a syringe and distilled water.',
    },
    vetPhone: {
      title: 'Vet’s night number saved',
      detail: 'So that help is one tap away.',
    },
    ringer: {
      title: 'Ringer on at night',
      detail: 'Let your vet and Foalward through Do Not Disturb.',
    },
    notifications: {
      title: 'Notifications tested',
      detail: 'The timers use them when the screen is off.',
    },
    exactAlarms: {
      title: '“Alarms & reminders” allowed',
      detail: 'Without it, Android can deliver a timer’s alert up to an hour late.',
    },
    powerBank: {
      title: 'Power bank and signal',
      detail: 'Try a call from inside the box.',
    },
  },
};
