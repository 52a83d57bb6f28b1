import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import {View} from 'react-native';
import {usePalette} from '../context/palette.context';
import {tintOf} from '../utils/palette';
import type {Tone} from './app-text';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A category's own colour, in place of a tone. */
  hex?: string;
}

/** Always decoration: the text or label beside it says what it means. */
export function Icon({name, size = 20, tone = 'link', hex}: Props) {
  const palette = usePalette();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={hex ?? palette[tone]}
    />
  );
}

export function IconTile({
  name,
  size = 40,
  tone = 'link',
  hex,
  round,
}: Props & {round?: boolean}) {
  const palette = usePalette();
  const colour = hex ?? palette[tone];
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * (round ? 0.5 : 0.3),
        backgroundColor: tintOf(colour),
      }}>
      <Icon name={name} size={Math.round(size * 0.52)} hex={colour} />
    </View>
  );
}
