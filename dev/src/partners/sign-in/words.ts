import {PROGRAMME_NAME} from '../page';
import {CODE_MINUTES} from './mailed-codes';

const ja = {
  email: {
    title: 'ログイン',
    lead: 'つもレシで使う会員アカウントのメールアドレスを入力してください。確認コードをお送りします。',
    label: 'メールアドレス',
    button: 'コードを送信',
  },
  code: {
    title: '確認コードを入力',
    lead: (email: string) =>
      `${email} に6桁のコードをお送りしました。${CODE_MINUTES}分以内に入力してください。`,
    label: '確認コード',
    button: 'ログイン',
  },
  cancel: 'キャンセル',
  startAgain: 'コードを送り直す',
  faults: {
    badAddress: 'メールアドレスの形式が正しくありません。',
    notSent: 'メールを送信できませんでした。しばらくしてからお試しください。',
    wrong: 'コードが違います。メールをもう一度お確かめください。',
    spent: 'このコードは使えなくなりました。新しいコードを送信してください。',
  },
  failed: {
    title: 'ログインを続けられません',
    lead: 'この画面を閉じて、アプリからやり直してください。',
  },
  mail: (code: string) => ({
    subject: `【${PROGRAMME_NAME}】確認コード`,
    text: `確認コード: ${code}\n\n${CODE_MINUTES}分以内に入力してください。お心当たりがない場合は、このメールを破棄してください。`,
  }),
};

const en: typeof ja = {
  email: {
    title: 'Sign in',
    lead: "Continue to Tsumoreshi with your member account. We'll send you a code.",
    label: 'E-mail address',
    button: 'Send code',
  },
  code: {
    title: 'Enter your code',
    lead: email =>
      `We sent a 6-digit code to ${email}. It works for ${CODE_MINUTES} minutes.`,
    label: 'Code',
    button: 'Sign in',
  },
  cancel: 'Cancel',
  startAgain: 'Send a new code',
  faults: {
    badAddress: "That doesn't look like an e-mail address.",
    notSent: "We couldn't send the e-mail. Try again shortly.",
    wrong: "That code isn't right. Check it and try again.",
    spent: 'That code no longer works. Send a new one.',
  },
  failed: {
    title: "Sign-in can't continue",
    lead: 'Close this page and start again from the app.',
  },
  mail: code => ({
    subject: `Your ${PROGRAMME_NAME} sign-in code`,
    text: `Your code: ${code}\n\nIt works for ${CODE_MINUTES} minutes. If you didn't ask for it, ignore this e-mail.`,
  }),
};

export const WORDS = {ja, en};
