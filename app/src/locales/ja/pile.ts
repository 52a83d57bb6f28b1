import type {pile as english} from '../en/pile';
import type {Japanese} from '../japanese';

export const pile: Japanese<typeof english> = {
  title: '登録前のレシート',
  waiting_other: '登録前のレシートが{{count}}枚あります',
  resume: '続ける',
  addMore: 'レシートを追加',
  progress: '{{all}}枚中{{read}}枚を読み取り済み',
  progressNote: 'この画面を離れても読み取りは続きます。',
  inLine: '読み取り待ち',
  reading: '読み取り中…',
  notRead: '読み取り結果を保存できません。端末の空き容量を確認してください。',
  noStore: '店名なし',
  ready: '登録できます',
  readyOf: '{{all}}枚中{{ready}}枚の合計',
  register_other: '{{count}}枚を登録',
  heldNote_other: '{{count}}枚は確認が必要です。タップして確認してください。',
  full: '登録前のレシートは{{most}}枚までです。先に登録するか、破棄してください。',
  leftOut_other: '{{count}}枚は追加できませんでした。{{why}}',
  joinDoubted:
    '写真のつなぎ目で、品目が抜けたり重複したりしているかもしれません。レシートと見比べてください。',
  holds: {
    blank: '文字を読み取れません',
    not_receipt: 'レシートではないかも',
    join: 'つなぎ目を確認',
    store: '店名を確認',
    date: '日付を確認',
    receipt_in_future: '未来の日付です',
    receipt_too_old: '登録できる期間外です',
    total: '合計を確認',
    mismatch: '合計が合いません',
    incomplete: '品目を確認',
    twin_in_book: '家計簿に記録済みかも',
    twin_in_pile: '2回撮影したかも',
  },
  camera: {
    mode: '撮影方法',
    modes: {single: '1枚', pile: 'まとめて', long: '長いレシート'},
    hints: {
      single: 'レシート全体を枠に収めてください',
      pile: '1枚ずつ、待たずに続けて撮影できます',
      long: '文字が読める近さで、上から撮影します',
      next: '数行重なるように、続きを撮影します',
    },
    taken: '{{taken}}回撮影しました（{{most}}回まで）',
    undo: '1つ戻す',
    finish: '読み取る',
    see: '確認する',
  },
  result: {
    registered_other: '{{count}}枚を登録しました',
    queued_other: '{{count}}枚が送信待ちです',
    failed_other: '{{count}}枚は登録できませんでした',
    queuedNote:
      'つながり次第、自動で送信します。\nポイントは送信できた日の分になります。',
    takeOut: '家計簿から取り消す',
  },
};
