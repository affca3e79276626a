import { type IsoDate, type Timestamp, toIsoDate } from '@/models/dates';
import type { AppContext } from '@/storage/appContext';

import { ActionError } from './errors';

export function getToday({ services }: AppContext): IsoDate {
  return toIsoDate(services.clock.getNow());
}

export function assertDateNotInFuture(context: AppContext, date: IsoDate): void {
  if (date > getToday(context)) {
    throw new ActionError(`Date ${date} is in the future`, 'common.errors.futureDate');
  }
}

export function assertInstantNotInFuture({ services }: AppContext, instant: Timestamp): void {
  if (instant > services.clock.getNow()) {
    throw new ActionError(`Timestamp ${instant} is in the future`, 'common.errors.futureTime');
  }
}
