export const recovery = {
  title: 'Your records',
  bannerMessage: 'Nothing has been deleted. See what you can do.',
  stillUnreadable: 'The records still cannot be read. Nothing was changed.',
  partial: {
    title: 'Some records could not be read',
    message: 'They are still on your phone, untouched. Everything else works as usual.',
  },
  unreadable: {
    title: 'Your records could not be opened',
    message:
      'Nothing has been changed or deleted. Check that your phone has free space, then try again.',
  },
  newerSchema: {
    title: 'Please update Foalward',
    message:
      'Your records were saved by a newer version of the app. They are safe, and will open after the update.',
  },
  export: {
    title: 'Export raw data',
    detail: 'A file from which the records may be repaired',
    failed: 'The data could not be exported. Restart your phone and try again.',
  },
  delete: {
    title: 'Delete the unreadable records',
    confirmTitle: 'Delete the unreadable records?',
    confirmMessage:
      'They cannot be repaired afterwards. Export the raw data first if you may need them.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved records are safe, and running timers carry on.',
  },
};
