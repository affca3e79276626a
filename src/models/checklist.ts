/** Item keys are stored in `Pregnancy.completedChecklistKeys`, so renaming one needs a migration. */
const CHECKLIST_GROUPS = [
  {
    key: 'weeksBefore',
    itemKeys: ['boosters', 'foalingSite', 'worming', 'caslick', 'emergencyPlan'],
  },
  { key: 'box', itemKeys: ['cleanBox', 'straw', 'lighting'] },
  {
    key: 'kit',
    itemKeys: [
      'scissors',
      'gloves',
      'towels',
      'tailWrap',
      'navelDip',
      'placentaBag',
      'thermometer',
      'milkTest',
    ],
  },
  { key: 'phone', itemKeys: ['vetPhone', 'ringer', 'notifications', 'exactAlarms', 'powerBank'] },
] as const;

export type ChecklistItemKey = (typeof CHECKLIST_GROUPS)[number]['itemKeys'][number];

export interface ChecklistItem {
  readonly key: ChecklistItemKey;
  readonly isDone: boolean;
}

interface ChecklistGroup {
  readonly key: (typeof CHECKLIST_GROUPS)[number]['key'];
  readonly items: readonly ChecklistItem[];
}

export interface Checklist {
  readonly groups: readonly ChecklistGroup[];
  readonly doneCount: number;
  readonly totalCount: number;
}

/** Omits the `exactAlarms` item, also from the counts, unless `hasAlarmSettings` is true. */
export function buildChecklist(
  completedKeys: readonly string[],
  hasAlarmSettings: boolean,
): Checklist {
  const groups = CHECKLIST_GROUPS.map(({ key, itemKeys }) => ({
    key,
    items: itemKeys
      .filter((itemKey) => hasAlarmSettings || itemKey !== 'exactAlarms')
      .map((itemKey) => ({ key: itemKey, isDone: completedKeys.includes(itemKey) })),
  }));
  const items = groups.flatMap((group) => group.items);
  return {
    groups,
    doneCount: items.filter((item) => item.isDone).length,
    totalCount: items.length,
  };
}
