import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {SHADOWS} from '../utils/palette';
import {AppText} from './app-text';
import {Button} from './button';
import {IconTile} from './icon';
import {STATUS_LOOKS, type Action, type Status} from './status';

export interface Toast {
  message: string;
  /** What it is about. Shown among other toasts, to tell them apart. */
  subject?: string;
  status?: Status;
  action?: Action;
  shownMs?: number;
}

const SHOWN_MS = 3_500;

interface Props extends Toast {
  id: string;
  onDone: (id: string) => void;
}

export function ToastCard({
  id,
  message,
  subject,
  status = 'success',
  action,
  shownMs = SHOWN_MS,
  onDone,
}: Props) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => onDone(id), shownMs);
    return () => clearTimeout(timer);
  }, [id, message, onDone, shownMs]);

  const {icon, tone, solid} = STATUS_LOOKS[status];
  return (
    <View
      role="status"
      pointerEvents={action ? 'auto' : 'none'}
      style={SHADOWS.floating}
      className="min-h-14 flex-row items-center gap-3 overflow-hidden rounded-2xl border border-edge bg-card pr-2">
      <View className={`w-1.5 self-stretch ${solid}`} />
      <IconTile name={icon} tone={tone} size={32} />
      <View className="flex-1 py-2">
        <AppText>{message}</AppText>
        {!!subject && (
          <AppText variant="note" tone="muted" numberOfLines={2}>
            {subject}
          </AppText>
        )}
      </View>
      {action && (
        <Button
          small
          variant="quiet"
          label={action.label}
          onPress={() => {
            onDone(id);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}
