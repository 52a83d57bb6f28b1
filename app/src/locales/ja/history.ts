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
  unavailable:
    'この月の記録は端末に保存されていません。インターネットに接続すると表示できます。',
  add: '記録を追加',
  calendar: {
    today: '今日',
    monthStart: '{{number}}/1',
    noEntries: 'この日の記録はありません。',
    add: '{{day}}の記録を追加',
  },
  graph: {
    kind: '支出と収入の切り替え',
    none: {
      expense: 'この期間の支出はありません。',
      income: 'この期間の収入はありません。',
    },
    refunded: '返金が支出を上回っています',
    trend: {
      expense: '支出の推移（{{months}}か月）',
      income: '収入の推移（{{months}}か月）',
    },
    unavailable: '端末に保存されていない月',
  },
  category: {
    entries_other: '{{count}}件の記録',
    whole: '全体 {{yen}}',
  },
  search: {
    title: '検索',
    field: 'お店・品名・メモ',
    example: '例：牛乳',
    clear: '入力を消す',
    introTitle: '過去の買い物を探す',
    intro:
      'すべての期間から検索します。見つかった品名をタップすると、いちばん安かったお店がわかります。',
    found: '検索結果',
    count_other: '{{digits}}件',
    noneTitle: '見つかりませんでした',
    none: '短い言葉や、レシートに印字された品名でお試しください。',
    offline: 'オフラインのため、端末に保存されている月だけを検索しました。',
    more: 'もっと見る',
  },
  prices: {
    title: '価格の履歴',
    lowest: '最安値',
    cheapestAt: '{{store}}が最安',
    latest: '前回',
    average: '平均',
    basis: '価格は1点あたりの、割引後の税込金額です。',
    overTime: '価格の推移',
    monthly: '月ごとの平均',
    chart: '{{first}}から{{last}}へ推移',
    stores: 'お店ごとの最安値',
    cheapest: '最安',
    purchases_other: '購入履歴（{{digits}}回）',
    pieces: '{{quantity}}点で{{yen}}',
    noStore: 'お店の記録なし',
    none: 'この商品の購入履歴は見つかりませんでした。',
  },
};
