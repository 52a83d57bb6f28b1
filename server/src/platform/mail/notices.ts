/** Something that happened to an account, of which its member is told by mail. `card` is masked. */
export type Notice =
  | {kind: 'card_linked' | 'card_unlinked'; card: string}
  | {kind: 'person_joined'; name: string}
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
    case 'person_joined':
      return {
        subject: '世帯にメンバーが参加しました / Someone joined your household',
        ja: [
          `「${notice.name}」さんが、招待コードであなたの世帯に参加しました。世帯の家計簿の記録と写真を、すべて見たり変更したりできます。`,
          'お心当たりがない場合は、アプリの「設定」の「世帯」からメンバーを外してください。',
        ],
        en: [
          `“${notice.name}” has joined your household with an invitation code, and can now see and change everything in its book.`,
          "If you weren't expecting them, remove them under Household in the app's Settings.",
        ],
      };
    case 'account_deleted':
      return {
        subject: 'アカウントを削除しました / Your account is deleted',
        ja: [
          'つもレシのアカウントと、家計簿の記録、レシートの写真を削除しました。ほかの方と共有していた世帯の記録は、お名前と写真を除いてその世帯に残ります。',
          `${programme}の会員登録と、獲得済みのポイントはそのまま残ります。`,
          'これまでご利用いただき、ありがとうございました。',
        ],
        en: [
          'Your Tsumoreshi account has been deleted, with its entries and receipt photos. Any entries in a household that others still keep stay there, without your name or photos.',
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
