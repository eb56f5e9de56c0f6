import { StatusBar } from 'expo-status-bar';
import { colorScheme as nativeColorScheme } from 'nativewind';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useColorScheme, View } from 'react-native';

import { ThemeScope, type ColorScheme } from '@/theme';

import { useStoredValue } from './useStoredValue';

export type Appearance = ColorScheme | 'system';

interface ThemeContextValue {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

const ThemeContext = createContext<ThemeContextValue | null>(null);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const [storedAppearance, setAppearance] = useStoredValue<Appearance>('appearance');
  const appearance = storedAppearance ?? 'system';
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const value = useMemo(() => ({ appearance, setAppearance }), [appearance, setAppearance]);

  // The keyboard, the date picker and the share sheet take their colors from the native setting.
  useEffect(() => nativeColorScheme.set(appearance), [appearance]);

  return (
    <ThemeContext.Provider value={value}>
      <ThemeScope scheme={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <View className="flex-1 bg-page">{storedAppearance !== undefined && children}</View>
      </ThemeScope>
    </ThemeContext.Provider>
  );
}

export function useTheme(): ThemeContextValue {
  const value = useContext(ThemeContext);
  if (value === null) throw new Error('useTheme requires a ThemeProvider ancestor');
  return value;
}
