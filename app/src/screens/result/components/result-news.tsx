import type {PointOutcome} from '@tsumoreshi/core/api/points';
import {dayInJapan} from '@tsumoreshi/core/dates';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/card';
import {useCurrentBudget} from '../../../hooks/use-current-budget';
import {BudgetCard} from '../../home/components/budget-card';
import {BonusProgress} from './bonus-progress';
import {PointOutcomeView} from './point-outcome';

type Props = PropsWithChildren<{
  entryIds: readonly string[];
  outcome: PointOutcome;
}>;

/**
 * Leads with what is new: the points for the day's first receipt, and what is left of the budget for the later ones.
 * Children are what can be done about a duplicate.
 */
export function ResultNews({entryIds, outcome, children}: Props) {
  const {loaded, standing} = useCurrentBudget();
  // Before the first earning day, the server answers every receipt alike.
  const followsAnother = () =>
    loaded.entries.some(
      ({id, source, refund, registeredAt}) =>
        source === 'receipt' &&
        !refund &&
        !entryIds.includes(id) &&
        registeredAt &&
        dayInJapan(new Date(registeredAt)) === standing.today,
    );
  const leadsWithBudget =
    loaded.state === 'ready' &&
    (outcome.result === 'already_earned' ||
      (outcome.result === 'before_first_day' && followsAnother()));

  return (
    <View aria-live="polite" className="gap-3">
      {leadsWithBudget && <BudgetCard {...standing} />}
      <Card hero>
        <PointOutcomeView outcome={outcome} small={leadsWithBudget}>
          {children}
        </PointOutcomeView>
      </Card>
      {outcome.result !== 'no_card' && <BonusProgress outcome={outcome} />}
    </View>
  );
}
