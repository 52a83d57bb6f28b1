import {mainCategoryId} from '@tsumoreshi/core/book/main-category';
import {isMismatch} from '@tsumoreshi/core/editing/printed-total';
import {linesYen} from '@tsumoreshi/core/editing/lines';
import {totalOnly} from '@tsumoreshi/core/editing/total-only';
import type {ReceiptDraft} from '@tsumoreshi/core/receipt/draft';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {Button} from '../../../components/button';
import {CategoryField} from '../../../components/category-picker';
import {useBook} from '../../../context/book.context';
import {PrintedTotalModal} from './printed-total.modal';

interface Props {
  draft: ReceiptDraft;
  onChange: (changes: Partial<ReceiptDraft>) => void;
}

/** Offers one line in place of lines that are missing, doubted or do not add up, and then the way back. */
export function TotalOnly({draft, onChange}: Props) {
  const {t} = useTranslation();
  const {categoryOf} = useBook();
  const [asking, setAsking] = useState(false);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [before, setBefore] = useState<Partial<ReceiptDraft> | null>(null);
  const {lines, printedTotalYen, totalDoubted, otherTotal} = draft;

  if (before) {
    return (
      <Button
        small
        variant="quiet"
        icon="arrow-undo-outline"
        label={t('forms.totalOnly.undo')}
        onPress={() => {
          onChange(before);
          setBefore(null);
        }}
      />
    );
  }
  if (
    lines.length > 0 &&
    !isMismatch(draft) &&
    !lines.some(line => line.doubt)
  ) {
    return null;
  }
  const category = categoryOf(
    chosenId ?? mainCategoryId({lines, categoryId: null}),
    'expense',
  );
  return (
    <>
      <Button
        small
        variant="quiet"
        label={t('forms.totalOnly.title')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <PrintedTotalModal
          title={t('forms.totalOnly.title')}
          hint={t('forms.totalOnly.note')}
          confirmLabel={t('forms.totalOnly.confirm')}
          yen={printedTotalYen ?? (linesYen(lines) || null)}
          frame={draft.frames?.total}
          onClose={() => setAsking(false)}
          onDone={yen => {
            setAsking(false);
            setBefore(
              lines.length > 0
                ? {lines, printedTotalYen, totalDoubted, otherTotal}
                : null,
            );
            onChange(totalOnly(yen, category.id, uuid()));
          }}>
          <CategoryField
            kind="expense"
            value={category.id}
            onChange={setChosenId}
          />
        </PrintedTotalModal>
      )}
    </>
  );
}
