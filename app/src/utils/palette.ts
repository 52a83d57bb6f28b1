import colours from './colour-roles.json';

export type Scheme = keyof typeof colours;
export type Role = keyof (typeof colours)[Scheme];
export type Palette = Record<Role, string> & {
  scheme: Scheme;
  /** Indexed by a category's `colour`. */
  categories: readonly string[];
};

// prettier-ignore
export const PALETTES: Record<Scheme, Palette> = {
  light: {
    ...colours.light,
    scheme: 'light',
    categories: [
      '#64748B', '#059669', '#EA580C', '#2563EB', '#0891B2', '#E11D48', '#C026D3', '#7C3AED', '#B7791F',
      '#4D7C0F', '#4338CA', '#C2410C', '#0F766E', '#DB2777', '#92400E', '#0369A1', '#86198F',
    ],
  },
  dark: {
    ...colours.dark,
    scheme: 'dark',
    categories: [
      '#94A3B8', '#34D399', '#FB923C', '#60A5FA', '#22D3EE', '#FB7185', '#E879F9', '#A78BFA', '#FACC15',
      '#A3E635', '#818CF8', '#FDBA74', '#5EEAD4', '#F9A8D4', '#D6A77A', '#BAE6FD', '#D8B4FE',
    ],
  },
};

/** The same colour, faint enough to carry an icon of that colour. */
export const tintOf = (hex: string): string => `${hex}1F`;

export const SHADOWS = {
  card: {boxShadow: '0 2px 8px rgba(15, 23, 42, 0.05)'},
  floating: {boxShadow: '0 6px 20px rgba(15, 23, 42, 0.2)'},
  upward: {boxShadow: '0 -4px 12px rgba(15, 23, 42, 0.07)'},
} as const;
