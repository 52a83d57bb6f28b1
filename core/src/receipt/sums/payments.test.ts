import {footerIn} from '../test/paper';
import {paymentsOf} from './payments';

test.each([
  ['tender less change', 'お預り  ¥1,000\n(消費税  ¥40)\nお釣り  ¥460'],
  ['cash with unreadable labels', '計  ¥540\nお頂り  ¥1,000\nお鈎り  ¥460'],
  ['現計 as the cash handed over', '合計  ¥540\n現計  ¥1,040\nお釣り  ¥500'],
  [
    'points and cash together',
    '合計  ¥540\nポイント利用  ¥40\n現金  ¥1,000\nお釣り  ¥500',
  ],
])('works out what was paid from %s', (_, paper) => {
  expect(paymentsOf(footerIn(paper)).paid).toEqual([540]);
});
