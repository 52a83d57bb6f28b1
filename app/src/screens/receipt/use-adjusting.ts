import {newLine} from '@tsumoreshi/core/editing/lines';
import {
  matchPrintedTotal,
  withPrintedTotal,
} from '@tsumoreshi/core/editing/printed-total';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {useBook} from '../../context/book.context';
import type {Draft} from '../../models/draft';

/** Gives a draft whose printed total is `yen`, and whose lines come to it. */
export function useAdjusting() {
  const {t} = useTranslation();
  const {categoryOf} = useBook();
  return (draft: Draft, yen: number): Draft => {
    const settled = withPrintedTotal(draft, yen);
    const lines = matchPrintedTotal(settled.lines, yen, {
      ...newLine(uuid(), categoryOf(null, 'expense').id),
      name: t('entry.lines.roles.adjustment'),
    });
    return {...draft, ...settled, lines};
  };
}
