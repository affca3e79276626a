import { addCalendarDays, HOUR_MS } from '@/models/dates';
import type { LogEntry } from '@/models/logEntries';
import type { Photo } from '@/models/photos';

import { buildLogEntry, buildStoredImage, createTestId, toTimestamp } from './builders';

/** A name that is also markup, and that has characters which a file name cannot hold. */
export const MARKUP_NAME = '<b>Žofie & "Bee"</b>';
export const ESCAPED_MARKUP_NAME = '&lt;b&gt;Žofie &amp; &quot;Bee&quot;&lt;/b&gt;';

/** A belly photo from day 101 of the default mare. */
export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  return {
    id: createTestId(),
    kind: 'belly',
    takenDate: '2026-08-22',
    image: buildStoredImage(),
    ...overrides,
  };
}

/** Photos 5 days apart from day 15 of the default mare. Two are scans; every fourth is upright. */
export function buildPhotos(photoCount: number) {
  return Array.from({ length: photoCount }, (_, index) =>
    buildPhoto({
      kind: index < 2 ? 'ultrasound' : 'belly',
      takenDate: addCalendarDays('2026-05-28', 5 * index),
      image: buildStoredImage(index % 4 === 3 ? { width: 1200, height: 1600 } : {}),
    }),
  );
}

/** Entries 3 hours apart that end on day 331 of the default mare, with rising calcium. */
export function buildLongLog(entryCount: number, note?: string): LogEntry[] {
  const lastTime = '2027-04-09T06:40';
  return Array.from({ length: entryCount }, (_, index) => {
    const fraction = ((index + 1) / entryCount) ** 5;
    return buildLogEntry(lastTime, {
      observedAt: toTimestamp(lastTime) - (entryCount - 1 - index) * 3 * HOUR_MS,
      calciumPpm: 25 * Math.round(1 + 11 * fraction),
      ph: Math.round(80 - 16 * fraction) / 10,
      temperatureCelsius: index % 2 === 0 ? 37.6 : undefined,
      milk: fraction > 0.5 ? 'yellowSticky' : 'clear',
      udder: fraction > 0.5 ? 'full' : 'filling',
      note: index % 7 === 2 ? note : undefined,
    });
  });
}
