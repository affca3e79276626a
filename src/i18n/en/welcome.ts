export const welcome = {
  tagline: 'From the breeding date\nto your foal’s first hours.',
  privacy: 'No account, no ads. Records stay on your phone.',
  lookAround: 'Look around first',
  restoreBackup: 'Restore from a backup',
};
