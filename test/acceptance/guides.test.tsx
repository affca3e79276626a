import { fireEvent, screen, within } from '@testing-library/react-native';

import { guideTopics } from '@/i18n/en/guideTopics';

import { buildMare } from '../builders';
import { createFakeServices } from '../fakes/fakeServices';
import { pressButton, pressControl, pressTab, runAndSettle } from '../interactions';
import { launchApp, renderApp } from '../renderApp';

const TOPIC_TITLES = Object.values(guideTopics).map(({ title }) => title);

async function renderGuides(setup = {}) {
  const app = await renderApp({ mares: [buildMare({ vetPhone: '601 234 567' })], ...setup });
  await pressTab('Guides');
  return app;
}

/** Finds the tile by its exact label, because the card of a current guide has the same title. */
function pressTile(label: string) {
  const tile = screen.getByLabelText(label);
  return runAndSettle(() => void fireEvent.press(tile));
}

async function renderChecklist(setup = {}) {
  const app = await renderGuides(setup);
  await pressButton(/^Foaling checklist/);
  return app;
}

describe('the Guides tab', () => {
  it('starts with the guides for her stage', async () => {
    await renderGuides({ now: '2027-03-21T10:00' });

    expect(
      within(screen.getByTestId('current-guides')).getAllByRole('button')[0],
    ).toHaveTextContent(/^Milk testing/);
  });

  it('opens a guide when there is no mare', async () => {
    const app = await renderApp({ mares: [buildMare()] });
    await pressTab('Mare');
    await pressButton(/^Delete mare/);
    await app.answerDialog('Delete');

    await pressTab('Guides');
    await pressButton('Red bag');

    expect(screen.getByText(/open the bag at once/)).toBeOnTheScreen();
  });

  it.each([...TOPIC_TITLES, 'Feeding by stage', 'Foaling checklist, 0 of 20 ready'])(
    'shows the disclaimer in "%s"',
    async (label) => {
      await renderGuides();

      await pressTile(label);

      expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
      expect(screen.getByText(/not veterinary advice/)).toBeOnTheScreen();
    },
  );

  it.each(['Twins', 'Placentitis', 'Red bag'])('calls the vet from "%s"', async (title) => {
    const app = await renderGuides();
    await pressButton(title);

    await pressButton(/^Call vet/);

    expect(app.device.calls.dialledNumbers).toEqual(['601234567']);
  });

  it('marks her current feeding stage', async () => {
    await renderGuides({ now: '2026-10-30T10:00' });

    await pressButton('Feeding by stage');

    expect(screen.getByText('Her stage now · Months 5–8')).toBeOnTheScreen();
  });
});

describe('the foaling checklist', () => {
  it('keeps a tick after a restart', async () => {
    const app = await renderChecklist();
    await pressControl('checkbox', /^Scissors/);

    await app.restart();
    await pressTab('Guides');

    expect(screen.getByText('1 of 20 ready')).toBeOnTheScreen();
  });

  it('clears a tick on a second press', async () => {
    await renderChecklist({
      mares: [buildMare({ pregnancy: { completedChecklistKeys: ['scissors'] } })],
    });

    await pressControl('checkbox', /^Scissors/);

    expect(screen.getByText('0 of 20 ready')).toBeOnTheScreen();
  });

  it('has no checkbox for a read-only mare', async () => {
    await renderChecklist({ mares: [buildMare({ isArchived: true })] });

    expect(screen.getByText('Scissors')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('leads to the vet’s number', async () => {
    await renderChecklist();

    await pressButton('Check the number');

    expect(screen.getByDisplayValue('601 234 567')).toBeOnTheScreen();
  });

  it('opens the alarm settings on a phone that has them', async () => {
    const services = createFakeServices({ mares: [buildMare()] });
    const openAlarmSettings = jest.fn().mockResolvedValue(undefined);
    await launchApp({ ...services, device: { ...services.device, openAlarmSettings } });
    await pressTab('Guides');
    await pressButton(/^Foaling checklist/);

    await pressButton('Open settings');

    expect(openAlarmSettings).toHaveBeenCalledTimes(1);
  });
});

describe('About and licences', () => {
  async function renderLicences() {
    const app = await renderApp({ mares: [buildMare()] });
    await pressTab('Mare');
    await pressButton('About and licences');
    return app;
  }

  it('shows the version', async () => {
    await renderLicences();

    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  });

  it('opens a credit in the browser', async () => {
    const app = await renderLicences();

    await pressButton(/^Inter, /);

    expect(app.device.calls.openedUrls).toEqual(['https://github.com/rsms/inter']);
  });

  it('reports a link that cannot be opened', async () => {
    const app = await renderLicences();
    app.device.openWebPage = () => Promise.reject(new Error('No browser is installed'));

    await pressButton(/^Inter, /);

    expect(screen.getByText(/The page could not be opened/)).toBeOnTheScreen();
  });

  it('shows the licence text of a package', async () => {
    await renderLicences();
    await pressButton(/^Open-source packages/);

    await pressButton(/^@expo-google-fonts\/inter/);

    expect(screen.getByText(/^Copyright 2020 The Inter Project Authors/)).toBeOnTheScreen();
  });
});
