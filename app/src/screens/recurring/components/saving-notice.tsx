import type {Recurring} from '@tsumoreshi/core/api/recurring';
import {
  planOccurrences,
  type Schedule,
} from '@tsumoreshi/core/recurring/occurrences';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/app-text';
import {Notice} from '../../../components/notice';
import {useDateText} from '../../../hooks/use-date-text';
import {useToday} from '../../../hooks/use-today';

interface Props {
  schedule: Schedule;
  saved?: Recurring;
}

/** Says what Save will do to the book, before it is pressed. */
export function SavingNotice({schedule, saved}: Props) {
  const {t} = useTranslation();
  const {full, month} = useDateText();
  const {due, nextDate} = planOccurrences(
    schedule,
    useToday(),
    new Set(saved?.madeMonths),
  );
  const [first] = due;
  const last = due[due.length - 1];

  if (first && last) {
    const range = t('common.dates.range', {
      from: month(first.month),
      to: month(last.month),
    });
    return (
      <Notice
        status="warning"
        icon="flash-outline"
        message={
          first === last
            ? t('transfer.recurring.dueOne', {date: full(first.date)})
            : t('transfer.recurring.dueMany', {entries: due.length, range})
        }
      />
    );
  }
  return (
    <AppText
      variant="note"
      tone="muted"
      aria-live="polite"
      className="text-center">
      {nextDate
        ? t('transfer.recurring.nextIs', {date: full(nextDate)})
        : t('transfer.recurring.noMore')}
    </AppText>
  );
}
