import type {PropsWithChildren, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {useAnnouncement} from '../hooks/use-announcement';
import {AppText} from './app-text';
import {Icon, type IconName} from './icon';

export interface FieldProps {
  label: string;
  error?: string;
  /** Something to check that does not stop the form. */
  warning?: string;
  hint?: string;
  className?: string;
}

export function fieldBox(
  {error, warning}: FieldProps,
  focused = false,
): string {
  const calm = focused ? 'border-link' : 'border-outline';
  const edge =
    (error && 'border-danger') || (warning && 'border-amber') || calm;
  return `min-h-14 flex-row items-center gap-2 rounded-card border bg-card px-3.5 ${edge}`;
}

/** A label above a control, with its error or hint below. */
export function Field({
  label,
  error,
  warning,
  hint,
  className = '',
  children,
}: PropsWithChildren<FieldProps>) {
  const note = error || warning || hint;
  useAnnouncement(error);
  return (
    <View className={`gap-1.5 ${className}`}>
      <AppText variant="label" tone="link">
        {label}
      </AppText>
      {children}
      {!!note && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="note"
          tone={(error && 'danger') || (warning && 'warning') || 'muted'}>
          {note}
        </AppText>
      )}
    </View>
  );
}

interface ChoiceProps extends FieldProps {
  value: string;
  leading?: ReactNode;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function ChoiceField({
  value,
  leading,
  icon = 'chevron-down',
  onPress,
  ...field
}: ChoiceProps) {
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}: ${value}`}
        onPress={onPress}
        className={`active:opacity-70 ${fieldBox(field)}`}>
        {leading}
        <AppText variant="row" className="flex-1">
          {value}
        </AppText>
        <Icon name={icon} tone="muted" />
      </Pressable>
    </Field>
  );
}
