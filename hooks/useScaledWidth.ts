import { useWindowDimensions } from 'react-native';

/** Below this scaled width, two controls that share a row have room for their labels but not for icons. */
export const NARROW_WIDTH = 350;

/** Returns the window's width in units of the user's text size, so that large text counts as a narrow screen. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
