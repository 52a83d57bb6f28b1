import {STARTER_KEYS, type StarterKey} from '../book/starter-categories';
import {foldText} from '../text';
import {FOOD_WORDS} from './words/food';
import {NON_FOOD_WORDS} from './words/non-food';

export interface KnownWord {
  /** Folded. */
  word: string;
  category: StarterKey;
}

const WORDS: Partial<Record<StarterKey, string>> = {
  food: FOOD_WORDS,
  ...NON_FOOD_WORDS,
};

function indexByInitial(): Map<string, KnownWord[]> {
  const longestFirst = STARTER_KEYS.flatMap(category =>
    (WORDS[category]?.match(/\S+/g) ?? []).map(word => ({
      word: foldText(word),
      category,
    })),
  ).sort((a, b) => b.word.length - a.word.length);
  const index = new Map<string, KnownWord[]>();
  for (const known of longestFirst) {
    const initial = known.word.charAt(0);
    index.set(initial, [...(index.get(initial) ?? []), known]);
  }
  return index;
}

// Built on first use, so that it adds nothing to start-up.
let byInitial: Map<string, KnownWord[]> | undefined;

/** From left to right, the longest at each place: フライパン is not フライ and パン. */
export function knownWordsIn(name: string): KnownWord[] {
  byInitial ??= indexByInitial();
  const text = foldText(name);
  const found: KnownWord[] = [];
  for (let at = 0; at < text.length;) {
    const known = byInitial
      .get(text.charAt(at))
      ?.find(({word}) => text.startsWith(word, at));
    if (known) {
      found.push(known);
    }
    at += known?.word.length ?? 1;
  }
  return found;
}
