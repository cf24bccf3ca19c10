import { HStack, Image, Link, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { QuickAction } from '@/types/widgets';

import type { LayoutProps } from './layout';

export function QuickStartLayout(
  props: LayoutProps<{ actions: QuickAction[] }>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  if (!props.colors) return <Text modifiers={[containerBackground('white', 'widget')]}>Quick start</Text>;
  const { colors, actions } = props;
  const symbolNames = { play: 'play.fill', metronome: 'metronome', eye: 'eye', note: 'music.note' } as const;
  // A tinted home screen draws every opaque colour alike, which would hide a label on its tile.
  const isFullColor = environment.widgetRenderingMode === 'fullColor';

  const drawTile = (action: QuickAction): ReactElement => {
    const tileColor = action.isPrimary ? colors.primary : colors.primaryTint;
    return (
      <Link key={action.icon} destination={action.url}>
        <VStack
          spacing={5}
          modifiers={[
            foregroundStyle(action.isPrimary ? colors.inverseText : colors.primary),
            frame({ maxWidth: Infinity, maxHeight: Infinity }),
            background(isFullColor ? tileColor : colors.primaryHalo),
            clipShape('roundedRectangle', 15),
          ]}
        >
          <Image systemName={symbolNames[action.icon]} size={17} modifiers={[frame({ height: 20 })]} />
          <Text modifiers={[font({ size: 11, weight: 'semibold' })]}>{action.label}</Text>
        </VStack>
      </Link>
    );
  };

  return (
    <VStack
      spacing={6}
      modifiers={[padding({ all: 9 }), containerBackground(colors.card, 'widget'), widgetURL(actions[0].url)]}
    >
      <HStack spacing={6}>{actions.slice(0, 2).map(drawTile)}</HStack>
      <HStack spacing={6}>{actions.slice(2).map(drawTile)}</HStack>
    </VStack>
  );
}
