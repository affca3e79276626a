export type MareParams = { mareId: string };

/** Without `pregnancyId`, the screen shows the mare's current pregnancy. */
export type PregnancyParams = MareParams & { pregnancyId?: string };
