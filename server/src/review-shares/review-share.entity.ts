import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {EntryEntity} from '../entries/entry.entity';

@Entity('review_shares')
export class ReviewShare {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid', {name: 'entry_id'})
  @ForeignKey(() => EntryEntity, {
    name: 'review_shares_entry_id_fkey',
    onDelete: 'CASCADE',
  })
  @Index('review_shares_by_entry')
  entryId!: string;

  @Column('uuid', {name: 'line_item_id'})
  lineItemId!: string;

  @Column('text')
  status!: 'pending' | 'sent' | 'skipped';
}
