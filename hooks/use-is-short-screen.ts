import { useWindowDimensions } from 'react-native';

const MIN_FULL_HEIGHT = 700;

/** Whether decoration should give way so that the essentials fit: a small phone, or large text. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_FULL_HEIGHT;
}
