import type { FontWeight } from '@crewlark/theme';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform } from 'react-native';

export const fontFiles = {
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  ...Ionicons.font,
};

// Browsers would draw the scripts that Poppins lacks in a serif.
const fallback = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

export const fonts: Record<FontWeight, string> = {
  regular: `Poppins_400Regular${fallback}`,
  medium: `Poppins_500Medium${fallback}`,
  semibold: `Poppins_600SemiBold${fallback}`,
};
