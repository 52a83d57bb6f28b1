import type {Purchase} from '@tsumoreshi/core/api/search';
import {daysBetween} from '@tsumoreshi/core/dates';
import {formatYen} from '@tsumoreshi/core/money';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LineChart} from 'react-native-gifted-charts';
import {AppText} from '../../../components/app-text';
import {Card} from '../../../components/card';
import {ChartFrame} from '../../../components/chart-frame';
import {SectionHeading} from '../../../components/section-heading';
import {usePalette} from '../../../context/palette.context';
import {useDateText} from '../../../hooks/use-date-text';
import {AXIS_SECTIONS, priceAxis, priceTrend} from '../price-trend';

// Keeps the first and last dots whole.
const INSET = 8;

/** Takes the purchases oldest first. Shows nothing until there are two days to draw a line between. */
export const PriceChart = memo(function Chart({
  purchases,
}: {
  purchases: readonly Purchase[];
}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const dateText = useDateText();
  const {points, monthly} = priceTrend(purchases);
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last || first === last) {
    return null;
  }

  const {lowestYen, stepYen} = priceAxis(points.map(({yen}) => yen));
  const guides = Array.from(
    {length: AXIS_SECTIONS + 1},
    (_, at) => lowestYen + at * stepYen,
  );
  const days = daysBetween(first.date, last.date);
  const when = monthly ? dateText.month : dateText.full;

  return (
    <View className="gap-3">
      <SectionHeading title={t('history.prices.overTime')}>
        {monthly && (
          <AppText variant="note" tone="muted">
            {t('history.prices.monthly')}
          </AppText>
        )}
      </SectionHeading>
      <Card
        accessible
        role="img"
        aria-label={t('history.prices.chart', {
          first: formatYen(first.yen),
          last: formatYen(last.yen),
        })}
        className="gap-1 p-3">
        <View className="flex-row gap-2">
          <View className="flex-col-reverse items-end justify-between py-0.5">
            {guides.map(yen => (
              <AppText
                key={yen}
                variant="tag"
                tone="muted"
                maxFontSizeMultiplier={1.2}>
                {formatYen(yen)}
              </AppText>
            ))}
          </View>
          <View className="flex-1">
            <ChartFrame>
              {look => (
                <LineChart
                  {...look}
                  // The chart draws its line once for each set of data, whatever its width becomes.
                  key={look.width}
                  data={points.map(({date, yen}, at) => ({
                    value: yen - lowestYen,
                    spacing:
                      (daysBetween(date, points[at + 1]?.date ?? date) / days) *
                      (look.width - 2 * INSET),
                  }))}
                  initialSpacing={INSET}
                  endSpacing={INSET}
                  rulesLength={look.width}
                  xAxisLength={look.width}
                  noOfSections={AXIS_SECTIONS}
                  maxValue={stepYen * AXIS_SECTIONS}
                  color={palette.link}
                  thickness={2}
                  dataPointsColor={palette.link}
                  dataPointsRadius={3}
                  hideDataPoints={monthly}
                />
              )}
            </ChartFrame>
          </View>
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <AppText variant="note" tone="muted">
            {when(first.date)}
          </AppText>
          <AppText variant="note" tone="muted">
            {when(last.date)}
          </AppText>
        </View>
      </Card>
    </View>
  );
});
