import {en} from '@tsumoreshi/app/src/locales/en';
import {ja} from '@tsumoreshi/app/src/locales/ja';
import {zaimMonth} from '@tsumoreshi/dev/src/csv-files/invented-books';
import {asUtf8} from '@tsumoreshi/dev/src/csv-files/saving';
import {zaimFile} from '@tsumoreshi/dev/src/csv-files/zaim-file';
import {findAccessFaults, findCutOffText} from './support/checks';
import {expect, test} from './support/fixtures';
import {chooseFile, openFromSettings} from './support/transfer';

const date = '2026-11-28';
const AWKWARD_FILE = zaimFile([
  ...zaimMonth('2027-03'),
  {date, yen: 99_999_999, category: '子どもの習いごとと発表会の衣装代など一式'},
  {date, yen: 1875, currency: 'USD', original: 12.5},
  {date, yen: '12あ'},
]);

const LOOKS = [
  {locale: 'en-US', colorScheme: 'light', width: 390, words: en},
  {locale: 'ja-JP', colorScheme: 'dark', width: 320, words: ja},
] as const;

for (const {locale, colorScheme, width, words} of LOOKS) {
  test.describe(locale, () => {
    test.use({locale, colorScheme});

    test('the transfer screens are accessible and cut no text off', async ({
      page,
      phone,
      member,
    }) => {
      const {common, transfer} = words;
      const {recurring} = transfer;
      const button = (name: string | RegExp) =>
        page.getByRole('button', {name}).last();
      const radio = (name: string) => page.getByRole('radio', {name});
      async function check(landmark: string | RegExp) {
        await expect(page.getByText(landmark).last()).toBeVisible();
        await page.setViewportSize({width, height: 844});
        expect.soft(await findAccessFaults(page), `${landmark}`).toEqual([]);
        await page.setViewportSize({width: 320, height: 640});
        expect.soft(await findCutOffText(page), `${landmark}`).toEqual([]);
      }
      await phone.open(member);

      await openFromSettings(page, new RegExp(`^${transfer.import.title}`));
      await chooseFile(page, transfer.import.choose, asUtf8('a,b'));
      await check(transfer.import.faults.unknown_layout);
      await chooseFile(page, transfer.import.choose, asUtf8(AWKWARD_FILE));
      await check(transfer.import.unreadableTitle);
      await button(/^子ども/).click();
      await check(transfer.import.asOwn);
      await button(common.close).click();
      await phone.setNetwork('offline');
      await button(/^Import 8|^8件/).click();
      await check(transfer.import.interrupted);
      await phone.setNetwork('online');
      await button(transfer.import.resume).click();
      await check(transfer.import.done);
      await button(transfer.import.next).click();
      await check(transfer.import.past);
      await button(common.undo).click();
      await check(transfer.import.undo.title);
      await button(common.cancel).click();
      await button(common.back).click();

      await openFromSettings(page, new RegExp(`^${transfer.export.title}`));
      await radio(transfer.export.range).click();
      await check(transfer.export.presets.lastYear);
      await button(common.back).click();

      await openFromSettings(page, new RegExp(`^${recurring.title}`));
      await check(recurring.lead);
      await button(recurring.add).click();
      await page.getByLabel(common.amount).fill('99999999');
      await check(recurring.addTitle);
      await button(recurring.day).click();
      await check(recurring.monthEnd);
      await radio(recurring.monthEnd).click();
      await button(recurring.noEnd).click();
      await check(/^2027$/);
      await button(recurring.noEnd).click();
      await button(common.save).click();
      await check(recurring.monthly);
    });
  });
}
