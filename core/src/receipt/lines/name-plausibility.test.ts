import {namePlausibility} from './name-plausibility';

test.each([
  '牛乳',
  '米',
  'ツナとコーンのサラダ',
  'キッチン用スポンジ 3P',
  'ノート B5',
])('%s looks like a name', name => {
  expect(namePlausibility(name)).toBeGreaterThanOrEqual(0.8);
});

test.each([
  'ョーグルト',
  'ヨーグ川ト',
  'ヨ"グルト',
  '乍',
  'Hi力ari',
  'ポ中が7リ小ゆ',
  'kk市qz',
  '牧場 ヌ',
  'ナゲッろ',
  '500ML',
])('%s looks misread', name => {
  expect(namePlausibility(name)).toBeLessThan(0.6);
});
