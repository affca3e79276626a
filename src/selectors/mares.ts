import type { AppData } from '@/models/appData';
import { findById } from '@/models/collections';
import {
  compareByFoalingOrder,
  getCurrentPregnancy,
  getOngoingBreedingDate,
  type Mare,
} from '@/models/mare';

const MARE_GROUPS = ['inFoal', 'foaled', 'notInFoal', 'archived'] as const;
type MareGroup = (typeof MARE_GROUPS)[number];

export interface MareSection {
  readonly key: MareGroup;
  readonly data: readonly Mare[];
}

/** Returns the mare that the tabs show. The fallback does not change when a pregnancy ends. */
export function getSelectedMare({ mares, settings }: AppData): Mare | undefined {
  return (
    findById(mares, settings.selectedMareId) ?? mares.find((mare) => !mare.isArchived) ?? mares[0]
  );
}

function getMareGroup(mare: Mare): MareGroup {
  if (mare.isArchived) return 'archived';
  if (getOngoingBreedingDate(mare)) return 'inFoal';
  return getCurrentPregnancy(mare).outcome === 'foaled' ? 'foaled' : 'notInFoal';
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\p{M}\s'’]/gu, '')
    .toLowerCase();
}

/** Groups the mares whose name contains `query`, ignoring case and diacritics; soonest first. */
export function buildMareSections(mares: readonly Mare[], query: string): MareSection[] {
  const searchText = normalizeSearchText(query);
  const matchingMares = mares
    .filter((mare) => normalizeSearchText(mare.name).includes(searchText))
    .sort(compareByFoalingOrder);
  return MARE_GROUPS.map((group) => ({
    key: group,
    data: matchingMares.filter((mare) => getMareGroup(mare) === group),
  })).filter((section) => section.data.length > 0);
}
