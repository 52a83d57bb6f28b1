import type {Day} from '@tsumoreshi/core/dates';
import type {ComponentType} from 'react';

export interface DatePickerProps {
  title: string;
  value: Day;
  latest?: Day;
  onPick: (day: Day) => void;
  onDismiss: () => void;
}

export interface DatePicker {
  /** Open for as long as it is mounted. Calls one of its two handlers, once. */
  Prompt: ComponentType<DatePickerProps>;
}
