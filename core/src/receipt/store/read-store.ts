import type {ShopKind} from '../../categoriser/shop-kind';
import {namePlausibility, PLAUSIBLE} from '../lines/name-plausibility';
import type {ReadStore} from '../reading';
import type {Row} from '../rows/row';
import {findChain, isClear, type FoundChain} from './find-chain';
import {guessName} from './guess-name';
import {chainByOwnBrand} from './own-brands';
import {shopKeys} from './shop-keys';
import {tradeInBody, tradeInName} from './trades';
import {BRANCH, withoutBranch} from './wording';

const MOST_HEADING_ROWS = 25;
const MOST_FOOT_ROWS = 80;

const textsOf = (rows: readonly Row[]) => rows.map(row => row.text);

/** A branch is often named after another chain, so it is weighed apart from the name before it. */
const withBranchesApart = (rows: readonly Row[]) =>
  rows.flatMap(row => {
    const name = withoutBranch(row.text);
    const branch = row.text.slice(name.length).trim();
    return branch && findChain([branch], [])
      ? [name, branch].map(text => ({...row, text}))
      : row;
  });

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
 * Finds the shop in the rows above `itemsFrom` and from `itemsTo` on. Of the items between, only own
 * brands count, since shops sell goods that carry other chains' names.
 */
export function readStore(
  rows: readonly Row[],
  itemsFrom: number,
  itemsTo: number,
): ReadStore {
  const heading = rows.slice(0, Math.min(itemsFrom, MOST_HEADING_ROWS));
  const foot = rows.slice(itemsTo, itemsTo + MOST_FOOT_ROWS);
  const keys = shopKeys(textsOf([...heading, ...foot]));
  const signs = withBranchesApart(heading);
  const inHeading = findChain(textsOf(signs), []);
  const named = isClear(inHeading)
    ? inHeading
    : findChain(textsOf(signs), textsOf(foot));
  const found = inHeading && isHost(inHeading, signs) ? undefined : named;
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
  const isUnread =
    guess.name === '' ||
    BRANCH.test(withoutBranch(guess.name)) ||
    namePlausibility(guess.name) < PLAUSIBLE;
  const hinted =
    found?.chain ?? (isUnread ? chainByOwnBrand(textsOf(rows)) : undefined);
  // A heading such as 〇〇食堂 outweighs a chain that is only mentioned in passing.
  if (hinted && (!declared || guess.name.startsWith(hinted.name))) {
    const {name, kind} = hinted;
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
