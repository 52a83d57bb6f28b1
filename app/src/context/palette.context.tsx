import {colorScheme} from 'nativewind';
import {
  createContext,
  useContext,
  useLayoutEffect,
  type PropsWithChildren,
} from 'react';
import {Platform, useColorScheme} from 'react-native';
import {useAppSelector} from '../features/store';
import {PALETTES, type Palette} from '../utils/palette';

const PaletteContext = createContext(PALETTES.light);

export function PaletteProvider({children}: PropsWithChildren) {
  const chosen = useAppSelector(state => state.preferences.appearance);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? system : chosen;
  // In a browser NativeWind reads "system" as light. On a phone, naming a scheme would stop it following the phone.
  const setting = Platform.OS === 'web' ? scheme : chosen;

  useLayoutEffect(() => colorScheme.set(setting), [setting]);

  return <PaletteContext value={PALETTES[scheme]}>{children}</PaletteContext>;
}

/** The theme's colours as values, for the places that a class cannot reach. */
export const usePalette = (): Palette => useContext(PaletteContext);
