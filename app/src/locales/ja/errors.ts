import type {errors as english} from '../en/errors';
import type {Japanese} from '../japanese';

export const errors: Japanese<typeof english> = {
  unreachable:
    'サーバーに接続できませんでした。通信状況を確認するか、しばらくしてからお試しください。',
  offline:
    'この操作には通信が必要です。接続を確認して、もう一度お試しください。',
  unexpected:
    '処理できませんでした。端末の空き容量を確認して、もう一度お試しください。',
  crash: {
    title: '問題が発生しました',
    message: '記録と未送信のレシートはそのまま残っています。',
    restart: 'アプリを開き直す',
  },
  codes: {
    invalid_input: '受け付けられませんでした：{{reason}}',
    unauthorised: 'もう一度ログインしてください。',
    sign_in_refused: 'ログインを確認できませんでした。もう一度お試しください。',
    session_ended:
      'ログアウトされました。記録は残っていますので、もう一度ログインしてください。',
    account_deleted: 'このアカウントは削除されています。',
    not_found: '見つかりませんでした。すでに削除された可能性があります。',
    book_not_found: 'この家計簿は開けません。',
    book_restored:
      'サーバーがバックアップから復元されました。もう一度お試しください。',
    invitation_invalid:
      'この招待コードは使えません。入力内容を確認するか、新しい招待を送ってもらってください。',
    already_in_household:
      'すでに世帯に参加しています。先に今の世帯から退出してください。',
    household_full: '世帯に参加できるのは{{people}}人までです。',
    display_name_taken: 'この世帯には同じ名前の人がすでにいます。',
    founder_only: 'メンバーを外せるのは世帯の管理者だけです。',
    last_person:
      'この世帯のメンバーはあなただけです。家計簿はそのまま使うか、削除できます。',
    others_remain: 'ほかのメンバーがいる世帯は削除できません。',
    author_only: '記録を移動できるのは、登録した本人だけです。',
    entry_moved: 'この記録は、もう一方の家計簿に移動されています。',
    category_unmatched:
      '移動先に同じカテゴリがありません。もう一度操作して、カテゴリを選んでください。',
    product_unknown:
      'この商品は検索できません。\n商品名を直接入力してください。',
    id_taken: 'このままでは保存できませんでした。開いて保存し直してください。',
    card_in_use:
      'このカードは別のアカウントに連携されています。先にそちらで連携を解除してください。',
    category_name_taken: '同じ名前のカテゴリがすでにあります。',
    entry_overtaken:
      'この記録は別の端末で変更されました。この内容を残すには、もう一度保存してください。',
    entry_deleted: 'すでに削除されています。',
    body_too_large: '一度に送れる量（{{bodyMegabytes}}MB）を超えています。',
    photo_too_large:
      '写真が大きすぎます。上限は{{photoMegabytes}}MB、{{megapixels}}メガピクセル（形式により{{heavyMegapixels}}または{{progressiveMegapixels}}）、一辺{{photoSide}}ピクセルです。',
    photo_unreadable:
      'このファイルは写真として読み込めません。JPEGかPNGを選んでください。',
    card_rejected: '{{reason}}',
    category_protected: '「未分類」は削除も非表示もできません。',
    too_many_categories: 'カテゴリは{{categories}}個までです。',
    too_many_budgets: '1つの予算に設定できる月は{{budgets}}件までです。',
    too_many_recurring: '毎月の記録は{{recurring}}件までです。',
    too_many_rows: '取り込めるのは{{rows}}行までです。',
    receipt_in_future: '未来の日付のレシートは登録できません。',
    receipt_too_old: '購入から{{days}}日を過ぎたレシートは登録できません。',
    photo_missing: 'レシートの写真が見つかりません。',
    photo_hash_mismatch:
      'レシートの写真が正しく届きませんでした。もう一度送信してください。',
    rate_limited: '試行回数が多すぎます。しばらく待ってからお試しください。',
    server_fault:
      'サーバーで問題が発生しました。少し待ってからお試しください。',
    partner_unavailable:
      'ポイントプログラムに接続できません。少し待ってからお試しください。',
  },
  fields: {
    required: '入力してください。',
    invalid: '入力内容を確認してください。',
    tooLong: '{{limit}}文字以内で入力してください。',
    tooMany: '明細は{{limit}}件までです。',
    tooLarge: '{{limit}}以下で入力してください。',
    tooSmall: '{{limit}}以上で入力してください。',
  },
  problems: {
    not_text: '保存できない文字が含まれています。',
    not_a_number: '整数を数字だけで入力してください。',
    date_out_of_range: '{{first}}年から{{last}}年までの日付を選んでください。',
    ends_before_start: '終了は開始以降にしてください。',
    below_minimum: '下限以上の金額を入力してください。',
    card_digits: 'カードに記載の16桁の番号を入力してください。',
    barcode: '商品のバーコードではありません。',
    store_required: '店名を入力してください。',
    lines_required: '明細を1件以上追加してください。',
    photo_required: 'レシートの登録には写真が必要です。',
    expense_only: 'レシートや返金にできるのは支出だけです。',
    amount_required: '1円以上の金額を入力してください。',
    total_mismatch: '合計が明細と一致しません。',
    wrong_sign: 'マイナス記号を付けずに入力してください。',
    line_too_large: '明細1件の金額は{{yen}}までです。',
    repeated_id: '同じ明細が2つあります。どちらかを削除してください。',
    unknown_parent: 'この値引きの対象商品がありません。',
  },
};
