import * as v from 'valibot';

import { countSchema } from './fields';
import type { LogEntry } from './logEntries';
import { listActiveMares, type Mare } from './mare';
import { isCalciumReading } from './milkCalcium';
import type { Settings } from './settings';

export const TIERS = ['free', 'monthly', 'lifetime'] as const;

const FREE_MARE_LIMIT = 1;
const MONTHLY_MARE_LIMIT = 2;

export const entitlementSchema = v.object({
  tier: v.picklist(TIERS),
  extraSlots: countSchema,
  /** Serials of the slot codes that were redeemed. */
  slotCodes: v.array(v.string()),
  /** Store transactions whose slot is already counted in `extraSlots`. */
  slotTransactionIds: v.array(v.string()),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;
export type Tier = Entitlement['tier'];

export type PremiumFeature =
  | 'timeline'
  | 'calendar'
  | 'logHistory'
  | 'growth'
  | 'dailyNote'
  | 'watchTeam'
  | 'foalNames'
  | 'certificate'
  | 'photos'
  | 'album'
  | 'pregnancyRecord'
  | 'wallpaper';

export type MareAccess = 'editable' | 'overLimit' | 'archived';

interface PlanState {
  readonly entitlement: Entitlement;
  readonly mares: readonly Mare[];
  readonly settings: Pick<Settings, 'preferredEditableMareIds'>;
}

export function createEntitlement(tier: Tier): Entitlement {
  return { tier, extraSlots: 0, slotCodes: [], slotTransactionIds: [] };
}

export function isPremium(entitlement: Entitlement): boolean {
  return entitlement.tier !== 'free';
}

export function getMareLimit(entitlement: Entitlement): number {
  switch (entitlement.tier) {
    case 'free':
      return FREE_MARE_LIMIT;
    case 'monthly':
      return MONTHLY_MARE_LIMIT + entitlement.extraSlots;
    case 'lifetime':
      return Infinity;
  }
}

export function countUsedSlots(mares: readonly Mare[]): number {
  return mares.filter((mare) => !mare.isArchived).length;
}

export function hasFreeSlot({ entitlement, mares }: PlanState): boolean {
  return countUsedSlots(mares) < getMareLimit(entitlement);
}

/** Fills the plan's slots with the user's preferred mares, then with those nearest to foaling. */
export function getEditableMares({ entitlement, mares, settings }: PlanState): Mare[] {
  const activeMares = listActiveMares(mares);
  const preferredIds = new Set(settings.preferredEditableMareIds);
  return [
    ...activeMares.filter((mare) => preferredIds.has(mare.id)),
    ...activeMares.filter((mare) => !preferredIds.has(mare.id)),
  ].slice(0, getMareLimit(entitlement));
}

export function getMareAccess(state: PlanState, mare: Mare): MareAccess {
  if (mare.isArchived) return 'archived';
  if (state.mares.length <= getMareLimit(state.entitlement)) return 'editable';
  return getEditableMares(state).some(({ id }) => id === mare.id) ? 'editable' : 'overLimit';
}

export function canChangeWallpaper(entitlement: Entitlement, mare: Mare): boolean {
  return isPremium(entitlement) || !mare.hasChosenWallpaper;
}

/** A free user can see and change the latest entry and the one behind the calcium card. */
export function listAccessibleLogEntries(
  entitlement: Entitlement,
  entries: readonly LogEntry[],
): readonly LogEntry[] {
  if (isPremium(entitlement)) return entries;
  const latestReading = entries.findLast(isCalciumReading);
  return entries.filter((entry) => entry === latestReading || entry === entries.at(-1));
}
