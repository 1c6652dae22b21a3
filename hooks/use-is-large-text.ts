import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';

/** Whether the font scale is so large that side-by-side text must be stacked to keep its words whole. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
