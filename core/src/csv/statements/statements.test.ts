import {asShiftJis} from '@tsumoreshi/dev/src/csv-files/saving';
import {
  cardStatement,
  STATEMENT_FILES,
} from '@tsumoreshi/dev/src/csv-files/statement-files';
import {faultsOf, keysOf, planOf} from '../test/importing';

const summary = fileEntry =>
  [
    fileEntry.date.slice(5),
    fileEntry.storeName,
    fileEntry.refund ? -fileEntry.totalYen : fileEntry.totalYen,
    fileEntry.counting === 'excluded'
      ? `excluded ${fileEntry.kind}`
      : (fileEntry.category.starter ?? '?'),
  ].join('|');

// prettier-ignore
test.each([
  ['payPay', {points: 1, top_up: 1, transfer: 2}, [
    '03-28|ローソン 若葉駅前|1280|food', '03-27|こだま食堂|3000|dining', '03-26|ローソン 若葉駅前|-280|food',
    '03-25|若葉市水道局|6000|utilities', '03-24|はなこ|2000|excluded expense', '03-23|はなこ|1500|excluded income']],
  ['payPayCard', {top_up: 1}, ['03-14|セブン-イレブン|640|food', '03-15|ヨドバシカメラ|60000|leisure', '03-17|ユニクロ|-2990|clothing']],
  ['rakutenCard', {note: 2, top_up: 1}, ['03-14|ファミリーマート ワカバ|1200|food', '03-15|EXAMPLE GAMES|1875|?', '03-17|Amazon|-500|?']],
  ['vpass', {note: 3, points: 1}, ['03-14|吉野家|650|dining', '03-15|EXAMPLE, INC. (EXAMPLE.COM )|3000|?', '03-16|ビックカメラ|30000|leisure']],
  ['vpassUnsettled', {top_up: 1}, ['03-24|まいばすけっと|1591|food', '03-25|Netflix|990|leisure']],
  ['jcb', {borrowing: 1}, ['02-24|東京電力|8420|utilities', '03-01|ひかり薬局|1280|household']],
  ['aeonCard', {note: 1}, ['02-20|マックスバリュ 若葉店|2850|food', '03-05|こだま書店|1500|education', '02-15|ひかり電器|20000|leisure']],
  ['epos', {borrowing: 1, note: 2}, ['03-14|無印良品|4990|household', '03-14|無印良品|-1990|household']],
  ['viewCard', {note: 1, top_up: 1}, ['03-14|NewDays 若葉|1249|food', '03-18|えきねっと|-500|transport']],
])('%s is read as used, without its holder, card or account', async (name, skipped, entries) => {
  const plan = await planOf(asShiftJis(STATEMENT_FILES[name]));
  expect(plan.unreadable).toEqual([]);
  expect(plan.format).toBe(name.replace('Unsettled', ''));
  expect(plan.fileEntries.map(summary)).toEqual(entries);
  expect(Object.fromEntries(plan.skipped)).toEqual(skipped);
  expect(JSON.stringify(plan.fileEntries)).not.toMatch(/見本|4321|4980|やまびこ/);
});

test('PayPay’s rows say whether a card’s statement has them too', async () => {
  const {fileEntries} = await planOf(STATEMENT_FILES.payPay);
  expect(fileEntries.slice(0, 2)).toMatchObject([
    {payment: 'qr', statement: 'payPay'},
    {payment: 'qr', statement: 'payPayByCard'},
  ]);
});

test('a row keeps its key when its month is settled', async () => {
  const keysAs = shop => keysOf(cardStatement([['2026-03-14', shop, 500]]));
  expect(await keysAs('マスター国内利用　MZZ ｺﾀﾞﾏｶﾌｴ')).toEqual(
    await keysAs('コダマカフエ'),
  );
});

test('a second table is never read by the first one’s columns', async () => {
  const withHeadings = headings =>
    planOf(
      STATEMENT_FILES.aeonCard.replace(
        'ご利用日,ご利用先,支払回数,ご利用金額',
        headings,
      ),
    );
  expect((await withHeadings(own => own.normalize('NFD'))).expenseYen).toBe(
    24_350,
  );
  await expect(
    withHeadings('ご利用日,ご利用先,支払回数,元金'),
  ).rejects.toMatchObject({code: 'missing_columns'});
});

test('an instalment that the first table has too is one purchase', async () => {
  const file = `${STATEMENT_FILES.aeonCard}260305,こだま書店,2,1500,0,1500,750,0,1`;
  expect((await planOf(file)).skipped.get('repeated')).toBe(1);
});

test.each([
  ['ﾁｬｰｼﾞｽﾎﾟｯﾄ', 'チャージスポット'],
  ['ｽｷﾔｷ ｺﾀﾞﾏ', 'スキヤキ コダマ'],
  ['APPLETON BOOKS', 'APPLETON BOOKS'],
  ['ﾛ-ｿﾝｼﾝｼﾞﾕｸ', 'ローソン シンジュク'],
  ['年会費 1234-5678-9012-3456', '年会費'],
])('%s is the shop %s', async (printed, name) => {
  const {fileEntries} = await planOf(
    cardStatement([['2026-03-14', printed, 500]]),
  );
  expect(fileEntries[0].storeName).toBe(name);
});

// prettier-ignore
test.each([
  ['payPay', '請求書払い', '謎の取引', [[6, 'unknown_value']]],
  ['payPayCard', '2026/3/14', '', [[2, 'date']]],
  ['viewCard', '"1,249"', '1,249', [[8, 'cell_count']]],
  ['vpass', ',30000,', ',30,000,', [[5, 'cell_count']]],
  ['aeonCard', ',3000,', ',3OOO,', [[9, 'amount'], [10, 'date']]],
  ['aeonCard', '-150', '-15O', [[9, 'entry_incomplete'], [10, 'amount']]],
])('in %s, %s changed to "%s" is reported and not guessed at', async (name, from, to, faults) => {
  expect(await faultsOf(STATEMENT_FILES[name].replace(from, to))).toEqual(faults);
});
