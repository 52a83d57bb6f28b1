import type {PointSummary} from '@tsumoreshi/core/api/points';
import {groupDigits} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Badge} from '../../../components/badge';
import {Card} from '../../../components/card';
import {Figures} from '../../../components/figures';
import {IconTile} from '../../../components/icon';
import {useDateText} from '../../../hooks/use-date-text';

export function BalanceCard({
  summary,
  stale,
}: {
  summary: PointSummary;
  stale: boolean;
}) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const inPoints = (points: number) =>
    t('common.points', {points: groupDigits(points)});
  return (
    <Card hero className="items-center gap-3 p-6 pb-4">
      <IconTile name="ribbon-outline" tone="warning" size={48} />
      <View accessible testID="point-balance" className="items-center">
        <AppText variant="label" tone="muted">
          {t('points.balance')}
        </AppText>
        <AppText variant="hero">{inPoints(summary.balance)}</AppText>
      </View>
      {stale && (
        <Badge
          status="warning"
          icon="cloud-offline-outline"
          label={t('common.asOf', {time: dateText.moment(summary.asOf)})}
        />
      )}
      <Figures
        figures={[
          {
            label: t('points.registrationThisMonth'),
            value: inPoints(summary.monthRegistrationPoints),
          },
          {
            label: t('points.bonusThisMonth'),
            value: inPoints(summary.monthBonusPoints),
          },
        ]}
      />
    </Card>
  );
}
