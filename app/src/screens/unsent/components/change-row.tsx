import {formatYen} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {GroupRow} from '../../../components/row-group';
import {useBook} from '../../../context/book.context';
import {useDateText} from '../../../hooks/use-date-text';
import {entryOf} from '../../../sync/entries/overlay';
import {changesConsent} from '../../../sync/outbox/dependencies';
import type {Operation} from '../../../sync/outbox/operation';
import {EntryLink} from '../../home/components/entry-link';

const ICONS = {
  entry: 'receipt-outline',
  category: 'pricetags-outline',
  order: 'swap-vertical-outline',
  budget: 'speedometer-outline',
  recurring: 'repeat-outline',
  book: 'calendar-outline',
  profile: 'person-outline',
} as const;

/** What a change is about, and then the parts of its note. */
function useWords(operation: Operation): [string, ...string[]] {
  const {t} = useTranslation();
  const {categoryOf} = useBook();
  const {month: monthText, short} = useDateText();
  switch (operation.kind) {
    case 'entry': {
      const {categoryId, date, kind, memo, storeName, totalYen} =
        operation.value;
      const title = storeName ?? (memo || categoryOf(categoryId, kind).label);
      return [title, short(date), formatYen(totalYen)];
    }
    case 'category': {
      const {kind, name} = operation.value;
      return [
        name ?? categoryOf(operation.id, kind).label,
        t('common.category'),
      ];
    }
    case 'order':
      return [t('unsent.order'), t(`common.${operation.value.kind}`)];
    case 'budget': {
      const {amountYen, categoryId, month, once} = operation.value;
      const title = categoryId
        ? categoryOf(categoryId, 'expense').label
        : t('settings.budgets.overall');
      return [
        title,
        t('settings.budgets.title'),
        t(`settings.budgets.spans.${once ? 'once' : 'onward'}`, {
          month: monthText(month),
        }),
        amountYen ? formatYen(amountYen) : t('settings.budgets.none'),
      ];
    }
    case 'recurring': {
      const {amountYen, categoryId, kind, storeName} = operation.value;
      const title = storeName ?? categoryOf(categoryId, kind).label;
      return [title, t('common.recurring'), formatYen(amountYen)];
    }
    case 'book': {
      const day = operation.value.monthStartDay;
      return [
        t('settings.monthStart.title'),
        t('transfer.recurring.onDay', {day}),
      ];
    }
    case 'profile':
      return changesConsent(operation)
        ? [
            t('settings.sharing.title'),
            t(`unsent.${operation.value.reviewSharing ? 'on' : 'off'}`),
          ]
        : [t('settings.wallpaper.title')];
  }
}

/** One unsent change of any kind. An entry that is in the book opens. */
export function ChangeRow({operation}: {operation: Operation}) {
  const {t} = useTranslation();
  const [title, ...notes] = useWords(operation);
  const {deleting} = operation;
  return operation.kind === 'entry' && !deleting ? (
    <EntryLink entry={entryOf(operation)} />
  ) : (
    <GroupRow
      icon={deleting ? 'trash-outline' : ICONS[operation.kind]}
      tone={deleting ? 'danger' : 'link'}
      title={title}
      note={[...(deleting ? [t('unsent.deleting')] : []), ...notes].join(' · ')}
    />
  );
}
