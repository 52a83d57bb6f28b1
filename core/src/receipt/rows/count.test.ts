import {multipliesTo, splitCount, splitFactors} from './count';

test.each([
  '3コX単150',
  '3ロメ単150',
  '(3個 × @150)',
  '3点 @150',
  '単150×3個',
  '@150x 3',
  '150 3個',
  '3×150',
  '150×3',
  '(¥150) *3',
])('reads %j as 3 at ¥150', text => {
  expect(splitCount(`${text} ¥450`).count).toEqual({quantity: 3, unitYen: 150});
});

test('leaves the name and the amount', () => {
  expect(splitCount('りんご ×3 ¥450')).toEqual({
    count: {quantity: 3, unitYen: null},
    rest: expect.stringMatching(/^りんご +¥450$/),
  });
});

test.each(['たまご 10個 ¥240', '単3電池 ¥400', 'ラップ22x50 ¥300'])(
  'finds no count in the name %j',
  text => {
    expect(splitCount(text)).toBeNull();
  },
);

test('takes two bare numbers for count and price only if they multiply to the amount', () => {
  expect(splitFactors('りんご 150 3 ', 450)).toEqual({
    count: {quantity: 3, unitYen: 150},
    rest: 'りんご',
  });
  expect(splitFactors('りんご 150 3 ', 460)).toBeNull();
});

test('a count alone confirms no amount', () => {
  expect(multipliesTo({quantity: 3, unitYen: null}, 450)).toBe(false);
  expect(multipliesTo({quantity: null, unitYen: 150}, 450)).toBe(true);
});
