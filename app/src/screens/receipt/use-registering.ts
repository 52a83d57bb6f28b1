import type {EntryContent} from '@tsumoreshi/core/api/entries';
import {
  totalChoices,
  type TotalChoice,
} from '@tsumoreshi/core/editing/printed-total';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSync} from '../../context/sync.context';
import {useToast} from '../../context/toast.context';
import {useReceiptTwins} from '../../hooks/use-twins';
import type {Draft} from '../../models/draft';
import {useAppNavigation} from '../../navigations/stack';
import {useReceiptCheck} from '../entry/forms/use-receipt-check';
import {useSaving} from '../entry/forms/use-saving';
import {useAdjusting} from './use-adjusting';
import {useUsualPayment} from './use-usual-payment';

type Source = EntryContent['source'];

/** Takes a draft into the book: checks it, asks about a total that is still open, and saves it. */
export function useRegistering(draft: Draft) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {drafts} = useSync();
  const toast = useToast();
  const adjusted = useAdjusting();
  const check = useReceiptCheck(draft);
  const twins = useReceiptTwins(draft);
  const replaced = twins.find(({id}) => id === draft.replacement?.entryId);
  const [askingFor, setAskingFor] = useState<Source | null>(null);
  const {entryId} = draft;
  useUsualPayment(draft);

  const saving = useSaving(
    content => drafts.register(draft, content, replaced),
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
    drafts.change(entryId, () => settled);
    if (content) {
      saving.save(content);
    }
  }

  return {
    check,
    saving,
    registerAs,
    replacing: {twins, replaced},
    question: askingFor && {
      onAnswer: (choice: TotalChoice) => registerAt(askingFor, choice),
      onClose: () => setAskingFor(null),
    },
  };
}
