export const appearance = {
  title: 'Appearance and language',
  language: 'Language',
  theme: 'Appearance',
  themeHint: 'Foaling mode is always dark, to keep the stable calm at night.',
  themes: {
    system: 'Like my phone',
    light: 'Light',
    dark: 'Dark',
  },
};
