import {View} from 'react-native';
import {useAnnouncement} from '../hooks/use-announcement';
import {useErrorText} from '../hooks/use-error-text';
import {AppText} from './app-text';
import {Button} from './button';
import {Icon, type IconName} from './icon';
import {STATUS_LOOKS, type Action, type Status} from './status';

interface Props {
  message: string;
  status?: Status;
  icon?: IconName;
  action?: Action;
}

export function Notice({message, status = 'info', icon, action}: Props) {
  const look = STATUS_LOOKS[status];
  const urgent = status === 'danger';
  useAnnouncement(urgent ? message : undefined);
  return (
    <View
      role={urgent ? 'alert' : undefined}
      aria-live={urgent ? undefined : 'polite'}
      className={`gap-2 rounded-card p-3 ${look.tint}`}>
      <View className="flex-row gap-2">
        <Icon name={icon ?? look.icon} tone={look.tone} size={21} />
        <AppText className="flex-1">{message}</AppText>
      </View>
      {action && <Button small variant="outline" {...action} />}
    </View>
  );
}

/** Says why a call failed, in the member's language. Shows nothing while there is no error. */
export function ErrorNotice({
  error,
  action,
}: {
  error: unknown;
  action?: Action;
}) {
  const errorText = useErrorText();
  return error ? (
    <Notice status="danger" message={errorText(error)} action={action} />
  ) : null;
}
