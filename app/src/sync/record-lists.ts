import type {Category, CategoryOrder} from '@tsumoreshi/core/api/categories';

export const without = <Item extends {id: string}>(
  all: Item[],
  id: string,
): Item[] => all.filter(item => item.id !== id);

/** Replaces the item of that id where it stands, or adds it at the end. */
export const withItem = <Item extends {id: string}>(
  all: Item[],
  item: Item,
): Item[] =>
  all.some(({id}) => id === item.id)
    ? all.map(other => (other.id === item.id ? item : other))
    : [...all, item];

const asListed = (a: Category, b: Category) =>
  Number(a.kind > b.kind) - Number(a.kind < b.kind) ||
  a.sortOrder - b.sortOrder;

export const withCategory = (all: Category[], category: Category): Category[] =>
  withItem(all, category).sort(asListed);

/** Those that the order does not name follow those that it does. */
export function inOrder(
  all: Category[],
  {kind, ids}: CategoryOrder,
): Category[] {
  const place = ({id}: Category) =>
    ids.includes(id) ? ids.indexOf(id) : ids.length;
  const moved = all
    .filter(category => category.kind === kind)
    .sort((a, b) => place(a) - place(b))
    .map((category, sortOrder) => ({...category, sortOrder}));
  return [...all.filter(category => category.kind !== kind), ...moved].sort(
    asListed,
  );
}
