import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {TextInput, View, type TextInputProps} from 'react-native';
import {usePalette} from '../context/palette.context';
import {AppText, LARGEST_TEXT_SCALE} from './app-text';
import {Field, fieldBox, type FieldProps} from './field';
import {KeyboardReadyContext} from './overlay';

// No `maxLength`: it would cut Japanese text off before it is converted to kanji.
interface Props extends FieldProps, Omit<TextInputProps, 'maxLength'> {
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Puts `autoFocus` off until the keyboard can come up. */
function useAutoFocus(wanted: boolean, outerRef: Props['ref']) {
  const ref = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(
    outerRef,
    () => ref.current,
    [],
  );
  const ready = useContext(KeyboardReadyContext);
  const [putOff] = useState(wanted && !ready);
  useEffect(() => {
    if (putOff && ready) {
      ref.current?.focus();
    }
  }, [putOff, ready]);
  return {ref, autoFocus: wanted && !putOff};
}

export function TextField({
  label,
  error,
  warning,
  hint,
  className,
  leading,
  trailing,
  onFocus,
  onBlur,
  autoFocus = false,
  ref,
  ...input
}: Props) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const focus = useAutoFocus(autoFocus, ref);
  const field = {label, error, warning, hint, className};
  return (
    <Field {...field}>
      <View className={fieldBox(field, focused)}>
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
          placeholderTextColor={palette.muted}
          cursorColor={palette.link}
          className="min-h-[54px] min-w-0 flex-1 p-0 font-sans text-[16px] text-ink web:outline-none"
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...focus}
          {...input}
        />
        {trailing}
      </View>
    </Field>
  );
}

interface FormFieldProps<Values extends FieldValues, Parsed> extends Props {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
}

/** A text field that belongs to a form from `useSchemaForm`. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...text
}: FormFieldProps<Values, Parsed>) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...text}
    />
  );
}

export function YenField<Values extends FieldValues, Parsed>(
  props: FormFieldProps<Values, Parsed>,
) {
  return (
    <FormField
      inputMode="numeric"
      autoComplete="off"
      leading={
        <AppText variant="strong" tone="muted">
          ¥
        </AppText>
      }
      {...props}
    />
  );
}
