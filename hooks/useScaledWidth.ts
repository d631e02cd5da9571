import { useWindowDimensions } from 'react-native';

/** Below this scaled width, parts that share a row drop their icons or stack. */
export const NARROW_WIDTH = 350;

/** Returns the window's width in units of the user's text size, so that large text counts as a narrow screen. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
