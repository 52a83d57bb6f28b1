import {itemsOf, typedEntryOf} from '@tsumoreshi/core/editing/manual-entry';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../context/toast.context';
import {useEntry} from '../../hooks/use-entry';
import {useEntryActions} from '../../hooks/use-entry-actions';
import type {BookEntry} from '../../models/book-entry';
import type {ScreenProps} from '../../models/routes';
import {useAppNavigation} from '../../navigations/stack';
import {EntryMissing} from './components/entry-missing';
import {FailureNotice} from './components/failure-notice';
import {ManualForm} from './forms/manual-form';
import {ReceiptEdit} from './forms/receipt-edit';
import {useSaving} from './forms/use-saving';

function EntryForm({opened, current}: {opened: BookEntry; current: BookEntry}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const actions = useEntryActions();
  const toast = useToast();
  const {failure} = opened;
  const saving = useSaving(
    content => actions.change(opened, content),
    () => {
      toast({message: t('common.saved')});
      // A deleted entry is saved under a new id, so the screen behind has nothing left to show.
      navigation.pop(failure?.code === 'entry_deleted' ? 2 : 1);
    },
  );
  const shared = {
    title: t('entry.detail.editTitle'),
    saveLabel: t(failure ? 'entry.detail.resend' : 'common.save'),
    notice: <FailureNotice failure={failure} />,
    saving,
  };

  return opened.source === 'receipt' ? (
    <ReceiptEdit {...shared} entry={opened} photoOwner={current} />
  ) : (
    <ManualForm
      {...shared}
      start={{
        entryId: opened.id,
        typed: typedEntryOf(opened),
        items: itemsOf(opened),
      }}
    />
  );
}

export function EntryEditScreen({route}: ScreenProps<'EntryEdit'>) {
  const {t} = useTranslation();
  const found = useEntry(route.params.entryId);
  // The form keeps the entry as it was opened, so that a change made on another phone meanwhile is noticed.
  const [opened, setOpened] = useState(found.entry);
  if (!opened && found.entry) {
    setOpened(found.entry);
  }
  return opened ? (
    <EntryForm opened={opened} current={found.entry ?? opened} />
  ) : (
    <EntryMissing title={t('entry.detail.editTitle')} found={found} />
  );
}
