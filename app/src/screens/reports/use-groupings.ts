import {payment, type Kind, type Payment} from '@tsumoreshi/core/api/fields';
import type {Scope} from '@tsumoreshi/core/book/totals';
import {
  isInPeriod,
  periodContaining,
  type Period,
} from '@tsumoreshi/core/periods';
import {
  byCategory,
  byField,
  type Group,
  type Grouping,
} from '@tsumoreshi/core/reports/groupings';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useBook, type ShownCategory} from '../../context/book.context';
import {usePalette} from '../../context/palette.context';
import {usePeople} from '../../hooks/use-household';
import {useToday} from '../../hooks/use-today';
import type {BookEntry} from '../../models/book-entry';
import {useAppNavigation} from '../../navigations/stack';

export type ShownGroup = Group & Pick<ShownCategory, 'label' | 'icon' | 'hex'>;

export interface ShownGrouping extends Grouping<ShownGroup, BookEntry> {
  label: string;
  /** Where a press on a group leads. */
  open?: (id: Group['id']) => void;
}

/** Each colour is a place among the palette's category colours. */
const PAYMENT_LOOKS: Record<Payment, {icon: string; colour: number}> = {
  cash: {icon: 'cash', colour: 1},
  card: {icon: 'card', colour: 3},
  qr: {icon: 'qr-code', colour: 5},
  emoney: {icon: 'phone-portrait', colour: 8},
  bank: {icon: 'business', colour: 7},
};

const PERSON_COLOURS = [3, 5, 1, 8, 7, 0];

/** The ways to break a total down, the default first. Each gets a tab above the legend. */
export function useGroupings(
  kind: Kind,
  scope: Scope,
  days: Period,
): [ShownGrouping, ...ShownGrouping[]] {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const palette = usePalette();
  const book = useBook();
  const people = usePeople();
  const today = useToday();

  return useMemo(() => {
    const ways: ShownGroup[] = [
      ...payment.options.map(id => ({
        id,
        label: t(`common.payments.${id}`),
        icon: PAYMENT_LOOKS[id].icon,
        hex: palette.categories[PAYMENT_LOOKS[id].colour] ?? palette.muted,
      })),
      {
        id: null,
        label: t('common.noPayment'),
        icon: 'help',
        hex: palette.muted,
      },
    ];
    const payers: ShownGroup[] = [
      ...people.map(({id, name}, at) => ({
        id,
        label: name,
        icon: 'person',
        hex: palette.categories[PERSON_COLOURS[at] ?? at] ?? palette.muted,
      })),
      {
        id: null,
        label: t('household.nobody'),
        icon: 'help',
        hex: palette.muted,
      },
    ];
    const payerOf = ({payerId}: BookEntry) =>
      people.find(({id}) => id === payerId)?.id ?? null;
    const byPayer = {
      ...byField(payers, payerOf, kind, scope),
      label: t('household.person'),
    };
    return [
      {
        ...byCategory(book, kind, scope),
        label: t('common.category'),
        open: id =>
          navigation.navigate('CategoryEntries', {
            categoryId: book.categoryOf(id, kind).id,
            kind,
            period: periodContaining(
              isInPeriod(today, days) ? today : days.to,
              book.profile.monthStartDay,
            ),
          }),
      },
      {
        ...byField(ways, entry => entry.payment, kind, scope),
        label: t('common.payment'),
        open: id =>
          navigation.navigate('Search', {
            ...days,
            payment: payment.safeParse(id).data ?? 'none',
          }),
      },
      ...(people.length > 0 ? [byPayer] : []),
    ];
  }, [book, days, kind, navigation, palette, people, scope, t, today]);
}
