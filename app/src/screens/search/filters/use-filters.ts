import type {SearchFilters} from '@tsumoreshi/core/api/search';
import {formatYen} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {useBook} from '../../../context/book.context';
import {usePeople} from '../../../hooks/use-household';
import {usePaymentOptions} from '../../../hooks/use-payment-options';
import {AmountFilterModal} from './amount.modal';
import {CategoryFilterModal} from './category.modal';
import {DatesFilterModal, useNamedRanges} from './dates.modal';
import type {Filter} from './filter';
import {PayerFilterModal} from './payer.modal';
import {PaymentFilterModal} from './payment.modal';

/** Every filter that search offers, in the order of their chips. */
export function useFilters(filters: SearchFilters): Filter[] {
  const {t} = useTranslation();
  const {categories} = useBook();
  const namedRanges = useNamedRanges();
  const payments = usePaymentOptions('none');
  const people = usePeople();
  const {from, to, categoryId, minYen, maxYen, payment} = filters;

  function rangeText<Value>(
    bounds: (Value | undefined)[],
    textOf: (bound: Value) => string,
  ) {
    const [least, most] = bounds.map(one =>
      one === undefined ? '' : textOf(one),
    );
    return least === most
      ? least
      : t('common.dates.range', {from: least, to: most});
  }

  const payer: Filter = {
    name: t('household.payer.expense'),
    fields: ['payerId'],
    text: people.find(({id}) => id === filters.payerId)?.name,
    Modal: PayerFilterModal,
  };

  return [
    {
      name: t('search.filters.dates'),
      fields: ['from', 'to'],
      text:
        namedRanges.find(range => range.from === from && range.to === to)
          ?.label ?? rangeText([from, to], day => day.replace(/-/g, '/')),
      Modal: DatesFilterModal,
    },
    {
      name: t('common.category'),
      fields: ['categoryId'],
      text:
        categoryId &&
        (categories.find(({id}) => id === categoryId)?.label ??
          t('common.category')),
      Modal: CategoryFilterModal,
    },
    {
      name: t('common.amount'),
      fields: ['minYen', 'maxYen'],
      text: rangeText([minYen, maxYen], formatYen),
      Modal: AmountFilterModal,
    },
    {
      name: t('common.payment'),
      fields: ['payment'],
      text: payments.find(({value}) => value === payment)?.label,
      Modal: PaymentFilterModal,
    },
    ...(people.length > 0 ? [payer] : []),
  ];
}
