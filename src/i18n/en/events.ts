export const events = {
  next: 'Next',
  add: 'Add event',
  edit: 'Edit title or date',
  move: 'Move date',
  moveHint: 'It moves with her if the last breeding date changes.',
  windowMoveHint:
    'This moves the event and its reminders. The window itself stays on days 320–370.',
  resetDate: 'Reset to the usual date',
  presets: 'Or add a usual one',
  visitsDone: '%{doneCount} of %{totalCount} visits done',
  doneDate: 'Done on',
  vaccine: 'Vaccine',
  batch: 'Batch',
  batchNumber: 'batch %{batch}',
  who: 'Done by',
  markDone: 'Mark as done',
  markNotDone: 'Mark as not done',
  markedNotDone: 'Marked as not done',
  delete: 'Delete event',
  followVet: 'If your vet’s schedule differs, follow your vet.',
  pastEventsNote:
    'Some visits fell before you added her, so they count as not recorded. If one was really missed, ask your vet.',
  endedNote: 'Nothing more is planned for this pregnancy. A new breeding starts a new timeline.',
  statuses: {
    done: 'Done',
    started: 'Under way',
    overdue: 'Overdue',
    notRecorded: 'Not recorded',
  },
  errors: {
    titleRequired: 'Give the event a title.',
    outsidePregnancy: 'Choose a date between her last breeding and day %{maxDay}.',
  },
  templates: {
    firstCheck: {
      title: 'Pregnancy check',
      description:
        'This scan confirms the pregnancy and finds twins while they are easiest to deal with. Vets count these days from ovulation, which can be a little after the breeding.',
    },
    heartbeatScan: {
      title: 'Heartbeat scan',
      description:
        'By now the embryo’s heartbeat shows on the scan. It is also a second chance to spot a twin in time.',
    },
    secondCheck: {
      title: 'Second pregnancy check',
      description:
        'Most losses happen in the first weeks, often with no outward sign. This check confirms that she is still in foal.',
    },
    ehvMonth5: {
      title: 'EHV vaccine, month 5',
      description:
        'Equine herpesvirus can make a mare lose her foal, and vaccination lowers that risk. This is the first of three usual doses.',
    },
    ehvMonth7: {
      title: 'EHV vaccine, month 7',
      description:
        'Protection against equine herpesvirus is short-lived, so it is topped up. This is the second of three usual doses.',
    },
    ehvMonth9: {
      title: 'EHV vaccine, month 9',
      description:
        'This dose against equine herpesvirus covers the final months. It is the last of the usual three.',
    },
    boosters: {
      title: 'Pre-foaling boosters',
      description:
        'Boosters 4–6 weeks before foaling raise the antibodies in her colostrum. Your vet will choose the vaccines for your area.',
    },
    milkTesting: {
      title: 'Start daily milk testing',
      description:
        'Calcium in her milk rises shortly before foaling. Once a few drops come easily, test each evening and log the reading.',
    },
    windowStart: {
      title: 'Foaling window opens',
      description:
        'From day 320 a foal is no longer counted as premature, though most arrive later. Have the box, the kit and your vet’s number ready.',
    },
  },
};
