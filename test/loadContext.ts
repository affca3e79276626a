import { startBackgroundTasks } from '@/actions/startup';
import { createAppContext } from '@/storage/appContext';
import { loadAppState } from '@/storage/loadAppState';

import { createFakeServices, type FakeServices, type TestSetup } from './fakes/fakeServices';

/** Starts a new process on the same fake phone, without any screen. */
export async function reloadContext({ services }: { services: FakeServices }) {
  services.clock.clearTimers();
  const context = { ...createAppContext(services), services };
  await loadAppState(context);
  return context;
}

/** Returns a loaded `AppContext` for tests of storage and actions. */
export function loadContext(setup: TestSetup = {}) {
  return reloadContext({ services: createFakeServices(setup) });
}

/** Resolves once the promises that are in progress, such as a notification sync, have settled. */
export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Like `loadContext`, with the background tasks running as they do in the app. */
export async function startContext(setup: TestSetup = {}) {
  const context = await loadContext(setup);
  startBackgroundTasks(context);
  await flushPromises();
  return context;
}
