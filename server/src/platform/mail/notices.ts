/** Something that happened to an account, of which its member is told by mail. `card` is masked. */
export type Notice =
  | {kind: 'card_linked' | 'card_unlinked'; card: string}
  | {kind: 'account_deleted'};

function wordsFor(notice: Notice, programme: string) {
  switch (notice.kind) {
    case 'card_linked':
      return {
        subject: 'カードを連携しました / Your card is linked',
        ja: [
          `${programme}のカード（${notice.card}）を連携しました。これから獲得するポイントは、このカードに付与されます。`,
          'お心当たりがない場合は、アプリの「設定」で連携中のカードをご確認ください。',
        ],
        en: [
          `Your ${programme} card (${notice.card}) is now linked. Points that you earn from now on go to this card.`,
          "If this wasn't you, check the linked card in the app's Settings.",
        ],
      };
    case 'card_unlinked':
      return {
        subject: 'カードの連携を解除しました / Your card is unlinked',
        ja: [
          `${programme}のカード（${notice.card}）の連携を解除しました。獲得済みのポイントはカードに残ります。`,
          '家計簿は引き続きお使いいただけますが、カードを連携するまでポイントは貯まりません。',
          'お心当たりがない場合は、アプリの「設定」からもう一度連携してください。',
        ],
        en: [
          `Your ${programme} card (${notice.card}) is no longer linked. Points already earned stay on the card.`,
          'You can keep using your account book, but receipts earn no points until you link a card.',
          "If this wasn't you, link the card again in the app's Settings.",
        ],
      };
    case 'account_deleted':
      return {
        subject: 'アカウントを削除しました / Your account is deleted',
        ja: [
          'つもレシのアカウントと、家計簿の記録、レシートの写真を削除しました。',
          `${programme}の会員登録と、獲得済みのポイントはそのまま残ります。`,
          'これまでご利用いただき、ありがとうございました。',
        ],
        en: [
          'Your Tsumoreshi account has been deleted, with its entries and receipt photos.',
          `Your ${programme} membership and the points you have earned are not affected.`,
          'Thank you for using Tsumoreshi.',
        ],
      };
  }
}

/** Japanese, then English: the language is chosen on each phone, so the server does not know it. */
export function writeNotice(
  notice: Notice,
  programme: string,
): {subject: string; text: string} {
  const {subject, ja, en} = wordsFor(notice, programme);
  return {
    subject: `【つもレシ】${subject}`,
    text: [...ja, '――――――――――', ...en, 'つもレシ / Tsumoreshi'].join('\n\n'),
  };
}
