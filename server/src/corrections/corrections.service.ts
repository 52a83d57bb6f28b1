import {Injectable} from '@nestjs/common';
import {InjectRepository} from '@nestjs/typeorm';
import {
  REMEMBERED_CORRECTIONS,
  type Corrections,
} from '@tsumoreshi/core/api/corrections';
import {Repository, type EntityManager} from 'typeorm';
import {fileUnder, type OwnCategories} from '../categories/filing';
import {Correction} from './correction.entity';

/** $1 member, $2 how many of each subject to keep */
const FORGET_OLDEST = `
  DELETE FROM corrections WHERE member_id = $1 AND (subject, key) IN (
    SELECT subject, key FROM (
      SELECT subject, key, row_number() OVER (PARTITION BY subject ORDER BY turn DESC) AS age
      FROM corrections WHERE member_id = $1
    ) aged WHERE age > $2
  )`;

// One receipt can correct an item twice, and one statement cannot write a row twice.
const lastOfEachKey = <Row extends {key: string}>(rows: Row[]) => [
  ...new Map(rows.map(row => [row.key, row])).values(),
];

@Injectable()
export class CorrectionsService {
  constructor(
    @InjectRepository(Correction)
    private readonly corrections: Repository<Correction>,
  ) {}

  /** Oldest first. */
  async list(memberId: string): Promise<Corrections> {
    const rows = await this.corrections.find({
      where: {memberId},
      order: {turn: 'ASC'},
    });
    return {
      stores: rows.flatMap(({subject, key, name}) =>
        subject === 'store' && name ? {key, storeName: name} : [],
      ),
      items: rows.flatMap(({subject, key, name, categoryId}) =>
        subject === 'item' ? {key, name, categoryId} : [],
      ),
    };
  }

  /** Belongs in the `changeBook` that stores the corrected receipt. */
  async remember(
    manager: EntityManager,
    memberId: string,
    categories: OwnCategories,
    {stores, items}: Corrections,
  ): Promise<void> {
    const rows = [
      ...lastOfEachKey(stores).map(({key, storeName}) => ({
        memberId,
        subject: 'store' as const,
        key,
        name: storeName,
      })),
      ...lastOfEachKey(items).map(item => ({
        ...item,
        memberId,
        subject: 'item' as const,
        categoryId:
          item.categoryId && fileUnder(categories, 'expense', item.categoryId),
      })),
    ];
    if (rows.length > 0) {
      await manager
        .createQueryBuilder()
        .insert()
        .into(Correction)
        .values(rows)
        .orUpdate(
          ['name', 'category_id', 'turn'],
          ['member_id', 'subject', 'key'],
        )
        .updateEntity(false)
        .execute();
      await manager.query(FORGET_OLDEST, [memberId, REMEMBERED_CORRECTIONS]);
    }
  }
}
