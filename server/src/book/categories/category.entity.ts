import type {Category} from '@tsumoreshi/core/api/categories';
import {Column, Entity, ForeignKey, Index} from 'typeorm';
import {BookRecord} from '../book-record';
import {ImportEntity} from '../imports/import.entity';

@Entity('categories')
@Index('categories_by_book', ['bookId'])
export class CategoryEntity extends BookRecord implements Category {
  @Column('text')
  kind!: Category['kind'];

  @Column('text')
  name!: string;

  @Column('text')
  icon!: string;

  @Column('smallint')
  colour!: number;

  @Column('integer')
  sortOrder!: number;

  @Column('boolean')
  hidden!: boolean;

  @Column('text', {nullable: true})
  starterKey!: Category['starterKey'];

  @Column('boolean')
  renamed!: boolean;

  /** The import that made it, whose undo takes it away again. */
  @Column('uuid', {nullable: true, select: false})
  @ForeignKey(() => ImportEntity, {onDelete: 'SET NULL'})
  @Index('categories_by_import', {where: 'import_id IS NOT NULL'})
  importId!: string | null;
}
