/** Greetings, slogans and adverts are sentences, and a shop's name is not. */
export const SENTENCE =
  /[!。、]|[いりしきけれえてちげ来]ま(す|せ|し[たて])|です|くださ|下さ|ありがと|有難|[ご御]来店|ご利用|毎[度月週日]|募集|キャンペーン|限定|発売|お得|実施中/;

/** What a paper calls itself, or opens with. */
export const TITLE =
  /[領収頁].?[書証]|[領頁]収|レシート|明細|控え?$|伝票|[上用]票|計算書|請求書|納品書|証明書|再発行|^(お?会計|お?買い?上げ?|返品|免税|テイクアウト|イートイン|お?持ち?帰り|店内.{0,2})$|receipt|invoice|thank|welcome|いらっしゃい/i;

export const COMPANY = /株式会社|有限会社|合同会社|\([株有同]\)/;

/** 〇〇店 names a branch, unless 店 is part of the trade, as in 書店. */
export const BRANCH = /(?:(?<![書商酒飯茶門貨肉売琲理子])店|営業所)(?=\s|$)/;

/** ライフ 中野店 is ライフ. A branch that no space sets apart stays. */
export const withoutBranch = (name: string): string =>
  name.trim().replace(/\s+\S+$/, last => (BRANCH.test(last) ? '' : last));

const ADDRESS =
  /〒|丁目|番地|\d番\d|[都道府県].+[市区町村郡]|[市区町].*\d|\d[-ー]\d|\d[F階]$|ビル.{0,3}$/;

/** A branch may be named after its block or its road: 銀座3丁目店. */
export const isAddress = (text: string): boolean =>
  ADDRESS.test(text) && !/^[^〒-]*店$/.test(text);

/** Shops say where they are by the chains around them. */
export const isDirections = (text: string): boolean =>
  /\S(店内|となり|隣|向かい|前駅|出口)|\d ?[F階]$/.test(text) &&
  !BRANCH.test(text);
