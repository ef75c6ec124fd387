// Subpath imports keep the unused weights and icon sets out of the bundle.
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

import { FONT_FAMILIES } from './typography';

export const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: DMSans_400Regular,
  [FONT_FAMILIES.medium]: DMSans_500Medium,
  [FONT_FAMILIES.semiBold]: DMSans_600SemiBold,
  [FONT_FAMILIES.bold]: DMSans_700Bold,
  ...Ionicons.font,
};
