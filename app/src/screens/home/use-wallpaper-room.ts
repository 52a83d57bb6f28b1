import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {isPhotoKey} from '../../components/wallpaper';

const GUTTER = 16;
// A member's own photo gets more room to be seen.
const WANTED = {photo: 176, preset: 56};

/** The room above Home's first cards. It gives way so that they stay in view, down to Scan. */
export function useWallpaperRoom(wallpaperKey: string | null) {
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [cardsHeight, setCardsHeight] = useState(0);
  const wanted = isPhotoKey(wallpaperKey) ? WANTED.photo : WANTED.preset;
  const spare = viewHeight - cardsHeight - GUTTER;
  return {
    height: Math.max(GUTTER, Math.min(wanted, spare)),
    onViewLayout: ({nativeEvent}: LayoutChangeEvent) =>
      setViewHeight(nativeEvent.layout.height),
    onCardsLayout: ({nativeEvent}: LayoutChangeEvent) =>
      setCardsHeight(nativeEvent.layout.height),
  };
}
