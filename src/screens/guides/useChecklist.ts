import { useServices } from '@/hooks/useAppContext';
import { useAppState } from '@/hooks/useAppState';
import { buildChecklist, type Checklist } from '@/models/checklist';
import { getCurrentPregnancy, type Mare } from '@/models/mare';
import { getSelectedMare } from '@/selectors/mares';

interface ChecklistState {
  /** The selected mare, or `undefined` unless her pregnancy is ongoing. */
  readonly mareInFoal: Mare | undefined;
  readonly checklist: Checklist;
}

export function useChecklist(): ChecklistState {
  const mare = useAppState(getSelectedMare);
  const hasAlarmSettings = useServices().device.openAlarmSettings !== undefined;
  const mareInFoal = mare && getCurrentPregnancy(mare).outcome === 'ongoing' ? mare : undefined;
  const completedKeys = mareInFoal ? getCurrentPregnancy(mareInFoal).completedChecklistKeys : [];
  return { mareInFoal, checklist: buildChecklist(completedKeys, hasAlarmSettings) };
}
