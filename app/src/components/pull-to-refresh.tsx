import {RefreshControl, type ViewProps} from 'react-native';
import {usePalette} from '../context/palette.context';
import {useRefresh} from '../hooks/use-refresh';

/** A list's `refreshControl`. On Android the list hands itself in as the children. */
export function PullToRefresh(view: ViewProps) {
  const {link} = usePalette();
  const {refresh, refreshing} = useRefresh();
  return (
    <RefreshControl
      {...view}
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={link}
      colors={[link]}
    />
  );
}
