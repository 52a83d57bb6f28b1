import {useState} from 'react';
import {Keyboard, Pressable, View} from 'react-native';
import {AppText} from './app-text';
import {ChoiceField} from './field';
import {Icon, type IconName} from './icon';
import {Sheet} from './sheet';

interface Props<Value> {
  icon: IconName;
  label: string;
  options: readonly {value: Value; label: string; note?: string}[];
  value: Value;
  className?: string;
  onChange: (value: Value) => void;
}

/** Shows the option chosen, and the others in a sheet. */
export function OptionField<Value>({
  icon,
  options,
  value,
  onChange,
  ...field
}: Props<Value>) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <ChoiceField
        {...field}
        value={options.find(option => option.value === value)?.label ?? ''}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(true);
        }}
      />
      {picking && (
        <Sheet
          icon={icon}
          title={field.label}
          onClose={() => setPicking(false)}>
          <View role="radiogroup" aria-label={field.label}>
            {options.map(option => {
              const chosen = option.value === value;
              return (
                <Pressable
                  key={option.label}
                  role="radio"
                  aria-checked={chosen}
                  onPress={() => {
                    setPicking(false);
                    onChange(option.value);
                  }}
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
        </Sheet>
      )}
    </>
  );
}
