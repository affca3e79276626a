export const mare = {
  add: 'Add mare',
  addFirst: 'Add your first mare',
  edit: 'Edit mare',
  name: 'Mare’s name',
  nameRequired: 'Enter her name.',
  switch: '%{name}, switch mare',
  sireAndBreed: 'Sire and breed type',
  noSire: 'No sire recorded',
  breedType: 'Breed type',
  breedTypeHint: 'American studbooks, such as the Quarter Horse’s, allow longer foal names.',
  breedTypes: {
    standard: 'Standard',
    american: 'American',
  },
  empty: {
    title: 'No mare yet',
    message: 'All it takes is her name and her breeding date.',
  },
  sections: {
    records: 'Foals and records',
    app: 'App',
    removal: 'Archive or delete',
  },
  rows: {
    photos: 'Photos',
    foalNames: 'Foal names',
    share: 'Share and export',
    backup: 'Backup',
    licences: 'About and licences',
  },
  archive: 'Archive mare',
  archiveDetail: 'Keeps her records, stops her notifications and frees her slot',
  archived: 'Moved to the archive',
  unarchive: 'Unarchive',
  unarchived: 'She is back from the archive',
  delete: 'Delete mare',
  deletion: {
    title: 'Delete %{name}?',
    message:
      'This permanently deletes her pregnancies (%{pregnancyCount}), foal records (%{foalCount}), photos (%{photoCount}), log and reminders. The archive keeps them all.',
    archiveInstead: 'Archive',
  },
  access: {
    archived: {
      title: 'Archived',
      message: 'Her records are read-only, and she sends no notifications.',
    },
    overLimit: {
      title: 'Read-only',
      message:
        'Your plan covers fewer mares than you have. Her day count, notifications and Foaling mode still work.',
    },
  },
  list: {
    title: 'Your mares',
    search: 'Search by name',
    noMatchTitle: 'No mare by that name',
    noMatchMessage: 'Check the spelling, or try a shorter part of it.',
    showAll: 'Show all mares',
    selected: 'selected',
    window: 'Window %{range}',
    windowOpen: 'Window open',
    askVet: 'Ask the vet',
    ehvOverdue: 'EHV overdue',
    visitOverdue: 'Visit overdue',
    groups: {
      inFoal: 'In foal · soonest first',
      foaled: 'Foaled',
      notInFoal: 'Not in foal',
      archived: 'Archived',
    },
  },
};
