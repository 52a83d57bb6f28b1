import {
  entryContentSchema,
  type EntryContent,
} from '@tsumoreshi/core/api/entries';
import {receiptDateFault} from '@tsumoreshi/core/book/receipt-date';
import type {Day} from '@tsumoreshi/core/dates';
import {
  receiptContent,
  type ReceiptFields,
} from '@tsumoreshi/core/editing/receipt-content';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../../hooks/use-today';
import type {LineEditorRef} from '../lines/line-editor';
import {contentErrors} from './content-errors';

export type ReceiptCheck = ReturnType<typeof useReceiptCheck>;

/**
 * Checks a receipt when it is to be saved, and after a refusal as the member mends it.
 * `settledDate` is one that the book has already taken, which stays valid however old it gets.
 */
export function useReceiptCheck(fields: ReceiptFields, settledDate?: Day) {
  const {t} = useTranslation();
  const today = useToday();
  const editor = useRef<LineEditorRef>(null);
  const [refusedAs, setRefusedAs] = useState<EntryContent['source'] | null>(
    null,
  );
  const {date} = fields;
  const dateFault =
    date && date !== settledDate ? receiptDateFault(date, today) : null;

  return {
    editor,
    dateFault,
    errors: refusedAs
      ? contentErrors(receiptContent(fields, refusedAs), t)
      : {},
    /** Null if there is a fault, which is then brought into view. */
    contentAs(
      source: EntryContent['source'],
      checked = fields,
    ): EntryContent | null {
      const {data, error} = entryContentSchema.safeParse(
        receiptContent(checked, source),
      );
      if (data && !(source === 'receipt' && dateFault)) {
        return data;
      }
      setRefusedAs(source);
      if (error?.issues.every(issue => issue.path[0] === 'memo')) {
        editor.current?.scrollToEnd();
      } else {
        editor.current?.scrollToTop({animated: true});
      }
      return null;
    },
  };
}
