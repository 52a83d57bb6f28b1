import type {PointOutcome} from '@tsumoreshi/core/api/points';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Card} from '../../../components/card';
import {Icon, IconTile} from '../../../components/icon';
import {ProgressBar} from '../../../components/progress-bar';

export function BonusProgress({
  outcome: {registrationDays, nextBonusDays, nextBonusPoints},
}: {
  outcome: PointOutcome;
}) {
  const {t} = useTranslation();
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
      <ProgressBar
        label={t('points.nextBonus')}
        share={nextBonusDays === null ? 1 : registrationDays / nextBonusDays}
      />
      <View className="flex-row items-center justify-end gap-1.5">
        <Icon name="gift-outline" tone="warning" size={18} />
        <AppText variant="action" tone="warning" className="shrink">
          {nextBonusDays === null
            ? t('points.allTiersNote')
            : t('points.stamps.next', {
                count: nextBonusDays - registrationDays,
                points: nextBonusPoints,
              })}
        </AppText>
      </View>
    </Card>
  );
}
