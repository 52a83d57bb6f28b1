import type {CheckedLine, TypedLine} from '@tsumoreshi/core/editing/line-form';
import {LIMITS} from '@tsumoreshi/core/limits';
import {parseWhole} from '@tsumoreshi/core/money';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../../components/button';
import {FormField} from '../../../components/text-field';

export type LineControl = Control<TypedLine, unknown, CheckedLine>;

export function QuantityField({control}: {control: LineControl}) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'quantity'});
  const count = parseWhole(field.value) ?? 0;
  const step = (by: number) =>
    field.onChange(String(Math.min(Math.max(count + by, 1), LIMITS.quantity)));
  return (
    <FormField
      selectTextOnFocus
      control={control}
      name="quantity"
      label={t('entry.lines.quantity')}
      inputMode="numeric"
      className="w-36"
      style={styles.centred}
      leading={
        <IconButton
          icon="remove"
          label={t('entry.lines.fewer')}
          disabled={count <= 1}
          className="-ml-3 -mr-2"
          onPress={() => step(-1)}
        />
      }
      trailing={
        <IconButton
          icon="add"
          label={t('entry.lines.more')}
          disabled={count >= LIMITS.quantity}
          className="-ml-2 -mr-3"
          onPress={() => step(1)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({centred: {textAlign: 'center'}});
