/** The library of the Guides tab, in display order. */
export const GUIDE_SECTIONS = [
  { key: 'care', guideKeys: ['checklist', 'feeding'] },
  { key: 'pregnancy', guideKeys: ['earlyPregnancy', 'laterPregnancy', 'twins', 'placentitis'] },
  { key: 'foaling', guideKeys: ['foalingSigns', 'milkTesting', 'birth', 'redBag'] },
  { key: 'afterBirth', guideKeys: ['newborn', 'mareAfterwards'] },
] as const;

export type GuideKey = (typeof GUIDE_SECTIONS)[number]['guideKeys'][number];

/** A guide that is split into what is normal and when to call the vet. */
export type GuideTopic = Exclude<GuideKey, 'checklist' | 'feeding'>;

/** Eight weeks before the average foaling day. */
export const PREPARATION_START_DAY = 285;

/** In descending order of `firstDay`; `guideKeys` are in descending order of relevance. */
const STAGE_GUIDES: readonly { firstDay: number; guideKeys: readonly GuideKey[] }[] = [
  { firstDay: 320, guideKeys: ['foalingSigns', 'birth', 'redBag', 'milkTesting'] },
  { firstDay: 310, guideKeys: ['milkTesting', 'foalingSigns', 'checklist'] },
  { firstDay: PREPARATION_START_DAY, guideKeys: ['checklist', 'foalingSigns', 'placentitis'] },
  { firstDay: 213, guideKeys: ['laterPregnancy', 'placentitis'] },
  { firstDay: 122, guideKeys: ['laterPregnancy'] },
  { firstDay: 36, guideKeys: ['earlyPregnancy'] },
  { firstDay: 1, guideKeys: ['earlyPregnancy', 'twins'] },
];

export function listStageGuides(gestationDay: number): readonly GuideKey[] {
  return STAGE_GUIDES.find(({ firstDay }) => gestationDay >= firstDay)?.guideKeys ?? [];
}
