export const premium = {
  badge: 'Premium',
  seePlans: 'See plans',
  features: {
    timeline: {
      title: 'Her whole timeline',
      message:
        'See every check-up and vaccination, move dates, and tick each one off with the vaccine, batch and vet.',
    },
    calendar: {
      title: 'All your mares in one calendar',
      message:
        'See foaling windows, visits and reminders month by month, and spot the busy nights early.',
    },
    logHistory: {
      title: 'Log history and calcium trend',
      message:
        'Watch her milk calcium climb towards 200 ppm, day by day. Every entry you make is already being kept.',
    },
    growth: {
      title: 'Your foal, month by month',
      message:
        'Eleven animals to turn with your finger, with the foal’s size and what is developing.',
    },
    dailyNote: {
      title: 'A note for every day',
      message: 'What is happening at her stage and what is worth doing, each day on Today.',
    },
    watchTeam: {
      title: 'Keep your watch team informed',
      message: 'Send her day count and latest milk reading to whoever has the next shift.',
    },
    foalNames: {
      title: 'Foal names that fit the studbook',
      message: 'AI suggestions with the right initial, the right length and your stud prefix.',
    },
    certificate: {
      title: 'A keepsake birth certificate',
      message: 'Your foal’s name, parents and birth on one page, ready to print or post.',
    },
    photos: {
      title: 'Belly and ultrasound photos',
      message: 'Keep her photos in order, each labelled with its day of pregnancy.',
    },
    album: {
      title: 'A keepsake album',
      message: 'Her photos from the first scan to the foal, as a PDF with a cover.',
    },
    pregnancyRecord: {
      title: 'Her pregnancy record as a PDF',
      message:
        'Breedings, vaccinations, readings and the birth in one document for a vet, a studbook or a buyer.',
    },
    wallpaper: {
      title: 'A new wallpaper at any time',
      message:
        'You have used her free choice. With Premium you can change it as often as you like.',
    },
  },
};
