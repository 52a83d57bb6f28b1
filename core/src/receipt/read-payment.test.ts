import {readReceipt} from './read-receipt';
import {textLines} from './test/paper';

test.each([
  ['お預り ¥1,000\nお釣り ¥100', 'cash'],
  ['現金 ¥900\nクレジット ¥0', 'cash'],
  ['お預り ¥900\nVISA ¥900\nお釣り ¥0', 'card'],
  ['PayPayカード ¥900', 'card'],
  ['クレジットカード売上票\n金額 ¥900', 'card'],
  ['クレジット ¥700\n現金 ¥1,000\nお釣り ¥800', 'card'],
  ['クレジット(Airペイ) ¥900', 'card'],
  ['d払い ¥900', 'qr'],
  ['電子マネー ¥900\nPayPay ¥900', 'qr'],
  ['QUICPay支払 ¥900', 'emoney'],
  ['お支払方法 交通系IC', 'emoney'],
  ['お支払方法 銀行振込', 'bank'],
  ['お預り ¥900\nPayPayがご利用いただけます', 'cash'],
  ['クレジット決済で2,000円以上なら送料無料', null],
  ['WAON会員募集中', null],
  ['nanacoやアプリ', null],
  ['ポイント利用 ¥900\n現金 ¥0', null],
])('%j shows %s', (foot, payment) => {
  expect(
    readReceipt(textLines(`QUOカード用封筒 ¥900\n合計 ¥900\n${foot}`)).payment,
  ).toBe(payment);
});
