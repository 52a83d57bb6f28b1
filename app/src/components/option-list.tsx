import {Pressable, View} from 'react-native';
import {AppText} from './app-text';
import {Icon} from './icon';

export interface OptionListProps<Value> {
  label: string;
  options: readonly {value: Value; label: string; note?: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionList<Value>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={`min-h-12 flex-row items-center gap-3 rounded-card px-3 py-2 active:opacity-60 ${chosen ? 'bg-link/10' : 'bg-card'}`}>
            <Icon
              name={chosen ? 'radio-button-on' : 'radio-button-off'}
              tone={chosen ? 'link' : 'muted'}
            />
            <View className="flex-1">
              <AppText variant={chosen ? 'strong' : 'row'}>
                {option.label}
              </AppText>
              {!!option.note && (
                <AppText variant="note" tone="muted">
                  {option.note}
                </AppText>
              )}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
