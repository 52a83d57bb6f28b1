import {itemsOf, typedEntryOf} from '@tsumoreshi/core/editing/manual-entry';
import {correctionsOfEdit} from '@tsumoreshi/core/receipt/corrections';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../context/toast.context';
import {useCorrections} from '../../hooks/use-corrections';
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
  const known = useCorrections();
  const {failure} = opened;
  const saving = useSaving(
    content =>
      actions.change(
        opened,
        content,
        correctionsOfEdit(opened, content, known),
      ),
    () => {
      toast({message: t('common.saved')});
      navigation.goBack();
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
        payerId: opened.payerId,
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
