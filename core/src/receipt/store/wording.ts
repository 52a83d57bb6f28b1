/** Greetings, slogans and adverts are sentences, and a shop's name is not. */
export const SENTENCE =
  /[!。、]|[いりしきけれえてちげ来]ま(す|せ|し[たて])|です|くださ|下さ|ありがと|有難|[ご御]来店|ご利用|毎[度月週日]|募集|キャンペーン|限定|発売|お得|実施中/;

export const COMPANY = /株式会社|有限会社|合同会社|\([株有同]\)/;

/** 〇〇店 names a branch, unless 店 is part of the trade, as in 書店. */
export const BRANCH = /(?<![書商酒飯茶門貨肉売琲理子])店(?=\s|$)/;

/** ライフ 中野店 is ライフ. A branch that no space sets apart stays. */
export const withoutBranch = (name: string): string =>
  name.trim().replace(/\s+\S+$/, last => (BRANCH.test(last) ? '' : last));

export const ADDRESS =
  /〒|丁目|番地|\d番\d|[都道府県].+[市区町村郡]|[市区町].*\d|\d[-ー]\d|\d[F階]$|ビル.{0,3}$/;
