import {footerIn} from '../test/paper';
import {possibleTaxes} from './taxes';
import {possibleTotals} from './totals';

function totalsIn(paper) {
  const footer = footerIn(paper);
  return possibleTotals(footer, possibleTaxes(footer)).map(total => total.yen);
}

test.each([
  [
    'is unlabelled but follows from the tax',
    '小計  ¥500\n外税 8%  ¥40\nゑゑゑ  ¥540',
  ],
  [
    'is misread but the cash rows are not',
    '合計  ¥54\n8%対象  ¥540\n内税  ¥40\n計  ¥540\nお預り  ¥1,000\nお釣り  ¥460',
  ],
  [
    'follows a coupon under 合計',
    '合計  ¥640\nクーポン値引  -100\nお預り  ¥1,000\nお釣り  ¥460',
  ],
  ['follows a 合計 without tax', '合計ゑゑ  ¥500\n消費税  ¥40\nゑゑゑ  ¥540'],
  [
    'is paid twice over, under a 合計 whose tax was lost',
    '合計  ¥500\nお支払  ¥540\nクレジット  ¥540',
  ],
  [
    'stands above a misread お預り合計',
    '合  ¥540\nおゑり合計  ¥1,000\nお釣り  ¥460',
  ],
  [
    'is unlabelled and paid partly in points',
    'ゑゑゑ  ¥540\nポイント利用  ¥140\nクレジット  ¥400',
  ],
  ['shows only as the base of its tax', '8%対象  ¥540\n内消費税  ¥40'],
  [
    'includes tax at two rates that comes to 8% of it',
    '合計  ¥540\n(内消費税  ¥43)',
  ],
  ['stands above a smaller 合計 for points', '合計  ¥540\n合計  ¥500'],
])('finds a total that %s', (_, paper) => {
  expect(totalsIn(paper)[0]).toBe(540);
});

test.each([
  ['items alone', 'りんご  ¥120\nみかん  ¥120'],
  ['a subtotal', 'りんご  ¥500\n小計  ¥500\n8%対象  ¥500'],
  ['what was left after points', 'ポイント利用  ¥140\nクレジット  ¥400'],
  ['less than was taxed', '10%対象  ¥540\nクレジット  ¥400'],
  ['a 合計 that tax is still to be added to', '合計  ¥500\n消費税 8%  ¥40'],
  ['cash handed over', 'りんご  ¥500\nお預り  ¥1,000'],
  [
    'a subtotal with the tax on only part of it',
    '小計  ¥800\n8%対象  ¥500\n外税 8%  ¥40',
  ],
])('makes no total of %s', (_, paper) => {
  expect(totalsIn(paper)).toEqual([]);
});
