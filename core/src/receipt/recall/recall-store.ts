import type {Corrections} from '../../api/corrections';
import type {ReadStore} from '../reading';
import {chainNamed, shopKindOf} from '../store/identify-shop';
import {knownShopAmong} from '../store/known-shops';
import {isPhoneKey} from '../store/shop-keys';
import {BRANCH, withoutBranch} from '../store/wording';
import {storeNameKey} from './keys';

type Stores = Corrections['stores'];
type Naming = Pick<ReadStore, 'name' | 'doubt'>;

const nameUnder = (stores: Stores, key: string | undefined) =>
  stores.find(store => store.key === key)?.storeName;

/** A registration number or a logo is a whole company's, so it tells at most the name that its branches share. */
function companyName(
  stores: Stores,
  key: string | undefined,
): string | undefined {
  const named = nameUnder(stores, key);
  const shared = named && (chainNamed(named)?.name ?? withoutBranch(named));
  return shared && !BRANCH.test(shared) ? shared : undefined;
}

function namingOf(
  read: ReadStore,
  stores: Stores,
  shops: readonly string[],
): Naming {
  const byPhone = nameUnder(stores, read.keys.find(isPhoneKey));
  if (byPhone) {
    return {name: byPhone, doubt: null};
  }
  const isChain = chainNamed(read.name)?.name === read.name;
  if (isChain && !read.doubt) {
    return read;
  }
  const byName = !isChain && companyName(stores, storeNameKey(read.name));
  if (byName) {
    return {name: byName, doubt: 'guessed'};
  }
  const others = read.doubt ? read.otherNames : [];
  const known = knownShopAmong(
    isChain ? others : [read.name, ...others],
    shops,
  );
  const branch = read.name.slice(withoutBranch(read.name).length);
  if (known?.isExact) {
    return {name: known.name + branch, doubt: null};
  }
  const guess =
    (known && known.name + branch) ??
    (read.doubt &&
      companyName(
        stores,
        read.keys.find(key => !isPhoneKey(key)),
      ));
  return guess ? {name: guess, doubt: 'guessed'} : read;
}

/** The shop as the member calls it, by their corrections and by the `shops` that their book holds. */
export function recallStore(
  read: ReadStore,
  stores: Stores,
  shops: readonly string[],
): ReadStore {
  const {name, doubt} = namingOf(read, stores, shops);
  const kind = name === read.name ? undefined : shopKindOf(name);
  const keys = read.name ? [...read.keys, storeNameKey(read.name)] : read.keys;
  return {...read, name, doubt, kind: kind ?? read.kind, keys};
}
