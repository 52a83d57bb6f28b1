import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SHADOWS} from '../utils/palette';
import {AppText} from './app-text';
import {Button} from './button';
import {IconTile} from './icon';
import {STATUS_LOOKS, type Action, type Status} from './status';

export interface Toast {
  message: string;
  status?: Status;
  action?: Action;
  shownMs?: number;
}

// Clears the tab bar and a screen's bottom button.
const LIFT = 88;

export function ToastCard({
  toast: {message, status = 'success', action},
  onDone,
}: {
  toast: Toast;
  onDone: () => void;
}) {
  const {bottom} = useSafeAreaInsets();
  const {icon, tone, solid} = STATUS_LOOKS[status];
  return (
    <View
      role="status"
      style={[SHADOWS.floating, {bottom: bottom + LIFT}]}
      className={`absolute inset-x-4 min-h-14 flex-row items-center gap-3 overflow-hidden rounded-2xl border border-edge bg-card pr-2 ${action ? '' : 'pointer-events-none'}`}>
      <View className={`w-1.5 self-stretch ${solid}`} />
      <IconTile name={icon} tone={tone} size={32} />
      <AppText className="flex-1 py-2">{message}</AppText>
      {action && (
        <Button
          small
          variant="quiet"
          label={action.label}
          onPress={() => {
            onDone();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}
