import {blankEntry, typedEntryOf} from '@tsumoreshi/core/editing/manual-entry';
import {formatYen} from '@tsumoreshi/core/money';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {useSync} from '../../../context/sync.context';
import {useToast} from '../../../context/toast.context';
import {useEntryActions} from '../../../hooks/use-entry-actions';
import {useAppNavigation} from '../../../navigations/stack';
import {ManualForm} from './manual-form';
import type {ManualStart} from './use-manual-form';
import {useSaving} from './use-saving';

type Filling = Omit<ManualStart, 'entryId' | 'payerId'>;

interface FormProps {
  title: string;
  start: ManualStart;
  onAnother: (next: Filling) => void;
}

function OneEntry({title, start, onAnother}: FormProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const actions = useEntryActions();
  const toast = useToast();
  const addsAnother = useRef(false);
  const saving = useSaving(
    content => actions.add({id: start.entryId, content}),
    saved => {
      if (!addsAnother.current) {
        toast({message: t('common.saved')});
        return navigation.goBack();
      }
      const {type, date} = typedEntryOf(saved);
      toast({
        message: t('forms.manual.savedYen', {yen: formatYen(saved.totalYen)}),
      });
      onAnother({typed: {...blankEntry(date), type}, items: []});
    },
  );
  return (
    <ManualForm
      title={title}
      start={start}
      saveLabel={t('common.save')}
      saving={saving}
      onAdding={another => (addsAnother.current = another)}
    />
  );
}

/** Adds one manual entry, or one after another with the type and date of the last. */
export function NewEntryForm({
  title,
  first,
}: {
  title: string;
  first: () => Filling;
}) {
  const {memberId} = useSync();
  const [start, setStart] = useState(() => ({...first(), entryId: uuid()}));
  return (
    <OneEntry
      key={start.entryId}
      title={title}
      start={{...start, payerId: memberId}}
      onAnother={next => setStart({...next, entryId: uuid()})}
    />
  );
}
