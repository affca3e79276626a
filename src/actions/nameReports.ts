import { removePrefix } from '@/models/foalNames';
import { isNameReported, MAX_REPORTED_NAMES, type ReportedName } from '@/models/nameSettings';
import type { AppContext } from '@/storage/appContext';
import { updateSettings } from '@/storage/settingsStorage';
import { createTaskQueue, type EnqueueTask } from '@/storage/taskQueue';

import { ActionError } from './errors';

/** Reporting takes one tap, so the app has one reason. */
const REPORT_REASON = 'unsuitable';

/** Serialises delivery, so that overlapping calls do not send a report twice. */
const deliveryQueues = new WeakMap<AppContext, EnqueueTask>();

/** At `MAX_REPORTED_NAMES`, evicts the oldest delivered report: the server filters that name. */
function appendReport(reportedNames: ReportedName[], givenName: string): ReportedName[] {
  if (isNameReported(reportedNames, givenName)) return reportedNames;
  const extendedNames = [...reportedNames, { givenName, isPending: true }];
  if (extendedNames.length <= MAX_REPORTED_NAMES) return extendedNames;

  const evictedName = reportedNames.find(({ isPending }) => !isPending);
  if (!evictedName) {
    throw new ActionError(
      `Pending report count has reached MAX_REPORTED_NAMES ${MAX_REPORTED_NAMES}`,
      'names.errors.tooManyReports',
    );
  }
  return extendedNames.filter((reportedName) => reportedName !== evictedName);
}

async function deliverPendingReports(context: AppContext): Promise<void> {
  const { settings } = context.store.getState();
  for (const { givenName } of settings.reportedNames.filter(({ isPending }) => isPending)) {
    // Both results, `accepted` and `invalid`, are final.
    await context.services.nameService.reportName({ name: givenName, reason: REPORT_REASON });
    await updateSettings(context, ({ reportedNames }) => ({
      reportedNames: reportedNames.map((reportedName) =>
        reportedName.givenName === givenName ? { givenName, isPending: false } : reportedName,
      ),
    }));
  }
}

/** Sends reports oldest first. After a failure the rest stay pending. Never rejects. */
export async function sendPendingNameReports(context: AppContext): Promise<void> {
  const enqueueDelivery = deliveryQueues.get(context) ?? createTaskQueue();
  deliveryQueues.set(context, enqueueDelivery);
  await Promise.allSettled([enqueueDelivery(() => deliverPendingReports(context))]);
}

/** Stores a report of `name` without its `prefix`, and resolves without waiting for the server. */
export async function reportName(context: AppContext, name: string, prefix: string): Promise<void> {
  await updateSettings(context, ({ reportedNames, shortlistedNames }) => ({
    reportedNames: appendReport(reportedNames, removePrefix(name, prefix)),
    shortlistedNames: shortlistedNames.filter((shortlistedName) => shortlistedName !== name),
  }));
  void sendPendingNameReports(context);
}
