export const PHONE_NUMBER = /\(?0\d{1,4}[-ー()] ?\d{1,4}[-ー)] ?\d{3,4}(?!\d)/;

const LABELLED_PHONE_NUMBER = /(?:TEL|電話)\D{0,4}(0\d{9,10})(?!\d)/i;
// A freephone number is the whole chain's or a card company's, and says nothing about this shop.
const SHOP_LINE = /^0(?!0|120|800)\d{9,10}$/;
const REGISTRATION_NUMBER =
  /(?:T|(?:登録|事業者)番号\D{0,3}[17]?)(\d{13})(?!\d)/;

function phoneIn(text: string): string | undefined {
  const printed =
    PHONE_NUMBER.exec(text)?.[0] ?? LABELLED_PHONE_NUMBER.exec(text)?.[1];
  const digits = printed?.replace(/\D/g, '') ?? '';
  return SHOP_LINE.test(digits) &&
    !/No|(?<!電話)番号|^FAX|(\d+-){3}/.test(text.replace(/(?<=.)FAX.*/, ''))
    ? digits
    : undefined;
}

/** The shop's phone number, then its company's invoice registration number, as far as they were read. */
export function shopKeys(rows: readonly string[]): string[] {
  const texts = rows.map(row => row.replace(/ /g, ''));
  const phone = texts.map(phoneIn).find(Boolean);
  const registration = texts
    .map(text => REGISTRATION_NUMBER.exec(text.replace(/-/g, ''))?.[1])
    .find(Boolean);
  return [
    ...(phone ? [`tel:${phone}`] : []),
    ...(registration ? [`T${registration}`] : []),
  ];
}

/** A phone number is one shop's own, unlike its other keys. */
export const isPhoneKey = (key: string): boolean => key.startsWith('tel:');
