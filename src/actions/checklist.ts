import type { ChecklistItem } from '@/models/checklist';
import type { AppContext } from '@/storage/appContext';

import { editCurrentPregnancy } from './guards';

export function saveChecklistItem(
  context: AppContext,
  mareId: string,
  { key, isDone }: ChecklistItem,
): Promise<void> {
  return editCurrentPregnancy(context, mareId, (pregnancy) => {
    const otherKeys = pregnancy.completedChecklistKeys.filter((otherKey) => otherKey !== key);
    return { ...pregnancy, completedChecklistKeys: isDone ? [...otherKeys, key] : otherKeys };
  });
}
