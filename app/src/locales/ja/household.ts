import type {household as english} from '../en/household';
import type {Japanese} from '../japanese';

export const household: Japanese<typeof english> = {
  title: '世帯',
  note: '家族とひとつの家計簿をつける',
  books: {own: '自分の家計簿', household: '世帯の家計簿'},
  destinations: {own: '保存先：自分', household: '保存先：世帯'},
  switching: {
    title: '家計簿を選ぶ',
    label: '{{book}}。家計簿を切り替える',
    own: 'あなただけが見られます',
    household: '{{names}}が見られます',
    drafts_other: '未登録のレシート {{count}}枚',
    unsent_other: 'もう一方の家計簿に、未送信の変更が{{count}}件あります。',
    open: '{{book}}に切り替える',
  },
  payer: {expense: '支払った人', income: '受け取った人'},
  paidBy: {expense: '支払い：{{name}}', income: '受け取り：{{name}}'},
  addedBy: '登録：{{name}}',
  person: 'メンバー',
  everyone: '全員',
  nobody: '名前なし',
  intro: {
    title: '家計簿を家族といっしょに',
    message:
      'ひとつの家計簿を{{people}}人まで共有できます。アカウント・カード・ポイント・自分の家計簿は、それぞれのままです。',
  },
  name: {
    label: '世帯での名前',
    hint: 'あなたが支払った記録に表示されます。',
    change: '名前を変更',
  },
  start: {
    title: '世帯をつくる',
    confirm: 'つくる',
    way: 'はじめ方',
    empty: '空の家計簿ではじめる',
    emptyNote: '今の家計簿の内容は共有されません。',
    moving: '今の家計簿の内容を移す',
    movingNote: '自分の家計簿は、カテゴリを残して空になります。',
    unsent_other:
      '未送信の変更が{{count}}件あります。このうち新しい記録は、自分の家計簿に残ります。',
  },
  seen: {
    title: '全員が閲覧・変更できるもの',
    empty:
      '世帯の家計簿に保存した記録だけです。品目・メモ・写真とあなたの名前を含みます。',
    moving:
      'これまでのすべての記録（品目・メモ・写真・医療費の情報を含む）、カテゴリ、予算、毎月の記録、取り込み履歴、学習した名前と、今後世帯に保存する記録です。',
    never: 'メンバーには見えないもの',
    neverNote: '自分の家計簿、メールアドレス、カード、ポイント',
  },
  join: {
    title: '招待コードで参加',
    code: '招待コード',
    codeHint: '届いたメッセージをそのまま貼り付けても使えます。',
    next: '次へ',
    whose: '{{name}}さんの世帯',
    people_other: 'メンバー {{count}}人',
    confirm: '参加する',
  },
  people: {
    title: 'メンバー（{{count}}/{{most}}人）',
    you: 'あなた',
    founder: '管理者',
    joined: '{{date}}に参加',
  },
  remove: {
    label: '{{name}}さんを外す',
    title: '{{name}}さんを外しますか？',
    message:
      'すぐに家計簿を開けなくなります。控えが必要なら先に書き出してください。登録済みの記録は残り、未使用の招待は無効になります。',
    confirm: '世帯から外す',
  },
  invite: {
    group: '招待',
    title: '家族を招待',
    note: 'コードは1人分、{{hours}}時間有効です',
    expires: '{{moment}} まで有効',
    once: 'このコードを使った人は、世帯の家計簿をすべて見られます。コードはこの画面でだけ表示されます。',
    share: 'コードを送る',
    message:
      'つもレシで家計簿を共有しましょう。「設定 › 世帯 › 招待コードで参加」で次のコードを入力してください。\n{{code}}\n{{moment}} まで、1回だけ使えます。',
    open: '未使用の招待（{{name}}）',
    revoke: '取り消す',
    revoked: '招待を取り消しました。',
  },
  export: '世帯の家計簿を書き出す',
  unsent_other:
    '世帯に届いていない変更が{{count}}件あります。新しい記録は自分の家計簿に移り、それ以外の変更は破棄されます。',
  leave: {
    title: '世帯から退出',
    book: '世帯の家計簿は開けなくなります',
    bookNote:
      'あなたの端末から消去されます。もう一度参加するには、新しい招待が必要です。',
    entries: 'あなたの記録は世帯に残ります',
    entriesNote:
      '名前と写真も残ります。手元に置きたい記録は、先に自分の家計簿へ移してください。',
    successor: '{{name}}さんが管理者になります',
    confirm: '退出する',
    done: '世帯から退出しました。',
  },
  delete: {
    title: '世帯を削除',
    book: '世帯の家計簿は消去されます',
    bookNote:
      'メンバーはあなただけです。世帯の記録・写真・カテゴリ・予算がすべて消え、元に戻せません。',
    entries: '自分の家計簿とポイントは残ります',
    entriesNote: '残したい記録は、先に自分の家計簿へ移してください。',
    confirm: '完全に削除する',
    done: '世帯を削除しました。',
  },
  deleteAccount: {
    entries: 'あなたの記録は世帯に残ります',
    entriesNote: '世帯から退出し、記録からあなたの名前と写真が消えます。',
  },
  ending: {
    closed: '世帯のメンバーではなくなりました。',
    cleared: '世帯の家計簿は、この端末から消去しました。',
    kept_other:
      '世帯に届いていなかった記録{{count}}件は、自分の家計簿に移しました。',
    dropped_other: '未送信だった変更{{count}}件は反映できませんでした。',
    dismiss: '確認しました',
  },
  move: {
    own: '自分の家計簿へ移す',
    ownNote: 'ほかのメンバーには見えなくなります',
    household: '世帯の家計簿へ移す',
    householdNote: 'メモや写真も含めて、メンバーに共有されます',
    unmatched: '「{{category}}」の移し先',
    unsent: '送信が済むと移せるようになります。',
    confirm: '移す',
    done: '{{book}}へ移しました。',
  },
};
