import {blankEntry} from '@tsumoreshi/core/editing/manual-entry';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {useToast} from '../../context/toast.context';
import {useEntryActions} from '../../hooks/use-entry-actions';
import {useToday} from '../../hooks/use-today';
import type {ScreenProps} from '../../models/routes';
import {ManualForm} from './forms/manual-form';
import {useSaving} from './forms/use-saving';

export function ManualEntryScreen({
  navigation,
  route,
}: ScreenProps<'ManualEntry'>) {
  const {t} = useTranslation();
  const actions = useEntryActions();
  const toast = useToast();
  const today = useToday();
  const [id] = useState(() => uuid());
  const saving = useSaving(
    content => actions.add({id, content}),
    () => {
      toast({message: t('common.saved')});
      navigation.goBack();
    },
  );

  return (
    <ManualForm
      title={t('common.manualEntry')}
      start={{
        entryId: id,
        typed: blankEntry(route.params?.date ?? today),
        items: [],
      }}
      saveLabel={t('common.save')}
      saving={saving}
    />
  );
}
