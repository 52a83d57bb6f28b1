import {
  ERASE,
  MINUS,
  parseSum,
  PLUS,
  pressKey,
  typedYen,
} from '@tsumoreshi/core/editing/amount-keys';
import type {
  CheckedEntry,
  TypedEntry,
} from '@tsumoreshi/core/editing/manual-entry';
import {LIMITS} from '@tsumoreshi/core/limits';
import {formatYen, groupDigits} from '@tsumoreshi/core/money';
import {useState} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, TextInput, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {fieldBox} from '../../../components/field';
import {Icon, type IconName} from '../../../components/icon';
import {usePalette} from '../../../context/palette.context';
import {useAnnouncement} from '../../../hooks/use-announcement';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['00', '0', ERASE],
];

interface KeyProps {
  name: string;
  label?: string;
  icon?: IconName;
  onPress: (name: string) => void;
  onLongPress?: () => void;
}

function Key({name, label = name, icon, onPress, onLongPress}: KeyProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress(name)}
      onLongPress={onLongPress}
      className="min-h-11 flex-1 items-center justify-center rounded-[10px] border border-edge bg-card active:bg-raised">
      {icon ? (
        <Icon name={icon} size={24} />
      ) : (
        <AppText variant="title">{name}</AppText>
      )}
    </Pressable>
  );
}

interface Props {
  control: Control<TypedEntry, unknown, CheckedEntry>;
  warning?: string;
  hint?: string;
  onTyped: (text: string) => void;
}

/** A large amount over its own keys, which add and subtract. It also takes a paste or a hardware keyboard. */
export function AmountPad({control, warning, hint, onTyped}: Props) {
  const {t} = useTranslation();
  const palette = usePalette();
  const {field, fieldState} = useController({control, name: 'amount'});
  const [lastInput, setLastInput] = useState<'key' | 'refusedKey' | 'text'>(
    'key',
  );
  const yen = lastInput === 'text' ? null : typedYen(field.value);
  const sum = yen === null ? null : parseSum(field.value);
  const look = {
    label: t('common.amount'),
    error: fieldState.error?.message,
    warning:
      lastInput === 'refusedKey'
        ? t('entry.review.overLimit', {yen: formatYen(LIMITS.entryYen)})
        : warning,
  };
  useAnnouncement(look.error ?? look.warning);

  function enter(text: string) {
    field.onChange(text);
    onTyped(text);
  }

  function press(key: string) {
    const next = pressKey(field.value, key);
    Keyboard.dismiss();
    setLastInput(next === null ? 'refusedKey' : 'key');
    enter(next ?? field.value);
  }

  function type(text: string) {
    setLastInput('text');
    // Commas that we put in would be out of place after one more digit.
    enter(yen !== null && yen >= 1000 ? text.replaceAll(',', '') : text);
  }

  return (
    <View className="gap-1.5">
      {/* Below the amount, a note that came and went would move the keys under the thumb. */}
      <View className="min-h-[18px] flex-row items-end gap-3">
        <AppText variant="label" tone="link">
          {look.label}
        </AppText>
        <AppText
          role={look.error ? 'alert' : undefined}
          variant="note"
          tone={
            (look.error && 'danger') || (look.warning && 'warning') || 'muted'
          }
          className="flex-1 text-right">
          {look.error ?? look.warning ?? hint}
        </AppText>
      </View>
      <View className={fieldBox(look, true)}>
        {!!sum?.sign && (
          <AppText
            testID="sum"
            variant="action"
            tone="muted"
            className="max-w-[45%]">
            {`${groupDigits(sum.first)} ${sum.sign} ${sum.second ? groupDigits(sum.second) : ''}`}
          </AppText>
        )}
        <TextInput
          ref={field.ref}
          aria-label={look.label}
          value={yen === null ? field.value : formatYen(yen)}
          placeholder={formatYen(0)}
          placeholderTextColor={palette.muted}
          cursorColor={palette.link}
          inputMode="none"
          autoComplete="off"
          maxFontSizeMultiplier={1}
          onChangeText={type}
          onBlur={() => setLastInput('key')}
          className="min-h-[52px] min-w-0 flex-1 p-0 text-right font-heavy text-[36px] text-ink web:outline-none"
        />
      </View>

      <View className="flex-row gap-1.5">
        <View className="flex-1 gap-1.5">
          {ROWS.map(row => (
            <View key={row[0]} className="flex-row gap-1.5">
              {row.map(key =>
                key === ERASE ? (
                  <Key
                    key={key}
                    name={key}
                    label={t('entry.manual.erase')}
                    icon="backspace-outline"
                    onPress={press}
                    onLongPress={() => enter('')}
                  />
                ) : (
                  <Key key={key} name={key} onPress={press} />
                ),
              )}
            </View>
          ))}
        </View>
        <View className="w-14 gap-1.5">
          <Key
            name={MINUS}
            label={t('forms.manual.minus')}
            icon="remove"
            onPress={press}
          />
          <Key
            name={PLUS}
            label={t('forms.manual.plus')}
            icon="add"
            onPress={press}
          />
        </View>
      </View>
    </View>
  );
}
