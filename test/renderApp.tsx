import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { createFakeServices, type FakeServices, type TestSetup } from './fakes/fakeServices';
import { runAndSettle } from './interactions';

/** Renders the real app on `services` and returns them with controls for the fake phone. */
export async function launchApp(services: FakeServices) {
  render(<App services={services} />);
  await runAndSettle();

  return {
    ...services,
    advanceClockBy: (durationMs: number) =>
      runAndSettle(() => services.clock.advanceBy(durationMs)),
    advanceClockTo: (localTime: string) => runAndSettle(() => services.clock.advanceTo(localTime)),
    answerDialog: (label: string) => runAndSettle(() => services.dialogs.pressButton(label)),
    answerTimePicker: (time: string) => runAndSettle(() => services.timePicker.selectTime(time)),
    returnToForeground: () => runAndSettle(services.device.emitForeground),

    /** Kills the app and launches it again, at `localTime` if given. */
    async restart(localTime?: string) {
      screen.unmount();
      services.clock.clearTimers();
      if (localTime) services.clock.advanceTo(localTime);
      await launchApp(services);
    },
  };
}

export function renderApp(setup: TestSetup = {}) {
  return launchApp(createFakeServices(setup));
}
