import { findById, removeById, upsertById } from '@/models/collections';
import { listAccessibleLogEntries } from '@/models/entitlement';
import { isEmptyLogEntry, type LogEntry, MAX_LOG_ENTRIES_PER_PREGNANCY } from '@/models/logEntries';
import { getCurrentPregnancy } from '@/models/mare';
import type { AppContext } from '@/storage/appContext';
import { updateLog } from '@/storage/logStorage';
import { getStoredMare } from '@/storage/mareStorage';

import { assertInstantNotInFuture } from './dateGuards';
import { ActionError } from './errors';
import { assertBelowLimit, assertEditable, assertPremium } from './guards';

/** Applies `update` to the current pregnancy's log, if the plan may change the entry `entryId`. */
async function editLogEntry(
  context: AppContext,
  mareId: string,
  entryId: string,
  update: (entries: readonly LogEntry[]) => LogEntry[],
): Promise<void> {
  const pregnancyId = getCurrentPregnancy(getStoredMare(context, mareId)).id;
  await updateLog(context, pregnancyId, (entries) => {
    assertEditable(context, getStoredMare(context, mareId));
    const accessibleEntries = listAccessibleLogEntries(
      context.store.getState().entitlement,
      entries,
    );
    if (findById(entries, entryId) && !findById(accessibleEntries, entryId)) {
      assertPremium(context, 'logHistory');
    }
    return update(entries);
  });
}

/** Adds `entry`, or replaces the entry that has its id. */
export function saveLogEntry(context: AppContext, mareId: string, entry: LogEntry): Promise<void> {
  return editLogEntry(context, mareId, entry.id, (entries) => {
    if (isEmptyLogEntry(entry)) {
      throw new ActionError(`Log entry ${entry.id} has no field set`, 'log.errors.empty');
    }
    assertInstantNotInFuture(context, entry.observedAt);
    assertBelowLimit(removeById(entries, entry.id), MAX_LOG_ENTRIES_PER_PREGNANCY);
    return upsertById(entries, entry).sort((first, second) => first.observedAt - second.observedAt);
  });
}

export function deleteLogEntry(
  context: AppContext,
  mareId: string,
  entryId: string,
): Promise<void> {
  return editLogEntry(context, mareId, entryId, (entries) => removeById(entries, entryId));
}
