import {
  REMEMBERED_CORRECTIONS,
  type Corrections,
} from '@tsumoreshi/core/api/corrections';
import {
  correctionsWithKnownCategories,
  type KnownCategories,
} from '@tsumoreshi/core/book/writes/known-categories';
import {LessThanOrEqual, MoreThan} from 'typeorm';
import type {BookRead, BookWrite} from '../change-book';
import {Correction} from './correction.entity';

type Fields = Pick<Correction, 'key' | 'name'> &
  Partial<Pick<Correction, 'categoryId' | 'barcode'>>;

/** Those made or changed after that revision, oldest first. */
export async function readCorrections(
  {manager, bookId}: BookRead,
  since = 0,
): Promise<Corrections> {
  const rows = await manager.find(Correction, {
    where: {bookId, revision: MoreThan(since)},
    order: {turn: 'ASC'},
  });
  return {
    stores: rows.flatMap(({subject, key, name}) =>
      subject === 'store' && name ? {key, storeName: name} : [],
    ),
    items: rows.flatMap(({subject, key, name, categoryId, barcode}) =>
      subject === 'item'
        ? {key, name, categoryId, ...(barcode && {barcode})}
        : [],
    ),
  };
}

async function remember(
  {manager, bookId, revision}: BookWrite,
  subject: Correction['subject'],
  corrections: Fields[],
): Promise<void> {
  if (corrections.length === 0) {
    return;
  }
  // One receipt can correct an item twice, and one statement cannot write a row twice.
  const lastOfEachKey = new Map(corrections.map(one => [one.key, one]));
  await manager
    .createQueryBuilder()
    .insert()
    .into(Correction)
    .values(
      [...lastOfEachKey.values()].map(one => ({
        ...one,
        bookId,
        subject,
        revision,
      })),
    )
    .orUpdate(
      ['name', 'category_id', 'barcode', 'revision', 'turn'],
      ['book_id', 'subject', 'key'],
    )
    .updateEntity(false)
    .execute();

  // The feed need not tell of these: a phone that merges the new ones forgets the same.
  const [newestForgotten] = await manager.find(Correction, {
    where: {bookId, subject},
    order: {turn: 'DESC'},
    skip: REMEMBERED_CORRECTIONS,
    take: 1,
  });
  if (newestForgotten) {
    await manager.delete(Correction, {
      bookId,
      subject,
      turn: LessThanOrEqual(newestForgotten.turn),
    });
  }
}

export async function rememberCorrections(
  write: BookWrite,
  categories: KnownCategories,
  corrections: Corrections,
): Promise<void> {
  const {stores, items} = correctionsWithKnownCategories(
    categories,
    corrections,
  );
  await remember(
    write,
    'store',
    stores.map(({key, storeName}) => ({key, name: storeName})),
  );
  await remember(write, 'item', items);
}
