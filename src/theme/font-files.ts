import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';

import { FONT_FAMILIES } from './typography';

export const FONT_FILES: Record<string, FontSource> = {
  ...Ionicons.font,
  [FONT_FAMILIES.regular]: require('@/assets/fonts/Pretendard-Regular.otf'),
  [FONT_FAMILIES.semibold]: require('@/assets/fonts/Pretendard-SemiBold.otf'),
  [FONT_FAMILIES.bold]: require('@/assets/fonts/Pretendard-Bold.otf'),
};
