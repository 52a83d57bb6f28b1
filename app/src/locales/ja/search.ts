import type {search as english} from '../en/search';
import type {Japanese} from '../japanese';

export const search: Japanese<typeof english> = {
  title: '検索',
  field: 'お店・商品名・カテゴリ・メモ',
  example: '例：牛乳',
  clear: '入力を消す',
  introTitle: '過去の買い物を探す',
  intro:
    'すべての期間から検索します。\n絞り込みだけでも探せます。\n商品ごとの最安値もわかります。',
  found: '検索結果',
  count_other: '{{digits}}件',
  apart: '上記のほかに「{{counting}}」：{{sums}}',
  moreItems: 'ほか{{count}}点',
  matched: '該当分 {{yen}}',
  noneTitle: '見つかりませんでした',
  none: '短い言葉やレシートに印字された商品名にするか、絞り込みを減らしてお試しください。',
  offline: 'オフラインのため、端末に保存されている月だけを検索しました。',
  partial: '端末に保存されている月だけを検索しました。{{cause}}',
  filters: {
    apply: '絞り込む',
    remove: '{{name}}の絞り込みを解除',
    dates: '期間',
    minYen: '下限',
    maxYen: '上限',
    amountNote: '言葉やカテゴリで探すときは、該当した分の金額で絞り込みます。',
  },
  refile: {
    start: 'カテゴリを一括変更',
    all: 'すべて選択',
    none: '選択を解除',
    selected: '{{digits}}件を選択中',
    choose: '変更先を選ぶ',
    tooMany:
      '新しいものから{{limit}}件を変更します。残りは、同じ操作を繰り返すと変更できます。',
    scope: '該当した品目だけを変更します。ほかの品目はそのままです。',
    otherKind_other: '{{kind}}の{{count}}件は変更されません。',
    unchosen: '変更先のカテゴリを選んでください。',
    nothing: 'すでにこのカテゴリになっています。',
    move: '変更する',
    confirm_other: '{{count}}件を変更',
    done_other: '{{count}}件を「{{category}}」に変更しました',
  },
};
