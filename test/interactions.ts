import { act, fireEvent, screen } from '@testing-library/react-native';

import { getTranslator } from '@/i18n/translator';

/** Runs `callback`, then waits until the promises and renders that it started have finished. */
export async function runAndSettle(callback?: () => void) {
  await act(async () => callback?.());
  // The first pass runs the effects of the render; this one runs what those effects start.
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
}

export async function pressControl(role: string, name: string | RegExp) {
  const element = screen.getByRole(role, { name });
  await runAndSettle(() => void fireEvent.press(element));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** The tab navigator updates its state on a real timer after each switch. */
const TAB_TRANSITION_MS = 60;

export async function pressTab(name: string) {
  await pressControl('tab', name);
  await act(() => new Promise((resolve) => setTimeout(resolve, TAB_TRANSITION_MS)));
}

/** Presses twice before the app can render in between. */
export async function doublePressButton(name: string | RegExp) {
  const element = screen.getByRole('button', { name });
  await runAndSettle(() => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
}

export async function typeText(label: string | RegExp, text: string) {
  const input = screen.getByLabelText(label);
  await runAndSettle(() => void fireEvent.changeText(input, text));
}

/** Picks `date` through the month strip of the date field `label`, in three taps. */
export async function pickDate(label: string, date: string) {
  const { formatDate, formatMonth } = getTranslator('en');
  await pressButton(new RegExp(`^${label}, `));
  await pressButton(formatMonth(date));
  await pressButton(formatDate(date));
}
