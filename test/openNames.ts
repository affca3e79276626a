import { buildMare } from './builders';
import type { TestSetup } from './fakes/fakeServices';
import { pressButton, pressTab } from './interactions';
import { renderApp } from './renderApp';

export async function navigateToNames() {
  await pressTab('Mare');
  await pressButton('Foal names');
}

/** Launches the app on the lifetime plan and opens the Names screen. */
export async function openNames(setup: TestSetup = {}) {
  const app = await renderApp({ tier: 'lifetime', mares: [buildMare()], ...setup });
  await navigateToNames();
  return app;
}

export async function openSuggestions(setup: TestSetup = {}) {
  const app = await openNames(setup);
  await pressButton('Suggest names');
  return app;
}
