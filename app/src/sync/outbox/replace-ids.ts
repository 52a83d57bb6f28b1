import {bookOf, type Drafts} from '../drafts/drafts';
import {keyOf, type Operation} from './operation';
import type {Outbox} from './outbox';

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Ids are unique across every kind of record, so one can be replaced wherever it stands. */
export function withIds<Value>(value: Value, ids: Map<string, string>): Value {
  const text = JSON.stringify(value);
  const replaced = text.replace(UUID, id => ids.get(id) ?? id);
  return replaced === text ? value : (JSON.parse(replaced) as Value);
}

/** Points a book's drafts and unsent work at the server's own copies of those categories. One that was to be made is dropped. */
export async function replaceCategoryIds(
  {drafts, outbox}: {drafts: Drafts; outbox: Outbox},
  bookKey: string,
  ids: Map<string, string>,
): Promise<void> {
  await drafts.loaded;
  for (const item of drafts.pile.get()) {
    if (bookOf(item) === bookKey && withIds(item, ids) !== item) {
      drafts.moveTo(item.entryId, bookKey, ids);
    }
  }
  const moved: Operation[] = [];
  for (const before of outbox.list().filter(({book}) => book === bookKey)) {
    const after = withIds(before, ids);
    if (keyOf(after) === keyOf(before)) {
      await outbox.update(keyOf(before), now => now && withIds(now, ids));
      continue;
    }
    if (before.kind !== 'category' || before.base) {
      await outbox.update(keyOf(after), () => after);
    }
    moved.push(before);
  }
  await outbox.remove(moved);
}
