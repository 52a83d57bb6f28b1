import {memo, useId} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {CANVAS, presetOf, WALLPAPERS, type Design} from '../assets/wallpapers';

function Drawing({design: {gradient, layers}}: {design: Design}) {
  const ground = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
      preserveAspectRatio="xMidYMin slice">
      <Defs>
        <LinearGradient id={ground} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={gradient[0]} />
          <Stop offset="1" stopColor={gradient[1]} />
        </LinearGradient>
      </Defs>
      <Rect {...CANVAS} fill={`url(#${ground})`} />
      {layers().map(({path, fill = 'none', stroke, opacity}, at) => (
        <Path
          key={at}
          d={path}
          fill={fill}
          stroke={stroke}
          strokeWidth={2.5}
          opacity={opacity}
        />
      ))}
    </Svg>
  );
}

interface Props {
  wallpaperKey: string | null;
  /** Shown in place of the preset. Undefined while it is looked for, so that the preset does not flash first. */
  photoUri: string | null | undefined;
}

/** Fills its parent. */
export const Wallpaper = memo(function Backdrop({
  wallpaperKey,
  photoUri,
}: Props) {
  return (
    <View aria-hidden testID="wallpaper" style={StyleSheet.absoluteFill}>
      {photoUri === null && (
        <Drawing design={WALLPAPERS[presetOf(wallpaperKey)]} />
      )}
      {!!photoUri && (
        <Image
          source={{uri: photoUri}}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});
