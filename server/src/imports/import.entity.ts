import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {Member} from '../profile/member.entity';

@Entity('imports')
export class ImportEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid', {name: 'member_id'})
  @ForeignKey(() => Member, {
    name: 'imports_member_id_fkey',
    onDelete: 'CASCADE',
  })
  @Index('imports_by_member')
  memberId!: string;

  @Column('text', {name: 'file_name'})
  fileName!: string;

  @Column('integer', {name: 'entry_count'})
  entryCount!: number;

  @Column('integer', {name: 'row_count'})
  rowCount!: number;

  @Column('timestamptz', {name: 'created_at'})
  createdAt!: Date;
}
