export interface TestCard {
  number: string;
  /** Why the stand-in loyalty programme rejects it. Null for a card that links. */
  rejection: {ja: string; en: string} | null;
}

const ISSUED_PREFIX = '7000';

const UNKNOWN = {
  ja: 'このカード番号は見つかりませんでした。番号をお確かめください。',
  en: 'No card has this number. Check it and try again.',
};

export const TEST_CARDS: readonly TestCard[] = [
  {number: '7000111122223333', rejection: null},
  {number: '7000444455556666', rejection: null},
  {number: '7000777788889999', rejection: null},
  {
    number: '7999000000000001',
    rejection: {
      ja: 'このカードは有効期限が切れています。',
      en: 'This card has expired.',
    },
  },
  {
    number: '7999000000000002',
    rejection: {
      ja: 'このカードは紛失のお届けにより、ご利用を停止しています。',
      en: 'This card was reported lost and is blocked.',
    },
  },
  {number: '1234567812345678', rejection: UNKNOWN},
];

/** Any number that starts like an issued card links. */
export const rejectionOf = (cardNumber: string): TestCard['rejection'] =>
  cardNumber.startsWith(ISSUED_PREFIX)
    ? null
    : (TEST_CARDS.find(card => card.number === cardNumber)?.rejection ??
      UNKNOWN);

/** The number of a card that links, and that no account has yet. */
export const newTestCard = (): string =>
  ISSUED_PREFIX + String(Math.floor(Math.random() * 1e12)).padStart(12, '0');
