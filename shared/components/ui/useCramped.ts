import { useWindowDimensions } from 'react-native';

/** The narrowest window, in points of unscaled text, that has room for words beside other things. */
const ROOMY_WIDTH = 270;

/** Whether the device's text is so large that words need the whole line. */
export function useCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
