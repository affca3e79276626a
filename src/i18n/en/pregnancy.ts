export const pregnancy = {
  title: 'Pregnancy',
  sire: 'Sire',
  sireHint: 'The stallion of this pregnancy. Earlier foals keep their own.',
  gestationLength: 'Gestation length',
  outcomes: {
    ongoing: 'In foal',
    foaled: 'Foaled',
    notInFoal: 'Not in foal',
    lost: 'Pregnancy lost',
    stillborn: 'Foal did not survive',
  },
  foalBorn: {
    colt: 'Colt, born %{date}',
    filly: 'Filly, born %{date}',
  },
  risksTitle: 'Risks',
  noRisks: 'None recorded',
  risksQuestion: 'Has your vet found or suspected any of these?',
  risks: {
    placentitis: 'Placentitis',
    twins: 'Twins',
    other: 'Other',
  },
  riskAdvice: {
    placentitis:
      'An inflamed placenta needs your vet’s treatment, and it makes the milk test less reliable. Report a discharge, an early udder or dripping milk at once.',
    twins:
      'Twins are dangerous for the mare and both foals, and they make the milk test less reliable. Talk to your vet as early as you can.',
    other: 'Note what your vet found, and ask which signs should make you call.',
  },
  end: {
    title: 'Pregnancy ended',
    rowDetail: 'If she is not in foal, or has lost it',
    introduction:
      'We’re sorry if this is not the news you hoped for. The day count and its notifications will stop. Her records and your own reminders stay, and you can undo this.',
    question: 'What happened?',
  },
  ended: {
    notInFoal: 'Not in foal this time',
    lost: 'We’re sorry for your loss',
    stillborn: 'We’re so sorry about her foal',
    recordsKept: 'Her records are kept, and your own reminders carry on.',
    lossAdvice:
      'Please ask your vet to examine her. Until then, keep her apart from other pregnant mares, and keep anything she has passed for testing.',
    resume: 'Undo: she is still in foal',
    resumed: 'Her day count is back',
  },
  earlier: {
    title: 'Earlier pregnancies',
    emptyTitle: 'No earlier pregnancies',
    emptyMessage: 'When she is bred again, this pregnancy moves here with all its records.',
  },
  record: {
    title: 'Pregnancy summary',
    outcome: 'Outcome',
    history: 'Breedings and visits',
    more: 'More from this pregnancy',
  },
};
