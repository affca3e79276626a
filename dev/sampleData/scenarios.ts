import { addCalendarDays, HOUR_MS, MINUTE_MS, type Timestamp, toIsoDate } from '@/models/dates';
import type { CreateId } from '@/models/fields';
import { getGestationDate } from '@/models/gestation';
import type { LogEntry } from '@/models/logEntries';
import { createMare, getCurrentPregnancy, type Mare } from '@/models/mare';
import type { Pregnancy } from '@/models/pregnancy';

import type { Seed } from './seed';

const CALCIUM_READINGS_PPM = [25, 25, 50, 50, 75, 100, 100, 125, 175, 250];

interface SampleMare {
  readonly name: string;
  readonly gestationDay: number;
  readonly pregnancy?: Partial<Pregnancy>;
}

/** A mare that has been tracked since her breeding, with every past event done. */
function createSampleMare(sample: SampleMare, now: Timestamp, createId: CreateId): Mare {
  const breedingDate = addCalendarDays(toIsoDate(now), 1 - sample.gestationDay);
  const createdAt = now - (sample.gestationDay - 1) * 24 * HOUR_MS;
  const mare = createMare(sample.name, breedingDate, createdAt, createId);
  const pregnancy = getCurrentPregnancy(mare);
  const events = pregnancy.events.map((event) =>
    event.gestationDay < sample.gestationDay
      ? { ...event, doneDate: getGestationDate(breedingDate, event.gestationDay) }
      : event,
  );
  return {
    ...mare,
    vetName: 'Dr Novak',
    vetPhone: '+420 601 234 567',
    pregnancies: [{ ...pregnancy, sire: 'Cassini', events, ...sample.pregnancy }],
  };
}

function createSampleLog(now: Timestamp, createId: CreateId): LogEntry[] {
  return CALCIUM_READINGS_PPM.map((calciumPpm, index) => ({
    id: createId(),
    observedAt: now - HOUR_MS - (CALCIUM_READINGS_PPM.length - 1 - index) * 24 * HOUR_MS,
    calciumPpm,
    ph: (84 - 2 * index) / 10,
    milk: calciumPpm < 100 ? 'clear' : 'yellowSticky',
    udder: calciumPpm < 100 ? 'filling' : 'full',
  }));
}

export const SCENARIOS: Record<string, (now: Timestamp, createId: CreateId) => Seed> = {
  earlyPregnancy: (now, createId) => ({
    mares: [createSampleMare({ name: 'Bella', gestationDay: 101 }, now, createId)],
  }),

  finalWeeks(now, createId) {
    const mare = createSampleMare({ name: 'Bella', gestationDay: 331 }, now, createId);
    const logs = { [getCurrentPregnancy(mare).id]: createSampleLog(now, createId) };
    return { tier: 'lifetime', mares: [mare], logs };
  },

  afterBirth(now, createId) {
    const bornAt = now - 42 * MINUTE_MS;
    const pregnancy: Partial<Pregnancy> = {
      outcome: 'foaled',
      endDate: toIsoDate(bornAt),
      foalingSession: {
        id: createId(),
        startedAt: bornAt,
        hasWhiteSac: true,
        hasRedBag: false,
        bornAt,
      },
    };
    const sample = { name: 'Bella', gestationDay: 338, pregnancy };
    return { mares: [createSampleMare(sample, now, createId)] };
  },

  studFarm(now, createId) {
    const gestationDays = { Bella: 331, Jiskra: 312, Willow: 274, Luna: 245, Hazel: 203, Zora: 12 };
    const mares = Object.entries(gestationDays).map(([name, gestationDay]) =>
      createSampleMare({ name, gestationDay }, now, createId),
    );
    return { tier: 'lifetime', mares };
  },
};
