const PAGE_SIZE = 50;

export function pageOf<Item>(all: Item[], cursor = '0') {
  const end = Number(cursor) + PAGE_SIZE;
  return {
    items: all.slice(Number(cursor), end),
    nextCursor: end < all.length ? String(end) : null,
  };
}
