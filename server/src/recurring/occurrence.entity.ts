import {Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {RecurringRule} from './recurring-rule.entity';

/** A month that a rule has made its entry for. It outlives that entry, which therefore stays deleted. */
@Entity('occurrences')
export class Occurrence {
  @PrimaryColumn('uuid', {name: 'recurring_id'})
  @ForeignKey(() => RecurringRule, {
    name: 'occurrences_recurring_id_fkey',
    onDelete: 'CASCADE',
  })
  recurringId!: string;

  @PrimaryColumn('text', {name: 'month_key'})
  monthKey!: string;
}
