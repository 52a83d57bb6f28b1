import type {account as english} from '../en/account';
import type {Japanese} from '../japanese';

export const account: Japanese<typeof english> = {
  welcome: {
    tagline: 'レシートを撮るたび、ポイントがつもる。',
    read: {
      title: '撮るだけで読み取り',
      note: '値引きも税も、1円までぴったり',
    },
    earn: {
      title: '家計簿でポイントが貯まる',
      note: '続けるほどボーナスがアップ',
    },
    keep: {
      title: '圏外でも安心',
      note: '端末に保存して、あとで自動送信',
    },
    membership:
      '会員限定のアプリです。\n提携アカウントとポイントカードが必要です。',
    membershipOf:
      '{{programme}}の会員限定アプリです。\n提携アカウントとポイントカードが必要です。',
    signIn: '提携アカウントでログイン',
    failed: 'ログインが完了しませんでした。もう一度お試しください。',
  },
  about: {
    title: 'このアプリについて',
    open: 'プライバシー・お問い合わせ',
    privacy: 'プライバシーポリシー',
    contact: 'お問い合わせ',
    licences: 'ライセンス情報',
    inBrowser: 'ブラウザで開きます',
    unopened: 'ブラウザを開けませんでした。次のアドレスでご覧ください。',
  },
  card: {
    title: 'カード連携',
    replace: 'カードを変更する',
    intro: 'ポイントは連携したカードに貯まります。',
    replaceIntro:
      'これからのポイントは新しいカードに付与されます。獲得済みのポイントは元のカードに残ります。',
    programme: 'ポイントカード',
    number: 'カード番号',
    hint: 'カードに記載の16桁です（スペース・ハイフン可）。',
    submit: '連携する',
    linked: 'カードを連携しました。',
    noCard: 'カードをお持ちでない方・未登録の方',
    register: 'カード登録ページを開く',
  },
};
