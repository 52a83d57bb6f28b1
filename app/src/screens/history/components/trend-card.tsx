import type {Kind} from '@tsumoreshi/core/api/fields';
import type {MonthKey} from '@tsumoreshi/core/dates';
import {periodMonth} from '@tsumoreshi/core/periods';
import {formatYen} from '@tsumoreshi/core/money';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import {AppText} from '../../../components/app-text';
import {Card} from '../../../components/card';
import {CHART_HEIGHT, ChartFrame} from '../../../components/chart-frame';
import {Icon} from '../../../components/icon';
import {SectionHeading} from '../../../components/section-heading';
import {useLanguage} from '../../../context/language.context';
import {usePalette} from '../../../context/palette.context';
import {useDateText} from '../../../hooks/use-date-text';
import {compactYen} from '../figures/compact-yen';
import type {TrendBar} from '../figures/trend';

const BAR_WIDTH = 24;

// A period that is unknown, or that refunds took below zero, has its figure and no bar.
const drawnYen = ({yen}: TrendBar) => Math.max(yen ?? 0, 0);

interface Props {
  kind: Kind;
  bars: TrendBar[];
  onShowMonth: (month: MonthKey) => void;
}

/** A bar for each period, ending with the one on show. A tap on a bar goes to its period. */
export const TrendCard = memo(function Trend({kind, bars, onShowMonth}: Props) {
  const {t} = useTranslation();
  const language = useLanguage();
  const dateText = useDateText();
  const colour = usePalette()[kind === 'income' ? 'success' : 'link'];
  const tallestYen = Math.max(1, ...bars.map(drawnYen));
  const shown = bars.at(-1);

  function renderColumn(bar: TrendBar, at: number) {
    const {period, state, yen} = bar;
    const month = periodMonth(period);
    const tone = bar === shown ? 'ink' : 'muted';
    const unknown = t(
      state === 'loading' ? 'common.loading' : 'history.graph.unavailable',
    );
    return (
      <Pressable
        key={at}
        role="button"
        aria-label={`${dateText.month(month)}, ${yen === null ? unknown : formatYen(yen)}`}
        onPress={() => onShowMonth(month)}
        className="flex-1 items-center justify-end rounded-lg active:bg-link/10">
        {state === 'unavailable' && (
          <Icon name="cloud-offline-outline" tone="muted" size={16} />
        )}
        {yen !== null && (
          <AppText
            variant="tag"
            tone={tone}
            maxFontSizeMultiplier={1.1}
            className="mb-0.5 bg-card px-0.5">
            {compactYen(yen, language, '', tallestYen)}
          </AppText>
        )}
        <View
          className="mb-1.5"
          style={{height: (drawnYen(bar) / tallestYen) * CHART_HEIGHT}}
        />
        <AppText variant="tag" tone={tone} maxFontSizeMultiplier={1.2}>
          {dateText.monthName(month)}
        </AppText>
      </Pressable>
    );
  }

  return (
    <Card hero className="gap-3 px-2.5 py-4">
      <View className="px-1">
        <SectionHeading
          title={t(`history.graph.trend.${kind}`, {months: bars.length})}
        />
      </View>
      <View className="py-3">
        <ChartFrame>
          {look => {
            const gap = look.width / bars.length - BAR_WIDTH;
            return (
              <BarChart
                {...look}
                data={bars.map(bar => ({
                  value: drawnYen(bar),
                  frontColor: bar === shown ? colour : `${colour}73`,
                }))}
                maxValue={tallestYen}
                noOfSections={3}
                barWidth={BAR_WIDTH}
                spacing={gap}
                // A browser applies `initialSpacing` twice, so the axis makes the indent.
                initialSpacing={0}
                yAxisLabelWidth={gap / 2}
                width={look.width - gap}
                barBorderTopLeftRadius={7}
                barBorderTopRightRadius={7}
                disablePress
              />
            );
          }}
        </ChartFrame>
        {/* The chart's own bars are too narrow for a thumb, and have no labels. */}
        <View className="absolute inset-0 flex-row">
          {bars.map(renderColumn)}
        </View>
      </View>
      {bars.some(({state}) => state === 'unavailable') && (
        <View className="flex-row items-center justify-center gap-1.5">
          <Icon name="cloud-offline-outline" tone="muted" size={16} />
          <AppText variant="note" tone="muted" className="shrink">
            {t('history.graph.unavailable')}
          </AppText>
        </View>
      )}
    </Card>
  );
});
