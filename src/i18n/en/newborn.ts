export const newborn = {
  sinceBirth: 'Since birth at %{time}',
  hours: '%{hours} h',
  minutes: '%{minutes} min',
  after: 'after %{duration}',
  remaining: '%{duration} left',
  overdue: '%{duration} overdue',
  dueAt: 'By %{time}',
  doneAt: 'At %{time}',
  periodOver:
    'The first day is over, so the timers have stopped. If a step below has not happened, call your vet now.',
  prompts: {
    stand: 'Call your vet. A foal that cannot stand cannot reach its first milk.',
    nurse: 'Call your vet. The foal needs its first milk soon.',
    placenta: 'Call your vet now. Never pull the placenta: tie it up above her hocks.',
  },
  breathing: {
    title: 'If the foal is not breathing',
    message:
      'Call for help, clear the nostrils and rub hard for 20–30 seconds. Then straighten the neck, close the lower nostril and blow into the upper one until the chest lifts.',
  },
  afterRedBag:
    'After a red bag the foal may have lacked oxygen. Have your vet see it, even if it looks well.',
  firstDayTitle: 'The first day',
  firstDay: {
    navel: 'Dip the navel in 0.5% chlorhexidine, every 6 hours.',
    dung: 'Expect the first dung by about 3 hours. If the foal strains, ask your vet.',
    exam: 'Book the vet’s exam with an IgG test at 12–24 hours. Keep the placenta for it.',
  },
};
