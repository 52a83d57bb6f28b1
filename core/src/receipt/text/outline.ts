import {foldText} from '../../text';

// Each group is read as its first character.
const LOOKALIKES = [
  'アァ',
  'イィ',
  'ウゥ',
  'エェ工',
  'オォ才',
  'カヵ力',
  'ケヶ',
  'タ夕',
  'チ千',
  'ツッシ',
  'ト卜',
  'ニ二',
  'ハ八',
  'フ7',
  'ヤャ',
  'ユュ',
  'ヨョ',
  'ロ口',
  'ンソ',
  'o0',
  'l1i',
  's5',
];

const PLAIN = new Map(
  LOOKALIKES.flatMap(group =>
    [...group].map(character => [character, group.charAt(0)]),
  ),
);

const CONFUSED = new RegExp(
  `[${LOOKALIKES.map(group => group.slice(1)).join('')}]`,
  'g',
);

/** Text without what recognisers get wrong most: punctuation, long vowels, voicing marks and lookalikes. */
export const outlineOf = (text: string): string =>
  foldText(text)
    .normalize('NFD')
    .replace(/[^a-z\dァ-ヶ一-鿿々]|(?<=[ァ-ヶ]\p{Mn}?)一/gu, '')
    .replace(CONFUSED, character => PLAIN.get(character) ?? character);

/** Its pairs of neighbouring characters, most of which outlast a misread. */
export function pairsIn(outline: string): Set<string> {
  const pairs = new Set<string>();
  for (let at = 2; at <= outline.length; at++) {
    pairs.add(outline.slice(at - 2, at));
  }
  return pairs;
}
