import type {Category} from '@tsumoreshi/core/api/categories';
import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {ImportEntity} from '../imports/import.entity';
import {Member} from '../profile/member.entity';

@Entity('categories')
export class CategoryEntity implements Category {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid', {name: 'member_id', select: false})
  @ForeignKey(() => Member, {
    name: 'categories_member_id_fkey',
    onDelete: 'CASCADE',
  })
  @Index('categories_by_member')
  memberId!: string;

  @Column('text')
  kind!: Category['kind'];

  @Column('text')
  name!: string;

  @Column('text')
  icon!: string;

  @Column('smallint')
  colour!: number;

  @Column('integer', {name: 'sort_order'})
  sortOrder!: number;

  @Column('boolean')
  hidden!: boolean;

  @Column('text', {name: 'starter_key', nullable: true})
  starterKey!: Category['starterKey'];

  @Column('boolean')
  renamed!: boolean;

  /** The import that made it, whose undo takes it away again. */
  @Column('uuid', {name: 'import_id', nullable: true, select: false})
  @ForeignKey(() => ImportEntity, {
    name: 'categories_import_id_fkey',
    onDelete: 'SET NULL',
  })
  @Index('categories_by_import', {where: 'import_id IS NOT NULL'})
  importId!: string | null;
}
