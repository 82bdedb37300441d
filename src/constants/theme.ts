import type {TextStyle} from 'react-native';

export const colors = {
  primary: '#1f3a89',
  accent: '#f1c74b',
  surface: '#ffffff',
  surfaceTinted: '#e6ecfd',
  surfaceHighlighted: '#fcf4db',
  surfaceSuccess: '#e3f5ec',
  surfaceDanger: '#fdecec',
  surfaceMuted: '#eef0f3',
  background: '#fafafd',
  text: '#0e172b',
  textMuted: '#545e64',
  textInverse: '#ffffff',
  border: '#d4d4d4',
  borderTinted: '#c4d4ff',
  divider: '#e3eaf2',
  success: '#1b7f52',
  successText: '#166b45',
  danger: '#c81e1e',
  warning: '#7a5700',
  chartAmber: '#e8912d',
  chartOrange: '#c2500f',
  chartMaroon: '#8f1616',
} as const;

export type ColorName = keyof typeof colors;

/** The color pairs of badges and notices. */
export const tones = {
  neutral: {background: 'surfaceMuted', foreground: 'textMuted'},
  info: {background: 'surfaceTinted', foreground: 'primary'},
  success: {background: 'surfaceSuccess', foreground: 'successText'},
  warning: {background: 'surfaceHighlighted', foreground: 'warning'},
  danger: {background: 'surfaceDanger', foreground: 'danger'},
} as const satisfies Record<string, {background: ColorName; foreground: ColorName}>;

export type Tone = keyof typeof tones;

export const spacing = {xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32} as const;

export const radii = {field: 4, button: 8, sheet: 16, pill: 999} as const;

export const sizes = {touchTarget: 48, wideScreen: 768, maxContentWidth: 560} as const;

export const fonts = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
} as const;

export const typography = {
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  label: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  strong: {fontFamily: fonts.medium, fontSize: 15, lineHeight: 21},
  amount: {fontFamily: fonts.bold, fontSize: 15, lineHeight: 21, fontVariant: ['tabular-nums']},
  title: {fontFamily: fonts.medium, fontSize: 17, lineHeight: 23},
  headline: {fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, fontVariant: ['tabular-nums']},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
