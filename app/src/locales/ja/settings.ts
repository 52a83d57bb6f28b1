import type {settings as english} from '../en/settings';
import type {Japanese} from '../japanese';

export const settings: Japanese<typeof english> = {
  groups: {
    book: '家計簿',
    look: '表示',
    data: 'データ',
    account: 'アカウントとヘルプ',
  },
  budgets: {
    title: '予算',
    note: '全体とカテゴリ別',
    overall: '全体の予算',
    byCategory: 'カテゴリ別（任意）',
    exceeds: 'カテゴリ別予算の合計（{{yen}}）が全体の予算を超えています。',
    spent: '支出 {{yen}}',
    set: '設定',
    none: '予算なし',
    amount: '1か月の予算',
    suggestion_other: '過去{{count}}か月の平均 {{yen}} にする',
    span: '予算を使う期間',
    spans: {onward: '{{month}}から毎月', once: '{{month}}のみ'},
    spanNotes: {
      onward: 'それより前の月の予算は変わりません。',
      once: 'ほかの月は、いつもの予算のままです。',
    },
    changesIn: '{{month}}からは、設定済みの内容に切り替わります。',
    backToUsual: 'いつもの予算に戻す',
    remove: 'この予算を削除',
  },
  monthStart: {
    title: '月の開始日',
    period: '今の期間（{{month}}）',
    points: 'ポイントは常に1日〜末日で数えます。',
  },
  categories: {
    title: 'カテゴリ',
    note: '追加・名前の変更・並べ替え',
    kind: 'カテゴリの種類',
    hint: 'タップで編集、右端をドラッグで並べ替え',
    add: 'カテゴリを追加',
    new: '新しいカテゴリ',
    edit: 'カテゴリを編集',
    name: '名前',
    taken: '「{{category}}」というカテゴリがすでにあります。',
    takenInOtherLanguage:
      'この名前は、カテゴリ「{{category}}」の英語名として使われています。',
    takenByHidden: 'そのカテゴリは非表示になっています。',
    icon: 'アイコン',
    up: '上へ移動',
    down: '下へ移動',
    hidden: '非表示',
    hide: '非表示にする',
    hideNote: '過去の記録には残ります。',
    delete: 'カテゴリを削除',
    deleteTitle: '「{{name}}」を削除しますか？',
    deleteMessage:
      'このカテゴリの記録は「{{name}}」に移り、予算は削除されます。',
  },
  recurring: {title: '毎月の記録', note: '家賃・給与・サブスクを自動で'},
  wallpaper: {
    title: '壁紙',
    intro:
      'ホームの背景に表示されます。選んだ写真はこの端末にだけ保存されます。',
    choose: '写真を選ぶ',
    names: {
      waves: '青海波',
      sakura: '桜',
      fuji: '富士',
      matcha: '抹茶',
      checks: '市松',
      night: '星空',
      photo: '自分の写真',
    },
  },
  display: {
    title: '言語と外観',
    language: '言語',
    appearance: '外観',
    system: '自動',
    ja: '日本語',
    en: 'English',
    light: 'ライト',
    dark: 'ダーク',
  },
  import: {
    title: 'データの取り込み',
    note: 'カード・PayPayの明細や、ZaimなどのCSVから',
  },
  export: {title: 'データの書き出し', note: '家計簿をCSVファイルに'},
  sharing: {
    title: 'レビューサービスへの共有',
    note: '購入した商品の情報を共有',
    intro:
      'レシートを登録すると、バーコードのある商品の情報を商品レビューサービス「{{recipient}}」に共有します。',
    fields: '共有する情報',
    barcode: 'バーコード',
    name: '商品名',
    id: '共有専用のランダムなID',
    idNote: '氏名・連絡先・カード番号は含みません。',
    never:
      '金額・店名・購入日・写真は共有しません。いつでもオフにでき、ポイントには影響しません。',
    agree: '同意してオンにする',
  },
  card: {
    title: '連携中のカード',
    since: '{{date}}に連携',
    replace: 'カードを変更',
    unlink: 'カードの連携を解除',
    unlinkTitle: '連携を解除しますか？',
    unlinkMessage:
      '獲得済みのポイントはカードに残ります。家計簿は引き続き使えますが、ポイントは貯まらなくなります。',
    unlinkConfirm: '解除する',
  },
  faq: {title: 'よくある質問', note: 'ポイント・レシート・個人情報'},
  signOut: {
    title: 'ログアウトしますか？',
    message: '家計簿はアカウントに残ります。',
    confirm: 'ログアウトする',
    unsent_other:
      '未送信の変更が{{count}}件あります。この端末に残り、次にここでログインしたときに送信されます。',
  },
  deleteAccount: {
    title: 'アカウントを削除',
    book: '家計簿は消去されます',
    bookNote:
      '記録・写真・カテゴリ・予算がすべて消え、すべての端末でログアウトされます。',
    points: 'ポイントはカードに残ります',
    pointsNote:
      'ポイントプログラムの会員登録と提携アカウントには影響しません。',
    export: '先に家計簿を書き出す',
    next: '削除に進む',
    lastTitle: '本当に削除しますか？',
    lastMessage: 'この操作は取り消せません。完了したらメールでお知らせします。',
    confirm: '完全に削除する',
    done: 'アカウントを削除しました。',
  },
};
