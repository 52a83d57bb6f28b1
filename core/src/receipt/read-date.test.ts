import {readDate} from './read-date';

const TODAY = '2026-11-20';

test.each([
  '2026年11月3日(火) 9:05',
  '2026年11月 3日',
  '2026/11/0312:30',
  '2026.11.03',
  '2026-11-03',
  '2026-11--03',
  '2026.11.-3',
  '2026牛11目3曰',
  '26/11/03 12:30',
  "'26年11月03日",
  '令和8年11月3日',
  'R8.11.3',
  'Nov 3, 2026 7:45 PM',
  '3 November 2026',
  '8年11月3日',
  '2026羊11月03日',
  '202611月03日',
  '2 0 2 6年1 1月 3日',
  '2O26/11/O3',
  '2026年1l月03日',
  '202 6年11月3日',
  '2026/11103 12:30',
  '2026ー11ー03 12:30',
])('reads %j', row => {
  expect(readDate([row], TODAY)).toEqual({
    date: '2026-11-03',
    dateDoubt: null,
    rowAt: 0,
  });
});

test.each([
  ['令和元年5月1日', '2019-05-01'],
  ['平成31年4月30日', '2019-04-30'],
])('reads %s', (row, date) => {
  expect(readDate([row]).date).toBe(date);
});

test('passes over the dates of offers, wherever the purchase is dated', () => {
  expect(
    readDate(
      [
        '2026/10/01~2026/10/31 10:00から',
        '有効期限 2027年1月31日',
        '2026/11/03',
      ],
      TODAY,
    ).date,
  ).toBe('2026-11-03');
});

test.each([
  '2016年11月3日(火)',
  '2028年11月3日(火)',
  '2025/11/03(火)',
  '11月3日 12:30',
])('takes %j for this year, with a doubt', row => {
  expect(readDate([row], TODAY)).toEqual({
    date: '2026-11-03',
    dateDoubt: 'unclear',
    rowAt: 0,
  });
});

test.each([
  '入庫日時|2026/11/02 22:10|精算日時|2026/11/03 08:45',
  '前回ご来店 2026/10/01 11:00|2026/11/03 12:30',
  '2026年11月|3日(火)',
])('finds the day of purchase in the rows %j', rows => {
  expect(readDate(rows.split('|'), TODAY).date).toBe('2026-11-03');
});

test('keeps a likely date whose weekday was misread', () => {
  expect(readDate(['2026年11月3日(水)'], TODAY)).toEqual({
    date: '2026-11-03',
    dateDoubt: 'unclear',
    rowAt: 0,
  });
});

test.each(['2026年2月30日', 'TEL 03-12-3456', '有効期限 2027年1月31日', ''])(
  'finds no date in %j',
  row => {
    expect(readDate([row], TODAY)).toEqual({date: null, dateDoubt: 'missing'});
  },
);

test('dates an overnight stay by when it was settled', () => {
  const rows = ['入場 2026/11/02 23:10', '精算 2026/11/03 07:05'];
  expect(readDate(rows, TODAY).date).toBe('2026-11-03');
});

test.each([
  ['19/04/2026 16:22', '2026-04-19'],
  ['04/19/2026', '2026-04-19'],
  ['03/04/2026 16:22', null],
])('reads %s, with the year last, as %s', (row, date) => {
  expect(readDate([row], TODAY).date).toBe(date);
});
