import type {Period} from '@tsumoreshi/core/periods';
import type {BookEntry} from '../../../models/book-entry';

export interface HistoryViewProps {
  period: Period;
  /** All of the period's, newest first. */
  entries: BookEntry[];
}
