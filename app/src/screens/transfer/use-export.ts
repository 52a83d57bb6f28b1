import {useMutation} from '@tanstack/react-query';
import type {Period} from '@tsumoreshi/core/periods';
import {useState} from 'react';
import {useLanguage} from '../../context/language.context';
import {useServices} from '../../context/services.context';
import {useSync} from '../../context/sync.context';
import {useToday} from '../../hooks/use-today';
import {useAppNavigation} from '../../navigations/stack';
import {exportBook, WHOLE_BOOK} from '../../sync/transfer/export-book';

/** Writes a range, or the whole book for null, and hands the file to the share sheet. */
export function useExport() {
  const {api} = useSync().book;
  const {shareSheet} = useServices();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const today = useToday();
  const [written, setWritten] = useState(0);

  const exporting = useMutation({
    async mutationFn(range: Period | null) {
      setWritten(0);
      const {text, ...file} = await exportBook(
        api,
        range ?? WHOLE_BOOK,
        language,
        setWritten,
      );
      const days = range ? `${range.from}_${range.to}` : today;
      // The sheet must not spring up over another screen if the member has left meanwhile.
      const shared =
        file.entries > 0 &&
        navigation.isFocused() &&
        (await shareSheet.shareCsv(`tsumoreshi_${days}.csv`, text));
      return {...file, shared};
    },
  });
  return {exporting, written};
}
