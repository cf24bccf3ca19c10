import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PianoKeyboard } from '@/components/keyboard/PianoKeyboard';
import { IconButton } from '@/components/ui/IconButton';
import { FontScaleContext, useLayout } from '@/components/ui/useLayout';
import { MIN_TARGET_SIZE, Spacing } from '@/constants/layout';
import { getKeyRange } from '@/engine/playback/keyRange';
import { DEFAULT_TOOLS } from '@/engine/playback/tools';
import type { KeyLabels, KeyListener } from '@/types/scoreView';

import type { SessionModel } from './sessionModel';
import { usePlayerState } from './usePlayerState';

const PHONE_KEYS_HEIGHT = 112;
const TABLET_KEYS_HEIGHT = 170;
/** The prompt's top edge is this far above the keys. A taller prompt extends over the keys, not over the score. */
const PROMPT_TOP_OFFSET = 20;
/** Large text makes a phone's toolbar taller, which leaves no margin below the lower staff. */
const LARGE_TEXT_PROMPT_TOP_OFFSET = 6;
/** At a larger text scale the prompt would cover the finger numbers on the white keys. */
const MAX_PHONE_PROMPT_SCALE = 1.5;
const MAX_NARROW_PROMPT_SCALE = 1.3;

interface PlayerKeysProps {
  session: SessionModel;
  labels: KeyLabels;
  /** Applies only while a MIDI keyboard is connected. */
  isCollapsed: boolean;
  onToggleCollapsed(): void;
  onKeyDown: KeyListener;
  onKeyUp: KeyListener;
  /** The prompt. */
  children: ReactNode;
}

/** The piano keys, and what floats over their top edge. */
export function PlayerKeys(props: PlayerKeysProps): ReactElement {
  const { session, labels, onToggleCollapsed, onKeyDown, onKeyUp, children } = props;
  const { player, score, passage, mode, inputKind } = session;
  const { isTablet, isNarrow, fontScale, isLargePhoneText } = useLayout();
  const insets = useSafeAreaInsets();
  const { hands, loop } = usePlayerState(player, (state) => state.tools);
  const isPlaying = usePlayerState(player, (state) => state.status === 'playing');
  const hasKeyboard = inputKind === 'midi';
  // As the input, the keys zoom to what is to be played. Beside a keyboard they stay the same throughout.
  const shownBars = hasKeyboard ? passage : (loop ?? passage);
  const shownHands = hasKeyboard ? DEFAULT_TOOLS.hands : hands;
  const range = useMemo(() => getKeyRange(score.bars, shownBars, shownHands), [score, shownBars, shownHands]);

  const isCollapsed = hasKeyboard && props.isCollapsed;
  // A scored attempt comes from one input only.
  const isPlayable = mode === 'play' || (mode === 'coach' && !hasKeyboard);
  const height = isTablet ? TABLET_KEYS_HEIGHT : PHONE_KEYS_HEIGHT;
  const maxPhoneScale = isNarrow ? MAX_NARROW_PROMPT_SCALE : MAX_PHONE_PROMPT_SCALE;
  const promptScale = isTablet ? fontScale : Math.min(fontScale, maxPhoneScale);
  // Below the score while the keys are hidden. A phone has no height to spare, so its prompt overlaps the margin.
  const promptSpace = MIN_TARGET_SIZE * promptScale - (isTablet ? 0 : Spacing.md);
  const promptTopOffset = isLargePhoneText ? LARGE_TEXT_PROMPT_TOP_OFFSET : PROMPT_TOP_OFFSET;
  const overlayPosition = {
    bottom: isCollapsed ? Math.max(insets.bottom, Spacing.sm) : 0,
    height: isCollapsed ? undefined : height + promptTopOffset,
    left: Math.max(insets.left, Spacing.sm),
    right: Math.max(insets.right, Spacing.sm),
  };
  return (
    <>
      {isCollapsed ? (
        <View style={{ height: overlayPosition.bottom + promptSpace }} />
      ) : (
        <PianoKeyboard
          range={range}
          height={height}
          keyStates={player.keyStates}
          labels={labels}
          onKeyDown={isPlayable ? onKeyDown : undefined}
          onKeyUp={isPlayable ? onKeyUp : undefined}
        />
      )}
      <View style={[styles.overlay, overlayPosition]}>
        <View style={[styles.prompt, hasKeyboard && styles.promptBesideButton]}>
          <FontScaleContext value={promptScale}>{children}</FontScaleContext>
        </View>
        {hasKeyboard && !isPlaying && (
          <View style={[styles.collapseButton, isCollapsed ? styles.atBottom : styles.atTop]}>
            <IconButton
              icon={isCollapsed ? 'keyboard' : 'chevronDown'}
              label={isCollapsed ? 'Show the keys' : 'Hide the keys'}
              onPress={onToggleCollapsed}
            />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', minHeight: MIN_TARGET_SIZE, pointerEvents: 'box-none' },
  prompt: { alignItems: 'center', pointerEvents: 'box-none' },
  promptBesideButton: { marginHorizontal: MIN_TARGET_SIZE + Spacing.xs },
  collapseButton: { position: 'absolute', right: 0 },
  atTop: { top: 1 },
  atBottom: { bottom: 1 },
});
