import type {EntryContent} from '@tsumoreshi/core/api/entries';
import type {Payment} from '@tsumoreshi/core/api/fields';
import type {Line} from '@tsumoreshi/core/api/lines';
import {paidBy} from '@tsumoreshi/core/book/payers';
import {typedYen} from '@tsumoreshi/core/editing/amount-keys';
import {
  withCategory,
  linesYen,
  reopenLines,
} from '@tsumoreshi/core/editing/lines';
import {
  kindOfType,
  manualContent,
  manualFormSchema,
  type TypedEntry,
} from '@tsumoreshi/core/editing/manual-entry';
import type {UsualPurchase} from '@tsumoreshi/core/suggestions/usual-purchases';
import {useEffect, useMemo, useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useBook} from '../../../context/book.context';
import {useLanguage} from '../../../context/language.context';
import {AS_TYPED, useSchemaForm} from '../../../hooks/use-schema-form';
import {useTwins} from '../../../hooks/use-twins';
import {withIds} from '../../../sync/outbox/replace-ids';
import type {LineEditorRef} from '../lines/line-editor';
import {contentErrors} from './content-errors';
import {useSuggestions} from './use-suggestions';

export interface ManualStart {
  entryId: string;
  typed: TypedEntry;
  items: readonly Line[];
  payerId: string | undefined;
}

/** A manual entry's fields and items, and how each follows the other. */
export function useManualForm(
  start: ManualStart,
  save: (content: EntryContent) => void,
) {
  const {t} = useTranslation();
  const {categoryOf} = useBook();
  const language = useLanguage();
  const editor = useRef<LineEditorRef>(null);
  const {control, formState, getValues, handleSubmit, setError, setValue} =
    useSchemaForm(manualFormSchema, start.typed);
  const [type, amount, chosenId, date, storeName, chosenPayment] = useWatch({
    control,
    name: ['type', 'amount', 'categoryId', 'date', 'storeName', 'payment'],
  });
  const [openedLines] = useState(() => reopenLines(start.items));
  const [typedLines, setLines] = useState(openedLines);
  const [payerId, choosePayer] = useState(start.payerId);

  // The shop's habit stands in for whatever the member has not chosen.
  const {habit, ...suggestions} = useSuggestions(
    {type, storeName},
    start.typed,
  );
  const [isPaymentChosen, setPaymentChosen] = useState(false);
  const payment = isPaymentChosen || !habit ? chosenPayment : habit.payment;
  const suggestedMemo = useRef('');

  // Categories of the other kind are set aside, not forgotten, so switching the type back loses nothing.
  const kind = kindOfType(type);
  const ifOffered = (id: string | null = null) =>
    categoryOf(id, kind).hidden ? null : id;
  const categoryId =
    chosenId && categoryOf(chosenId, kind).kind === kind
      ? chosenId
      : ifOffered(habit?.categoryId);
  const category = categoryOf(categoryId, kind);
  const lines = useMemo(
    () =>
      withCategory(
        typedLines,
        category.id,
        line => categoryOf(line.categoryId, kind).kind !== kind,
      ),
    [typedLines, category.id, categoryOf, kind],
  );

  // The amount follows the items up and down, but never below what the member typed.
  const itemsYen = linesYen(lines);
  const amountYen = typedYen(amount) ?? 0;
  const leastYen = useRef(amountYen > itemsYen ? amountYen : 0);
  useEffect(() => {
    const yen = Math.max(leastYen.current, itemsYen);
    setValue('amount', yen > 0 ? String(yen) : '', {shouldValidate: yen > 0});
  }, [itemsYen, setValue]);

  const [twin] = useTwins(start.entryId, {
    kind,
    refund: type === 'refund',
    date,
    storeName: storeName.trim(),
    payment: chosenPayment,
    totalYen: Math.max(amountYen, itemsYen),
  });

  return {
    control,
    suggestions,
    twin: amountYen > 0 ? twin : undefined,
    payment,
    payerId,
    choosePayer,
    editor,
    type,
    kind,
    categoryId,
    category,
    lines,
    setLines,
    amountYen,
    raisedToYen:
      itemsYen > amountYen ||
      (leastYen.current > 0 && itemsYen > leastYen.current)
        ? itemsYen
        : null,
    unsaved:
      formState.isDirty ||
      typedLines !== openedLines ||
      payerId !== start.payerId,
    error: formState.errors.root?.message,

    noteTyped(text: string) {
      leastYen.current = typedYen(text) ?? 0;
    },

    chooseCategory(id: string) {
      setValue('categoryId', id, AS_TYPED);
      setLines(now =>
        withCategory(now, id, line => line.categoryId === category.id),
      );
    },

    /** Into the member's other book. */
    carry(categoryIds: Map<string, string>) {
      setValue('categoryId', withIds(getValues('categoryId'), categoryIds));
      setLines(now => withIds(now, categoryIds));
    },

    choosePayment(way: Payment | null) {
      setValue('payment', way, AS_TYPED);
      setPaymentChosen(true);
    },

    chooseShop: (name: string) => setValue('storeName', name, AS_TYPED),

    choosePurchase(usual: UsualPurchase) {
      setValue('storeName', usual.storeName ?? '', AS_TYPED);
      setValue('categoryId', ifOffered(usual.categoryId), AS_TYPED);
      if (!isPaymentChosen) {
        setValue('payment', usual.payment);
      }
      if (['', suggestedMemo.current].includes(getValues('memo'))) {
        setValue('memo', usual.memo);
        suggestedMemo.current = usual.memo;
      }
      if (usual.totalYen !== null) {
        leastYen.current = usual.totalYen;
        setValue('amount', String(usual.totalYen), {
          ...AS_TYPED,
          shouldValidate: true,
        });
      }
    },

    submit: handleSubmit(
      checked => {
        const content = manualContent(
          {...checked, categoryId: category.id, payment},
          lines,
          {entryId: start.entryId, language},
        );
        const [message] = Object.values(contentErrors(content, t));
        return message
          ? setError('root', {message})
          : save(paidBy(content, payerId));
      },
      errors => errors.amount && editor.current?.scrollToTop({animated: true}),
    ),
  };
}
