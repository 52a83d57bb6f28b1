import type {GroupFigure} from '@tsumoreshi/core/reports/breakdown';
import {View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import {PieChart} from 'react-native-gifted-charts';
import {AppText} from '../../../components/app-text';
import {usePalette} from '../../../context/palette.context';
import type {ShownGroup} from '../use-groupings';

const RADIUS = 96;
const HOLE_RADIUS = 66;
// The most that fits inside the ring at full size: -¥999,999.
const FULL_SIZE_LENGTH = 9;

type Slice = GroupFigure<ShownGroup>;

/** The slice in that direction from the ring's centre. Slices run clockwise from the top. */
function sliceToward(slices: readonly Slice[], right: number, down: number) {
  const turn = (Math.atan2(right, -down) / (2 * Math.PI) + 1) % 1;
  let end = 0;
  return slices.find(({share}) => turn < (end += share));
}

interface Props {
  slices: Slice[];
  label: string;
  total: string;
  onOpen: (group: ShownGroup) => void;
}

export function Ring({slices, label, total, onOpen}: Props) {
  const palette = usePalette();
  const data = slices.map(({group, yen}) => ({
    value: yen,
    color: group.hex,
  }));

  // In a browser the chart's own `onPress` measures from where the chart lay before any scrolling.
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: 12,
    onActivate({x, y}) {
      const [right, down] = [x - RADIUS, y - RADIUS];
      const distance = Math.hypot(right, down);
      const slice = sliceToward(slices, right, down);
      if (slice && distance >= HOLE_RADIUS && distance <= RADIUS) {
        onOpen(slice.group);
      }
    },
  });

  return (
    <View className="my-4 items-center justify-center">
      <View
        pointerEvents="none"
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants">
        <PieChart
          donut
          data={data.length > 0 ? data : [{value: 1, color: palette.rule}]}
          radius={RADIUS}
          innerRadius={HOLE_RADIUS}
          innerCircleColor={palette.card}
          strokeColor={palette.card}
          strokeWidth={1.5}
        />
      </View>
      <View className="absolute">
        <GestureDetector gesture={tap} touchAction="pan-y">
          <View
            accessible
            collapsable={false}
            role="img"
            aria-label={`${label} ${total}`}
            style={{width: 2 * RADIUS, height: 2 * RADIUS}}
            className="items-center justify-center">
            <AppText variant="label" tone="muted" maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
            <AppText
              variant={total.length > FULL_SIZE_LENGTH ? 'strong' : 'figure'}
              maxFontSizeMultiplier={1.1}>
              {total}
            </AppText>
          </View>
        </GestureDetector>
      </View>
    </View>
  );
}
