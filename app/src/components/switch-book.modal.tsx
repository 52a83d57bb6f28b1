import {useTranslation} from 'react-i18next';
import {useSync} from '../context/sync.context';
import {useHouseholdNames} from '../hooks/use-household';
import {useShowBook} from '../hooks/use-show-book';
import type {OpenBook} from '../sync/book';
import type {Carry} from '../sync/books';
import {bookOf} from '../sync/drafts/drafts';
import {OptionList} from './option-list';
import {Sheet} from './sheet';

interface Props {
  carry?: Carry;
  onClose: () => void;
}

/** Switches between the member's two books, and says who sees each. */
export function SwitchBookModal({carry, onClose}: Props) {
  const {t} = useTranslation(undefined, {keyPrefix: 'household'});
  const {book, books, drafts} = useSync();
  const names = useHouseholdNames();
  const show = useShowBook(carry);

  function noteOf({key, kind}: OpenBook) {
    const count = drafts.pile.get().filter(item => bookOf(item) === key).length;
    const seenBy = t(`switching.${kind}`, {names});
    return count > 0 && key !== book.key
      ? `${seenBy}\n${t('switching.drafts', {count})}`
      : seenBy;
  }

  return (
    <Sheet
      icon="book-outline"
      title={t('switching.title')}
      error={show.error}
      onClose={onClose}>
      <OptionList
        label={t('switching.title')}
        options={books.all().map(value => ({
          value,
          label: t(`books.${value.kind}`),
          note: noteOf(value),
        }))}
        value={book}
        onChange={chosen => show.mutate(chosen, {onSuccess: onClose})}
      />
    </Sheet>
  );
}
