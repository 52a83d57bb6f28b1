import type {history as english} from '../en/history';
import type {Japanese} from '../japanese';

export const history: Japanese<typeof english> = {
  view: '表示方法',
  views: {list: 'リスト', calendar: 'カレンダー', graph: 'グラフ'},
  earlier: '前の月',
  later: '次の月',
  now: '今月',
  jump: '表示する月を選ぶ',
  empty: 'この期間の記録はありません。',
  toLatest: '最新の記録を見る',
  unavailable:
    'この月は端末に保存されていません。\n通信できる場所でお試しください。',
  add: '記録を追加',
  continued: '{{day}}の続き',
  calendar: {
    today: '今日',
    monthStart: '{{number}}/1',
    noEntries: 'この日の記録はありません。',
    add: '{{day}}の記録を追加',
  },
  prices: {
    title: '価格の履歴',
    lowest: '最安値',
    cheapestAt: '{{store}}が最安',
    tie: '{{stores}}店が同じ最安値',
    latest: '前回',
    average: '平均',
    basis: '価格は1点あたりの、値引き後の税込金額です。',
    overTime: '価格の推移',
    monthly: '月ごとの平均',
    chart: '{{first}}から{{last}}へ推移',
    stores: 'お店ごとの最安値',
    cheapest: '最安',
    purchases_other: '購入履歴（{{digits}}回）',
    pieces: '{{quantity}}点で{{yen}}',
    noStore: '店名なし',
    none: 'この商品の購入履歴は見つかりませんでした。',
  },
};
