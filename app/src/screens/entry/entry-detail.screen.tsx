import {useMutation} from '@tanstack/react-query';
import type {Line} from '@tsumoreshi/core/api/lines';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/app-text';
import {Button} from '../../components/button';
import {GroupRow, RowGroup} from '../../components/row-group';
import {Screen} from '../../components/screen';
import {SectionHeading} from '../../components/section-heading';
import {useSync} from '../../context/sync.context';
import {useDeleteEntry} from '../../hooks/use-delete-entry';
import {useEntry} from '../../hooks/use-entry';
import type {ScreenProps} from '../../models/routes';
import {MoveEntryModal} from '../household/move-entry.modal';
import {EntryMissing} from './components/entry-missing';
import {EntrySummary} from './components/entry-summary';
import {FailedActions} from './components/failed-actions';
import {RecurringTwin} from './components/recurring-twin';
import {LineList} from './lines/line-list';
import type {LinePlace} from './lines/line-parts';
import {SavedLine} from './lines/saved-line';

export function EntryDetailScreen({
  navigation,
  route,
}: ScreenProps<'EntryDetail'>) {
  const {t} = useTranslation();
  const {entryId} = route.params;
  const found = useEntry(entryId);
  const remove = useMutation({mutationFn: useDeleteEntry()});
  const {book, books, memberId} = useSync();
  const [moving, setMoving] = useState(false);
  const title = t('entry.detail.title');
  const {entry} = found;
  if (!entry) {
    return <EntryMissing title={title} found={found} />;
  }
  const {failure, kind, lines} = entry;
  const isRefundable =
    kind === 'expense' && !entry.refund && entry.totalYen > 0 && !failure;
  const isAuthor = book === books.own || entry.authorId === memberId;
  const otherBook = isAuthor && books.otherThan(book.key);
  const rowOf = (line: Line, place: LinePlace) => (
    <SavedLine line={line} kind={kind} {...place} />
  );

  return (
    <Screen
      back
      title={title}
      scrolls={false}
      footer={
        <View className="flex-row gap-3">
          <Button
            variant="quietDanger"
            icon="trash-outline"
            label={t('common.delete')}
            busy={remove.isPending}
            className="min-w-[32%] bg-danger/10"
            onPress={() =>
              remove.mutate(entry, {
                onSuccess: deleted => deleted && navigation.goBack(),
              })
            }
          />
          <Button
            icon="create-outline"
            label={t(failure ? 'entry.detail.editAndResend' : 'common.edit')}
            className="flex-1"
            onPress={() => navigation.navigate('EntryEdit', {entryId})}
          />
        </View>
      }>
      <LineList
        lines={lines}
        rowOf={rowOf}
        above={
          <>
            <FailedActions entryId={entryId} />
            {entry.recurringId !== null && <RecurringTwin entry={entry} />}
            <EntrySummary entry={entry} />
            {lines.length > 0 && (
              <View className="gap-0.5 pb-1 pt-2">
                <SectionHeading title={t('entry.lines.title')} />
                {kind === 'expense' && (
                  <AppText variant="note" tone="muted">
                    {t('entry.detail.priceHint')}
                  </AppText>
                )}
              </View>
            )}
          </>
        }
        below={
          <RowGroup>
            <GroupRow
              icon="copy-outline"
              title={t('forms.manual.copy')}
              note={t('forms.manual.copyNote')}
              onPress={() => navigation.navigate('EntryCopy', {entryId})}
            />
            {isRefundable && (
              <GroupRow
                icon="arrow-undo-outline"
                tone="success"
                title={t('entry.refund.title')}
                note={t('entry.refund.note')}
                onPress={() => navigation.navigate('EntryRefund', {entryId})}
              />
            )}
            {otherBook && (
              <GroupRow
                icon="swap-horizontal"
                tone="warning"
                title={t(`household.move.${otherBook.kind}`)}
                note={t(`household.move.${otherBook.kind}Note`)}
                onPress={() => setMoving(true)}
              />
            )}
          </RowGroup>
        }
      />
      {moving && otherBook && (
        <MoveEntryModal
          entry={entry}
          to={otherBook}
          onClose={() => setMoving(false)}
        />
      )}
    </Screen>
  );
}
