import {useMutation} from '@tanstack/react-query';
import {categoryName, uncategorisedOf} from '@tsumoreshi/core/book/categories';
import {unmatchedCategories} from '@tsumoreshi/core/book/writes/moves';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BOOK_ICONS} from '../../components/book-label';
import {Notice} from '../../components/notice';
import {OptionField} from '../../components/option-field';
import {Sheet} from '../../components/sheet';
import {useBook} from '../../context/book.context';
import {useLanguage} from '../../context/language.context';
import {useSync} from '../../context/sync.context';
import {useToast} from '../../context/toast.context';
import {useCategories} from '../../hooks/use-categories';
import type {BookEntry} from '../../models/book-entry';
import {useAppNavigation} from '../../navigations/stack';
import type {OpenBook} from '../../sync/book';

interface Props {
  entry: BookEntry;
  to: OpenBook;
  onClose: () => void;
}

/** Says who will see the entry, and asks about each category that the other book lacks. */
export function MoveEntryModal({entry, to, onClose}: Props) {
  const {t} = useTranslation(undefined, {keyPrefix: 'household'});
  const navigation = useAppNavigation();
  const language = useLanguage();
  const toast = useToast();
  const {householdActions} = useSync();
  const here = useBook().categories;
  const there = useCategories(to).data ?? [];
  const [chosen, setChosen] = useState<Record<string, string>>({});
  const unmatched =
    there.length > 0 ? unmatchedCategories(entry, here, there) : [];
  const choiceFor = (id: string) =>
    chosen[id] ?? uncategorisedOf(there, entry.kind).id;
  const move = useMutation({
    mutationFn: () =>
      householdActions.moveEntry(
        entry.id,
        Object.fromEntries(unmatched.map(({id}) => [id, choiceFor(id)])),
      ),
    onSuccess() {
      toast({message: t('move.done', {book: t(`books.${to.kind}`)})});
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  const isSent = entry.status === 'registered';

  return (
    <Sheet
      icon="swap-horizontal"
      title={t(`move.${to.kind}`)}
      error={move.error}
      confirm={
        isSent
          ? {
              label: t('move.confirm'),
              busy: move.isPending,
              onPress: move.mutate,
            }
          : undefined
      }
      onClose={onClose}>
      <Notice icon={BOOK_ICONS[to.kind]} message={t(`move.${to.kind}Note`)} />
      {!isSent && <Notice status="warning" message={t('move.unsent')} />}
      {unmatched.map(category => (
        <OptionField
          key={category.id}
          icon="pricetags-outline"
          label={t('move.unmatched', {
            category: categoryName(category, language),
          })}
          options={there
            .filter(({kind, hidden}) => kind === entry.kind && !hidden)
            .map(one => ({value: one.id, label: categoryName(one, language)}))}
          value={choiceFor(category.id)}
          onChange={id => setChosen({...chosen, [category.id]: id})}
        />
      ))}
    </Sheet>
  );
}
