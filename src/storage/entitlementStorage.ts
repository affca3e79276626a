import { type Entitlement, entitlementSchema } from '@/models/entitlement';

import type { AppContext } from './appContext';
import { ENTITLEMENT_KEY } from './keys';
import { writeValue } from './storedValues';

/** Writes the result of the pure function `update`, then publishes it to the store. */
export function updateEntitlement(
  context: AppContext,
  update: (entitlement: Entitlement) => Entitlement,
): Promise<void> {
  return context.enqueueWrite(async () => {
    const entitlement = update(context.store.getState().entitlement);
    await writeValue(context, ENTITLEMENT_KEY, entitlementSchema, entitlement);
    context.store.setState({ entitlement });
  });
}
