import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';

export const colors = {
  accent: '#1F3A5F',
  accentTint: 'rgba(31, 58, 95, 0.09)',
  accentFill: 'rgba(31, 58, 95, 0.25)',
  onAccent: '#FFFFFF',
  page: '#F5EEDD',
  panel: '#ECE3CF',
  card: '#F0E8D5',
  input: '#FBF7EC',
  border: '#DDD2B9',
  controlBorder: '#8C8472',
  text: '#23201A',
  muted: '#625E55',
  amber: '#D9A227',
  amberWash: 'rgba(217, 162, 39, 0.14)',
  track: 'rgba(140, 112, 48, 0.14)',
  amberOutline: '#A87400',
  success: '#2C6E45',
  caution: '#8A5A00',
  danger: '#A8352F',
  scrim: 'rgba(20, 18, 14, 0.55)',
  camera: '#14120E',
};
export type ColorName = keyof typeof colors;

export const spacing = { xs: 4, sm: 8, md: 12, card: 14, list: 16, detail: 20, section: 22 };
export const radii = { sm: 8, md: 12, button: 14, card: 16, panel: 18, sheet: 20, pill: 999 };
export const iconSizes = { sm: 16, md: 22, lg: 26, xl: 44 };

export const sizes = {
  touchTarget: isAndroid ? 48 : 44,
  control: 48,
  thumbnail: 64,
  addButton: 60,
  tabBar: 62,
  tabBarInset: 18,
  tabBarMaxWidth: 420,
  contentMaxWidth: 600,
};

export const floatingShadow = { boxShadow: '0 4px 18px rgba(35, 32, 26, 0.18)' };

/** Registered in `fonts.ts`. */
export const serifFonts = {
  en: 'SourceSerif4_600SemiBold',
  ko: 'GowunBatang_700Bold',
  ja: 'NotoSerifJP_600SemiBold',
};

export const serifStyles = {
  figure: { fontSize: 40, lineHeight: 52 },
  banner: { fontSize: 30, lineHeight: 40 },
  title: { fontSize: 24, lineHeight: 33 },
  heading: { fontSize: 20, lineHeight: 28 },
  name: { fontSize: 17, lineHeight: 24 },
} as const;

export const sansStyles = {
  body: { fontSize: isAndroid ? 16 : 17, lineHeight: 25 },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: isAndroid ? 14 : 15, lineHeight: 21 },
  label: { fontSize: isAndroid ? 14 : 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: isAndroid ? 12 : 13, lineHeight: 18 },
  overline: {
    fontSize: 12,
    lineHeight: 17,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tab: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
} as const;
