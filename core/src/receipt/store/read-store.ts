import type {ReadStore} from '../reading';
import type {Row} from '../rows/row';
import {findChain, isClear} from './find-chain';
import {guessName} from './guess-name';
import {shopKeys} from './shop-keys';
import {tradeInBody, tradeInName} from './trades';

const MOST_HEADING_ROWS = 25;
const MOST_FOOT_ROWS = 80;

const textsOf = (rows: readonly Row[]) => rows.map(row => row.text);

/**
 * Finds the shop in the rows above `itemsFrom` and from `itemsTo` on. The items between are passed over,
 * since shops sell goods that carry other chains' names.
 */
export function readStore(
  rows: readonly Row[],
  itemsFrom: number,
  itemsTo: number,
): ReadStore {
  const heading = rows.slice(0, Math.min(itemsFrom, MOST_HEADING_ROWS));
  const foot = rows.slice(itemsTo, itemsTo + MOST_FOOT_ROWS);
  const keys = shopKeys(textsOf([...heading, ...foot]));
  const inHeading = findChain(textsOf(heading), []);
  const found = isClear(inHeading)
    ? inHeading
    : findChain(textsOf(heading), textsOf(foot));
  if (found && isClear(found)) {
    return {name: found.chain.name, kind: found.chain.kind, doubt: null, keys};
  }

  const guess = guessName(heading, foot);
  const declared = tradeInName(guess.name);
  // A heading such as 〇〇食堂 outweighs a chain that is only mentioned in passing.
  if (found && (!declared || guess.name.startsWith(found.chain.name))) {
    return {
      name: found.chain.name,
      kind: found.chain.kind,
      doubt: 'guessed',
      keys,
    };
  }
  const kind = declared ?? tradeInBody(textsOf(rows).join('\n')) ?? 'unknown';
  // Only one business takes in mail.
  const name = kind === 'post' && !guess.isClear ? '郵便局' : guess.name;
  const doubt = name ? 'guessed' : 'missing';
  return {name, kind, doubt: guess.isClear ? null : doubt, keys};
}
