import {paidInCash, type Printout} from './printout';

const VISITS: [store: string, prices: Record<string, number>][] = [
  ['スーパーひだまり', {キャベツ: 198, 牛乳: 248}],
  ['こもれびマート', {おにぎり: 162, コーヒー: 184}],
  ['あおば薬局', {シャンプー: 598, マスク: 398}],
  ['みなと食堂', {日替わり定食: 880}],
  ['あおぞらストア', {バナナ: 168, ヨーグルト: 158}],
  ['ひばり書店', {文庫本: 770}],
  ['こもれびマート', {サンドイッチ: 324}],
  ['スーパーひだまり', {トマト: 398, うどん: 128}],
];

/** Eight small receipts from the last seven days, the oldest first. */
export const WEEK = VISITS.map(([store, prices], at): Printout => ({
  store,
  branch: 'さくら台店',
  phone: `03-1234-568${VISITS.findIndex(([name]) => name === store)}`,
  rows: paidInCash(Object.entries(prices)),
  daysAgo: Math.max(6 - at, 0),
}));
