import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {usePanGesture} from 'react-native-gesture-handler';

/** Makes a chart one target where its columns are narrower than a thumb: a finger slides along it, and picks by lifting. */
export function useColumnSlide<Column>(
  columns: readonly Column[],
  onPick: (column: Column) => void,
) {
  const [width, setWidth] = useState(1);
  const [touched, setTouched] = useState<Column>();
  const columnAt = (x: number) =>
    columns[Math.floor((x / width) * columns.length)];

  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-8, 8],
    failOffsetY: [-12, 12],
    onUpdate: ({x}) => setTouched(columnAt(x)),
    onDeactivate: ({x, canceled}) => {
      const picked = columnAt(x);
      // A browser still clicks the column where the slide began, which must find it under way.
      setTimeout(() => setTouched(undefined), 0);
      if (picked && !canceled) {
        onPick(picked);
      }
    },
  });
  const onLayout = ({nativeEvent}: LayoutChangeEvent) =>
    setWidth(nativeEvent.layout.width);
  return {gesture, onLayout, touched};
}
