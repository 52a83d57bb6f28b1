import type {Day} from '@tsumoreshi/core/dates';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../context/services.context';
import {useDateText} from '../hooks/use-date-text';
import {useToday} from '../hooks/use-today';
import {ChoiceField, type FieldProps} from './field';

interface Props extends FieldProps {
  value: Day | null;
  latest?: Day;
  /** Leaves out this year, for a narrow field. */
  brief?: boolean;
  onChange: (day: Day) => void;
}

export function DateField({value, latest, brief, onChange, ...field}: Props) {
  const {t} = useTranslation();
  const {Prompt} = useServices().datePicker;
  const dateText = useDateText();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const isBrief = brief && value?.startsWith(today.slice(0, 4));
  const textOf = isBrief ? dateText.day : dateText.full;
  return (
    <>
      <ChoiceField
        {...field}
        icon="calendar-outline"
        value={value ? textOf(value) : t('common.chooseDate')}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Prompt
          title={field.label}
          value={value ?? today}
          latest={latest}
          onDismiss={() => setPicking(false)}
          onPick={day => {
            setPicking(false);
            onChange(day);
          }}
        />
      )}
    </>
  );
}
