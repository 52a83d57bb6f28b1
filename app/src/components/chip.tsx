import type {PropsWithChildren} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from './app-text';
import {Icon, type IconName} from './icon';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  hex?: string;
}

/** One of a set of choices. */
export function Chip({label, selected, onPress, icon, hex}: Props) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-full border px-3.5 active:opacity-70 ${selected ? 'border-accent bg-accent' : 'border-rule bg-raised'}`}>
      {icon &&
        (selected ? (
          <Icon name="checkmark" size={17} tone="white" />
        ) : (
          <Icon name={icon} size={17} hex={hex} />
        ))}
      <AppText
        variant="action"
        tone={selected ? 'white' : 'ink'}
        className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}

/** The label says what is being chosen, for screen readers. */
export function ChipGroup({
  label,
  children,
}: PropsWithChildren<{label: string}>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-2">
      {children}
    </View>
  );
}
