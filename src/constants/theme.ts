import { type Colors, darkColors, lightColors } from './colors';

export type Theme = {
  isDark: boolean;
  colors: Colors;
  shadows: { card: string; raised: string };
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    card: '0 2px 6px rgba(21, 29, 79, 0.05)',
    raised: '0 10px 30px rgba(21, 29, 79, 0.22)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  shadows: { card: '0 2px 6px rgba(0, 0, 0, 0.2)', raised: '0 10px 30px rgba(0, 0, 0, 0.5)' },
};
