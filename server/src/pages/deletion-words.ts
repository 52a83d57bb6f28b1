const en = {
  title: 'Delete your account',
  lead: 'You can delete your Tsumoreshi account here, without the app. Sign in first. Nothing is deleted until you confirm.',
  signIn: 'Sign in with partner account',
  byMail:
    'Choose Delete account in the app’s Settings, or write to us from your account’s e-mail address.',
  effects: [
    {
      heading: 'What is erased',
      points: [
        'Your account and your own book, with every entry, photo, category and budget. To keep a copy, export it in the app first.',
        'Changes that your phones have not sent yet.',
        'Your household’s book, if you are the last person in it.',
      ],
    },
    {
      heading: 'What stays',
      points: [
        'The points on your card, and your partner account.',
        'Entries that you added to a household with other people, without your name and photos.',
        'A few records that stop points being paid twice. The privacy notice lists all that stays, and for how long.',
      ],
    },
  ],
  privacy: 'Privacy notice',
  question: 'Delete your account?',
  signedInAs: (name: string) =>
    `You are signed in as ${name}. This cannot be undone.`,
  confirm: 'Delete for good',
  cancel: 'Cancel',
  back: 'Back to the start',
  endings: {
    deleted: {
      title: 'Your account has been deleted',
      lead: 'Each of your phones clears its copy the next time the app starts with a connection.',
    },
    noAccount: {
      title: 'There is nothing to delete',
      lead: 'This partner account has no Tsumoreshi account, and none has been made.',
    },
    lapsed: {
      title: 'Please sign in again',
      lead: 'Signing in did not finish, or this page has expired. This step deleted nothing.',
    },
    unavailable: {
      title: 'Please try again later',
      lead: 'We could not finish this step just now.',
    },
  },
};

const ja: typeof en = {
  title: 'アカウントの削除',
  lead: 'アプリがなくても、ここでつもレシのアカウントを削除できます。まずログインしてください。確認するまでは削除されません。',
  signIn: '提携アカウントでログイン',
  byMail:
    'アプリの設定で「アカウントを削除」を選ぶか、ご登録のメールアドレスからご連絡ください。',
  effects: [
    {
      heading: '消去されるもの',
      points: [
        'アカウントと、自分の家計簿の記録・写真・カテゴリ・予算。控えが必要な場合は、先にアプリで書き出してください。',
        '端末からまだ送信されていない変更。',
        '世帯の家計簿（あなたが最後のメンバーの場合）。',
      ],
    },
    {
      heading: '残るもの',
      points: [
        'カードのポイントと提携アカウント。',
        'ほかのメンバーがいる世帯に追加した記録（あなたの名前と写真は消えます）。',
        'ポイントの二重付与を防ぐための記録。残る情報と期間は、プライバシーポリシーに記載しています。',
      ],
    },
  ],
  privacy: 'プライバシーポリシー',
  question: '本当に削除しますか？',
  signedInAs: name =>
    `${name} でログインしています。この操作は取り消せません。`,
  confirm: '完全に削除する',
  cancel: 'キャンセル',
  back: '最初に戻る',
  endings: {
    deleted: {
      title: 'アカウントを削除しました',
      lead: '各端末の控えは、次に通信できる状態でアプリを起動したときに消去されます。',
    },
    noAccount: {
      title: '削除するアカウントはありません',
      lead: 'この提携アカウントには、つもレシのアカウントがありません。新しく作成もしていません。',
    },
    lapsed: {
      title: 'もう一度ログインしてください',
      lead: 'ログインが完了しなかったか、ページの有効期限が切れました。この操作では何も削除されていません。',
    },
    unavailable: {
      title: 'しばらくしてからお試しください',
      lead: 'ただいま、この操作を完了できませんでした。',
    },
  },
};

export const DELETION_WORDS = {en, ja};
export type Ending = keyof typeof en.endings;
