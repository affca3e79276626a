export const calendar = {
  views: {
    events: 'Events',
    calendar: 'Calendar',
    reminders: 'Reminders',
  },
  allMares: 'All mares',
  nothingPlanned: 'Nothing planned',
  legend: {
    windows: 'Foaling window',
    events: 'Event',
    reminders: 'Reminder',
  },
};
