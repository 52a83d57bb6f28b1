import {useMutation} from '@tanstack/react-query';
import {typedNumber} from '@tsumoreshi/core/api/fields';
import {
  medicalDetailsSchema,
  medicalKind,
  type MedicalDetails,
} from '@tsumoreshi/core/api/medical';
import {withDetails} from '@tsumoreshi/core/medical/stated-details';
import {formatYen} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import {AppText} from '../../components/app-text';
import {Chip, ChipGroup} from '../../components/chip';
import {Field} from '../../components/field';
import {GroupRow, RowGroup} from '../../components/row-group';
import {Sheet} from '../../components/sheet';
import {SwitchRow} from '../../components/switch-row';
import {FormField, YenField} from '../../components/text-field';
import {useDateText} from '../../hooks/use-date-text';
import {useEntryEdits} from '../../hooks/use-entry-edits';
import {AS_TYPED, useSchemaForm} from '../../hooks/use-schema-form';
import {useAppNavigation} from '../../navigations/stack';
import {KIND_ICONS} from './components/cost-card';
import type {Cost} from './use-medical-year';

const schema = medicalDetailsSchema.extend({
  reimbursedYen: z
    .string()
    .transform(typed => typed.trim() || '0')
    .pipe(typedNumber(medicalDetailsSchema.shape.reimbursedYen)),
});

const CHECKED_AT_ONCE = {...AS_TYPED, shouldValidate: true};

interface Props {
  cost: Cost;
  /** Those who have been named before. */
  people: string[];
  onClose: () => void;
}

export function CostModal({cost, people, onClose}: Props) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const navigation = useAppNavigation();
  const store = useEntryEdits();
  const {entry, itemName, stated} = cost;
  const payee = cost.payee || t('medical.noPayee');
  const form = useSchemaForm(schema, {
    qualifies: cost.qualifies,
    person: cost.person,
    kind: cost.kind,
    reimbursedYen: String(stated?.reimbursedYen || ''),
  });
  const {qualifies, person, kind} = form.watch();
  const {errors, isDirty} = form.formState;
  const saving = useMutation({
    mutationFn: (details: MedicalDetails) =>
      store([{before: entry, after: withDetails(cost, details)}]),
    onSuccess: onClose,
  });
  const save = form.handleSubmit(details => saving.mutate(details));

  function openEntry() {
    onClose();
    navigation.navigate('EntryDetail', {entryId: entry.id});
  }

  return (
    <Sheet
      icon="medkit-outline"
      title={itemName || payee}
      error={saving.error}
      unsaved={isDirty}
      confirm={{label: t('common.save'), busy: saving.isPending, onPress: save}}
      onClose={onClose}>
      <RowGroup>
        <GroupRow
          icon="receipt-outline"
          title={dateText.day(entry.date)}
          note={itemName && payee}
          trailing={
            <AppText variant="strong">{formatYen(cost.paidYen)}</AppText>
          }
          onPress={isDirty ? undefined : openEntry}
        />
        <SwitchRow
          icon="calculator-outline"
          title={t('medical.qualifies')}
          on={qualifies}
          onChange={on => form.setValue('qualifies', on, CHECKED_AT_ONCE)}
        />
      </RowGroup>
      {qualifies || errors.person || errors.reimbursedYen ? (
        <>
          <View className="gap-2">
            <FormField
              control={form.control}
              name="person"
              label={t('medical.person')}
              hint={t('medical.personHint')}
            />
            {people.length > 0 && (
              <ChipGroup label={t('medical.people')}>
                {people.map(name => (
                  <Chip
                    key={name}
                    label={name}
                    icon="person-outline"
                    selected={name === person}
                    onPress={() =>
                      form.setValue('person', name, CHECKED_AT_ONCE)
                    }
                  />
                ))}
              </ChipGroup>
            )}
          </View>
          <Field label={t('medical.kind')}>
            <ChipGroup label={t('medical.kind')}>
              {medicalKind.options.map(one => (
                <Chip
                  key={one}
                  label={t(`medical.kinds.${one}`)}
                  icon={KIND_ICONS[one]}
                  selected={one === kind}
                  onPress={() => form.setValue('kind', one, CHECKED_AT_ONCE)}
                />
              ))}
            </ChipGroup>
          </Field>
          {!entry.refund && (
            <YenField
              control={form.control}
              name="reimbursedYen"
              label={t('medical.reimbursedField')}
              hint={t('medical.reimbursedHint')}
              onSubmitEditing={save}
            />
          )}
        </>
      ) : (
        <AppText tone="muted">{t('medical.leftOutNote')}</AppText>
      )}
    </Sheet>
  );
}
