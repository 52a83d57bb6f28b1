import {
  positiveYen,
  text,
  typedNumber,
  type Kind,
  type Payment,
} from '@tsumoreshi/core/api/fields';
import {
  recurringChangeSchema,
  recurringFields,
  RULE_DEFAULTS,
  type Recurring,
} from '@tsumoreshi/core/api/recurring';
import {dayOfMonth, monthOf, type MonthKey} from '@tsumoreshi/core/dates';
import {LIMITS} from '@tsumoreshi/core/limits';
import {groupDigits} from '@tsumoreshi/core/money';
import {useRef} from 'react';
import {useBook} from '../../context/book.context';
import {usePeople} from '../../hooks/use-household';
import {AS_TYPED, useSchemaForm} from '../../hooks/use-schema-form';
import {useToday} from '../../hooks/use-today';
import {firstMonthAhead} from './schedule';

const schema = recurringFields
  .extend({
    amountYen: typedNumber(positiveYen),
    storeName: text(LIMITS.nameLength).transform(name => name || null),
  })
  .pipe(recurringChangeSchema);

const USUAL_CATEGORY = {expense: 'housing', income: 'salary'};

export function useRecurringForm(rule?: Recurring) {
  const today = useToday();
  const {categories, categoryOf, profile} = useBook();
  const usualCategoryId = (kind: Kind) =>
    (
      categories.find(
        ({starterKey, hidden}) =>
          starterKey === USUAL_CATEGORY[kind] && !hidden,
      ) ?? categoryOf(null, kind)
    ).id;

  const ownId = usePeople().find(({id}) => id === profile.id)?.id;
  const payerId = rule ? rule.payerId : ownId;

  const form = useSchemaForm(schema, {
    kind: rule?.kind ?? 'expense',
    amountYen: rule ? groupDigits(rule.amountYen) : '',
    categoryId: rule?.categoryId ?? usualCategoryId('expense'),
    storeName: rule?.storeName ?? '',
    memo: rule?.memo ?? '',
    dayOfMonth: rule?.dayOfMonth ?? dayOfMonth(today),
    payment: rule?.payment ?? RULE_DEFAULTS.payment,
    onHoliday: rule?.onHoliday ?? RULE_DEFAULTS.onHoliday,
    startMonth: rule?.startMonth ?? monthOf(today),
    endMonth: rule?.endMonth ?? null,
    ...(payerId && {payerId}),
  });
  const {setValue} = form;
  // Until the member chooses a first month, it follows the day.
  const startChosen = useRef(rule !== undefined);
  function followDay() {
    if (!startChosen.current) {
      setValue(
        'startMonth',
        firstMonthAhead(form.getValues(), today),
        AS_TYPED,
      );
    }
  }

  return {
    form,
    setKind(kind: Kind) {
      if (kind !== form.getValues('kind')) {
        setValue('kind', kind, AS_TYPED);
        setValue('categoryId', usualCategoryId(kind), AS_TYPED);
      }
    },
    setCategory: (id: string) => setValue('categoryId', id, AS_TYPED),
    setDay(day: number) {
      setValue('dayOfMonth', day, AS_TYPED);
      followDay();
    },
    setOnHoliday(move: Recurring['onHoliday']) {
      setValue('onHoliday', move, AS_TYPED);
      followDay();
    },
    setPayment: (way: Payment | null) => setValue('payment', way, AS_TYPED),
    setPayer: (id: string) => setValue('payerId', id, AS_TYPED),
    setStart(month: MonthKey) {
      startChosen.current = true;
      setValue('startMonth', month, AS_TYPED);
      void form.trigger('endMonth');
    },
    setEnd: (month: MonthKey | null) =>
      setValue('endMonth', month, {...AS_TYPED, shouldValidate: true}),
  };
}
