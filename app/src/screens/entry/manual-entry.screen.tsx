import {blankEntry} from '@tsumoreshi/core/editing/manual-entry';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../hooks/use-today';
import type {ScreenProps} from '../../models/routes';
import {NewEntryForm} from './forms/new-entry-form';

export function ManualEntryScreen({route}: ScreenProps<'ManualEntry'>) {
  const {t} = useTranslation();
  const today = useToday();
  const date = route.params?.date ?? today;
  return (
    <NewEntryForm
      title={t('common.manualEntry')}
      first={() => ({typed: blankEntry(date), items: []})}
    />
  );
}
