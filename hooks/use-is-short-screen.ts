import { useWindowDimensions } from 'react-native';

import { SPACING } from '@/constants/theme';

const MIN_FULL_HEIGHT = 700;

/** Whether decoration should give way so that the essentials fit: a small phone, or large text. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_FULL_HEIGHT;
}

/** The space between stacked blocks, which is tighter on a short screen. */
export function useBlockGap(): number {
  return useIsShortScreen() ? SPACING.sm : SPACING.md;
}
