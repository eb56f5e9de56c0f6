import { vars } from 'nativewind';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { palettes, type ColorScheme, type Palette } from './palette';

function buildVariables(palette: Palette): ReturnType<typeof vars> {
  const entries = Object.entries(palette).map(([name, color]) => [`--color-${name}`, color]);
  return vars(Object.fromEntries(entries));
}

const variables = { light: buildVariables(palettes.light), dark: buildVariables(palettes.dark) };

const ColorSchemeContext = createContext<ColorScheme>('light');

interface ThemeScopeProps {
  /** Defaults to the scheme of the enclosing scope. */
  scheme?: ColorScheme;
  children: ReactNode;
}

/** Fills its parent and resolves the color classes and `useColors` of its subtree. */
export function ThemeScope({ scheme, children }: ThemeScopeProps): ReactElement {
  const inheritedScheme = useContext(ColorSchemeContext);
  const activeScheme = scheme ?? inheritedScheme;
  return (
    <ColorSchemeContext.Provider value={activeScheme}>
      <View className="flex-1" style={variables[activeScheme]}>
        {children}
      </View>
    </ColorSchemeContext.Provider>
  );
}

/** Color values for props that take no class: icons, gradients, SVG and third-party components. */
export function useColors(): Palette {
  return palettes[useContext(ColorSchemeContext)];
}
