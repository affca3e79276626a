import type { CzechCatalogue } from '../catalogueTypes';
import type { appearance as source } from '../en/appearance';

export const appearance: CzechCatalogue<typeof source> = {
  title: 'Vzhled a jazyk',
  language: 'Jazyk',
  theme: 'Vzhled',
  themeHint: 'Režim porodu je vždy tmavý, aby v noci ve stáji nerušil.',
  themes: {
    system: 'Podle telefonu',
    light: 'Světlý',
    dark: 'Tmavý',
  },
};
