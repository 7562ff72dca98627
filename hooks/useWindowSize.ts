import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;
const SHORT_HEIGHT = 740;

/** Identifies the small phones on which pictures shrink to leave room for text. */
export function useWindowSize(): { isNarrow: boolean; isShort: boolean } {
  const { width, height } = useWindowDimensions();
  return { isNarrow: width < NARROW_WIDTH, isShort: height < SHORT_HEIGHT };
}
