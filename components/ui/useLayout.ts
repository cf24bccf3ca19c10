import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MAX_FONT_SCALE = 2;
const LARGE_FONT_SCALE = 1.3;
const MIN_TABLET_SIDE = 600;
const MIN_TALL_TABLET_HEIGHT = 740;
const MIN_REGULAR_WIDTH = 740;

/** Replaces the system's text size for the tree below it. */
export const FontScaleContext = createContext<number | undefined>(undefined);

export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(useContext(FontScaleContext) ?? fontScale, MAX_FONT_SCALE);
}

/** The size of an icon beside text. It grows half as much as the text. */
export function useInlineIconSize(baseSize: number): number {
  return Math.round((baseSize * (1 + useFontScale())) / 2);
}

interface Layout {
  width: number;
  height: number;
  isTablet: boolean;
  /** False on a small tablet in landscape, such as 960 × 600. */
  isTallTablet: boolean;
  isPortrait: boolean;
  /** A small phone, such as 667 × 375. */
  isNarrow: boolean;
  fontScale: number;
  isLargeText: boolean;
  isLargePhoneText: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useSafeAreaFrame();
  const fontScale = useFontScale();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const isLargeText = fontScale >= LARGE_FONT_SCALE;
  return {
    width,
    height,
    isTablet,
    isTallTablet: isTablet && height >= MIN_TALL_TABLET_HEIGHT,
    isPortrait: height > width,
    isNarrow: width < MIN_REGULAR_WIDTH,
    fontScale,
    isLargeText,
    isLargePhoneText: isLargeText && !isTablet,
  };
}
