import type {Page} from '@playwright/test';
import {en} from '@tsumoreshi/app/src/locales/en';
import {ja} from '@tsumoreshi/app/src/locales/ja';
import {findAccessFaults, findCutOffText} from './checks';
import {expect, test} from './fixtures';

const LOOKS = [
  {locale: 'en-US', colorScheme: 'light', words: en},
  {locale: 'ja-JP', colorScheme: 'dark', words: ja},
] as const;

/** Declares its tests in light English and in dark Japanese, on the narrowest phone. */
export function inEachLook(declare: (words: typeof ja) => void) {
  for (const {words, ...look} of LOOKS) {
    test.describe(`${look.colorScheme} ${look.locale}`, () => {
      test.use({...look, viewport: {width: 320, height: 640}});
      declare(words);
    });
  }
}

/** Once that text shows, the screen has no serious access fault and no cut-off text. */
export async function expectSound(page: Page, landmark: string | RegExp) {
  await expect(page.getByText(landmark).filter({visible: true}).last()).toBeVisible();
  expect.soft(await findAccessFaults(page), `${landmark}`).toEqual([]);
  expect.soft(await findCutOffText(page), `${landmark}`).toEqual([]);
}
