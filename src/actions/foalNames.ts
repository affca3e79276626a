import { toggleValue } from '@/models/collections';
import { type NameRequest, selectValidNames } from '@/models/foalNames';
import { MAX_SHORTLISTED_NAMES } from '@/models/nameSettings';
import { NAME_SERVICE_TIMEOUT_MS } from '@/services/nameService';
import type { AppContext } from '@/storage/appContext';
import { updateSettings, updateSettingsOptimistically } from '@/storage/settingsStorage';

import { assertBelowLimit, assertPremium } from './guards';
import { applyTimeout } from './timeout';

/** Remembers the stud prefix, and resolves with the service's names that follow the rules. */
export async function suggestNames(context: AppContext, request: NameRequest): Promise<string[]> {
  assertPremium(context, 'foalNames');
  await updateSettingsOptimistically(context, { studPrefix: request.prefix || undefined });
  const { clock, nameService } = context.services;
  // On Android, Expo's fetch never settles a body that is cut off, even after an abort.
  const names = await applyTimeout(
    clock,
    NAME_SERVICE_TIMEOUT_MS,
    nameService.suggestNames(request),
  );
  return selectValidNames(names, request);
}

export async function toggleShortlistedName(context: AppContext, name: string): Promise<void> {
  assertPremium(context, 'foalNames');
  await updateSettings(context, ({ shortlistedNames }) => {
    if (!shortlistedNames.includes(name)) assertBelowLimit(shortlistedNames, MAX_SHORTLISTED_NAMES);
    return { shortlistedNames: toggleValue(shortlistedNames, name) };
  });
}
