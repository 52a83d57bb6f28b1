import type {ComponentProps} from 'react';
import {Pressable, View} from 'react-native';
import {GroupRow} from './row-group';

interface Props extends Omit<
  ComponentProps<typeof GroupRow>,
  'trailing' | 'onPress'
> {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch, so it is easy to hit and is read out with its note. */
export function SwitchRow({on, onChange, ...row}: Props) {
  const track = (
    <View
      className={`h-7 w-12 justify-center rounded-full px-0.5 ${on ? 'items-end bg-accent' : 'items-start bg-outline'}`}>
      <View className="h-6 w-6 rounded-full bg-white" />
    </View>
  );
  return (
    <Pressable
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      className="active:opacity-60">
      <GroupRow {...row} trailing={track} />
    </Pressable>
  );
}
