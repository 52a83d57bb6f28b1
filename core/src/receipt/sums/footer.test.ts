import {footerIn} from '../test/paper';

test('collects the printed rates, their bases and the item count', () => {
  expect(
    footerIn(`
    割引 30%  -90
    12%対象  ¥200
    5%対象 ¥400 消費税  ¥20
    合計 4点  ¥644`),
  ).toMatchObject({
    rates: [5, 12],
    bases: [
      {rate: 12, yen: 200},
      {rate: 5, yen: 400},
    ],
    itemCount: 4,
  });
});
