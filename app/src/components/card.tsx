import {View, type ViewProps} from 'react-native';
import {SHADOWS} from '../utils/palette';

type Props = Omit<ViewProps, 'style'> & {
  /** The larger corner radius of hero cards and figure tiles. */
  hero?: boolean;
};

export function Card({hero, className = '', ...view}: Props) {
  return (
    <View
      style={SHADOWS.card}
      className={`border border-edge bg-card ${hero ? 'rounded-hero' : 'rounded-card'} ${className}`}
      {...view}
    />
  );
}
