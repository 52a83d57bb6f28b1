import {foldText} from '../../text';

const GOODS = `
部門 分類 売場 金額 商品 品 品代 品物 物販 その他 其他 他 雑 各種 単品 一品 均一 特価 特売 奉仕 見切 見切り 値下 催事 セール まとめ オープン 課税 軽減 標準 税率 対象
食品 食料 食材 生鮮 青果 野菜 果物 果実 フルーツ 精肉 肉 牛肉 豚肉 鶏肉 鮮魚 魚 塩干 刺身 寿司 惣菜 総菜 デリカ 弁当 日配 農産 水産 畜産 海産 産直 直売 地場
加工 冷凍 冷食 乾物 調味料 乳製品 飲料 ドリンク 酒 リカー 菓子 和菓子 洋菓子 生菓子 焼菓子 ケーキ パン ベーカリー グロサリー グロッサリー フード
雑貨 日用 生活 家庭 住居 消耗 衣料 婦人 紳士 子供 服 服飾 肌着 小物 化粧 コスメ 医薬 薬 文具 文房具 玩具 家電 園芸 生花 花 ペット 土産 グッズ 古着 中古
書籍 本 雑誌 文庫 新書 コミック 実用書 児童書 たばこ 食事 飲食 料理 ランチ ディナー 定食 テイクアウト 持ち帰り 持帰り 店内 イートイン
dept dpt dp plu item goods food drink grocery misc other`;

const DEPARTMENT = new RegExp(
  `^(?:(?:一般|[オ御])?(?:${GOODS.trim().split(/\s+/).map(foldText).join('|')})(?:用|[類代物部]|コーナー)?){0,4}$`,
);

const NUMBERING = /\d+[円個点]?|\b[a-z]\b|\P{L}/giu;

/** Whether a till prints this for a whole class of goods, as it does 食品 or 部門03. */
export const isDepartmentName = (name: string): boolean =>
  DEPARTMENT.test(foldText(name.replace(NUMBERING, '')));
