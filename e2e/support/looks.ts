import type {Locator, Page} from '@playwright/test';
import {en} from '@tsumoreshi/app/src/locales/en';
import {ja} from '@tsumoreshi/app/src/locales/ja';
import {findAccessFaults, findCutOffText} from './checks';
import {shown} from './controls';
import {expect, test} from './fixtures';

export const SMALL_PHONE = {width: 320, height: 640};

const LOOKS = [
  {locale: 'en-US', colorScheme: 'light', words: en},
  {locale: 'ja-JP', colorScheme: 'dark', words: ja, viewport: SMALL_PHONE},
] as const;

/** Declares its tests in light English, and in dark Japanese on the smallest phone. */
export function inEachLook(declare: (words: typeof ja) => void) {
  for (const {words, ...look} of LOOKS) {
    test.describe(`${look.colorScheme} ${look.locale}`, () => {
      test.use(look);
      test.slow();
      declare(words);
    });
  }
}

/** Once the landmark shows, the screen has no serious access fault and no cut-off text, also on the smallest phone. */
export async function expectSound(
  page: Page,
  landmark: string | RegExp | Locator,
) {
  // Polled, since a screen that is still fading in or being laid out has faults that pass.
  const expectNoFaults = () =>
    expect
      .poll(
        async () => [
          ...(await findAccessFaults(page)),
          ...(await findCutOffText(page)),
        ],
        {message: `${landmark}`, timeout: 60_000},
      )
      .toEqual([]);

  const isText = typeof landmark === 'string' || landmark instanceof RegExp;
  await expect(isText ? shown(page, landmark).last() : landmark).toBeVisible();
  await expectNoFaults();

  const size = page.viewportSize();
  if (size && size.width > SMALL_PHONE.width) {
    await page.setViewportSize(SMALL_PHONE);
    await expectNoFaults();
    await page.setViewportSize(size);
  }
}
