import {useMutation} from '@tanstack/react-query';
import type {Kind} from '@tsumoreshi/core/api/fields';
import {LIMITS} from '@tsumoreshi/core/limits';
import {recategorise} from '@tsumoreshi/core/search/recategorise';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/app-text';
import {CategoryChips} from '../../components/category-picker';
import {KindSegments} from '../../components/kind-segments';
import {Notice} from '../../components/notice';
import {Sheet} from '../../components/sheet';
import {useBook, type ShownCategory} from '../../context/book.context';
import {useToast} from '../../context/toast.context';
import {useEntryEdits} from '../../hooks/use-entry-edits';
import {useErrorText} from '../../hooks/use-error-text';
import type {Search} from '../../hooks/use-search';
import type {EntryEdit} from '../../sync/entries/entry-actions';
import {PartialNotice} from './components/partial-notice';
import type {Selection} from './use-selection';

const UNDO_OFFERED_MS = 10_000;
const AT_ONCE = LIMITS.recategorisedAtOnce;

function useMove(onMoved: () => void) {
  const {t} = useTranslation();
  const toast = useToast();
  const errorText = useErrorText();
  const store = useEntryEdits();
  const undo = (edits: EntryEdit[]) =>
    store(
      edits.map(({before, after}) => ({before: after, after: before})),
    ).catch((error: unknown) =>
      toast({status: 'danger', message: errorText(error)}),
    );

  return useMutation({
    mutationFn: ({edits}: {edits: EntryEdit[]; category: string}) =>
      store(edits),
    onSuccess(_, {edits, category}) {
      onMoved();
      toast({
        message: t('search.refile.done', {count: edits.length, category}),
        shownMs: UNDO_OFFERED_MS,
        action: {label: t('common.undo'), onPress: () => undo(edits)},
      });
    },
  });
}

interface Props {
  search: Search;
  selection: Selection;
  onClose: () => void;
}

export function RecategoriseModal({search, selection, onClose}: Props) {
  const {t} = useTranslation();
  const {categoryOf} = useBook();
  const move = useMove(selection.end);
  const {data, isFetching, isFetchNextPageError, fetchNextPage} = search;
  const matches =
    data?.matches.filter(({entry}) => selection.has(entry.id)) ?? [];
  const [kind, setKind] = useState<Kind>(matches[0]?.entry.kind ?? 'expense');
  const [category, setCategory] = useState<ShownCategory>();
  const [hint, setHint] = useState<'unchosen' | 'nothing'>();
  const others = matches.filter(({entry}) => entry.kind !== kind);
  const isChosen = category?.kind === kind && !move.isPending;
  const needed = isChosen ? recategorise(matches, category) : [];
  const edits = needed.slice(0, AT_ONCE);
  const leavesSome = needed.length > AT_ONCE;

  // Nothing is changed until every match that will move is on the phone.
  const lacksPages =
    selection.all && search.hasNextPage && isChosen && !leavesSome;
  useEffect(() => {
    if (lacksPages && !isFetching && !isFetchNextPageError) {
      void fetchNextPage();
    }
  }, [lacksPages, isFetching, isFetchNextPageError, fetchNextPage, data]);

  function confirm() {
    if (lacksPages) {
      void fetchNextPage();
    } else if (category && edits.length > 0) {
      move.mutate({edits, category: category.label});
    } else {
      setHint(category?.kind === kind ? 'nothing' : 'unchosen');
    }
  }

  return (
    <Sheet
      icon="pricetags-outline"
      title={t('search.refile.start')}
      error={move.error ?? (lacksPages && search.error)}
      confirm={{
        label:
          edits.length > 0 && !lacksPages
            ? t('search.refile.confirm', {count: edits.length})
            : t('search.refile.move'),
        busy: move.isPending || (lacksPages && !isFetchNextPageError),
        onPress: confirm,
      }}
      onClose={onClose}>
      <PartialNotice failure={data?.failure} onRetry={search.refetch} />
      <AppText tone="muted">{t('search.refile.scope')}</AppText>
      {others[0] && (
        <>
          <KindSegments value={kind} onChange={setKind} />
          <Notice
            message={t('search.refile.otherKind', {
              count: others.length,
              kind: t(`common.${others[0].entry.kind}`),
            })}
          />
        </>
      )}
      {leavesSome && (
        <Notice
          status="warning"
          message={t('search.refile.tooMany', {limit: AT_ONCE})}
        />
      )}
      {hint && <Notice status="danger" message={t(`search.refile.${hint}`)} />}
      <CategoryChips
        kind={kind}
        value={category?.id ?? null}
        onChange={id => {
          setHint(undefined);
          setCategory(categoryOf(id, kind));
        }}
      />
    </Sheet>
  );
}
