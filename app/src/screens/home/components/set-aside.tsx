import {formatYen} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Icon} from '../../../components/icon';
import {STATUS_LOOKS} from '../../../components/status';
import {useAppNavigation} from '../../../navigations/stack';

/** Says what the daily allowance has left out for recurring expenses, or that the budget cannot cover them. */
export function SetAside({dueYen, leftYen}: {dueYen: number; leftYen: number}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isCovered = dueYen <= leftYen;
  const {tint, tone} = STATUS_LOOKS[isCovered ? 'info' : 'warning'];
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Recurring')}
      className={`min-h-11 flex-row items-center gap-1.5 rounded-card px-3 py-1.5 active:opacity-60 ${tint}`}>
      <Icon name="repeat" size={16} tone={tone} />
      <AppText variant="note" className="flex-1">
        {t(isCovered ? 'home.budget.setAside' : 'home.budget.short', {
          yen: formatYen(dueYen),
          short: formatYen(dueYen - leftYen),
        })}
      </AppText>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Pressable>
  );
}
