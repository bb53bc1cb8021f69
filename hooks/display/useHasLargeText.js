import { useWindowDimensions } from 'react-native';

/** Whether text is large enough, for this screen, that side-by-side parts should stack. */
export default function useHasLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 280;
}
