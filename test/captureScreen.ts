import { expect, type Page } from '@playwright/test';

const MAX_CAPTURE_HEIGHT = 2600;
const TRANSITION_DURATION_MS = 350;

/** These outlast the screen that caused them and would cover the next one. */
const TRANSIENT_OVERLAY_SELECTOR = '.system-banner, [data-testid=success-toast]';

/** Runs in the page. Returns how many points of content scroll views hide; 0 under a dialog. */
function measureHiddenHeight() {
  if (document.querySelector('dialog, [role=dialog]')) return 0;
  const hiddenHeights = [...document.querySelectorAll('div')]
    .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hiddenHeights);
}

/** Runs in the page. Lists unlabelled or undersized controls and raw values in the visible text. */
function listScreenDefects() {
  const MIN_TARGET_SIZE = 43.5;
  const RAW_VALUE_PATTERN = /\[missing |%\{|\bundefined\b|\bNaN\b|(?<![\w-])\d{4}-\d\d-\d\d\b/;
  const CONTROL_SELECTOR =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';

  const controlDefects = [...document.querySelectorAll(CONTROL_SELECTOR)]
    .filter((control) => control.checkVisibility())
    .filter((control) => !control.closest('[aria-hidden="true"], [class^="system-"]'))
    .flatMap((control) => {
      const label = control.getAttribute('aria-label');
      const { width, height } = control.getBoundingClientRect();
      if (!label) return [`Control "${control.textContent}" has no label`];
      if (Math.min(width, height) < MIN_TARGET_SIZE) return [`"${label}" is ${width} x ${height}`];
      return [];
    });
  const rawValue = RAW_VALUE_PATTERN.exec(document.body.innerText);
  return rawValue ? [...controlDefects, `Text contains "${rawValue[0]}"`] : controlDefects;
}

/** Checks the visible screen, then captures it with the viewport extended to its full content. */
export async function captureScreen(page: Page, outputPath: string) {
  const viewport = page.viewportSize()!;
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  expect.soft(await page.evaluate(listScreenDefects), outputPath).toEqual([]);

  const hiddenHeight = await page.evaluate(measureHiddenHeight);
  const height = Math.min(MAX_CAPTURE_HEIGHT, viewport.height + hiddenHeight);
  await page.setViewportSize({ ...viewport, height });
  await page.screenshot({
    path: outputPath,
    style: `${TRANSIENT_OVERLAY_SELECTOR} { display: none !important }`,
  });
  await page.setViewportSize(viewport);
}
