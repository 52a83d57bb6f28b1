import {Image, View} from 'react-native';
import type {Picture} from '../../../services/device/files';

/** The foot of the last shot, which shows where the next one should begin. */
export function LastRows({shot: {uri, width, height}}: {shot: Picture}) {
  return (
    <View aria-hidden className="h-24 overflow-hidden border-b-4 border-accent">
      <Image
        source={{uri}}
        resizeMethod="resize"
        className="absolute inset-x-0 bottom-0"
        style={{aspectRatio: width / height}}
      />
    </View>
  );
}
