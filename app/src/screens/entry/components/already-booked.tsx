import type {EntryContent} from '@tsumoreshi/core/api/entries';
import {isAlreadyBooked} from '@tsumoreshi/core/editing/receipt-content';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/notice';
import {useEntries} from '../../../hooks/use-entries';

interface Props {
  entryId: string;
  content: EntryContent;
}

/** Warns when the book already holds this store, date and total. */
export function AlreadyBooked({entryId, content}: Props) {
  const {t} = useTranslation();
  const {date, refund} = content;
  const others = useEntries({from: date, to: date}).entries.filter(
    ({id}) => id !== entryId,
  );
  return (
    isAlreadyBooked(content, others) && (
      <Notice
        status="warning"
        icon="copy-outline"
        message={t(
          refund ? 'entry.refund.alreadyBooked' : 'entry.review.alreadyBooked',
        )}
      />
    )
  );
}
