import type {EntryContent} from '@tsumoreshi/core/api/entries';
import {
  totalChoices,
  type TotalChoice,
} from '@tsumoreshi/core/editing/printed-total';
import {correctionsOf} from '@tsumoreshi/core/receipt/corrections';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../context/toast.context';
import type {Draft} from '../../features/draft.slice';
import {useEntryActions} from '../../hooks/use-entry-actions';
import {useAppNavigation} from '../../navigations/stack';
import {useReceiptCheck} from '../entry/forms/use-receipt-check';
import {useSaving} from '../entry/forms/use-saving';
import {useAdjusting} from './use-adjusting';
import {useDraft} from './use-draft';

type Source = EntryContent['source'];

/** Takes a draft into the book: checks it, asks about a total that is still open, and saves it. */
export function useRegistering(draft: Draft) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const actions = useEntryActions();
  const toast = useToast();
  const {change, drop} = useDraft();
  const adjusted = useAdjusting();
  const check = useReceiptCheck(draft);
  const [askingFor, setAskingFor] = useState<Source | null>(null);
  const {entryId, photoName} = draft;

  const saving = useSaving(
    async content => {
      await actions.add({
        id: entryId,
        content,
        photoName,
        corrections: correctionsOf(draft),
      });
      drop();
    },
    ({source}) => {
      if (source === 'receipt') {
        return navigation.replace('RegistrationResult', {entryId});
      }
      toast({message: t('entry.review.keptAsManual')});
      navigation.replace('EntryDetail', {entryId});
    },
  );

  function registerAs(source: Source) {
    const content = check.contentAs(source);
    if (content && totalChoices(draft).length > 0) {
      setAskingFor(source);
    } else if (content) {
      saving.save(content);
    }
  }

  function registerAt(source: Source, {yen, from}: TotalChoice) {
    const settled = from === 'printed' ? adjusted(draft, yen) : draft;
    const content = check.contentAs(source, settled);
    setAskingFor(null);
    change(() => settled);
    if (content) {
      saving.save(content);
    }
  }

  return {
    check,
    saving,
    registerAs,
    question: askingFor && {
      onAnswer: (choice: TotalChoice) => registerAt(askingFor, choice),
      onClose: () => setAskingFor(null),
    },
  };
}
