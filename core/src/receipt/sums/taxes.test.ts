import {footerIn} from '../test/paper';
import {possibleTaxes} from './taxes';

const likeliest = paper => possibleTaxes(footerIn(paper))[0];

test('prefers the tax of each rate to their recap', () => {
  expect(
    likeliest(`
    8%対象  ¥500
    外税  ¥40
    10%対象  ¥300
    外税  ¥30
    税合計  ¥70`).taxes,
  ).toMatchObject([
    {yen: 40, rate: 8, netYen: 500},
    {yen: 30, rate: 10, netYen: 300},
  ]);
});

test('knows a tax with an unreadable label by its size, but gives it no rate that is not printed', () => {
  expect(likeliest('小計  ¥500\nタト悦  ¥40').taxes).toMatchObject([
    {yen: 40, rate: null, source: 'recognised'},
  ]);
});

test('finds no tax where neither tax nor rate is printed', () => {
  expect(likeliest('小計  ¥500\n合計  ¥540')).toBeUndefined();
});
