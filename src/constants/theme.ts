import type { TextStyle } from 'react-native';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export type Scheme = 'light' | 'dark';

const dark = {
  canvas: '#0D0F0E',
  card: '#171A18',
  raised: '#222624',
  line: '#343A36',
  ink: '#F7F6F1',
  softInk: '#A7ADA8',
  accent: '#93C7A6',
  onAccent: '#0D0F0E',
  /** For lines only: it is too faint for text. */
  trail: '#FF6B4A',
  route: '#7FB2E5',
  best: '#F0C35A',
  warning: '#F0B070',
  danger: '#F08C7A',
  accentTint: '#222D26',
  routeTint: '#202C36',
  bestTint: '#373221',
  warningTint: '#33291E',
  dangerTint: '#352420',
  map: '#141816',
  scrim: '#000000A6',
};

export type ColorRole = keyof typeof dark;
export type Palette = Record<ColorRole, string>;
/** The colours that have a tint to stand on. */
export type Tone = 'accent' | 'route' | 'best' | 'warning' | 'danger';

const light: Palette = {
  canvas: '#F5F4EE',
  card: '#FFFFFF',
  raised: '#EAE9E1',
  line: '#D5D6CD',
  ink: '#141715',
  softInk: '#555C57',
  accent: '#27613F',
  onAccent: '#FFFFFF',
  trail: '#D63E1B',
  route: '#2563A8',
  best: '#7D5A00',
  warning: '#8A4B00',
  danger: '#B3321C',
  accentTint: '#DDE7DE',
  routeTint: '#DFE8F1',
  bestTint: '#EFE8D3',
  warningTint: '#F1E3D0',
  dangerTint: '#F6E0D8',
  map: '#EAECE6',
  scrim: '#14171573',
};

export const palettes: Record<Scheme, Palette> = { light, dark };

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { inner: 10, card: 16, sheet: 24, pill: 999 } as const;

/** Heights of things to press. Ride controls are hit with wrist guards on. */
export const target = { least: 44, control: 52, ride: 64 } as const;

const tabular: TextStyle = { fontFamily: 'BarlowSemiCondensed_700Bold', fontVariant: ['tabular-nums'] };

export const typeScale = {
  title: { fontFamily: 'Barlow_700Bold', fontSize: 30, lineHeight: 36, letterSpacing: -0.4 },
  heading: { fontFamily: 'Barlow_700Bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  action: { fontFamily: 'Barlow_600SemiBold', fontSize: 19, lineHeight: 24 },
  strong: { fontFamily: 'Barlow_600SemiBold', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: 'Barlow_400Regular', fontSize: 16, lineHeight: 22 },
  chip: { fontFamily: 'Barlow_600SemiBold', fontSize: 14, lineHeight: 18 },
  smallChip: { fontFamily: 'Barlow_600SemiBold', fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: 'Barlow_400Regular', fontSize: 13, lineHeight: 18 },
  credit: { fontFamily: 'Barlow_400Regular', fontSize: 10, lineHeight: 14 },
  label: {
    fontFamily: 'Barlow_600SemiBold',
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  figureHero: { ...tabular, fontSize: 76, lineHeight: 80 },
  figureLarge: { ...tabular, fontSize: 52, lineHeight: 58 },
  figureMedium: { ...tabular, fontSize: 34, lineHeight: 38 },
  figure: { ...tabular, fontSize: 28, lineHeight: 32 },
  figureSmall: { ...tabular, fontSize: 21, lineHeight: 26 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;
