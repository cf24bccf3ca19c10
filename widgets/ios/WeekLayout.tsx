import { Capsule, HStack, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { ReactElement } from 'react';

import type { WeekContent } from '@/types/widgets';

import type { LayoutProps } from './layout';

export function WeekLayout(props: LayoutProps<{ week: WeekContent }>): ReactElement {
  'widget';
  if (!props.colors) return <Text modifiers={[containerBackground('white', 'widget')]}>This week</Text>;
  const { colors, week } = props;
  const barWidth = 12;
  const barHeight = 48;
  return (
    <VStack
      spacing={0}
      modifiers={[
        padding({ all: 14 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        containerBackground(colors.card, 'widget'),
        accessibilityElement('ignore'),
        accessibilityLabel(week.accessibilityText),
        widgetURL(week.url),
      ]}
    >
      <Text modifiers={[font({ size: 12 }), foregroundStyle(colors.mutedText)]}>This week</Text>
      <Text modifiers={[font({ size: 24, weight: 'bold', design: 'rounded' }), foregroundStyle(colors.text)]}>
        {week.minutesText}
      </Text>
      <Spacer />
      <HStack spacing={0}>
        {week.days.map((day, dayIndex) => (
          <VStack key={dayIndex} spacing={4} modifiers={[frame({ maxWidth: Infinity })]}>
            <ZStack alignment="bottom">
              <Capsule
                modifiers={[
                  frame({ width: barWidth, height: barHeight }),
                  foregroundStyle(colors.primaryWash),
                ]}
              />
              <Capsule
                modifiers={[
                  frame({ width: barWidth, height: barHeight * day.fraction }),
                  foregroundStyle(day.isToday ? colors.primary : colors.primaryLight),
                ]}
              />
            </ZStack>
            <Text
              modifiers={[
                font({ size: 11, weight: day.isToday ? 'bold' : 'regular' }),
                foregroundStyle(day.isToday ? colors.primary : colors.mutedText),
              ]}
            >
              {day.initial}
            </Text>
          </VStack>
        ))}
      </HStack>
    </VStack>
  );
}
