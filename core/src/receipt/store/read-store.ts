import type {ShopKind} from '../../categoriser/shop-kind';
import {namePlausibility, PLAUSIBLE} from '../lines/name-plausibility';
import type {ReadStore} from '../reading';
import type {Row} from '../rows/row';
import {findChain, isClear, type FoundChain} from './find-chain';
import {guessName} from './guess-name';
import {shopKeys} from './shop-keys';
import {tradeInBody, tradeInName} from './trades';
import {BRANCH} from './wording';

const MOST_HEADING_ROWS = 25;
const MOST_FOOT_ROWS = 80;

const textsOf = (rows: readonly Row[]) => rows.map(row => row.text);

const HOSTS: ShopKind[] = [
  'supermarket',
  'homeGoods',
  'discount',
  'electronics',
  'unknown',
];

/** Whether the chain is named only as the place of another shop's branch: ひばり食堂 イオン若葉店. */
function isHost({chain}: FoundChain, heading: readonly Row[]): boolean {
  const at = heading.findIndex(({text}) => BRANCH.test(text));
  if (at < 1 || !HOSTS.includes(chain.kind)) {
    return false;
  }
  const {name} = guessName(heading.slice(0, at), []);
  const trade = tradeInName(name);
  const isTenant = trade
    ? !HOSTS.includes(trade)
    : chain.isLandlord &&
      name.length > 4 &&
      namePlausibility(name) >= PLAUSIBLE;
  const elsewhere = textsOf(heading.filter((_, other) => other !== at));
  return isTenant && findChain(elsewhere, [])?.chain !== chain;
}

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
  const named = isClear(inHeading)
    ? inHeading
    : findChain(textsOf(heading), textsOf(foot));
  const found = inHeading && isHost(inHeading, heading) ? undefined : named;
  if (found && isClear(found)) {
    const {name, kind} = found.chain;
    return {
      name,
      kind,
      doubt: found.isNearMatch ? 'guessed' : null,
      keys,
      otherNames: [],
    };
  }

  const guess = guessName(heading, foot);
  const declared = tradeInName(guess.name);
  // A heading such as 〇〇食堂 outweighs a chain that is only mentioned in passing.
  if (found && (!declared || guess.name.startsWith(found.chain.name))) {
    const {name, kind} = found.chain;
    const otherNames = [guess.name, ...guess.others];
    return {name, kind, doubt: 'guessed', keys, otherNames};
  }
  const kind =
    declared ??
    tradeInBody(textsOf(rows).join('\n')) ??
    tradeInName(guess.others.join('\n')) ??
    'unknown';
  // Only one business takes in mail.
  const name = kind === 'post' && !guess.isClear ? '郵便局' : guess.name;
  const doubt = name ? 'guessed' : 'missing';
  return {
    name,
    kind,
    doubt: guess.isClear ? null : doubt,
    keys,
    otherNames: guess.others,
  };
}
