import type {Kind} from '@tsumoreshi/core/api/fields';
import type {Line} from '@tsumoreshi/core/api/lines';
import {taxRatesOf} from '@tsumoreshi/core/editing/lines';
import {useState} from 'react';
import {Controller, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CategoryField} from '../../../components/category-picker';
import {Chip} from '../../../components/chip';
import {ChoiceField, Field} from '../../../components/field';
import {Notice} from '../../../components/notice';
import {Segments} from '../../../components/segments';
import {Sheet} from '../../../components/sheet';
import type {LineControl} from './quantity-field';

interface ChipsProps<Value> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Chips<Value>({
  label,
  options,
  value,
  onChange,
}: ChipsProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-2">
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface Props {
  control: LineControl;
  /** The entry's other lines. */
  others: readonly Line[];
}

function DiscountTarget({control, others}: Props) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'parentLineId'});
  const [picking, setPicking] = useState(false);
  const label = t('entry.lines.appliesTo');
  const basket = {value: null, label: t('entry.lines.wholeBasket')};
  const items = others
    .filter(line => line.role === 'item')
    .map(line => ({value: line.id, label: line.name}));
  return (
    <>
      <ChoiceField
        label={label}
        value={(items.find(item => item.value === field.value) ?? basket).label}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Sheet
          icon="pricetag-outline"
          title={label}
          onClose={() => setPicking(false)}>
          <Chips
            label={label}
            options={[basket, ...items]}
            value={field.value}
            onChange={id => {
              setPicking(false);
              field.onChange(id);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

function TaxRate({control, rates}: {control: LineControl; rates: number[]}) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'taxRate'});
  const label = t('entry.lines.taxRate');
  const options = [
    ...rates.map(value => ({value, label: `${value}%`})),
    {value: null, label: t('entry.lines.noRate')},
  ];
  return (
    <Field label={label}>
      <Chips
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

/** The fields that depend on a line's role. */
export function LineChoices({
  control,
  others,
  line,
  role,
  kind,
}: Props & {line: Line; role: Line['role']; kind: Kind}) {
  const {t} = useTranslation();
  const rates = taxRatesOf([line, ...others]);
  // A rate only decides which items bear a tax line.
  const needsRate =
    role === 'tax' ||
    (role === 'item' && others.some(other => other.role === 'tax'));
  const directions = (['add', 'subtract'] as const).map(value => ({
    value,
    label: t(`entry.lines.directions.${value}`),
  }));
  return (
    <>
      {role === 'item' && (
        <Controller
          control={control}
          name="categoryId"
          render={({field}) => (
            <CategoryField
              kind={kind}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {role === 'discount' && (
        <DiscountTarget control={control} others={others} />
      )}
      {role === 'adjustment' && (
        <Controller
          control={control}
          name="direction"
          render={({field}) => (
            <Segments
              label={t('entry.lines.direction')}
              options={directions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {needsRate && rates.length > 0 && (
        <TaxRate control={control} rates={rates} />
      )}
      {role === 'tax' && <Notice message={t('entry.lines.taxNote')} />}
    </>
  );
}
