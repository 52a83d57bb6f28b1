import {monthOf} from '@tsumoreshi/core/dates';
import {
  bonusOutlook,
  type BonusOutlook,
} from '@tsumoreshi/core/points/bonus-outlook';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {FigureTile} from '../../../components/figure-tile';
import {IconTile} from '../../../components/icon';
import {ListCard} from '../../../components/list-card';
import {useBook} from '../../../context/book.context';
import {useDateText} from '../../../hooks/use-date-text';
import {usePointSummary} from '../../../hooks/use-points';
import {useToday} from '../../../hooks/use-today';
import {useAppNavigation} from '../../../navigations/stack';

const UNKNOWN = '–';

const bonusFigures = (outlook: BonusOutlook, t: TFunction) =>
  outlook.state === 'ahead'
    ? {
        value: `+${t('common.points', {points: outlook.points})}`,
        footer: t('points.toGo', {count: outlook.daysToGo}),
      }
    : {
        value: t(`points.noBonus.${outlook.state}.figure`),
        footer: t(`points.noBonus.${outlook.state}.note`),
      };

export function PointTiles() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dateText = useDateText();
  const {profile} = useBook();
  const today = useToday();
  const stored = usePointSummary().data;

  if (profile.cardLinkedAt === null) {
    return (
      <ListCard
        tile={<IconTile name="card-outline" tone="warning" />}
        title={t('common.linkCard')}
        subtitle={t('home.unlinked')}
        onPress={() => navigation.navigate('CardLink')}
      />
    );
  }

  // A phone that has been offline since last month knows nothing of this one.
  const summary = stored?.monthKey === monthOf(today) ? stored : undefined;
  const asOf = stored && t('common.asOf', {time: dateText.moment(stored.asOf)});
  const days = summary
    ? {
        value: t('common.days', {count: summary.registrationDays}),
        footer: t(
          summary.countedDays.includes(today)
            ? 'points.countedToday'
            : 'points.notCountedToday',
        ),
      }
    : {value: UNKNOWN, footer: asOf};
  const bonus = summary
    ? bonusFigures(
        bonusOutlook(summary, today, summary.countedDays.includes(today)),
        t,
      )
    : days;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Tabs', {screen: 'Points'})}
      className="flex-row gap-3 active:opacity-80">
      <FigureTile
        icon="calendar-outline"
        tone="success"
        label={t('points.daysThisMonth')}
        {...days}
      />
      <FigureTile
        icon="gift-outline"
        tone="warning"
        label={t('points.nextBonus')}
        {...bonus}
      />
    </Pressable>
  );
}
