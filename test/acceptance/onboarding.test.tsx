import { screen } from '@testing-library/react-native';

import { doublePressButton, pickDate, pressButton, pressControl, typeText } from '../interactions';
import { renderApp } from '../renderApp';

/** Four taps: Add your first mare, the date field, the month and the day. */
async function fillFirstMare(name = 'Bella') {
  const app = await renderApp({ now: '2026-08-22T10:00' });
  await pressButton('Add your first mare');
  await typeText('Mare’s name', name);
  await pickDate('Breeding date', '2026-05-14');
  return app;
}

const countStoredMares = (app) =>
  [...app.keyValueStore.entries.keys()].filter((key) => key.includes(':mare:')).length;

describe('onboarding', () => {
  it('shows day 101, the window and the next event for a mare bred 100 days ago', async () => {
    await fillFirstMare();

    await pressButton('Save');

    expect(screen.getByTestId('day-count')).toHaveTextContent('101');
    expect(screen.getByTestId('pregnancy-age')).toHaveTextContent('3 months, 9 days');
    expect(screen.getByTestId('foaling-window')).toHaveTextContent(/29 Mar – 18 May 2027/);
    expect(screen.getByTestId('next-event')).toHaveTextContent(/EHV.*10 Oct 2026/);
  });

  it('opens Today after a restart', async () => {
    const app = await fillFirstMare();
    await pressButton('Save');

    await app.restart();

    expect(screen.getByTestId('day-count')).toHaveTextContent('101');
  });

  it('previews the window before saving', async () => {
    await fillFirstMare();

    expect(screen.getByText('29 Mar – 18 May 2027')).toBeOnTheScreen();
  });

  it('hides the splash screen without waiting for a timer', async () => {
    const app = await renderApp();

    expect(app.device.calls.isSplashScreenVisible).toBe(false);
  });

  it('offers Czech on the first screen', async () => {
    await renderApp();

    await pressControl('radio', 'Čeština');

    expect(screen.getByRole('button', { name: 'Přidat první klisnu' })).toBeOnTheScreen();
  });

  it.each([
    ['   ', 'Enter her name.'],
    ['B'.repeat(41), 'Use at most 40 characters. This has 41.'],
  ])('refuses the name "%s" and keeps the input', async (name, expectedMessage) => {
    await fillFirstMare(name);

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Mare’s name').props.value).toBe(name);
  });

  it('refuses a future date', async () => {
    await renderApp({ now: '2026-08-22T10:00' });
    await pressButton('Add your first mare');

    await pickDate('Breeding date', '2026-08-23');

    expect(screen.getByText(/That date is in the future/)).toBeOnTheScreen();
  });

  it('reports a failed write and keeps the input', async () => {
    const app = await fillFirstMare();
    app.disk.failWrites();

    await pressButton('Save');

    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Bella')).toBeOnTheScreen();
  });

  it('saves the picked photo on a retry after a failed write', async () => {
    const app = await fillFirstMare();
    await pressButton('Library');
    app.disk.failWrites({ successCount: 2, failureCount: 1 });
    await pressButton('Save');

    await pressButton('Save');

    expect(app.fileStore.listDocumentUris()).toHaveLength(2);
  });

  it('adds one mare on a double tap', async () => {
    const app = await fillFirstMare();

    await doublePressButton('Save');

    expect(countStoredMares(app)).toBe(1);
  });

  it('keeps the form open when the user declines to discard the input', async () => {
    const app = await fillFirstMare();

    await pressButton('Close');
    await app.answerDialog('Keep editing');

    expect(screen.getByDisplayValue('Bella')).toBeOnTheScreen();
  });

  it('asks about the year of a date over 370 days old', async () => {
    const app = await fillFirstMare();
    await pressButton(/^Breeding date, /);
    await pressButton('September 2025');
    await pressButton('Previous month');
    await pressButton('1 Aug 2025');

    await pressButton('Save');

    expect(app.dialogs.getOpenDialog().title).toBe('Is the year right?');
  });
});
