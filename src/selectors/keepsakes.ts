import type { IsoDate } from '@/models/dates';
import type { Foal } from '@/models/foals';
import { getCurrentPregnancy, type Mare } from '@/models/mare';
import type { Pregnancy } from '@/models/pregnancy';

import { type GestationProgress, getGestationProgress } from './gestationProgress';

export type ShareCard = { readonly id: string } & (
  | { readonly kind: 'dayCount'; readonly progress: GestationProgress }
  | { readonly kind: 'announcement' | 'certificate'; readonly foal: Foal }
);

/** Only a live birth is celebrated: a birth record can remain after "did not survive". */
export function listLiveFoals(pregnancy: Pregnancy): readonly Foal[] {
  return pregnancy.outcome === 'foaled' ? pregnancy.foals : [];
}

/** Lists the images that `pregnancy` offers: its day count, or two cards for each live foal. */
export function listShareCards(mare: Mare, pregnancy: Pregnancy, today: IsoDate): ShareCard[] {
  const isCurrent = pregnancy.id === getCurrentPregnancy(mare).id;
  const progress = isCurrent && getGestationProgress(mare, today);
  if (progress) return [{ id: 'dayCount', kind: 'dayCount', progress }];

  return listLiveFoals(pregnancy).flatMap((foal): ShareCard[] => [
    { id: `announcement:${foal.id}`, kind: 'announcement', foal },
    { id: `certificate:${foal.id}`, kind: 'certificate', foal },
  ]);
}
