import {sumOf} from '../money';
import {spellingOf, type Spelling} from './spelling';
import {vocabulary, type Goods} from './vocabulary';

export interface KnownWord {
  word: string;
  goods: Goods;
  /** How unlikely it is to be there by chance: about 1 for each kana, 2 for each kanji and 1 for standing alone. */
  weight: number;
  /** Where it starts among the name's letters, and how many it takes up. */
  at: number;
  length: number;
}

interface Entry extends Spelling {
  word: string;
  goods: Goods;
  isHint: boolean;
}

const HINT_WEIGHT = 2.5;
// Below this, a voicing mark or a long vowel is all that tells two words apart: パン and バン, ビール and ビル.
const SURVIVES_MISSPELLING = 4;
const SHORTEST_CUT = 4;
// A shorter name would have fitted whole: カット is not カットバン cut off.
const NARROWEST_TILL = 6;

function indexByStart(): Map<string, Entry[]> {
  const index = new Map<string, Entry[]>();
  for (const [goods, lists] of vocabulary()) {
    for (const listed of lists.join(' ').match(/\S+/g) ?? []) {
      const isHint = listed.endsWith('?');
      const word = isHint ? listed.slice(0, -1) : listed;
      const {outline, sounds, startsWord} = spellingOf(word);
      const start = outline.slice(0, 2);
      const entries = index.get(start) ?? [];
      entries.push({word, goods, isHint, outline, sounds, startsWord});
      index.set(start, entries);
    }
  }
  return index;
}

// Built on first use, so that it adds nothing to start-up.
let byStart: Map<string, Entry[]> | undefined;

const isLatin = (sound = '') => sound < 'ぁ';

const weightOfSound = (sound: string) =>
  sound >= '一' ? 2 : (sound.length + 1) / 2;

/** How many of the entry's letters stand at that place: all, or most of them where the till cut the word off. */
function lengthAt(name: Spelling, at: number, {outline}: Entry): number {
  let length = 0;
  while (
    length < outline.length &&
    outline[length] === name.outline[at + length]
  ) {
    length++;
  }
  const isCutOff =
    name.outline.length >= NARROWEST_TILL &&
    length >= outline.length * 0.6 &&
    length + Number(name.startsWord[at]) >= SHORTEST_CUT &&
    name.startsWord[at + length] !== false;
  return length === outline.length || isCutOff ? length : 0;
}

function matchAt(name: Spelling, at: number, entry: Entry): KnownWord | null {
  const length = lengthAt(name, at, entry);
  if (length === 0) {
    return null;
  }
  const sounds = entry.sounds.slice(0, length);
  const isCutOff = length < entry.sounds.length;
  const edges =
    Number(name.startsWord[at]) + Number(name.startsWord[at + length] ?? true);
  const misspelt = sounds.filter(
    (sound, offset) => sound !== name.sounds[at + offset],
  );
  const plain = sumOf(sounds, weightOfSound);
  const mayBeMisspelt =
    plain >= SURVIVES_MISSPELLING + Number(isCutOff) - edges / 4 &&
    2 * misspelt.length <= length &&
    !misspelt.some(sound => sound >= '一');
  if (
    (misspelt.length > 0 && !mayBeMisspelt) ||
    (sounds.every(isLatin) && (edges < 2 || isCutOff))
  ) {
    return null;
  }
  const weight =
    plain + edges / 2 - Number(misspelt.length > 0) / 2 - Number(isCutOff);
  return {word: entry.word, goods: entry.goods, weight, at, length};
}

interface Split {
  score: number;
  words: KnownWord[];
}

/** The words that best account for a name, in order. Long ones count for more: フライパン is not フライ and パン. */
export function knownWordsIn(text: string): KnownWord[] {
  byStart ??= indexByStart();
  const name = spellingOf(text.normalize('NFKC'));
  const none: Split = {score: 0, words: []};
  const bestFrom = new Array<Split>(name.outline.length + 1).fill(none);
  for (let at = name.outline.length - 1; at >= 0; at--) {
    let best = bestFrom[at + 1] ?? none;
    const starts = [name.outline.charAt(at), name.outline.slice(at, at + 2)];
    for (const start of starts) {
      for (const entry of byStart.get(start) ?? []) {
        const found = matchAt(name, at, entry);
        const rest = found && bestFrom[at + found.length];
        if (rest && rest.score + found.weight ** 1.5 > best.score) {
          const weight = Math.min(
            found.weight,
            entry.isHint ? HINT_WEIGHT : Infinity,
          );
          best = {
            score: rest.score + found.weight ** 1.5,
            words: [{...found, weight}, ...rest.words],
          };
        }
      }
    }
    bestFrom[at] = best;
  }
  return bestFrom[0]?.words ?? [];
}
