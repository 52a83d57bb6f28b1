import {useTranslation} from 'react-i18next';
import {ErrorNotice, Notice} from '../../../components/notice';
import {useSync} from '../../../context/sync.context';
import {useShowBook} from '../../../hooks/use-show-book';
import {useUnsent} from '../../../hooks/use-unsent';

/** Leads to what is unsent in the member's other book, if anything is. */
export function OtherBookNotice() {
  const {t} = useTranslation(undefined, {keyPrefix: 'household'});
  const {book, books} = useSync();
  const other = books.otherThan(book.key);
  const count = useUnsent().count - useUnsent(book.key).count;
  const show = useShowBook();
  return (
    count > 0 && (
      <>
        <Notice
          message={t('switching.unsent', {count})}
          action={
            other && {
              label: t('switching.open', {book: t(`books.${other.kind}`)}),
              onPress: () => show.mutate(other),
            }
          }
        />
        <ErrorNotice error={show.error} />
      </>
    )
  );
}
