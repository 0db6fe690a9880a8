import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync, type FontSource } from 'expo-font';

import type { FontFamily } from './typography';

const TEXT_FONTS: Record<FontFamily, FontSource> = {
  Inter_400Regular,
  Inter_600SemiBold,
  SpaceGrotesk_600SemiBold,
  SpaceGrotesk_700Bold,
};

export function loadFonts(): Promise<void> {
  return loadAsync({ ...TEXT_FONTS, ...MaterialCommunityIcons.font });
}
