import type {Recurring} from '@tsumoreshi/core/api/recurring';
import {formatYen} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Badge} from '../../../components/badge';
import {CategoryTile} from '../../../components/category-tile';
import {ListCard} from '../../../components/list-card';
import {useBook} from '../../../context/book.context';
import {useDateText} from '../../../hooks/use-date-text';
import {useToday} from '../../../hooks/use-today';
import {dayText} from './day-field';

interface Props {
  rule: Recurring;
  onPress: () => void;
}

export function RuleCard({rule, onPress}: Props) {
  const {t} = useTranslation();
  const {day, full} = useDateText();
  const year = useToday().slice(0, 4);
  const category = useBook().categoryOf(rule.categoryId, rule.kind);
  const {nextDate} = rule;
  const isIncome = rule.kind === 'income';
  return (
    <ListCard
      onPress={onPress}
      tile={<CategoryTile category={category} />}
      title={rule.storeName ?? (rule.memo || category.label)}
      subtitle={
        nextDate
          ? t('transfer.recurring.next', {
              date: nextDate.startsWith(year) ? day(nextDate) : full(nextDate),
            })
          : t('transfer.recurring.ended')
      }
      trailing={
        <View className="items-end gap-0.5">
          <AppText
            variant="strong"
            tone={nextDate ? (isIncome ? 'success' : 'ink') : 'muted'}>
            {`${isIncome ? '+' : ''}${formatYen(rule.amountYen)}`}
          </AppText>
          {nextDate !== null && (
            <Badge icon="repeat" label={dayText(rule.dayOfMonth, t)} />
          )}
        </View>
      }
    />
  );
}
