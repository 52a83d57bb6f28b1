import type {PointOutcome} from '@tsumoreshi/core/api/points';
import {monthOf} from '@tsumoreshi/core/dates';
import {bonusOutlook} from '@tsumoreshi/core/points/bonus-outlook';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Card} from '../../../components/card';
import {Icon, IconTile} from '../../../components/icon';
import {ProgressBar} from '../../../components/progress-bar';
import {usePointSummary} from '../../../hooks/use-points';
import {useToday} from '../../../hooks/use-today';
import {BonusLine} from '../../points/components/bonus-line';

export function BonusProgress({outcome}: {outcome: PointOutcome}) {
  const {t} = useTranslation();
  const today = useToday();
  const countedDays = usePointSummary().data?.countedDays ?? [];
  const {result, registrationDays, nextBonusDays} = outcome;
  const outlook = bonusOutlook(
    {...outcome, monthKey: monthOf(today)},
    today,
    result !== 'duplicate' || countedDays.includes(today),
  );
  return (
    <Card hero className="gap-3 p-4">
      <View accessible className="flex-row items-center gap-2">
        <IconTile name="calendar-outline" tone="success" size={32} />
        <AppText variant="label" tone="muted" className="flex-1">
          {t('points.daysThisMonth')}
        </AppText>
        <AppText testID="registration-days" variant="figure">
          {t('common.days', {count: registrationDays})}
        </AppText>
      </View>
      {outlook.state !== 'out_of_reach' && (
        <ProgressBar
          label={t('points.nextBonus')}
          share={nextBonusDays === null ? 1 : registrationDays / nextBonusDays}
        />
      )}
      <View className="flex-row items-center justify-end gap-1.5">
        <Icon name="gift-outline" tone="warning" size={18} />
        <BonusLine outlook={outlook} />
      </View>
    </Card>
  );
}
