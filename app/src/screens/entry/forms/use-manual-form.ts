import type {EntryContent} from '@tsumoreshi/core/api/entries';
import type {Line} from '@tsumoreshi/core/api/lines';
import {fileUnder, linesYen, reopenLines} from '@tsumoreshi/core/editing/lines';
import {
  kindOfType,
  manualContent,
  manualFormSchema,
  type TypedEntry,
} from '@tsumoreshi/core/editing/manual-entry';
import {parseWhole} from '@tsumoreshi/core/money';
import {useEffect, useMemo, useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useBook} from '../../../context/book.context';
import {useLanguage} from '../../../context/language.context';
import {useSchemaForm} from '../../../hooks/use-schema-form';
import type {LineEditorRef} from '../lines/line-editor';
import {contentErrors} from './content-errors';

export interface ManualStart {
  entryId: string;
  typed: TypedEntry;
  items: readonly Line[];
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
  const {control, formState, handleSubmit, setError, setValue} = useSchemaForm(
    manualFormSchema,
    start.typed,
  );
  const [type, amount, chosenId] = useWatch({
    control,
    name: ['type', 'amount', 'categoryId'],
  });
  const [openedLines] = useState(() => reopenLines(start.items));
  const [typedLines, setLines] = useState(openedLines);

  // Categories of the other kind are set aside, not forgotten, so switching the type back loses nothing.
  const kind = kindOfType(type);
  const categoryId = categoryOf(chosenId, kind).kind === kind ? chosenId : null;
  const category = categoryOf(categoryId, kind);
  const lines = useMemo(
    () =>
      fileUnder(
        typedLines,
        category.id,
        line => categoryOf(line.categoryId, kind).kind !== kind,
      ),
    [typedLines, category.id, categoryOf, kind],
  );

  // The amount follows the items up and down, but never below what the member typed.
  const itemsYen = linesYen(lines);
  const amountYen = parseWhole(amount) ?? 0;
  const typedYen = useRef(amountYen > itemsYen ? amountYen : 0);
  useEffect(() => {
    const yen = Math.max(typedYen.current, itemsYen);
    setValue('amount', yen > 0 ? String(yen) : '', {shouldValidate: yen > 0});
  }, [itemsYen, setValue]);

  return {
    control,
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
      (typedYen.current > 0 && itemsYen > typedYen.current)
        ? itemsYen
        : null,
    unsaved: formState.isDirty || typedLines !== openedLines,
    error: formState.errors.root?.message,

    noteTyped(text: string) {
      typedYen.current = parseWhole(text) ?? 0;
    },

    chooseCategory(id: string) {
      setValue('categoryId', id, {shouldDirty: true});
      setLines(now =>
        fileUnder(now, id, line => line.categoryId === category.id),
      );
    },

    submit: handleSubmit(
      checked => {
        const content = manualContent(
          {...checked, categoryId: category.id},
          lines,
          {entryId: start.entryId, language},
        );
        const [message] = Object.values(contentErrors(content, t));
        return message ? setError('root', {message}) : save(content);
      },
      errors => errors.amount && editor.current?.scrollToTop({animated: true}),
    ),
  };
}
