import {cardLinkSchema} from './profile';

it.each(['１２３４　５６７８　９０１２　３４５６', '1234-5678ー9012‐3456'])(
  'accepts the card number %s',
  cardNumber => {
    expect(cardLinkSchema.parse({cardNumber})).toEqual({
      cardNumber: '1234567890123456',
    });
  },
);

it('says what is wrong with a short card number', () => {
  expect(
    cardLinkSchema.safeParse({cardNumber: '1234'}).error.issues[0].message,
  ).toBe('Must be 16 digits');
});
