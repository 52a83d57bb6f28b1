import {kindOf} from './row-kind';

test.each(
  Object.entries({
    total: ['合 計', '総合計', 'お買上計', '合計(税込)', 'ご請求額'],
    sum: ['計', '合', '含計'],
    subtotal: ['小計', '税抜合計', '値引後金額'],
    taxBase: ['8%対象', '(外税10%対象額'],
    tax: ['外税', '(内消費税等', '税合計', '10%税'],
    discount: ['値引', '割引 30%', '半額', '小計値引'],
    discountRecap: ['値引合計'],
    points: ['ポイント利用'],
    void: ['取消'],
    tender: ['お預り合計'],
    payment: ['現金', '現計', 'クレジット売上', 'PayPay'],
    change: ['お釣り', 'つり銭'],
    itemCount: ['合計点数'],
    heading: ['【領収書】', '2026年11月3日'],
    note: ['割引除外', '利用可能ポイント', 'レジ 2'],
    text: ['レジ袋', '腕時計', '釣り竿', 'カードケース', 'ごみ袋(非課税)'],
  }).flatMap(([kind, labels]) => labels.map(label => [label, kind])),
)('%s is of kind %s', (label, kind) => {
  expect(kindOf(label)).toBe(kind);
});
