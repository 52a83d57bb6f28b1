import type {PointSummary} from '@tsumoreshi/core/api/points';
import type {Day} from '@tsumoreshi/core/dates';
import {bonusOutlook} from '@tsumoreshi/core/points/bonus-outlook';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Button} from '../../../components/button';
import {Card} from '../../../components/card';
import {Icon} from '../../../components/icon';
import {SectionHeading} from '../../../components/section-heading';
import {useDateText} from '../../../hooks/use-date-text';
import {useToday} from '../../../hooks/use-today';
import {useAppNavigation} from '../../../navigations/stack';
import {BonusLine} from './bonus-line';

const PER_ROW = 5;

interface StampProps {
  place: number;
  stampedOn: Day | undefined;
  bonus: number | undefined;
}

function Stamp({place, stampedOn, bonus}: StampProps) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const stamped = bonus ? 'border-amber bg-amber' : 'border-accent bg-accent';
  const open = bonus
    ? 'border-amber bg-amber/10'
    : 'border-dashed border-outline';
  return (
    <View className="w-1/5 items-center gap-0.5">
      <View
        className={`h-10 w-10 items-center justify-center rounded-full border ${stampedOn ? stamped : open}`}>
        {stampedOn || bonus ? (
          <Icon
            name={bonus ? 'gift' : 'checkmark'}
            tone={stampedOn ? 'white' : 'warning'}
          />
        ) : (
          <AppText variant="note" tone="muted" maxFontSizeMultiplier={1.3}>
            {place}
          </AppText>
        )}
      </View>
      <AppText
        variant="tag"
        tone={bonus ? 'warning' : 'muted'}
        className="text-center">
        {bonus
          ? `+${t('common.points', {points: bonus})}`
          : stampedOn && dateText.short(stampedOn)}
      </AppText>
    </View>
  );
}

export function StampCard({summary}: {summary: PointSummary}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dateText = useDateText();
  const today = useToday();
  const {monthKey, countedDays, rules} = summary;
  const outlook = bonusOutlook(summary, today, countedDays.includes(today));
  const tiersInReach = rules.tiers.filter(({days}) => days <= outlook.mostDays);
  const lastStamp = Math.max(
    countedDays.length,
    ...rules.tiers.map(tier => tier.days),
  );
  const places =
    PER_ROW *
    Math.max(1, Math.ceil(Math.min(lastStamp, outlook.mostDays) / PER_ROW));

  return (
    <View className="gap-3">
      <SectionHeading
        title={t('points.stamps.title', {month: dateText.monthName(monthKey)})}
      />
      <Card hero className="gap-3 p-4 pb-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <AppText variant="figure">
            {t('common.days', {count: countedDays.length})}
          </AppText>
          <BonusLine outlook={outlook} />
        </View>
        <View
          accessible
          role="img"
          aria-label={t('points.stamps.summary', {
            count: countedDays.length,
            total: places,
          })}
          className="-mx-2 flex-row flex-wrap gap-y-1.5">
          {Array.from({length: places}, (_, at) => (
            <Stamp
              key={at}
              place={at + 1}
              stampedOn={countedDays[at]}
              bonus={tiersInReach.find(tier => tier.days === at + 1)?.points}
            />
          ))}
        </View>
        <AppText variant="note" tone="muted">
          {t('points.stamps.rule', {
            first: rules.firstEarningDay,
            points: rules.pointsPerDay,
          })}
        </AppText>
        <Button
          small
          variant="quiet"
          icon="help-circle-outline"
          label={t('points.how')}
          className="-mt-2"
          onPress={() => navigation.navigate('Faq')}
        />
      </Card>
    </View>
  );
}
