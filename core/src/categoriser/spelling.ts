import {outlineOf} from '../receipt/text/outline';
import {foldText} from '../text';

/** Text letter by letter, without spaces or signs. All three have an entry for each letter. */
export interface Spelling {
  /** Without voicing, long vowels and lookalikes. */
  outline: string;
  /** With them. Small kana are large, as many tills print them. */
  sounds: string[];
  /** Whether a space or a change of script comes before it. */
  startsWord: boolean[];
}

interface Letter {
  outline: string;
  sound: string;
  script: number;
}

const SCRIPTS = [/[ぁ-ん]/, /[ァ-ヶ]/, /[a-z]/i, /\d/];
const LONG_VOWELS = 'ー-一~';
const SMALL_KANA = /[ァィゥェォッャュョ]/;

const letters = new Map<string, Letter>();

function letterOf(character: string): Letter {
  let letter = letters.get(character);
  if (!letter) {
    letter = {
      outline: outlineOf(character).slice(0, 1),
      sound: foldText(character).replace(SMALL_KANA, small =>
        String.fromCharCode(small.charCodeAt(0) + 1),
      ),
      script: SCRIPTS.findIndex(script => script.test(character)),
    };
    letters.set(character, letter);
  }
  return letter;
}

/** 一 lengthens only katakana, since it also begins words: つぶ一番. */
const lengthens = (character: string, {script}: Letter) =>
  LONG_VOWELS.includes(character) &&
  (script === 1 || (script === 0 && character !== '一'));

/** Expects text in its ordinary width. */
export function spellingOf(text: string): Spelling {
  const spelling: Spelling = {outline: '', sounds: [], startsWord: []};
  let previous: Letter | undefined;
  for (const character of text) {
    if (previous && lengthens(character, previous)) {
      spelling.sounds[spelling.sounds.length - 1] = `${previous.sound}ー`;
      continue;
    }
    const letter = letterOf(character);
    if (letter.outline) {
      spelling.outline += letter.outline;
      spelling.sounds.push(letter.sound);
      spelling.startsWord.push(letter.script !== previous?.script);
    }
    previous = letter.outline ? letter : undefined;
  }
  return spelling;
}
