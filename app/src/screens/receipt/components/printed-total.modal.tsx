import {entrySchema} from '@tsumoreshi/core/api/entries';
import {typedNumber} from '@tsumoreshi/core/api/fields';
import type {Frame} from '@tsumoreshi/core/receipt/text-line';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Sheet} from '../../../components/sheet';
import {YenField} from '../../../components/text-field';
import {useSchemaForm} from '../../../hooks/use-schema-form';
import {PaperCrop} from '../../entry/photo/paper-crop';

const schema = z.object({total: typedNumber(entrySchema.shape.totalYen)});

interface Props extends PropsWithChildren {
  title: string;
  hint: string;
  confirmLabel: string;
  yen: number | null;
  frame?: Frame | null;
  onDone: (yen: number) => void;
  onClose: () => void;
}

/** Asks for the total, beside the row that prints it. */
export function PrintedTotalModal({
  title,
  hint,
  confirmLabel,
  yen,
  frame,
  onDone,
  onClose,
  children,
}: Props) {
  const {t} = useTranslation();
  const form = useSchemaForm(schema, {total: String(yen ?? '')});
  const submit = form.handleSubmit(({total}) => onDone(total));
  return (
    <Sheet
      icon="receipt-outline"
      title={title}
      pinned={frame && <PaperCrop frame={frame} />}
      confirm={{label: confirmLabel, onPress: submit}}
      unsaved={form.formState.isDirty}
      onClose={onClose}>
      <YenField
        autoFocus
        selectTextOnFocus
        control={form.control}
        name="total"
        label={t('common.amount')}
        hint={hint}
        onSubmitEditing={submit}
      />
      {children}
    </Sheet>
  );
}
