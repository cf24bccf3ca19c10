import { Circle, ProgressView, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  offset,
  padding,
  progressViewStyle,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { ReactElement } from 'react';

import type { NextStepContent } from '@/types/widgets';

import type { LayoutProps } from './layout';

export function NextStepLayout(props: LayoutProps<{ step: NextStepContent }>): ReactElement {
  'widget';
  if (!props.colors) return <Text modifiers={[containerBackground('white', 'widget')]}>Next step</Text>;
  const { colors, step } = props;

  // The outer frame keeps a circle that is larger than the widget from enlarging the stack.
  const drawCircle = (diameter: number, x: number, y: number, color: string): ReactElement => (
    <Circle
      modifiers={[
        frame({ width: diameter, height: diameter }),
        foregroundStyle(color),
        frame({ width: 0, height: 0 }),
        offset({ x, y }),
      ]}
    />
  );

  return (
    <ZStack
      alignment="topLeading"
      modifiers={[containerBackground(colors.hero, 'widget'), widgetURL(step.url)]}
    >
      {drawCircle(84, 15, -6, colors.heroCircleFaint)}
      {drawCircle(180, 118, 4, colors.heroCircle)}
      <VStack
        alignment="leading"
        spacing={2}
        modifiers={[
          padding({ all: 14 }),
          frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
        ]}
      >
        <Text
          modifiers={[
            font({ size: 11, weight: 'semibold' }),
            foregroundStyle(colors.inverseText),
            padding({ horizontal: 9, vertical: 4 }),
            background(colors.heroOverlay),
            clipShape('capsule'),
          ]}
        >
          Next step
        </Text>
        <Spacer minLength={0} />
        <Text
          modifiers={[
            font({ size: 16, weight: 'semibold', design: 'rounded' }),
            foregroundStyle(colors.inverseText),
            lineLimit(2),
          ]}
        >
          {step.title}
        </Text>
        <Text modifiers={[font({ size: 12 }), foregroundStyle(colors.heroSecondaryText), lineLimit(2)]}>
          {step.detail}
        </Text>
        <Spacer minLength={0} />
        {step.progressFraction !== undefined && (
          <ProgressView
            value={step.progressFraction}
            modifiers={[progressViewStyle('linear'), tint(colors.heroAccent)]}
          />
        )}
      </VStack>
    </ZStack>
  );
}
