import type {PaperCase} from './shop-papers';

/** Papers that are no till's list of goods, and bills that end below their total. */
export const SLIP_PAPERS: PaperCase[] = [
  [
    'a 領収書 that never calls its amount a total',
    `
    領収書
    但し、受講料として
    ¥7,700円
    西口教室`,
    '受講料 7700 = 7700',
  ],
  [
    'a formal sum',
    `
    金 2,800 円也
    但 書籍代`,
    '書籍代 2800 = 2800',
  ],
  [
    'an amount with a remark behind it',
    `
    金額  ¥12,540(消費税等込み)
    購入商品 乗車券類`,
    '乗車券 12540 = 12540',
  ],
  [
    'a total with its tax behind it',
    `
    紅茶  ¥660
    合計  ¥660 (内消費税 ¥60)`,
    '紅茶 660 = 660',
  ],
  [
    'a rail ticket',
    `
    みどり台から 210円区間
    小児110円`,
    '乗車券 210 = 210',
  ],
  [
    'a toll',
    `
    料金所 みどり台
    通行料金  ¥1,150-
    (ETCクレジット)
    車種 1`,
    '通行料金 1150 = 1150',
  ],
  [
    'a car park that also prints its highest charge',
    `
    入庫時刻 9:10
    請求金額  900円
    クレジット  900円
    最大料金  1,500円`,
    '駐車料金 900 = 900',
  ],
  [
    'a clinic’s bill, whose points and whole cost are not paid',
    `
    負担割合 3割
    初・再診料  75点
    検査  325点
    合計点数  400点
    合計  4,000円
    負担額  1,200円
    前回未収金  0円`,
    '診療費 1200 = 1200',
  ],
  [
    'a pharmacy’s bill with bare points',
    `
    調剤基本料  45
    薬学管理料  59
    薬剤料  96
    合計点数  200
    今回請求額  600円`,
    'お薬代 600 = 600',
  ],
  [
    'a card slip',
    `
    クレジットカード売上票
    伝票番号  04123
    金額  ¥5,830
    合計金額  ¥5,830`,
    'カード利用 5830 = 5830',
  ],
  [
    'rounding under the total, and nothing after it',
    `
    寄せ鍋  ¥3,278
    合計  ¥3,278
    端数処理  ¥-8`,
    '寄せ鍋 3278, 端数処理 -8 = 3270',
  ],
  [
    'an exchange that starts with what was brought back',
    `
    シャツ  -¥1,500
    上着  ¥3,900
    合計  ¥2,400`,
    'シャツ -1500, 上着 3900 = 2400',
  ],
  [
    'a rate that a speck has spoilt',
    `
    りんご  ¥500
    小計  ¥500
    外税28%  ¥40
    合計  ¥540`,
    'りんご 500, 消費税 40 = 540',
  ],
  [
    'an adjustment under the total',
    `
    海鮮丼  ¥1,708
    合計  ¥1,708
    調整  -8
    お預り  ¥2,000
    お釣り  ¥300`,
    '海鮮丼 1708, 調整 -8 = 1700',
  ],
];
