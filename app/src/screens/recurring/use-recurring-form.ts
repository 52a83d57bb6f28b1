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
import {useSchemaForm} from '../../hooks/use-schema-form';
import {useToday} from '../../hooks/use-today';
import {firstMonthAhead} from './schedule';

const schema = recurringFields
  .extend({
    amountYen: typedNumber(positiveYen),
    storeName: text(LIMITS.nameLength).transform(name => name || null),
  })
  .pipe(recurringChangeSchema);

const USUAL_CATEGORY = {expense: 'housing', income: 'salary'};
const EDIT = {shouldDirty: true};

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
      setValue('startMonth', firstMonthAhead(form.getValues(), today), EDIT);
    }
  }

  return {
    form,
    setKind(kind: Kind) {
      if (kind !== form.getValues('kind')) {
        setValue('kind', kind, EDIT);
        setValue('categoryId', usualCategoryId(kind), EDIT);
      }
    },
    setCategory: (id: string) => setValue('categoryId', id, EDIT),
    setDay(day: number) {
      setValue('dayOfMonth', day, EDIT);
      followDay();
    },
    setOnHoliday(move: Recurring['onHoliday']) {
      setValue('onHoliday', move, EDIT);
      followDay();
    },
    setPayment: (way: Payment | null) => setValue('payment', way, EDIT),
    setPayer: (id: string) => setValue('payerId', id, EDIT),
    setStart(month: MonthKey) {
      startChosen.current = true;
      setValue('startMonth', month, EDIT);
      void form.trigger('endMonth');
    },
    setEnd: (month: MonthKey | null) =>
      setValue('endMonth', month, {...EDIT, shouldValidate: true}),
  };
}
