import {Pressable, View} from 'react-native';
import {AppText} from './app-text';

interface Props<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-[10px] border border-rule bg-raised">
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-[3px] active:opacity-70">
            <View
              className={`grow items-center justify-center rounded-lg px-1 ${selected ? 'bg-accent' : 'bg-transparent'}`}>
              <AppText
                variant="action"
                tone={selected ? 'white' : 'muted'}
                className="text-center">
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
