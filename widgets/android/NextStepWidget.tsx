import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { Colors } from '@/constants/colors';
import { Radius, Spacing } from '@/constants/layout';
import type { NextStepContent } from '@/types/widgets';

import { FRAME_STYLE, getLinkProps, getTextStyle, type WidgetSize } from './frame';

const PROGRESS_HEIGHT = 6;
/** Below this height the title and the detail have one line each. */
const MIN_TWO_LINE_HEIGHT = 156;

function drawBackdrop({ width, height }: WidgetSize): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <circle cx="15" cy="-6" r="42" fill="${Colors.heroCircleFaint}"/>
    <circle cx="${width - 42}" cy="4" r="90" fill="${Colors.heroCircle}"/>
  </svg>`;
}

function ProgressBar({ fraction, width }: { fraction: number; width: number }): ReactElement {
  const barStyle = { height: PROGRESS_HEIGHT, borderRadius: PROGRESS_HEIGHT / 2 };
  return (
    <FlexWidget style={{ ...barStyle, width, backgroundColor: Colors.heroOverlay }}>
      <FlexWidget
        style={{ ...barStyle, width: Math.round(width * fraction), backgroundColor: Colors.heroAccent }}
      />
    </FlexWidget>
  );
}

export function NextStepWidget({ step, size }: { step: NextStepContent; size: WidgetSize }): ReactElement {
  const textProps = {
    maxLines: size.height >= MIN_TWO_LINE_HEIGHT ? 2 : 1,
    truncate: 'END',
    allowFontScaling: false,
  } as const;
  return (
    <OverlapWidget
      {...getLinkProps(step.url)}
      accessibilityLabel={`Next step: ${step.title}. ${step.detail}`}
      style={{ ...FRAME_STYLE, overflow: 'hidden', backgroundColor: Colors.hero }}
    >
      <SvgWidget svg={drawBackdrop(size)} style={{ width: size.width, height: size.height }} />
      <FlexWidget style={{ ...FRAME_STYLE, padding: Spacing.md }}>
        <TextWidget
          text="Next step"
          allowFontScaling={false}
          style={{
            ...getTextStyle('smallStrong', Colors.inverseText),
            paddingHorizontal: Spacing.sm,
            paddingVertical: 2,
            borderRadius: Radius.control,
            backgroundColor: Colors.heroOverlay,
          }}
        />
        <FlexWidget style={{ flex: 1, height: 0, width: 'match_parent', justifyContent: 'center' }}>
          <TextWidget {...textProps} text={step.title} style={getTextStyle('section', Colors.inverseText)} />
          <TextWidget
            {...textProps}
            text={step.detail}
            style={getTextStyle('caption', Colors.heroSecondaryText)}
          />
        </FlexWidget>
        {step.progressFraction !== undefined && (
          <ProgressBar fraction={step.progressFraction} width={size.width - 2 * Spacing.md} />
        )}
      </FlexWidget>
    </OverlapWidget>
  );
}
