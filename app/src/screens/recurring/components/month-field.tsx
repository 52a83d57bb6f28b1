import type {MonthKey} from '@tsumoreshi/core/dates';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/button';
import {ChoiceField, type FieldProps} from '../../../components/field';
import {MonthModal} from '../../../components/month.modal';
import {useDateText} from '../../../hooks/use-date-text';

interface Props extends FieldProps {
  value: MonthKey | null;
  onChange: (month: MonthKey) => void;
  /** Offers "No end". */
  onClear?: () => void;
}

export function MonthField({value, onChange, onClear, ...field}: Props) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const [picking, setPicking] = useState(false);
  const close = () => setPicking(false);
  const noEnd = t('transfer.recurring.noEnd');

  return (
    <>
      <ChoiceField
        {...field}
        value={value ? dateText.month(value) : noEnd}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <MonthModal
          title={field.label}
          value={value}
          yearsAhead={8}
          onPick={onChange}
          onClose={close}>
          {onClear && (
            <Button
              small
              variant="outline"
              label={noEnd}
              onPress={() => {
                close();
                onClear();
              }}
            />
          )}
        </MonthModal>
      )}
    </>
  );
}
