import {useState} from 'react';
import {Keyboard} from 'react-native';
import {ChoiceField} from './field';
import type {IconName} from './icon';
import {OptionList, type OptionListProps} from './option-list';
import {Sheet} from './sheet';

interface Props<Value> extends OptionListProps<Value> {
  icon: IconName;
  className?: string;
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
          <OptionList
            label={field.label}
            options={options}
            value={value}
            onChange={chosen => {
              setPicking(false);
              onChange(chosen);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
