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
