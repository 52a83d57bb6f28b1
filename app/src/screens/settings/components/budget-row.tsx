import {formatYen} from '@tsumoreshi/core/money';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {BudgetBar, remainderText} from '../../../components/budget-bar';
import {ListRow} from '../../../components/list-card';

interface Props {
  tile: ReactNode;
  title: string;
  budgetYen: number | undefined;
  /** Undefined while the period's entries are not at hand. */
  spentYen: number | undefined;
  onPress: () => void;
}

export function BudgetRow({tile, title, budgetYen, spentYen, onPress}: Props) {
  const {t} = useTranslation();
  const use = budgetYen !== undefined &&
    spentYen !== undefined && {spentYen, budgetYen};
  const spentText = spentYen
    ? t('settings.budgets.spent', {yen: formatYen(spentYen)})
    : undefined;
  return (
    <Pressable role="button" onPress={onPress} className="active:opacity-60">
      <ListRow
        tile={tile}
        title={title}
        subtitle={use ? remainderText(use, t) : spentText}
        trailing={
          <AppText
            variant={budgetYen ? 'strong' : 'action'}
            tone={budgetYen ? 'ink' : 'link'}>
            {budgetYen ? formatYen(budgetYen) : t('settings.budgets.set')}
          </AppText>
        }
      />
      {use && (
        <View className="px-3 pb-3">
          <BudgetBar thin label={title} use={use} />
        </View>
      )}
    </Pressable>
  );
}
