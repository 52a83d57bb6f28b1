import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';
import {Member} from '../../members/member.entity';
import {BookEntity} from '../book.entity';

/** A member's place in a household. It is written only under the lock of that book. */
@Entity('people')
@Index('people_by_member', ['memberId'])
@Index('people_in_one_household', ['memberId'], {
  unique: true,
  where: 'NOT has_left',
})
export class PersonEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => BookEntity, {onDelete: 'CASCADE'})
  bookId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => Member, {onDelete: 'CASCADE'})
  memberId!: string;

  @Column('text')
  name!: string;

  @Column('timestamptz')
  joinedAt!: Date;

  /** Says who has stood longest, whatever the machines' clocks do. */
  @Column('integer')
  joinedRevision!: number;

  /** Of the invitation that they came by, so that sending it again is answered. Null for the one who started it. */
  @Column('text', {nullable: true})
  codeHash!: string | null;

  @Column('boolean')
  hasLeft!: boolean;
}
