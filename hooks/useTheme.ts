import { createContext, use } from 'react';
import { THEMES } from '@/constants/theme';
import type { Theme } from '@/types/theme';

export const ThemeContext = createContext<Theme>(THEMES.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}
