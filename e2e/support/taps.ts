import type {Page} from '@playwright/test';

/** Counts every press that reaches the page from now on, also across restarts. Typing is not counted. */
export async function countTaps(page: Page): Promise<() => Promise<number>> {
  // Not on the window, where Playwright stops an attempt that would miss before it tries again.
  const listen = () =>
    document.addEventListener(
      'pointerdown',
      () =>
        sessionStorage.setItem(
          'taps',
          String(Number(sessionStorage.getItem('taps')) + 1),
        ),
      {capture: true},
    );
  await page.addInitScript(listen);
  await page.evaluate(listen);
  return () => page.evaluate(() => Number(sessionStorage.getItem('taps')));
}
