import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import type {Tone} from './app-text';
import {CentredMessage} from './centred-message';
import {IconTile, type IconName} from './icon';

type Props = PropsWithChildren<{
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  /** Leaves room for what follows it. */
  low?: boolean;
}>;

/** Children are the buttons for what to do next. */
export function EmptyState({icon, tone, title, message, low, children}: Props) {
  return (
    <View
      className={`items-center px-4 ${low ? 'gap-1.5 py-3' : 'gap-3 py-8'}`}>
      <IconTile round name={icon} tone={tone} size={low ? 36 : 64} />
      <CentredMessage title={title} message={message} />
      {children && (
        <View className="mt-1 w-full max-w-72 gap-2">{children}</View>
      )}
    </View>
  );
}
