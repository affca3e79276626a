import { HOUR_MS, MINUTE_MS } from '@/models/dates';
import { TIERS } from '@/models/entitlement';
import type { Services } from '@/services/services';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PendingNotificationList } from './PendingNotificationList';
import { writeSeed } from '../browser/previewStorage';
import { SCENARIOS } from '../sampleData/scenarios';
import { STORE_ACCOUNT_KEY } from '../sampleData/seed';
import { STAND_IN_MODES, type StandInControls, type StandInName } from '../standInControls';
import { TEST_CODE_FOR_TWO_SLOTS } from '../standIns/testSlotCode';

const CLOCK_STEPS_MS: Record<string, number> = {
  '+10 min': 10 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+1 d': 24 * HOUR_MS,
  '+30 d': 30 * 24 * HOUR_MS,
};

interface SelectProps {
  readonly label: string;
  readonly options: readonly string[];
  /** Without a value the select is a menu of commands. */
  readonly value?: string;
  readonly onChange: (option: string) => void;
}

function Select({ label, options, value = '', onChange }: SelectProps): ReactNode {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value)}>
        {value === '' && <option value="">…</option>}
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

interface DevPanelProps {
  readonly services: Services;
  readonly controls: StandInControls;
}

export function DevPanel({ services, controls }: DevPanelProps): ReactNode {
  const settings = useStore(controls);

  function loadScenario(name: string): void {
    const seed = SCENARIOS[name]?.(services.clock.getNow(), services.createId);
    localStorage.clear();
    if (seed) writeSeed(seed, controls);
    window.location.assign(window.location.pathname);
  }

  function setStoreTier(tier: string): void {
    localStorage.setItem(STORE_ACCOUNT_KEY, JSON.stringify(tier));
    // The app reads its entitlement again on the foreground event that this change emits.
    controls.setState({ billing: 'succeed' });
  }

  function shiftClock(step: string): void {
    const stepMs = CLOCK_STEPS_MS[step];
    controls.setState({ clockOffsetMs: stepMs ? settings.clockOffsetMs + stepMs : 0 });
  }

  return (
    <>
      <h2>Preview</h2>
      <Select
        label="Scenario"
        options={['freshInstall', ...Object.keys(SCENARIOS)]}
        onChange={loadScenario}
      />
      <Select label="Store tier" options={TIERS} onChange={setStoreTier} />
      <Select
        label={`Clock +${(settings.clockOffsetMs / HOUR_MS).toFixed(1)} h`}
        options={[...Object.keys(CLOCK_STEPS_MS), 'reset']}
        onChange={shiftClock}
      />
      <h2>Stand-ins</h2>
      {Object.entries(STAND_IN_MODES).map(([name, modes]) => (
        <Select
          key={name}
          label={name}
          options={modes}
          value={settings[name as StandInName]}
          onChange={(mode) => controls.setState({ [name]: mode })}
        />
      ))}
      <label>
        slotCode
        <input readOnly size={11} value={TEST_CODE_FOR_TWO_SLOTS} />
      </label>
      <PendingNotificationList />
    </>
  );
}
