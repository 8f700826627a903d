import { useWindowDimensions } from 'react-native';

/** Below this, a name beside a picture and three buttons is down to its first few letters. */
const ROOMY_WIDTH = 360;

/** Large text makes any phone narrow. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
