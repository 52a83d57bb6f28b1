import type {Day} from '@tsumoreshi/core/dates';
import {isAlreadyBooked} from '@tsumoreshi/core/editing/receipt-content';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/notice';
import type {Draft} from '../../../features/draft.slice';
import {useEntries} from '../../../hooks/use-entries';

/** Warns when the book already holds this store, date and total. */
export function AlreadyBooked({draft, date}: {draft: Draft; date: Day}) {
  const {t} = useTranslation();
  const others = useEntries({from: date, to: date}).entries.filter(
    ({id}) => id !== draft.entryId,
  );
  return (
    isAlreadyBooked(draft, others) && (
      <Notice
        status="warning"
        icon="copy-outline"
        message={t('entry.review.alreadyBooked')}
      />
    )
  );
}
