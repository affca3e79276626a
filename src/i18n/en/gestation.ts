export const gestation = {
  day: 'Day',
  ofAverage: 'of ~%{average}',
  dayOfAverage: 'Day %{day} of ~%{average}',
  dayNumber: 'day %{day}',
  dayRange: 'days %{first}–%{last}',
  todayMarker: 'Today · day %{day}',
  ringLabel: 'Day %{day} of about %{average}, which is %{age} in foal',
  phases: {
    beforeWindow: 'Foaling window',
    inWindow: 'Foaling window is open',
    afterWindow: 'Foaling window has passed',
  },
  average: 'Average %{date}',
  opens: 'opens %{when}',
  laterIsNormal: 'later is normal too',
  earliestStart: 'From her first breeding: as early as %{date}',
  pastWindow: {
    title: 'Past day 370: talk to your vet',
    message:
      'Some healthy mares do carry this long. Ask your vet to check her dates, the foal and the placenta.',
  },
};
