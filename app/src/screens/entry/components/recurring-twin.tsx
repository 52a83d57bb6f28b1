import {useTwins} from '../../../hooks/use-twins';
import type {BookEntry} from '../../../models/book-entry';
import {TwinNotice} from './twin-notice';

/** A rule makes its entry with no form that could warn, so the entry itself shows its twin. */
export function RecurringTwin({entry}: {entry: BookEntry}) {
  const [twin] = useTwins(entry.id, entry);
  return twin && <TwinNotice twin={twin} />;
}
