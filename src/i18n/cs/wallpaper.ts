import type { CzechCatalogue } from '../catalogueTypes';
import type { wallpaper as source } from '../en/wallpaper';

export const wallpaper: CzechCatalogue<typeof source> = {
  title: 'Tapeta',
  change: 'Změnit tapetu',
  use: 'Použít tuto tapetu',
  ownPhoto: 'Nebo vlastní fotka',
  freeChoice:
    'V tarifu zdarma vybíráte u každé klisny jen jednou. Před uložením si je všechny vyzkoušejte.',
  presets: {
    meadow: 'Louka',
    dawn: 'Svítání',
    harvest: 'Žně',
    winter: 'Zima',
    night: 'Noc',
  },
};
