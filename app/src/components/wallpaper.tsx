import {memo, useEffect, useId, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {CANVAS, presetOf, WALLPAPERS, type Design} from '../assets/wallpapers';
import {useServices} from '../context/services.context';
import {useSync} from '../context/sync.context';

const PHOTO = 'photo:';

type PhotoKey = `${typeof PHOTO}${string}`;

export const photoKey = (id: string): PhotoKey => `${PHOTO}${id}`;

export const isPhotoKey = (key: string | null): key is PhotoKey =>
  key?.startsWith(PHOTO) ?? false;

export const wallpaperFileName = (memberId: string, key: PhotoKey): string =>
  `${memberId}-wallpaper-${key.slice(PHOTO.length)}.jpg`;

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

/** Fills its parent with a preset, or with the member's photo if this phone has it. */
export const Wallpaper = memo(function Backdrop({
  wallpaperKey,
}: {
  wallpaperKey: string | null;
}) {
  const {files} = useServices();
  const {memberId} = useSync();
  const photoName = isPhotoKey(wallpaperKey)
    ? wallpaperFileName(memberId, wallpaperKey)
    : null;
  // Undefined while looking, so that the preset does not flash before the photo.
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    if (photoName) {
      files.locate(photoName).then(setUri, () => setUri(null));
    }
  }, [files, photoName]);

  return (
    <View aria-hidden testID="wallpaper" style={StyleSheet.absoluteFill}>
      {!photoName || uri === null ? (
        <Drawing design={WALLPAPERS[presetOf(wallpaperKey)]} />
      ) : (
        uri !== undefined && (
          <Image
            source={{uri}}
            resizeMode="cover"
            style={StyleSheet.absoluteFill}
          />
        )
      )}
    </View>
  );
});
