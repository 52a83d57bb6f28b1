import {rowsFromOrder} from './rows-from-order';

test.each([
  ['in turns', 'りんご/¥120/みかん/¥340', 'りんご\t¥120/みかん\t¥340'],
  [
    'column by column',
    'りんご/みかん/合計/¥120/¥340/¥460',
    'りんご\t¥120/みかん\t¥340/合計\t¥460',
  ],
  [
    'past a row that has its own',
    'りんご/みかん ¥340/¥120',
    'りんご\t¥120/みかん ¥340',
  ],
  [
    'with the count they multiply to',
    'りんご/2コ×単60/みかん/¥120/¥340',
    'りんご/2コ×単60\t¥120/みかん\t¥340',
  ],
  [
    'with counts among the amounts',
    'りんご/みかん/2/¥120/1/¥340',
    'りんご/2\t¥120/みかん/1\t¥340',
  ],
  [
    'with unit prices among the amounts',
    'りんご/みかん/60/2個/¥120/¥340',
    'りんご/60\t2個\t¥120/みかん\t¥340',
  ],
  ['by their sign', '割引/みかん/-12/¥340', '割引\t-12/みかん\t¥340'],
  [
    'without a lost label shifting the rest',
    'おすすめ/りんご/¥120/みかん/¥340/ぶどう/¥560/もも/¥780/¥1,800',
    'おすすめ/りんご\t¥120/みかん\t¥340/ぶどう\t¥560/もも\t¥780/¥1,800',
  ],
  [
    'where a base and its tax share a row',
    '8%対象/¥500 消費税/¥40',
    '8%対象\t¥500/消費税\t¥40',
  ],
])('pairs labels and amounts %s', (_, lines, rows) => {
  expect(rowsFromOrder(lines.split('/')).map(row => row.text)).toEqual(
    rows.split('/'),
  );
});
