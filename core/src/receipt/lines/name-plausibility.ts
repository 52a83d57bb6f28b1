import {knownWordsIn} from '../../categoriser/known-words';
import {sumOf} from '../../money';

// What real names seldom hold and misread ones often do, with how much each takes off.
const ODDITIES: [pattern: RegExp, weight: number][] = [
  // Signs that tills don't print in names
  [/[^\wぁ-んァ-ヶ一-鿿々ー\s()[\]【】&%/.,+'・#×~:!®-]/g, 0.45],
  // Kana that cannot begin a word or follow that sound
  [
    /(?:^|\s)[ァィゥェォャュョッンーぁぃぅぇぉゃゅょっん]|[^キシチニヒミリギジヂビピテデフヴ][ャュョ]|[^きしちにひみりぎじびぴ][ゃゅょ]|[ッっ][ッっーンア-オナ-ノマ-ロ]|ーー/g,
    0.45,
  ],
  // A lone character of one script inside a word of another
  [
    /[ァ-ヶ](?![付用入味風型式産生])[一-鿿a-z](?=[ァ-ヶ])|[ァ-ヶ](?![のとや])[ぁ-ん](?=[ァ-ヶ])|[ぁ-ん一-鿿][ァ-ロ](?![ァ-ヶー])/g,
    0.3,
  ],
  // A stutter
  [/([ァ-ヶ])\1/g, 0.2],
];

/** From 0 to 1: how much a name looks like real words. */
export function namePlausibility(name: string): number {
  const knownShare =
    sumOf(knownWordsIn(name), ({word}) => word.length) / name.length;
  const oddness = sumOf(
    ODDITIES,
    ([pattern, weight]) => (name.match(pattern)?.length ?? 0) * weight,
  );
  const isScrap = name.length === 1 && knownShare === 0;
  return Math.min(
    Math.max(0.8 + 0.3 * knownShare - oddness - (isScrap ? 0.3 : 0), 0),
    1,
  );
}
