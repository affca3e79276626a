export const notifications = {
  title: 'Notifications',
  rowDetail: 'Check-ups, milk testing and a test',
  failed: 'Your phone refused that. Check Foalward in the phone’s notification settings.',
  mareDeleted: 'That notification was about a mare who is no longer here.',
  channels: {
    reminders: 'Check-ups and reminders',
    foaling: 'Foaling and newborn timers',
  },
  permission: {
    off: 'Notifications are off',
    canAsk: 'Turn them on to be reminded in time.',
    blocked: 'Allow them in your phone’s settings.',
    requestTitle: 'Turn on reminders?',
    requestMessage:
      'Foalward needs notifications to tell you about check-ups, her foaling window and the foaling timers.',
    notNow: 'Not now',
  },
  offsets: {
    label: 'Remind me ahead by',
    hint: 'At 09:00, for check-ups, EHV vaccinations, milk testing and the window’s start. Choose as many as you like.',
    noneSelected:
      'With none chosen, check-ups, vaccinations and the window’s start send no notification.',
    dates: 'At 09:00 on %{dates}',
    none: 'No notification is coming for this event.',
    reset: 'Use my usual setting',
  },
  settings: {
    hasMonthlyNotes: {
      title: 'Monthly notes',
      detail: 'When she starts a new month of pregnancy',
    },
    hasMilkReminder: {
      title: 'Daily milk reminder',
      detail: 'At 09:00 from day 310 until she foals',
    },
  },
  test: {
    heading: 'Will you hear it?',
    explanation:
      'The test sounds like a foaling timer. Lock your phone after sending it. A phone on silent stays silent.',
    send: 'Send a test notification',
    sent: 'It will arrive in about 5 seconds',
    blocked: 'Notifications are off. Allow them in your phone’s settings first.',
    title: 'Foalward test notification',
    body: 'Notifications are working on this phone.',
  },
  alarms: {
    title: 'Alarms & reminders',
    explanation:
      'Unless you allow this for Foalward, Android can deliver a timer’s notification up to an hour late.',
  },
  earlyWindow: {
    title: '%{name}: her window could open early',
  },
  month: {
    title: {
      one: '%{name} is %{count} month in foal',
      other: '%{name} is %{count} months in foal',
    },
    body: 'Month %{month} starts today, day %{day}. See how big the foal is now.',
  },
  milk: {
    title: 'Milk test today: %{names}',
    body: 'Check the udder, and log the calcium reading this evening.',
  },
  reminderBody: 'Your reminder · %{repeat}',
  openApp: {
    title: 'Open the app to keep reminders coming',
    body: 'Something is due. Your phone holds only so many reminders, and opening Foalward schedules the next ones.',
  },
  timers: {
    stageTwoNotice: {
      title: '%{name}: 10 minutes of stage two',
      body: 'You should see two front feet and a nose. If not, call the vet now. Call at %{time} if the foal is not out.',
    },
    stageTwo: {
      title: '%{name}: call your vet now',
      body: '20 minutes have passed since the waters broke.',
    },
    stand: {
      title: '%{name}: is the foal standing?',
      body: 'It is 1 hour since the birth. If the foal is not up, call your vet.',
    },
    nurse: {
      title: '%{name}: has the foal nursed?',
      body: 'It is 2 hours since the birth. If the foal has not nursed, call your vet.',
    },
    placenta: {
      title: '%{name}: is the placenta out?',
      body: 'It is 3 hours since the birth. If it is not out, call your vet now. Never pull it.',
    },
  },
};
