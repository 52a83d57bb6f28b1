import type {PointRules} from '@tsumoreshi/core/api/points';
import {Column, Entity, PrimaryColumn} from 'typeorm';

/** The rules that a calendar month began with. A row never changes. */
@Entity('point_months')
export class PointMonth {
  @PrimaryColumn('text')
  monthKey!: string;

  @Column('jsonb')
  rules!: PointRules;
}
