export const reminders = {
  add: 'Add reminder',
  edit: 'Edit reminder',
  delete: 'Delete reminder',
  when: 'When',
  repeat: 'Repeat',
  active: 'Active',
  once: 'Once',
  weekly: 'Every week',
  everyWeeks: {
    one: 'Every %{count} week',
    other: 'Every %{count} weeks',
  },
  switchedOff: 'Switched off',
  passed: 'Was on %{time}',
  emptyTitle: 'No reminders yet',
  emptyMessage: 'Add the farrier, deworming or anything else, once or every few weeks.',
  presets: {
    farrier: 'Farrier',
    deworming: 'Deworming',
    vet: 'Vet',
  },
  errors: {
    title: 'Give the reminder a title, or pick one below.',
    past: 'That time has already passed. Choose a later one.',
  },
};
