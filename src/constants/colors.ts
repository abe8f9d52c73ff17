export type Tone =
  'neutral' | 'brand' | 'accent' | 'positive' | 'negative' | 'warning' | 'info' | 'violet';

/** `text` has a contrast of at least 4.5:1 on `tint`, card and page. `graphic` is for bars and lines. */
type ToneColors = { text: string; tint: string; graphic: string };

const lightTones: Record<Tone, ToneColors> = {
  neutral: { text: '#5B6472', tint: '#F0F2F6', graphic: '#8B93A5' },
  brand: { text: '#1E2B6B', tint: '#E9ECF7', graphic: '#1E2B6B' },
  accent: { text: '#B43C0B', tint: '#FFF2E6', graphic: '#F97316' },
  positive: { text: '#15803D', tint: '#E8F8EE', graphic: '#22C55E' },
  negative: { text: '#B91C1C', tint: '#FEF0F0', graphic: '#EF4444' },
  warning: { text: '#92400E', tint: '#FFF6DF', graphic: '#F59E0B' },
  info: { text: '#1D4ED8', tint: '#EAF2FF', graphic: '#3B82F6' },
  violet: { text: '#5145CD', tint: '#F0EEFF', graphic: '#8B7CF6' },
};

const darkTones: Record<Tone, ToneColors> = {
  neutral: { text: '#A6ADC8', tint: '#242A47', graphic: '#7C85A8' },
  brand: { text: '#A5B4FC', tint: '#252D5A', graphic: '#A5B4FC' },
  accent: { text: '#FB923C', tint: '#3A2620', graphic: '#FB923C' },
  positive: { text: '#5EE08F', tint: '#14352E', graphic: '#34D372' },
  negative: { text: '#FCA5A5', tint: '#3F1F30', graphic: '#F87171' },
  warning: { text: '#FCD34D', tint: '#382F20', graphic: '#FBBF24' },
  info: { text: '#93C5FD', tint: '#1A2C55', graphic: '#60A5FA' },
  violet: { text: '#C4B5FD', tint: '#2D2759', graphic: '#A78BFA' },
};

/** Colors that are the same in the light and the dark theme. */
export const brandColors = {
  headerStart: '#151D4F',
  headerEnd: '#1E2B6B',
  headerControl: 'rgba(255, 255, 255, 0.13)',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C9CFEA',
  onHeaderAccent: '#FB923C',
  logo: '#F97316',
  scrim: 'rgba(8, 11, 28, 0.55)',
  imageBackground: '#FFFFFF',
  transparent: 'transparent',
};

export const lightColors = {
  ...brandColors,
  page: '#F7F8FC',
  card: '#FFFFFF',
  border: '#E5E7EB',
  controlBorder: '#8B93A5',
  track: '#E9ECF5',
  thumb: '#FFFFFF',
  text: '#111827',
  textSecondary: '#5B6472',
  selection: '#1E2B6B',
  onSelection: '#FFFFFF',
  accent: '#F97316',
  accentText: '#C2410C',
  onAccent: '#FFFFFF',
  tooltip: '#151D4F',
  tones: lightTones,
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...brandColors,
  page: '#0D1126',
  card: '#171C36',
  border: '#2A3152',
  controlBorder: '#6B7499',
  track: '#2A3152',
  thumb: '#3D4675',
  text: '#F3F4F8',
  textSecondary: '#A6ADC8',
  selection: '#A5B4FC',
  onSelection: '#0D1126',
  accent: '#FB923C',
  accentText: '#FB923C',
  onAccent: '#0D1126',
  tooltip: '#2C3672',
  tones: darkTones,
};
