import { DarkTheme } from '@react-navigation/native';
import { MD3DarkTheme } from 'react-native-paper';

export const colors = {
  background: '#000000',
  input: '#111111',
  card: '#181818',
  border: '#2A2A2A',
  muted: '#3A3A3A',
  highlight: '#04223A',
  highlightBorder: '#0A3A5A',
  highlightText: '#A9C1D6',
  authBanner: '#0B2633',
  accent: '#FFC107',
  onAccent: '#000000',
  text: '#FFFFFF',
  secondary: '#A3A3A3',
  placeholder: '#808080',
  success: '#5CCB63',
  warning: '#FF9800',
  error: '#FF6B6B',
  early: '#4FC3F7',
  day: '#81C784',
  late: '#B39DDB',
  broken: '#FF8A65',
  mapLand: '#12171D',
  backdrop: 'rgba(0, 0, 0, 0.72)',
};

/** Returns a translucent background for text in `color`, which must be `#RRGGBB`. */
export const getTint = (color) => `${color}26`;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { control: 10, card: 12, highlight: 16, dialog: 24, sheet: 40, pill: 999 };
export const TOUCH_TARGET = 48;
export const PRESSED_OPACITY = 0.6;

export const typography = {
  figure: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
};

export const paperTheme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.background,
    surface: colors.card,
    surfaceVariant: colors.border,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondary,
    inverseSurface: colors.border,
    inverseOnSurface: colors.text,
    inversePrimary: colors.accent,
    outline: colors.border,
    error: colors.error,
    backdrop: colors.backdrop,
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.error,
  },
};
