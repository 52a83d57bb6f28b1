import type {PointOutcome} from '@tsumoreshi/core/api/points';
import {groupDigits, sumOf} from '@tsumoreshi/core/money';
import type {ComponentProps, PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Button} from '../../../components/button';
import {EmptyState} from '../../../components/empty-state';
import {Figures} from '../../../components/figures';
import {IconTile} from '../../../components/icon';
import {useAppNavigation} from '../../../navigations/stack';
import {Celebration} from './celebration';

function Earned({awards}: Pick<PointOutcome, 'awards'>) {
  const {t} = useTranslation();
  const hasBonus = awards.some(award => award.type === 'bonus');
  const gain = (points: number) =>
    `+${t('common.points', {points: groupDigits(points)})}`;
  return (
    <View className="items-center gap-1 p-6 pt-4">
      <Celebration icon={hasBonus ? 'gift' : 'ribbon'} />
      <AppText testID="points-earned" variant="hero" tone="link">
        {gain(sumOf(awards, award => award.points))}
      </AppText>
      <AppText
        role="heading"
        aria-level={2}
        variant="heading"
        className="text-center">
        {t(hasBonus ? 'entry.result.bonus' : 'entry.result.earned')}
      </AppText>
      <AppText tone="muted" className={`text-center ${hasBonus ? 'pb-2' : ''}`}>
        {t('entry.result.earnedNote')}
      </AppText>
      {hasBonus && (
        <Figures
          figures={awards.map(({type, tierDays, points}) => ({
            label:
              type === 'bonus'
                ? t('points.bonus', {days: tierDays})
                : t('points.registration'),
            value: gain(points),
          }))}
        />
      )}
    </View>
  );
}

/** A message that is no longer news, as a row. */
function Reminder({
  icon,
  tone,
  title,
  message,
}: ComponentProps<typeof EmptyState>) {
  return (
    <View className="flex-row items-center gap-3 p-4">
      <IconTile name={icon} tone={tone} size={32} />
      <View className="flex-1">
        <AppText role="heading" aria-level={2} variant="action">
          {title}
        </AppText>
        <AppText variant="note" tone="muted">
          {message}
        </AppText>
      </View>
    </View>
  );
}

type Props = PropsWithChildren<{outcome: PointOutcome; small: boolean}>;

/** What the server said a receipt came to. Children go under the words for a duplicate. */
export function PointOutcomeView({outcome, small, children}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const Message = small ? Reminder : EmptyState;
  switch (outcome.result) {
    case 'earned':
      return <Earned awards={outcome.awards} />;
    case 'before_first_day':
      return (
        <Message
          icon="calendar-outline"
          title={t('entry.result.notYet', {
            count: outcome.firstEarningDay,
            ordinal: true,
          })}
          message={t('entry.result.notYetNote')}
        />
      );
    case 'already_earned':
      return (
        <Message
          icon="checkmark-done"
          tone="success"
          title={t('entry.result.alreadyEarned')}
          message={t('entry.result.alreadyEarnedNote')}
        />
      );
    case 'duplicate':
      return (
        <EmptyState
          icon="copy-outline"
          tone="warning"
          title={t('entry.result.duplicate')}
          message={t('entry.result.duplicateNote')}>
          {children}
        </EmptyState>
      );
    case 'no_card':
      return (
        <EmptyState
          icon="card-outline"
          tone="warning"
          title={t('entry.result.noCard')}
          message={t('points.unlinked')}>
          <Button
            small
            variant="outline"
            icon="link"
            label={t('common.linkCard')}
            onPress={() => navigation.replace('CardLink')}
          />
        </EmptyState>
      );
  }
}
