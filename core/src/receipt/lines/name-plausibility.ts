import {knownWordsIn} from '../../categoriser/known-words';
import {spellingOf} from '../../categoriser/spelling';
import {sumOf} from '../../money';

/** The plausibility of a name with no known word and nothing odd. */
export const PLAUSIBLE = 0.8;

// What real names seldom hold and misread ones often do, with how much each takes off.
const ODDITIES: [pattern: RegExp, weight: number][] = [
  // Signs that tills don't print in names
  [/[^\wÀ-ÿぁ-んァ-ヶ一-鿿々〆ー\s()[\]【】&%/.,+'・#×~:!®-]/g, 0.55],
  // Kana that cannot begin a word or follow that sound
  [
    /(?:^|[\s-]|[一-鿿\w](?![っん]))[ァィゥェォャュョッンーぁぃぅぇぉゃゅょっん]|[^キシチニヒミリギジヂビピテデフヴ][ャュョ]|[^きしちにひみりぎじびぴ][ゃゅょ]|[ッっ][ッっーンア-オナ-ノマ-ロ]|ーー|ッ(?![とて])[ぁ-ん]|[ゐゑヰヱヲヵヮ]/g,
    0.55,
  ],
  // A lone character of one script inside a word of another
  [
    /[ァ-ヶ](?![付用入味風型式産生丼袋缶茶酒油粉肉卵麺塩酢焼巻大中小白黒赤])[一-鿿a-z](?=[ァ-ヶ])|[ァ-ヶ](?![のとやなで])[ぁ-ん](?=[ァ-ヶ])|[ぁ-ん一-鿿](?![ノケ])[ァ-ロ](?![ァ-ヶー])|[a-z](?![のと入用])[ぁ-ヶ一-鿿](?=[A-Za-z]{2})/g,
    0.3,
  ],
  // Letters that spell nothing: no vowel, or capitals and digits among small ones
  [
    /\b(?![kmc][glm]\b|pcs?\b)[b-df-hj-np-tv-xz]{2,}\b|[a-z][A-Z]{2}|[A-Z]{2}[a-z][A-Z]|[a-z]\d[a-z]{2}/g,
    0.3,
  ],
  // A katakana that stands by itself, or a size with nothing that it is the size of
  [/\s[ァ-ヶ](?=\s|$)|^\d* ?(?:ml|kg)$/gi, 0.3],
  // A stutter
  [/(?![コナサマパ])([ァ-ヶ])\1/g, 0.2],
];

// Real words keep to a script for several letters.
const SCRAP_WEIGHT = 0.09;
const SCRAPS_ALLOWED = 2;

/** From 0 to 1: how much a name looks like real words. */
export function namePlausibility(name: string): number {
  const {sounds, startsWord} = spellingOf(name);
  const words = knownWordsIn(name).filter(({weight}) => weight >= 3);
  const knownShare = sumOf(words, ({length}) => length) / (sounds.length || 1);
  const scraps = sounds.filter(
    (sound, at) =>
      sound >= 'ぁ' &&
      startsWord[at] &&
      startsWord[at + 1] !== false &&
      !words.some(word => at >= word.at && at < word.at + word.length),
  );
  const oddness =
    sumOf(
      ODDITIES,
      ([pattern, weight]) => (name.match(pattern)?.length ?? 0) * weight,
    ) +
    SCRAP_WEIGHT * Math.max(scraps.length - SCRAPS_ALLOWED, 0);
  const isScrap = name.length === 1 && knownShare === 0;
  return Math.min(
    Math.max(PLAUSIBLE + 0.3 * knownShare - oddness - (isScrap ? 0.3 : 0), 0),
    1,
  );
}
