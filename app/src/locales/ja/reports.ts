import type {reports as english} from '../en/reports';
import type {Japanese} from '../japanese';

export const reports: Japanese<typeof english> = {
  change: {
    more: '{{yen}}増',
    less: '{{yen}}減',
    same: '増減なし',
    against: '{{before}}との比較',
    soFar: '今日までを{{before}}と比較',
    daysIn: '前年の{{days}}',
  },
  missing: {
    short: '端末に保存されていない月',
    totals: '{{months}}が端末に保存されていないため、合計を表示できません。',
    comparison: '{{months}}が端末に保存されていないため、比較できません。',
    ahead: 'この先の{{months}}は、合計に含みません。',
    connect: '通信できる場所でお試しください。',
  },
  breakdown: {
    kind: '支出と収入の切り替え',
    by: '内訳の種類',
    byAmount: '金額順',
    none: {
      expense: 'この期間の支出はありません。',
      income: 'この期間の収入はありません。',
    },
    refunded: '返金が支出を上回っています',
  },
  trend: {
    expense: '支出の推移（{{months}}か月）',
    income: '収入の推移（{{months}}か月）',
  },
  category: {
    ordinary_other: '{{count}}件の記録',
    special_other: '特別費の記録 {{count}}件',
    excluded_other: '集計しない記録 {{count}}件',
    whole: '全体 {{yen}}',
    total: '合計',
    average: '月平均',
  },
  budget: '予算 {{yen}}',
  special: {
    apart: {
      expense: 'ほかに特別費 {{yen}}',
      income: 'ほかに特別な収入 {{yen}}',
    },
    within: {
      expense: '特別費 {{yen}} を含む',
      income: '特別な収入 {{yen}} を含む',
    },
  },
  year: {
    title: '年間の収支',
    open: '年間',
    name: '{{year}}年',
    earlier: '前の年',
    later: '次の年',
    now: '今年',
    byMonth: '月ごとの収支',
    against: '前年同期との比較',
    empty: 'この年の記録はありません。',
  },
  recap: {
    title: '{{month}}のふりかえり',
    offer: '1か月の結果がまとまりました。',
    dismiss: 'ふりかえりを閉じる',
    within: '予算内',
    over: '予算オーバー',
    changedMost: '大きく変わったカテゴリ',
    noComparison: '前の月の記録が少ないため、まだ比較できません。',
    noChange: 'どのカテゴリも前の月と同じ金額でした。',
    fromTo: '{{before}} → {{now}}',
    rises: '値上がりした商品',
    noRises: 'よく買う商品に、値上がりは見つかりませんでした。',
    cheapest: '最安は{{store}}の{{yen}}',
    stillCheapest: '値上がり後もこのお店が最安',
  },
};
