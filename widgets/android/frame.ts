import type { FlexWidgetStyle, TextWidgetStyle } from 'react-native-android-widget';

import { Radius } from '@/constants/layout';
import { TextStyles, type TextVariant } from '@/constants/typography';

/** In density-independent pixels, as the launcher reports it. */
export interface WidgetSize {
  width: number;
  height: number;
}

export const FRAME_STYLE: FlexWidgetStyle = {
  width: 'match_parent',
  height: 'match_parent',
  borderRadius: Radius.sheet,
};

export function getTextStyle(variant: TextVariant, color: TextWidgetStyle['color']): TextWidgetStyle {
  const { fontFamily, fontSize } = TextStyles[variant];
  return { fontFamily, fontSize, color };
}

export function getLinkProps(url: string): { clickAction: string; clickActionData: { uri: string } } {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: url } };
}
