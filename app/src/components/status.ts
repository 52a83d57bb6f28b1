/** How each status looks in a badge, a notice or a toast. The icon keeps colour from being the only signal. */
export const STATUS_LOOKS = {
  info: {
    tone: 'link',
    icon: 'information-circle-outline',
    tint: 'bg-link/10',
    solid: 'bg-link',
  },
  success: {
    tone: 'success',
    icon: 'checkmark-circle-outline',
    tint: 'bg-success/10',
    solid: 'bg-success',
  },
  warning: {
    tone: 'warning',
    icon: 'warning-outline',
    tint: 'bg-amber/10',
    solid: 'bg-amber',
  },
  danger: {
    tone: 'danger',
    icon: 'alert-circle-outline',
    tint: 'bg-danger/10',
    solid: 'bg-alarm',
  },
} as const;

export type Status = keyof typeof STATUS_LOOKS;

export interface Action {
  label: string;
  onPress: () => void;
}
