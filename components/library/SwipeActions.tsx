import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useFontScale, useInlineIconSize } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { MOTION_DURATION_MS, Radius, Spacing } from '@/constants/layout';

const MIN_ACTION_WIDTH = 76;
/** The width of "Rename" and its padding at the normal text size. */
const LABEL_WIDTH = 60;
const ACTIVATION_DISTANCE = 12;
/** On release, the drag is extrapolated at its velocity for this long and snaps to the nearer end. */
const PROJECTION_SECONDS = 0.1;
const TIMING = { duration: MOTION_DURATION_MS };

const ACTION_COLORS = {
  neutral: { fill: Colors.primaryTint, pressedFill: Colors.primaryTintPressed, foreground: Colors.primary },
  danger: { fill: Colors.missed, pressedFill: Colors.missedPressed, foreground: Colors.inverseText },
};

interface ActionButtonProps {
  icon: IconName;
  label: string;
  title: string;
  tone: keyof typeof ACTION_COLORS;
  width: number;
  onPress(): void;
}

function ActionButton({ icon, label, title, tone, width, onPress }: ActionButtonProps): ReactElement {
  const { fill, pressedFill, foreground } = ACTION_COLORS[tone];
  const iconSize = useInlineIconSize(18);
  return (
    <Pressable
      role="button"
      aria-label={`${label} ${title}`}
      onPress={onPress}
      style={({ pressed }) => [styles.action, { width, backgroundColor: pressed ? pressedFill : fill }]}
    >
      <Icon name={icon} size={iconSize} color={foreground} />
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </Pressable>
  );
}

interface SwipeActionsProps {
  title: string;
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
  onRename(): void;
  onDelete(): void;
  children: ReactNode;
}

/** A swipe to the left narrows the row, so that its title stays in view, and shows Rename and Delete beside it. */
export function SwipeActions({
  title,
  isOpen,
  onOpenChange,
  onRename,
  onDelete,
  children,
}: SwipeActionsProps): ReactElement {
  const actionWidth = Math.max(MIN_ACTION_WIDTH, LABEL_WIDTH * useFontScale());
  const openWidth = 2 * (actionWidth + Spacing.sm);
  const revealedWidth = useSharedValue(0);
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    if (!isDragging) revealedWidth.set(withTiming(isOpen ? openWidth : 0, TIMING));
  }, [isOpen, isDragging, openWidth, revealedWidth]);

  function finishDrag(shouldOpen: boolean): void {
    onOpenChange(shouldOpen);
    setIsDragging(false);
  }

  const pan = Gesture.Pan()
    .withTestId(`swipe ${title}`)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsDragging, true))
    .onUpdate(({ translationX }) =>
      revealedWidth.set(clamp((isOpen ? openWidth : 0) - translationX, 0, openWidth)),
    )
    .onEnd(({ translationX, velocityX }) => {
      const projectedWidth = (isOpen ? openWidth : 0) - translationX - velocityX * PROJECTION_SECONDS;
      scheduleOnRN(finishDrag, projectedWidth > openWidth / 2);
    });
  const trayStyle = useAnimatedStyle(() => ({ width: revealedWidth.get() }));

  function runAction(action: () => void): void {
    onOpenChange(false);
    action();
  }

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={styles.row}>
        <View style={[styles.content, isDragging && styles.inert]}>{children}</View>
        <Animated.View style={[styles.tray, trayStyle]}>
          {(isOpen || isDragging) && (
            <>
              <ActionButton
                icon="edit"
                label="Rename"
                title={title}
                tone="neutral"
                width={actionWidth}
                onPress={() => runAction(onRename)}
              />
              <ActionButton
                icon="trash"
                label="Delete"
                title={title}
                tone="danger"
                width={actionWidth}
                onPress={() => runAction(onDelete)}
              />
            </>
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { flex: 1 },
  inert: { pointerEvents: 'none' },
  tray: { flexDirection: 'row', overflow: 'hidden' },
  action: {
    marginLeft: Spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.row,
  },
});
