import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { toIsoDate } from '@/models/dates';
import type { FoalingSession } from '@/models/foaling';
import type { Foal } from '@/models/foals';
import type { LogEntry } from '@/models/logEntries';
import { createMare, getCurrentPregnancy, type Mare } from '@/models/mare';
import type { StoredImage } from '@/models/photos';
import { createPregnancy, type Pregnancy } from '@/models/pregnancy';
import type { Reminder } from '@/models/reminders';

const DEFAULT_BREEDING_DATE = '2026-05-14';

/** Day 101 of the default mare. */
export const DEFAULT_NOW = '2026-08-22T10:00';

let idCount = 0;

export function createTestId() {
  idCount += 1;
  return `id-${idCount}`;
}

/** Parses a local date or time, such as `2027-04-09T06:40`. */
export function toTimestamp(localTime: string) {
  return parseISO(localTime).getTime();
}

export function toLocalTime(timestamp: number) {
  return lightFormat(timestamp, "yyyy-MM-dd'T'HH:mm");
}

type PregnancyOverrides = Partial<Pregnancy> & { breedingDate?: string };

/** An ongoing pregnancy that has been tracked since its breeding date. */
export function buildPregnancy({
  breedingDate = DEFAULT_BREEDING_DATE,
  ...overrides
}: PregnancyOverrides = {}): Pregnancy {
  const breeding = { id: createTestId(), date: breedingDate };
  return { ...createPregnancy(breeding, toTimestamp(breedingDate), createTestId), ...overrides };
}

export function buildBreedings(...dates: string[]) {
  return dates.map((date) => ({ id: createTestId(), date }));
}

type MareOverrides = Partial<Mare> & { breedingDate?: string; pregnancy?: Partial<Pregnancy> };

export function buildMare({
  breedingDate = DEFAULT_BREEDING_DATE,
  pregnancy,
  ...overrides
}: MareOverrides = {}): Mare {
  return {
    ...createMare('Bella', breedingDate, toTimestamp(breedingDate) + idCount, createTestId),
    pregnancies: [buildPregnancy({ breedingDate, ...pregnancy })],
    ...overrides,
  };
}

export function buildFoalingSession(overrides: Partial<FoalingSession> = {}): FoalingSession {
  const startedAt = overrides.stageTwoAt ?? overrides.bornAt ?? toTimestamp('2027-04-16T02:47');
  return { id: createTestId(), startedAt, hasWhiteSac: false, hasRedBag: false, ...overrides };
}

export function buildFoal(overrides: Partial<Foal> = {}): Foal {
  const bornAt = toTimestamp('2027-04-16T03:09');
  return { id: createTestId(), name: 'Breeze', sex: 'filly', bornAt, ...overrides };
}

/** A pregnancy that ended on `birthDate` at 03:09 with a live foal and all newborn steps done. */
export function buildFoaledPregnancy({
  birthDate = '2027-04-16',
  ...overrides
}: PregnancyOverrides & { birthDate?: string } = {}) {
  const bornAt = toTimestamp(`${birthDate}T03:09`);
  return buildPregnancy({
    outcome: 'foaled',
    endDate: toIsoDate(bornAt),
    sire: 'Cassini',
    foalingSession: buildFoalingSession({
      stageTwoAt: toTimestamp(`${birthDate}T02:52`),
      bornAt,
      standAt: toTimestamp(`${birthDate}T03:51`),
      nurseAt: toTimestamp(`${birthDate}T04:35`),
      placentaAt: toTimestamp(`${birthDate}T04:10`),
    }),
    foals: [buildFoal({ bornAt })],
    ...overrides,
  });
}

export function buildLogEntry(localTime: string, overrides: Partial<LogEntry> = {}): LogEntry {
  return { id: createTestId(), observedAt: toTimestamp(localTime), ...overrides };
}

/** Returns the `logs` of a seed in which the current pregnancy of `mare` has `entries`. */
export function buildLogs(mare: Mare, entries: LogEntry[]) {
  return { [getCurrentPregnancy(mare).id]: entries };
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  const firstAt = toTimestamp('2026-09-01T07:00');
  return { id: createTestId(), title: 'Farrier', firstAt, isActive: true, ...overrides };
}

export function buildStoredImage(overrides: Partial<StoredImage> = {}): StoredImage {
  return {
    fileName: `${createTestId()}.jpg`,
    thumbnailFileName: `${createTestId()}.jpg`,
    width: 1600,
    height: 1200,
    byteCount: 300_000,
    ...overrides,
  };
}
