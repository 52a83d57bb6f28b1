import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

const GUTTER = 16;
// A member's own photo gets more room to be seen.
const WANTED = {photo: 176, preset: 56};

/** The room above Home's first cards. It gives way so that they stay in view, down to Scan. */
export function useWallpaperRoom(wallpaper: keyof typeof WANTED) {
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [cardsHeight, setCardsHeight] = useState(0);
  const spare = viewHeight - cardsHeight - GUTTER;
  return {
    height: Math.max(GUTTER, Math.min(WANTED[wallpaper], spare)),
    onViewLayout: ({nativeEvent}: LayoutChangeEvent) =>
      setViewHeight(nativeEvent.layout.height),
    onCardsLayout: ({nativeEvent}: LayoutChangeEvent) =>
      setCardsHeight(nativeEvent.layout.height),
  };
}
