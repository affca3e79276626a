import { expect, type Page } from '@playwright/test';

import { test } from '../preview';

const SETTLE_DURATION_MS = 300;
const MOVE_COUNT = 10;
const MOVE_INTERVAL_MS = 10;

/** The painted face at 72.2°, where a drag of 120 points releases it. */
const RELEASE_TRANSFORM = 'matrix(0.305695, 0, 0, 1, 12.3777, 0)';

async function readFaceTransform(page: Page) {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  const faceLayer = page.getByRole('slider').locator('svg').last().locator('..');
  return faceLayer.evaluate((element) => getComputedStyle(element).transform);
}

/** Sets each event's timestamp, so that the velocity does not depend on the machine's load. */
async function dragToy(page: Page, offsetX: number, offsetY: number) {
  const { x, y, width, height } = (await page.getByRole('slider').boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const startTimeMs = Date.now();
  const eventTypes = ['mousePressed', ...Array(MOVE_COUNT).fill('mouseMoved'), 'mouseReleased'];

  for (const [index, type] of eventTypes.entries()) {
    await session.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      x: x + width / 2 + (offsetX * index) / MOVE_COUNT,
      y: y + height / 2 + (offsetY * index) / MOVE_COUNT,
      timestamp: (startTimeMs + index * MOVE_INTERVAL_MS) / 1000,
    });
  }
}

// `preview.open` installs a fake clock, which would replace the timestamps of the drag events.
test.beforeEach(async ({ page }) => {
  await page.goto('/?breedingDate=2026-05-14&tier=lifetime');
  await page.getByRole('button', { name: /^As big as/ }).click();
});

test('a mostly vertical drag does not rotate the toy', async ({ page }) => {
  const initialTransform = await readFaceTransform(page);

  await dragToy(page, 30, 100);

  expect(await readFaceTransform(page)).toBe(initialTransform);
});

test('the turn button rotates the toy to the next multiple of 45°', async ({ page, preview }) => {
  await preview.pressControl('growth.turntable.turnRight');

  await expect.poll(() => readFaceTransform(page)).toBe('matrix(1, 0, 0, 1, 0, 0)');
});

test('under Reduce Motion the toy stays where a horizontal drag ends', async ({ page }) => {
  await dragToy(page, 120, 0);

  expect(await readFaceTransform(page)).toBe(RELEASE_TRANSFORM);
});

test.describe('without Reduce Motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('the toy keeps rotating after release', async ({ page }) => {
    await dragToy(page, 120, 0);

    expect(await readFaceTransform(page)).not.toBe(RELEASE_TRANSFORM);
  });
});
