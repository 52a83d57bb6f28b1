import {useRef, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';

/**
 * Mounts its view when first shown. While hidden the view keeps its place and its last props, so it costs nothing
 * then and returns at once. It stays laid out, because a list with no size would drop its rows.
 */
export function KeptView({
  shown,
  children,
}: PropsWithChildren<{shown: boolean}>) {
  const lastShown = useRef<ReactNode>(null);
  if (shown) {
    lastShown.current = children;
  }
  return (
    <View
      aria-hidden={!shown}
      collapsable={false}
      pointerEvents={shown ? 'auto' : 'none'}
      className={`absolute inset-0 ${shown ? 'opacity-100' : 'opacity-0 web:invisible'}`}>
      {lastShown.current}
    </View>
  );
}
