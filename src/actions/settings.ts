import type { Settings } from '@/models/settings';
import type { AppContext } from '@/storage/appContext';
import { updateSettings, updateSettingsOptimistically } from '@/storage/settingsStorage';

export function changeSettings(context: AppContext, changes: Partial<Settings>): Promise<void> {
  return updateSettings(context, () => changes);
}

/** Takes effect synchronously and never rejects. */
export function selectMare(context: AppContext, mareId: string): Promise<void> {
  return updateSettingsOptimistically(context, { selectedMareId: mareId });
}

/** Takes effect synchronously and never rejects. */
export function selectUnits(
  context: AppContext,
  units: Partial<Pick<Settings, 'calciumUnit' | 'temperatureUnit'>>,
): Promise<void> {
  return updateSettingsOptimistically(context, units);
}
