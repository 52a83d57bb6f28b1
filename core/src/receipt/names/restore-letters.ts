const KATAKANA_OF: Record<string, string> = {
  一: 'ー',
  力: 'カ',
  口: 'ロ',
  夕: 'タ',
  工: 'エ',
  二: 'ニ',
  八: 'ハ',
  才: 'オ',
  へ: 'ヘ',
  り: 'リ',
};

const AMONG_KATAKANA =
  /(?<=[ァ-ヶ])[一力口夕工二八才へり](?=[ァ-ヶー])|[力口夕工二八才](?=[ーッャュョ])|(?<=[ァ-ヶ])一(?=\s|$)|(?<=[ァ-ヶー])夕(?=\s|$)/g;

// Nothing lengthens ン or ッ, and after a short last sound a hyphen leads to a size or a type: サイズ-M.
const LONG_VOWEL = /(?<=[ァ-ヶ])(?<![ンッ])(?:(?<![スズトドクプム])-|-(?!\w))/g;

/** Inside a word in katakana, a character that looks like one is one. */
export const withKatakanaRestored = (text: string): string =>
  text
    .replace(LONG_VOWEL, 'ー')
    .replace(AMONG_KATAKANA, other => KATAKANA_OF[other] ?? other);

const AMONG_CAPITALS =
  /(?<=[A-Z])[口ロ]+(?=[A-Z])|(?<=[A-Z]{2})口|(?<=\b[A-Z]+)0(?=[A-Z]+\b)/g;
const BEFORE_OR_AFTER_KA =
  /(?<=[添追参])[カ力]口?(?![ァ-ヶー])|(?<![ァ-ヶー])[カ力]口?(?=[工熱湿糖盟])/g;

/** Mends the letters that recognisers take for those of another script. */
export const withLettersRestored = (text: string): string =>
  withKatakanaRestored(text.replace(BEFORE_OR_AFTER_KA, '加'))
    .replace(AMONG_CAPITALS, found => 'O'.repeat(found.length))
    .replace(/(?<=\d)m[1I|]/, 'ml');
