import type { Theme } from '@react-navigation/native';

import { type Colors, DARK_COLORS, FONTS, LIGHT_COLORS } from '../ui/theme';
import { useColors } from '../ui/useColors';

// Each font file is a family of its own; any other weight would select the system font on Android.
const REGULAR_FONT = { fontFamily: FONTS.regular, fontWeight: 'normal' } as const;
const BOLD_FONT = { fontFamily: FONTS.bold, fontWeight: 'normal' } as const;

function createNavigationTheme(colors: Colors): Theme {
  const { primary, background, text, border } = colors;
  return {
    dark: colors === DARK_COLORS,
    colors: { primary, background, text, border, card: background, notification: primary },
    fonts: { regular: REGULAR_FONT, medium: BOLD_FONT, bold: BOLD_FONT, heavy: BOLD_FONT },
  };
}

const LIGHT_THEME = createNavigationTheme(LIGHT_COLORS);
const DARK_THEME = createNavigationTheme(DARK_COLORS);

export function useNavigationTheme(): Theme {
  return useColors() === DARK_COLORS ? DARK_THEME : LIGHT_THEME;
}
