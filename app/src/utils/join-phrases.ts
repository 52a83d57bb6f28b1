const WORD_JOINER = '\u2060';

// About what half of a small phone holds.
const LONGEST_WHOLE = 10;
const ENDING = 4;

// A word in kanji or katakana, then the hiragana and punctuation that hang on it.
const PHRASE =
  /[おご]?[\p{Script=Han}ァ-ヶー]+[ぁ-ゖ]*[、。？！）」]*|[ぁ-ゖ]+[、。？！）」]*/gu;

/**
 * Lets Japanese text wrap only between phrases, so that no word is split and no ending such as か？ stands alone.
 * A phrase that may be too long for a line keeps only its end together.
 */
export const joinPhrases = (text: string): string =>
  text.replace(PHRASE, phrase => {
    const letters = Array.from(phrase);
    const loose = letters.length > LONGEST_WHOLE ? letters.length - ENDING : 0;
    return (
      letters.slice(0, loose).join('') + letters.slice(loose).join(WORD_JOINER)
    );
  });
