export const breedings = {
  title: 'Breeding dates',
  date: 'Breeding date',
  add: 'Add a breeding',
  edit: 'Edit breeding',
  delete: 'Delete breeding',
  bred: 'Bred',
  bredTo: 'Bred to %{sire}',
  bredOn: 'Bred %{date}',
  last: 'Last on %{date}',
  none: 'No breeding date',
  emptyMessage: 'Add the day she was bred to see her day count, foaling window and check-ups.',
  lastDateHint: 'If she was bred more than once, choose the last date.',
  countsFrom: 'Counts as day 1',
  explanation:
    'The window counts from the last date. If she ran with a stallion, add the first and the last day.',
  startsNewPregnancy: 'Starts her next pregnancy',
  newPregnancyHint: 'This starts a new pregnancy. The earlier one stays in her records.',
  gap: {
    question:
      'This is over 60 days after her last breeding. Is it the same pregnancy, or how did that one end?',
    required: 'Choose one, so that her records stay right.',
    answers: {
      ongoing: 'Same pregnancy',
      notInFoal: 'She was not in foal',
      lost: 'She lost the pregnancy',
      foaled: 'She foaled',
    },
  },
  confirmYear: {
    title: 'Is the year right?',
    message: '%{date} is more than 370 days ago, which is longer than almost any pregnancy.',
    confirm: 'Yes, save',
    cancel: 'Change date',
  },
  deleteMessage: 'Her day count and events will follow the last date that remains.',
  errors: {
    required: 'Choose the breeding date.',
    future: 'A breeding date cannot be in the future.',
    duplicate: 'This breeding date is already recorded.',
    beforePreviousEnd:
      'This date falls in her previous pregnancy or before it. Choose a later one.',
    afterEnd: 'This date is after the pregnancy ended. Add it as a new breeding instead.',
  },
};
