import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormField} from '../../../components/text-field';

export function NameField({control}: {control: Control<{name: string}>}) {
  const {t} = useTranslation();
  return (
    <FormField
      control={control}
      name="name"
      label={t('household.name.label')}
      hint={t('household.name.hint')}
      autoComplete="off"
    />
  );
}
