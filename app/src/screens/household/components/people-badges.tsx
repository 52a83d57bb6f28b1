import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/badge';
import {usePersonName} from '../../../hooks/use-household';
import type {BookEntry} from '../../../models/book-entry';

/** Who paid, and who added the entry if that was someone else. */
export function PeopleBadges({entry}: {entry: BookEntry}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'household'});
  const payer = usePersonName(entry.payerId);
  const author = usePersonName(entry.authorId);
  return (
    <>
      {!!payer && (
        <Badge icon="person" label={t(`paidBy.${entry.kind}`, {name: payer})} />
      )}
      {!!author && entry.authorId !== entry.payerId && (
        <Badge icon="create-outline" label={t('addedBy', {name: author})} />
      )}
    </>
  );
}
