import {productSchema} from '@tsumoreshi/core/api/products';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../../components/sheet';
import {FormField} from '../../../components/text-field';
import {useSchemaForm} from '../../../hooks/use-schema-form';

const schema = productSchema.pick({barcode: true});

interface Props {
  onCode: (barcode: string) => void;
  onClose: () => void;
}

export function BarcodeDigitsModal({onCode, onClose}: Props) {
  const {t} = useTranslation();
  const form = useSchemaForm(schema, {barcode: ''});
  const submit = form.handleSubmit(({barcode}) => onCode(barcode));
  return (
    <Sheet
      icon="keypad-outline"
      title={t('entry.barcode.type')}
      confirm={{label: t('entry.barcode.lookUp'), onPress: submit}}
      unsaved={form.formState.isDirty}
      onClose={onClose}>
      <FormField
        autoFocus
        control={form.control}
        name="barcode"
        label={t('entry.barcode.digits')}
        hint={t('entry.barcode.digitsHint')}
        inputMode="numeric"
        autoComplete="off"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
