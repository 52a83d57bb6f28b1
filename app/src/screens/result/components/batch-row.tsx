import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {EntryRow} from '../../../components/entry-row';
import {ErrorNotice, Notice} from '../../../components/notice';
import {useDateText} from '../../../hooks/use-date-text';
import {useDeleteEntry} from '../../../hooks/use-delete-entry';
import {useRegistrations} from '../../../hooks/use-registrations';
import type {BookEntry} from '../../../models/book-entry';
import {useAppNavigation} from '../../../navigations/stack';

/** One receipt of a batch, with what to do if it was refused or is a duplicate. */
export function BatchRow({entry}: {entry: BookEntry}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dateText = useDateText();
  const deleteEntry = useDeleteEntry();
  const entryId = entry.id;
  const state = useRegistrations()(entryId);
  return (
    <>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('EntryDetail', {entryId})}
        className="active:opacity-60">
        <EntryRow entry={entry} dateText={dateText.short(entry.date)} />
      </Pressable>
      {state.status === 'failed' && (
        <View className="px-3 pb-3">
          <ErrorNotice
            error={state.failure}
            action={{
              label: t('entry.detail.editAndResend'),
              onPress: () => navigation.navigate('EntryEdit', {entryId}),
            }}
          />
        </View>
      )}
      {state.points?.result === 'duplicate' && (
        <View className="px-3 pb-3">
          <Notice
            status="warning"
            icon="copy-outline"
            message={t('entry.result.duplicate')}
            action={{
              label: t('pile.result.takeOut'),
              onPress: () => deleteEntry(entry),
            }}
          />
        </View>
      )}
    </>
  );
}
