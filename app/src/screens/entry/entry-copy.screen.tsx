import {copyOf} from '@tsumoreshi/core/editing/manual-entry';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {useEntry} from '../../hooks/use-entry';
import {useToday} from '../../hooks/use-today';
import type {ScreenProps} from '../../models/routes';
import {EntryMissing} from './components/entry-missing';
import {NewEntryForm} from './forms/new-entry-form';

export function EntryCopyScreen({route}: ScreenProps<'EntryCopy'>) {
  const {t} = useTranslation();
  const today = useToday();
  const found = useEntry(route.params.entryId);
  // The form stays open if another phone deletes the original meanwhile.
  const [original, setOriginal] = useState(found.entry);
  if (!original && found.entry) {
    setOriginal(found.entry);
  }
  const title = t('common.manualEntry');
  return original ? (
    <NewEntryForm title={title} first={() => copyOf(original, today, uuid)} />
  ) : (
    <EntryMissing title={title} found={found} />
  );
}
