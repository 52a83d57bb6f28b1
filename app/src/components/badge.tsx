import {View} from 'react-native';
import {AppText} from './app-text';
import {Icon, type IconName} from './icon';
import {STATUS_LOOKS, type Status} from './status';

interface Props {
  label: string;
  status?: Status;
  icon?: IconName;
}

export function Badge({label, status = 'info', icon}: Props) {
  const {tint, tone} = STATUS_LOOKS[status];
  return (
    <View
      className={`shrink flex-row items-center gap-1 rounded-md px-1.5 py-0.5 ${tint}`}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <AppText variant="tag" tone={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
