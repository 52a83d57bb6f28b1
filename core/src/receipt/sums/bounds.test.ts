import {parsedRows} from '../test/paper';
import {boundsOf} from './bounds';
import {pricedRows} from './priced-rows';

test('the items lie between the heading and the sums, whatever is advertised above or dated below', () => {
  const rows = parsedRows(`
    新作ケーキ  ¥480
    2026/11/03 12:30
    りんご  ¥120
    小計  ¥120
    合計  ¥120
    2026/11/03`);
  expect(boundsOf(rows, pricedRows(rows))).toMatchObject({
    startAt: 2,
    sumsAt: 3,
    totalAt: 4,
    hasYenSigns: true,
  });
});
