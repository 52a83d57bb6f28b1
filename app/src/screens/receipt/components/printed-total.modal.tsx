import {entrySchema} from '@tsumoreshi/core/api/entries';
import {typedNumber} from '@tsumoreshi/core/api/fields';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Sheet} from '../../../components/sheet';
import {YenField} from '../../../components/text-field';
import {useSchemaForm} from '../../../hooks/use-schema-form';

const schema = z.object({total: typedNumber(entrySchema.shape.totalYen)});

interface Props {
  yen: number | null;
  onDone: (yen: number) => void;
  onClose: () => void;
}

export function PrintedTotalModal({yen, onDone, onClose}: Props) {
  const {t} = useTranslation();
  const form = useSchemaForm(schema, {total: String(yen ?? '')});
  const submit = form.handleSubmit(({total}) => onDone(total));
  return (
    <Sheet
      icon="receipt-outline"
      title={t('entry.review.printedTitle')}
      confirm={{label: t('common.done'), onPress: submit}}
      unsaved={form.formState.isDirty}
      onClose={onClose}>
      <YenField
        autoFocus
        selectTextOnFocus
        control={form.control}
        name="total"
        label={t('common.amount')}
        hint={t('entry.review.printedHint')}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
