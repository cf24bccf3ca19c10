import { useLayout } from '@/components/ui/useLayout';

/** A taller toolbar on a phone would take its height from the score. */
const MAX_PHONE_TEXT_SCALE = 1.5;

interface ToolbarLayout {
  textScale: number;
  /** The tools are below the transport controls instead of beside them. */
  hasOwnRow: boolean;
}

export function useToolbarLayout(): ToolbarLayout {
  const { isTablet, isPortrait, isLargeText, fontScale } = useLayout();
  return {
    textScale: isTablet ? fontScale : Math.min(fontScale, MAX_PHONE_TEXT_SCALE),
    hasOwnRow: isPortrait || (isTablet && isLargeText),
  };
}
