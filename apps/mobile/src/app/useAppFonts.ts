import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { useFonts } from 'expo-font';

import { FONTS } from '../ui/theme';

/** Returns true once loading has ended. After a failure the app runs with the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.heading]: Fraunces_600SemiBold,
    [FONTS.regular]: NunitoSans_400Regular,
    [FONTS.bold]: NunitoSans_700Bold,
  });
  return isLoaded || error !== null;
}
