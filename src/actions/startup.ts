import type { AppContext } from '@/storage/appContext';
import { deleteImportLeftovers } from '@/storage/backup/importJournal';
import { loadAppState } from '@/storage/loadAppState';

import { recordTransaction, refreshEntitlement } from './billing';
import { sendPendingNameReports } from './nameReports';
import { syncNotifications, watchNotificationInputs } from './syncNotifications';

/** Loads the records, then deletes shared files and the leftovers of imports. Never rejects. */
export async function startApp(context: AppContext): Promise<void> {
  await loadAppState(context);
  await Promise.allSettled([
    context.services.fileStore.deleteExports(),
    context.enqueueWrite(() => deleteImportLeftovers(context)),
  ]);
}

/** Runs on launch and on each return to the foreground, which also retries a failed task. */
function runForegroundTasks(context: AppContext): void {
  void Promise.allSettled([
    syncNotifications(context, 'all'),
    refreshEntitlement(context),
    sendPendingNameReports(context),
  ]);
}

/** Starts the work that needs no screen. Call it after `startApp`; the result stops it. */
export function startBackgroundTasks(context: AppContext): () => void {
  const { billing, device } = context.services;
  const unsubscribeFunctions = [
    watchNotificationInputs(context),
    billing.addTransactionListener((transaction) => void recordTransaction(context, transaction)),
    device.addForegroundListener(() => runForegroundTasks(context)),
  ];
  runForegroundTasks(context);
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
