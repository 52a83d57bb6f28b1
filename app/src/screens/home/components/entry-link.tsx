import {Pressable} from 'react-native';
import {EntryRow} from '../../../components/entry-row';
import {useDateText} from '../../../components/use-date-text';
import type {BookEntry} from '../../../models/book-entry';
import {useAppNavigation} from '../../../navigations/stack';

export function EntryLink({entry}: {entry: BookEntry}) {
  const navigation = useAppNavigation();
  const dateText = useDateText();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('EntryDetail', {entryId: entry.id})}
      className="active:opacity-60">
      <EntryRow entry={entry} dateText={dateText.short(entry.date)} />
    </Pressable>
  );
}
