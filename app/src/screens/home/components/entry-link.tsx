import {Pressable} from 'react-native';
import {EntryRow} from '../../../components/entry-row';
import {useDateText} from '../../../hooks/use-date-text';
import {useToday} from '../../../hooks/use-today';
import type {BookEntry} from '../../../models/book-entry';
import {useAppNavigation} from '../../../navigations/stack';

export function EntryLink({entry}: {entry: BookEntry}) {
  const navigation = useAppNavigation();
  const {short, full} = useDateText();
  const dateText = entry.date.startsWith(useToday().slice(0, 4)) ? short : full;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('EntryDetail', {entryId: entry.id})}
      className="active:opacity-60">
      <EntryRow flagsTwin entry={entry} dateText={dateText(entry.date)} />
    </Pressable>
  );
}
