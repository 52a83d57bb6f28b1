import {
  Column,
  Entity,
  ForeignKey,
  Generated,
  Index,
  PrimaryColumn,
} from 'typeorm';
import {CategoryEntity} from '../categories/category.entity';
import {Member} from '../profile/member.entity';

@Entity('corrections')
export class Correction {
  @PrimaryColumn('uuid', {name: 'member_id'})
  @ForeignKey(() => Member, {
    name: 'corrections_member_id_fkey',
    onDelete: 'CASCADE',
  })
  memberId!: string;

  @PrimaryColumn('text')
  subject!: 'store' | 'item';

  @PrimaryColumn('text')
  key!: string;

  @Column('text', {nullable: true})
  name!: string | null;

  @Column('uuid', {name: 'category_id', nullable: true})
  @ForeignKey(() => CategoryEntity, {
    name: 'corrections_category_id_fkey',
    deferrable: 'INITIALLY DEFERRED',
  })
  @Index('corrections_by_category')
  categoryId!: string | null;

  /** Rises each time that the correction is made. The lowest are forgotten first. */
  @Column('bigint')
  @Generated('increment')
  turn!: string;
}
