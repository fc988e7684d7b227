import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#FAF6F0',
  surface: '#FFFFFF',
  border: '#EAE1D6',
  /** The boundary of an input, which needs a contrast of 3. */
  outline: '#94867B',
  text: '#2E2622',
  textSecondary: '#6B5F57',
  neutralContainer: '#F0E8DE',
  primary: '#A84A32',
  primaryContainer: '#F6E3DA',
  onPrimary: '#FFFFFF',
  success: '#3D6B50',
  successContainer: '#E3EEE4',
  warning: '#855A0B',
  warningContainer: '#FBEFD3',
  error: '#A82F3B',
  errorContainer: '#FAE3E4',
  scrim: '#1C191780',
};
export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#1C1917',
  surface: '#292421',
  border: '#3D3632',
  outline: '#82766D',
  text: '#F3ECE4',
  textSecondary: '#B8ABA0',
  neutralContainer: '#37302C',
  primary: '#EBA088',
  primaryContainer: '#46302A',
  onPrimary: '#1C1917',
  success: '#9CC7A9',
  successContainer: '#26352B',
  warning: '#E6C173',
  warningContainer: '#3B311B',
  error: '#F29AA2',
  errorContainer: '#45262A',
  scrim: '#000000A6',
};

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'neutralContainer' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} satisfies Record<string, ColorPair>;
export type Tone = keyof typeof TONES;

export const FONTS = {
  heading: 'Fraunces_600SemiBold',
  regular: 'NunitoSans_400Regular',
  bold: 'NunitoSans_700Bold',
} as const;

export const TEXT_VARIANTS = {
  counter: { fontFamily: FONTS.heading, fontSize: 56, lineHeight: 64 },
  title: { fontFamily: FONTS.heading, fontSize: 28, lineHeight: 35 },
  heading: { fontFamily: FONTS.heading, fontSize: 21, lineHeight: 27 },
  cardTitle: { fontFamily: FONTS.heading, fontSize: 19, lineHeight: 24 },
  bodyLarge: { fontFamily: FONTS.regular, fontSize: 19, lineHeight: 26 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { control: 12, card: 18, sheet: 26, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;
export const COUNTING_TARGET_SIZE = 64;
/** On a tablet, content is a centered column of this width. */
export const MAX_CONTENT_WIDTH = 720;
