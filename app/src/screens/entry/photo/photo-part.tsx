import {isSideways, type Turn} from '@tsumoreshi/core/editing/photo-crop';
import type {Frame} from '@tsumoreshi/core/receipt/text-line';
import {useEffect, useState} from 'react';
import {Image, View, type ImageProps} from 'react-native';

interface Props extends Pick<ImageProps, 'resizeMethod'> {
  uri: string;
  /** All of the photo, from `usePhotoFrame`. */
  whole: Frame;
  part: Frame;
  turn: Turn;
}

/** The photo's own size in pixels. Null until it is known, and for a photo that cannot be opened. */
export function usePhotoFrame(uri?: string | null): Frame | null {
  const [frame, setFrame] = useState<Frame | null>(null);
  useEffect(() => {
    if (uri) {
      Image.getSize(
        uri,
        (width, height) => setFrame({left: 0, top: 0, width, height}),
        () => setFrame(null),
      );
    }
  }, [uri]);
  return frame;
}

const percent = (share: number) => `${share * 100}%` as const;

/** Fills a parent of the part's upright shape with it. The whole photo is laid behind a window, so no file is written. */
export function PhotoPart({uri, whole, part, turn, resizeMethod}: Props) {
  const stretch = isSideways(turn) ? part.width / part.height : 1;
  return (
    <View
      className="absolute overflow-hidden"
      style={{
        left: percent((1 - stretch) / 2),
        top: percent((1 - 1 / stretch) / 2),
        width: percent(stretch),
        height: percent(1 / stretch),
        transform: [{rotate: `${turn}deg`}],
      }}>
      <Image
        aria-hidden
        source={{uri}}
        resizeMode="stretch"
        resizeMethod={resizeMethod}
        fadeDuration={0}
        className="absolute"
        style={{
          left: percent(-part.left / part.width),
          top: percent(-part.top / part.height),
          width: percent(whole.width / part.width),
          height: percent(whole.height / part.height),
        }}
      />
    </View>
  );
}
