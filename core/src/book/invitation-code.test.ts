import {invitationCodeFrom, readInvitationCode} from './invitation-code';

const CODE = '01AB-CDZ0-1XY9';

test('each random byte gives one character', () => {
  expect(
    invitationCodeFrom(
      Uint8Array.of(0, 1, 10, 11, 12, 13, 255, 32, 33, 29, 30, 9),
    ),
  ).toBe(CODE);
});

test.each([
  CODE,
  '01abcdz01xy9',
  ' 01AB CDZ0 1XY9\n',
  '０１ＡＢー ＣＤＺ０−１ＸＹ９',
  'OlAB-CDZo-IXY9',
  `つもレシの招待コードは「${CODE}」です。2027-03-12 10:00まで有効です。`,
  `Join my household in Tsumoreshi with the code ${CODE}. It lasts 48 hours.`,
])('%j reads as the code', typed => {
  expect(readInvitationCode(typed)).toBe(CODE);
});
