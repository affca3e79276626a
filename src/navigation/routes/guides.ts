import type { GuideTopic } from '@/models/guides';

/** These screens work without a mare, and otherwise follow the selected one, as the tabs do. */
export type GuideRoutes = {
  GuideTopic: { topic: GuideTopic };
  Checklist: undefined;
  Feeding: undefined;
  Growth: undefined;
  Licences: undefined;
  Packages: undefined;
  PackageLicence: { packageIndex: number };
};
