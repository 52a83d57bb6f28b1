import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import {CHART_HEIGHT, ChartFrame} from '../../../components/chart-frame';

const WIDEST_COLUMN = 24;

/** In whole points, since a fraction blurs the bar's foot. None is drawn below zero. */
export const barHeight = (yen: number, tallestYen: number) =>
  Math.round((Math.max(yen, 0) / tallestYen) * CHART_HEIGHT);

type Props = PropsWithChildren<{
  /** Each period's bars, which stand side by side. */
  columns: {yen: number; hex: string}[][];
  tallestYen: number;
}>;

/** Children are laid over the columns, one for each: the chart's own bars are too narrow for a thumb, and have no labels. */
export function PeriodBars({columns, tallestYen, children}: Props) {
  return (
    <View className="py-3">
      <ChartFrame>
        {look => {
          const pitch = look.width / columns.length;
          const filled = Math.min(WIDEST_COLUMN, pitch * 0.68);
          const gap = pitch - filled;
          const barWidth = filled / (columns[0]?.length ?? 1);
          return (
            <BarChart
              {...look}
              data={columns.flatMap(bars =>
                bars.map(({yen, hex}, at) => ({
                  value: barHeight(yen, tallestYen),
                  frontColor: hex,
                  spacing: at === bars.length - 1 ? gap : 0,
                })),
              )}
              maxValue={CHART_HEIGHT}
              noOfSections={3}
              barWidth={barWidth}
              // A browser applies `initialSpacing` twice, so the axis makes the indent.
              initialSpacing={0}
              yAxisLabelWidth={gap / 2}
              width={look.width - gap}
              barBorderTopLeftRadius={barWidth * 0.3}
              barBorderTopRightRadius={barWidth * 0.3}
              disablePress
            />
          );
        }}
      </ChartFrame>
      <View className="absolute inset-0 flex-row">{children}</View>
    </View>
  );
}
