import type {LayoutChangeEvent} from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {clamp, useAnimatedStyle, useSharedValue} from 'react-native-reanimated';

const LARGEST_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

/** Pinch, drag and double tap for a view that fills its box, and never leaves it. */
export function useZoom() {
  const box = useSharedValue({width: 0, height: 0});
  const view = useSharedValue({scale: 1, x: 0, y: 0});

  const place = (scale: number, x: number, y: number) => {
    'worklet';
    const roomX = ((scale - 1) * box.get().width) / 2;
    const roomY = ((scale - 1) * box.get().height) / 2;
    view.set({scale, x: clamp(x, -roomX, roomX), y: clamp(y, -roomY, roomY)});
  };

  const moveBy = (right: number, down: number) => {
    'worklet';
    const {scale, x, y} = view.get();
    place(scale, x + right, y + down);
  };

  /** What lies under that point of the box stays there. */
  const zoomAt = (factor: number, left: number, top: number) => {
    'worklet';
    const {scale, x, y} = view.get();
    const next = clamp(scale * factor, 1, LARGEST_SCALE);
    const atX = left - box.get().width / 2;
    const atY = top - box.get().height / 2;
    place(
      next,
      atX + ((x - atX) * next) / scale,
      atY + ((y - atY) * next) / scale,
    );
  };

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({scaleChange, focalX, focalY}) =>
        zoomAt(scaleChange, focalX, focalY),
    }),
    usePanGesture({
      averageTouches: true,
      onUpdate: ({changeX, changeY}) => moveBy(changeX, changeY),
    }),
    useTapGesture({
      numberOfTaps: 2,
      maxDistance: 24,
      onActivate: ({x, y}) =>
        zoomAt(view.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, x, y),
    }),
  );

  const style = useAnimatedStyle(() => {
    const {scale, x, y} = view.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return {
    gesture,
    style,
    onLayout: ({nativeEvent: {layout}}: LayoutChangeEvent) =>
      box.set({width: layout.width, height: layout.height}),
    zoomBy: (factor: number) =>
      zoomAt(factor, box.get().width / 2, box.get().height / 2),
    pageBy: (pages: number) => moveBy(0, (pages * box.get().height) / 2),
  };
}
