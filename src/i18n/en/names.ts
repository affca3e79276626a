export const names = {
  preview: {
    title: 'The name starts',
    limits: {
      standard: 'The usual limit is %{maxLength} characters, counting the prefix and spaces.',
      american:
        'The usual limit for American breeds is %{maxLength} characters, counting the prefix and spaces.',
    },
  },
  prefix: 'Stud prefix (optional)',
  prefixExample: 'For example, Willow',
  initialSource: 'Take the initial from',
  initial: 'Initial',
  initialHint: 'Change it if your studbook asks for another letter.',
  noSire: 'You can still type his initial below.',
  addSire: 'Add the sire',
  suggest: 'Suggest names',
  studbookAdvice: 'Rules differ, so check with your studbook before you register a name.',
  privacy:
    'Only these choices and her breed type are sent to our name service. Your horses’ names and records stay on your phone.',
  length: '%{length} of %{maxLength} characters',
  excessLength: '%{length} characters, over her limit of %{maxLength}',
  chosen: 'Chosen',
  results: {
    title: 'AI suggestions · tap to choose',
    limit: 'up to %{maxLength} characters',
    loading: 'Thinking of names…',
    more: 'More names',
    exhausted: 'No new names this time. Try again, or change the initial.',
  },
  empty: {
    title: 'No names fit this time',
    message:
      'No suggestion is left that meets the rules. A shorter prefix or another initial gives more choice.',
    change: 'Change your choices',
  },
  offline: {
    title: 'Needs connection',
    message:
      'The name service could not be reached. Your choices are kept, so check your signal and try again.',
  },
  ended: {
    title: 'This pregnancy has ended',
    message: 'Name suggestions will be here if she is in foal again.',
  },
  shortlist: {
    title: 'Your shortlist',
    add: 'Add %{name} to your shortlist',
    remove: 'Remove %{name} from your shortlist',
    added: 'Kept on your shortlist',
    removed: 'Removed from your shortlist',
  },
  report: {
    button: 'Report',
    label: 'Report %{name}',
    hint: 'Report hides an unsuitable name and sends it to us, without your prefix.',
    done: 'Reported. You won’t be offered it again.',
  },
  assign: {
    onlyFoal: 'Name the foal',
    firstFoal: 'Name the first foal',
    secondFoal: 'Name the second foal',
    replaces: 'Instead of %{name}',
    noFoal: 'You can name the foal once its birth record is saved.',
    done: 'Your foal is now %{name}',
  },
  share: {
    button: 'Share this name',
    text: 'What do you think of %{name} for %{mareName}’s foal?',
    failed: 'The name could not be shared. Try again.',
  },
  errors: {
    prefixCharacters: 'Use only letters, spaces and apostrophes.',
    prefixLength: 'This leaves no room for a name. Use at most %{maxPrefixLength} characters.',
    initial: 'Enter one letter, or Ch.',
    tooManyReports:
      'Too many reports are waiting to be sent. Connect to the internet and reopen the app.',
  },
};
