import {addManual} from '@tsumoreshi/dev/src/contract/test/samples';
import {zaimMonth} from '@tsumoreshi/dev/src/csv-files/invented-books';
import {asUtf8} from '@tsumoreshi/dev/src/csv-files/saving';
import {zaimFile} from '@tsumoreshi/dev/src/csv-files/zaim-file';
import {
  button,
  choice,
  chooseFile,
  field,
  openFromSettings,
  row,
} from './support/controls';
import {test} from './support/fixtures';
import {expectSound, inEachLook} from './support/looks';

const date = '2026-11-28';
const AWKWARD_FILE = zaimFile([
  ...zaimMonth('2027-03'),
  {date, yen: 99_999_999, category: '子どもの習いごとと発表会の衣装代など一式'},
  {date, yen: 1875, currency: 'USD', original: 12.5},
  {date, yen: '12あ'},
]);

inEachLook(({common, transfer}) => {
  test('the transfer screens are sound', async ({page, phone, member}) => {
    const {recurring} = transfer;
    const check = (landmark: string | RegExp) => expectSound(page, landmark);
    await addManual(member.api, {date: '2027-03-05', totalYen: 42_000});
    await phone.open(member);

    await openFromSettings(page, transfer.import.title);
    await chooseFile(page, transfer.import.choose, asUtf8('a,b'));
    await check(transfer.import.faults.unknown_layout);
    await chooseFile(page, transfer.import.choose, asUtf8(AWKWARD_FILE));
    await check(transfer.import.unreadableTitle);
    await button(page, /^子ども/).click();
    await check(transfer.import.asOwn);
    await button(page, common.close).click();
    await phone.setNetwork('offline');
    await button(page, /^Import 8|^8件/).click();
    await check(transfer.import.interrupted);
    await phone.setNetwork('online');
    await button(page, transfer.import.resume).click();
    await check(transfer.import.done);
    await button(page, transfer.import.next).click();
    await check(transfer.import.past);
    await button(page, /Zaim 2026/).click();
    await check(transfer.import.undo.title);
    await button(page, common.cancel).click();
    await button(page, common.back).click();

    await openFromSettings(page, transfer.export.title);
    await choice(page, transfer.export.range).click();
    await check(transfer.export.presets.lastYear);
    await button(page, common.back).click();

    await openFromSettings(page, recurring.title);
    await check(recurring.lead);
    await button(page, recurring.add).click();
    await field(page, common.amount).fill('99999999');
    await check(recurring.addTitle);
    await row(page, recurring.day).click();
    await check(recurring.monthEnd);
    await choice(page, recurring.monthEnd).click();
    await row(page, recurring.end).click();
    await check(/^2027$/);
    await button(page, recurring.noEnd).click();
    await button(page, common.save).click();
    await check(recurring.monthly);
  });
});
