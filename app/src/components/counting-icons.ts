export const COUNTING_ICONS = {
  special: 'diamond',
  excluded: 'eye-off',
} as const;
