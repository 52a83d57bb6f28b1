import {View} from 'react-native';
import {usePalette} from '../context/palette.context';
import type {Role} from '../utils/palette';

interface Props {
  label: string;
  /** 0 to 1. Anything past either end fills or empties the bar. */
  share: number;
  fill?: Role;
  thin?: boolean;
}

export function ProgressBar({label, share, fill = 'accent', thin}: Props) {
  const palette = usePalette();
  const percent = Math.min(Math.max(share, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={`w-full overflow-hidden rounded-full bg-rule ${thin ? 'h-1.5' : 'h-3'}`}>
      <View
        className="h-full rounded-full"
        style={{width: `${percent}%`, backgroundColor: palette[fill]}}
      />
    </View>
  );
}
