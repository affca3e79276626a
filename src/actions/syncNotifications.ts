import { getTranslator } from '@/i18n/translator';
import { SECOND_MS } from '@/models/dates';
import type { PlannedNotification } from '@/models/notifications';
import { buildNotificationPlan } from '@/selectors/notifications/notificationPlan';
import { listTimerCandidates } from '@/selectors/notifications/timerCandidates';
import type { AppContext, AppState } from '@/storage/appContext';

export const TEST_NOTIFICATION_ID = 'test';

/** iOS truncates a trigger to whole seconds and rejects one that is no longer in the future. */
export const MIN_LEAD_TIME_MS = 5 * SECOND_MS;

/**
 * `changed` schedules only what differs from the last sync. `all` schedules everything again,
 * because Android drops alarms on a force stop or a permission change and still lists them.
 */
type SyncScope = 'changed' | 'all';

async function refreshPermission({ services, store }: AppContext): Promise<void> {
  const { t } = getTranslator(store.getState().settings.language);
  await services.notifier.configureChannels({
    reminders: t('notifications.channels.reminders'),
    foaling: t('notifications.channels.foaling'),
  });
  store.setState({ notificationPermission: await services.notifier.getPermission() });
}

async function scheduleIfChanged(
  { services, notificationSync }: AppContext,
  notification: PlannedNotification,
): Promise<void> {
  const { id, fireAt, title, body, channel, target } = notification;
  const signature = JSON.stringify(notification);
  const isImminent = fireAt - services.clock.getNow() < MIN_LEAD_TIME_MS;
  if (isImminent || notificationSync.signatures.get(id) === signature) return;
  await services.notifier.schedule(id, fireAt, title, body, { channel, target });
  notificationSync.signatures.set(id, signature);
}

async function cancelOthers(
  { services: { notifier }, notificationSync }: AppContext,
  retainedIds: ReadonlySet<string>,
): Promise<void> {
  const obsoleteIds = (await notifier.getPendingIds()).filter((id) => !retainedIds.has(id));
  for (const id of obsoleteIds) notificationSync.signatures.delete(id);
  await Promise.allSettled(obsoleteIds.map((id) => notifier.cancel(id)));
}

/** Makes the pending notifications equal the plan. A failed call is repeated by the next sync. */
export function syncNotifications(context: AppContext, scope: SyncScope): Promise<void> {
  const { services, store, notificationSync } = context;
  return notificationSync.enqueueTask(async () => {
    // Without loaded records the plan would be empty and cancel everything.
    if (store.getState().loadStatus !== 'ready') return;
    if (scope === 'all') {
      notificationSync.signatures.clear();
      await Promise.allSettled([refreshPermission(context)]);
    }

    const now = services.clock.getNow();
    const plan = buildNotificationPlan(store.getState(), now);
    // The notification of an overdue timer may still be on its way, because Android delays alarms.
    const timerCandidates = listTimerCandidates(store.getState().mares, now);
    const retainedIds = new Set([...plan, ...timerCandidates].map(({ id }) => id));

    // Cancelling comes first, so that the pending count stays within the limit throughout.
    await Promise.allSettled([cancelOthers(context, retainedIds.add(TEST_NOTIFICATION_ID))]);
    await Promise.allSettled(plan.map((notification) => scheduleIfChanged(context, notification)));
  });
}

function getSyncScope(state: AppState, previousState: AppState): SyncScope | undefined {
  const { settings } = state;
  const previousSettings = previousState.settings;
  if (settings.language !== previousSettings.language) return 'all';
  const isPlanAffected =
    state.mares !== previousState.mares ||
    settings.advanceDays !== previousSettings.advanceDays ||
    settings.hasMonthlyNotes !== previousSettings.hasMonthlyNotes ||
    settings.hasMilkReminder !== previousSettings.hasMilkReminder;
  return isPlanAffected ? 'changed' : undefined;
}

/** Syncs after each store change that affects the plan. Returns an unsubscribe function. */
export function watchNotificationInputs(context: AppContext): () => void {
  return context.store.subscribe((state, previousState) => {
    const scope = getSyncScope(state, previousState);
    if (scope) void syncNotifications(context, scope);
  });
}
