import {amountRangeSchema} from '@tsumoreshi/core/api/search';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Sheet} from '../../../components/sheet';
import {YenField} from '../../../components/text-field';
import {useSchemaForm} from '../../../hooks/use-schema-form';
import type {FilterModalProps} from './filter';

const schema = z
  .object({minYen: z.string(), maxYen: z.string()})
  .transform((typed): z.input<typeof amountRangeSchema> => typed)
  .pipe(amountRangeSchema);

export function AmountFilterModal({
  title,
  filters,
  onApply,
  onClose,
}: FilterModalProps) {
  const {t} = useTranslation();
  const form = useSchemaForm(schema, {
    minYen: String(filters.minYen ?? ''),
    maxYen: String(filters.maxYen ?? ''),
  });
  const apply = form.handleSubmit(({minYen, maxYen}) =>
    onApply({minYen, maxYen}),
  );

  return (
    <Sheet
      icon="cash-outline"
      title={title}
      confirm={{label: t('search.filters.apply'), onPress: apply}}
      onClose={onClose}>
      <YenField
        autoFocus
        control={form.control}
        name="minYen"
        label={t('search.filters.minYen')}
        onSubmitEditing={apply}
      />
      <YenField
        control={form.control}
        name="maxYen"
        label={t('search.filters.maxYen')}
        hint={t('search.filters.amountNote')}
        onSubmitEditing={apply}
      />
    </Sheet>
  );
}
