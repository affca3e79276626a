export const backup = {
  status: {
    noneTitle: 'No backup yet',
    noneMessage: 'One file keeps all your mares, logs and photos safe if you lose this phone.',
    createdTitle: 'Last backup created %{day}',
    createdMessage: '%{time}. Make sure that the file is somewhere other than this phone.',
    emptyTitle: 'Nothing to back up yet',
    emptyMessage: 'Add a mare first, or restore a backup from another phone.',
  },
  steps: {
    title: 'Moving to a new phone',
    create: {
      title: 'Create a backup',
      detail: 'Records, settings and photos in one zip file',
    },
    send: {
      title: 'Send it to yourself',
      detail: 'To cloud storage, email or a computer',
    },
    restore: {
      title: 'Restore it on the new phone',
      detail: 'Choose “Restore from a backup” on the first screen',
    },
  },
  androidNote:
    'Android’s cloud backup keeps your records but not your photos. A backup file takes both, and so does a phone-to-phone transfer from Android 12 or later.',
  privacyNote: 'The file has no password. Anyone who has it can see your records.',
  planNote: 'A backup does not include your plan. Use Restore purchases for that.',
  timerRunning:
    'Backup is paused while a foaling or newborn timer is running. Come back when it has finished.',
  export: {
    button: 'Create backup',
    saveTitle: 'Save a backup to a folder',
    saveDetail: 'On this phone, a memory card or a USB drive',
    saved: 'Backup saved to the folder',
    failedTitle: 'The backup did not finish',
    failed: 'Check that your phone has free space, then try again.',
    continueIncomplete: 'Back up the rest',
  },
  omissions: {
    title: 'This backup is not complete',
    photos: {
      one: '%{count} photo was missing from the phone, so it is not in the backup.',
      other: '%{count} photos were missing from the phone, so they are not in the backup.',
    },
    records: {
      one: '%{count} record (a mare, a log or the settings) could not be read, so it is not in the backup.',
      other:
        '%{count} records (mares, logs or the settings) could not be read, so they are not in the backup.',
    },
  },
  import: {
    heading: 'Backup from %{time}',
    verified: 'The file has been checked and is undamaged.',
    moreMares: '%{names} and %{remainingCount} more',
    inBackup: 'Backup',
    onPhone: 'This phone',
    replaceTitle: 'This replaces everything in the app',
    replaceMessage:
      'Records, photos and settings that are not in the backup will be deleted. This cannot be undone.',
    removedMares: 'Not in the backup: %{names}.',
    replaceUnreadable:
      'The records on this phone that cannot be read will be replaced too. If you may need them, go back and export the raw data first.',
    confirm: 'Restore this backup',
    confirmReplace: 'Replace with this backup',
    done: 'Your backup has been restored',
    rejectedTitle: 'This file cannot be restored',
    unchanged: 'Nothing on your phone has changed.',
    chooseAnother: 'Choose another file',
    openFailed:
      'The file could not be opened. Check that it has finished downloading and that your phone has free space.',
    failedTitle: 'The backup was not restored',
    failed: 'Your records have not changed. Check that your phone has free space, then try again.',
  },
  counts: {
    mares: 'Mares',
    pregnancies: 'Pregnancies',
    foals: 'Foals',
    logEntries: 'Log entries',
    photos: 'Photos',
  },
  progress: {
    percent: '%{percent}%',
    hint: 'Keep Foalward open until this finishes.',
    readingRecords: 'Reading your records…',
    readingLogs: 'Reading your logs…',
    addingPhotos: 'Adding photos…',
    addingRecords: 'Adding records…',
    finishing: 'Finishing…',
    openingFile: 'Opening the backup…',
    checkingIntegrity: 'Checking for damage…',
    checkingRecords: 'Checking records…',
    checkingLogs: 'Checking logs…',
    checkingPhotos: 'Checking photos…',
    restoringPhotos: 'Restoring photos…',
    restoringRecords: 'Restoring records…',
  },
  errors: {
    emptyFile: 'The file is empty. It may not have finished downloading.',
    notZip:
      'This is not a zip file. A backup’s name starts with “foalward-backup” and ends in “.zip”.',
    truncatedZip: 'The end of the file is missing. Download or copy it again.',
    damagedZip: 'The zip file is damaged. Copy it again, or use another backup.',
    unsupportedZip:
      'The zip has a password or an unusual compression. Unzip it, then zip it again with the standard settings.',
    unsafeEntryName:
      'The zip holds a file name that points outside the backup. Use the original file from Foalward.',
    tooManyEntries: 'The zip holds more than %{limit} files, which is more than any backup.',
    notBackup: 'The zip holds no Foalward records (backup.json).',
    multipleBackups:
      'The zip holds more than one backup. Unzip it, then zip only the one you want.',
    newerSchema:
      'The backup was made by a newer version of Foalward. Update the app, then try again.',
    invalidJson:
      'The records file (backup.json) is cut short or is no longer valid JSON. Copy the original backup again, or use another one.',
    damagedRecords:
      'The records in the backup are damaged or have been edited. Copy the original file again, or use another backup.',
    invalidRecord: 'A record in the backup has a missing or impossible value. Use another backup.',
    oversizedRecord: 'A record in the backup is too large to store. Use another backup.',
    duplicateId: 'The backup holds the same record twice. Use another backup.',
    danglingLog: 'The backup holds a log whose pregnancy is missing. Use another backup.',
    missingPhoto:
      'A photo is missing from the zip. If you zipped it yourself, include the whole “photos” folder.',
    damagedPhoto:
      'A photo in the backup is damaged or has been edited. Copy the original file again, or use another backup.',
    tooManyPhotos: 'There are more than %{limit} photos, which is the limit for a backup.',
    tooLarge: {
      archive: 'The file is larger than %{limit} MB, which is the limit for a backup.',
      records: 'The records take up more than %{limit} MB, which is the limit for a backup.',
      photos: 'The photos take up more than %{limit} MB, which is the limit for a backup.',
      photo: 'One photo is larger than %{limit} MB, which is the limit for a backup.',
    },
  },
};
