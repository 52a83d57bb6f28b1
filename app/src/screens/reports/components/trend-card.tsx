import type {Kind} from '@tsumoreshi/core/api/fields';
import type {MonthKey} from '@tsumoreshi/core/dates';
import {formatYen} from '@tsumoreshi/core/money';
import {periodMonth, type Period} from '@tsumoreshi/core/periods';
import type {TrendBar} from '@tsumoreshi/core/reports/trend';
import {memo, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {AppText} from '../../../components/app-text';
import {Card} from '../../../components/card';
import {COUNTING_ICONS} from '../../../components/counting-icons';
import {Icon} from '../../../components/icon';
import {SectionHeading} from '../../../components/section-heading';
import {useLanguage} from '../../../context/language.context';
import {usePalette} from '../../../context/palette.context';
import {useDateText} from '../../../hooks/use-date-text';
import {compactYen} from '../../history/figures/compact-yen';
import {useColumnSlide} from '../use-column-slide';
import type {PeriodState} from '../use-span';
import {BAR_COLOURS} from './measure-looks';
import {barHeight, PeriodBars} from './period-bars';

/** Past this many columns there is room only for each month's number, and one bar's amount. */
const MOST_LABELLED = 6;

type Props = PropsWithChildren<{
  title: string;
  kind: Kind;
  shown: Period;
  bars: TrendBar[];
  /** One for each bar. Only a period that is `ready` shows its amount. */
  states: PeriodState[];
  onShowMonth: (month: MonthKey) => void;
}>;

/** A bar for each period, and a diamond where it has special entries. A tap on a bar, or a slide to it, goes to its period. */
export const TrendCard = memo(function Trend({
  title,
  kind,
  shown,
  bars,
  states,
  onShowMonth,
  children,
}: Props) {
  const {t} = useTranslation();
  const language = useLanguage();
  const dateText = useDateText();
  const colour = usePalette()[BAR_COLOURS[kind]];
  const tallestYen = Math.max(1, ...bars.map(({yen}) => yen));
  const {gesture, onLayout, touched} = useColumnSlide(bars, ({period}) =>
    onShowMonth(periodMonth(period)),
  );
  const marked = touched?.period ?? shown;
  const labelled = touched ?? bars.find(({yen}) => yen === tallestYen);
  const isRoomy = bars.length <= MOST_LABELLED;

  // An amount is wider than a narrow column, and must not stick out of the card.
  const edges: Record<number, string> = isRoomy
    ? {}
    : {0: 'items-start self-start', [bars.length - 1]: 'items-end self-end'};

  function renderColumn(bar: TrendBar, at: number) {
    const {period, yen, specialYen} = bar;
    const state = states[at] ?? 'loading';
    const month = periodMonth(period);
    const tone = period.from === marked.from ? 'ink' : 'muted';
    const label = [
      dateText.month(month),
      {
        ready: formatYen(yen),
        loading: t('common.loading'),
        unavailable: t('reports.missing.short'),
      }[state],
      specialYen !== 0 &&
        t(`reports.special.apart.${kind}`, {yen: formatYen(specialYen)}),
    ];
    return (
      <Pressable
        key={at}
        role="button"
        aria-label={label.filter(Boolean).join(', ')}
        onPress={() => !touched && onShowMonth(month)}
        className={`flex-1 items-center justify-end rounded-lg ${touched ? 'active:bg-transparent' : 'active:bg-link/10'}`}>
        {state === 'unavailable' && (
          <Icon name="cloud-offline-outline" tone="muted" size={16} />
        )}
        {specialYen !== 0 && <Icon name={COUNTING_ICONS.special} size={10} />}
        {state === 'ready' && (isRoomy || bar === labelled) && (
          <View
            pointerEvents="none"
            className={`mb-0.5 w-16 ${edges[at] ?? 'items-center'}`}>
            <AppText
              variant="tag"
              tone={tone}
              maxFontSizeMultiplier={1.1}
              className="rounded bg-card px-0.5">
              {compactYen(yen, language, '', tallestYen)}
            </AppText>
          </View>
        )}
        <View className="mb-1.5" style={{height: barHeight(yen, tallestYen)}} />
        <AppText variant="tag" tone={tone} maxFontSizeMultiplier={1.2}>
          {isRoomy ? dateText.monthName(month) : Number(month.slice(5))}
        </AppText>
      </Pressable>
    );
  }

  return (
    <Card hero className="gap-3 px-2.5 py-4">
      <View className="px-1 pb-1">
        <SectionHeading title={title} />
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View onLayout={onLayout}>
          <PeriodBars
            tallestYen={tallestYen}
            columns={bars.map(({period, yen}) => [
              {yen, hex: period.from === marked.from ? colour : `${colour}73`},
            ])}>
            {bars.map(renderColumn)}
          </PeriodBars>
        </View>
      </GestureDetector>
      {states.includes('unavailable') && (
        <View className="flex-row items-center justify-center gap-1.5">
          <Icon name="cloud-offline-outline" tone="muted" size={16} />
          <AppText variant="note" tone="muted" className="shrink">
            {t('reports.missing.short')}
          </AppText>
        </View>
      )}
      {children}
    </Card>
  );
});
