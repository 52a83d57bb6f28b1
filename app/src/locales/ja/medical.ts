import type {medical as english} from '../en/medical';
import type {Japanese} from '../japanese';

export const medical: Japanese<typeof english> = {
  title: '医療費',
  note: '確定申告に向けて1年分を集計',
  net: '自己負担の合計',
  paid: '支払った金額',
  reimbursed: '補填される金額',
  progress: '{{threshold}}までの進み具合',
  toGo: '{{threshold}}まであと{{yen}}',
  over: '{{threshold}}を{{yen}}超えています',
  reached: 'ちょうど{{threshold}}です',
  caveat:
    '医療費控除の目安は通常{{threshold}}で、所得が200万円未満の場合はこれより低くなります。この画面は家計簿の集計であり、税務上の助言ではありません。対象になるかどうかは国税庁の案内でご確認ください。',
  emptyTitle: '{{year}}年の医療費はありません',
  empty: '「{{category}}」に記録した支出がここに集まります。',
  noCategory:
    '集計に使うカテゴリが削除されています。設定で「健康・医療」という名前のカテゴリを追加し、医療費を記録してください。',
  view: '表示',
  views: {people: '人・支払先別', costs: '明細'},
  noPerson: '受けた人が未設定',
  noPayee: '支払先なし',
  count_other: '{{count}}件',
  lessReimbursed: '補填 {{yen}}',
  leftOut: '対象外',
  open_other:
    '医療を受けた人が未設定の明細が{{count}}件あります。合計には含まれています。',
  fillIn: '次の明細を入力',
  qualifies: '医療費に含める',
  person: '医療を受けた人',
  personHint: '申告に使う氏名。この支払先の明細に引き継がれます。',
  people: '入力したことのある人',
  kind: '医療費の区分',
  kinds: {
    treatment: '診療・治療',
    medicine: '医薬品購入',
    care: '介護保険サービス',
    other: 'その他の医療費',
  },
  reimbursedField: '保険などで補填される金額',
  reimbursedHint: '合計から差し引くのは、この支払いの金額までです。',
  leftOutNote:
    'この支払先の同じ内容も、個別に設定したもの以外は対象外になります。',
  everyPayee: 'すべて表示',
  lacksEarlier:
    '{{year}}年の一部が端末にありません。当時の設定を引き継げていないため、合計が変わることがあります。',
  export: '申告用のCSVを書き出す',
  exportNote:
    '国税庁の「医療費集計フォーム」と同じ列のCSVです。行をコピーし、フォームに値として貼り付けてください。',
  exported: '書き出しました',
};
