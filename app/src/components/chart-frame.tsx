import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {usePalette} from '../context/palette.context';
import type {Palette} from '../utils/palette';

export const CHART_HEIGHT = 120;
const MARGIN = 10;

const chartLook = (palette: Palette, width: number) => ({
  width,
  height: CHART_HEIGHT,
  disableScroll: true,
  endSpacing: 0,
  rulesType: 'dashed',
  rulesColor: `${palette.outline}59`,
  xAxisColor: `${palette.outline}59`,
  xAxisLabelsHeight: 0,
  yAxisThickness: 0,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisExtraHeight: MARGIN,
});

interface Props {
  children: (look: ReturnType<typeof chartLook>) => ReactNode;
}

/** Holds a chart's place until its width is known, then hands it that and the dashed guides that all charts share. */
export function ChartFrame({children}: Props) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      pointerEvents="none"
      style={{height: CHART_HEIGHT + 2 * MARGIN}}
      // A screen under another one can measure 0, and must not lose its chart for that.
      onLayout={({nativeEvent: {layout}}) =>
        setWidth(known => layout.width || known)
      }>
      {width > 0 && children(chartLook(palette, width))}
    </View>
  );
}
