import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Stepper } from '@/components/ui/Stepper';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Radius, Spacing } from '@/constants/layout';
import { listUsedHands } from '@/engine/playback/keyRange';
import {
  createLoopAt,
  MAX_TEMPO_PCT,
  MIN_TEMPO_PCT,
  TEMPO_STEP_PCT,
  toggleHand,
} from '@/engine/playback/tools';

import { PacingTool } from './PacingTool';
import type { SessionModel } from './sessionModel';
import { ToolButton } from './ToolButton';
import { getBarIndex, usePlayerState } from './usePlayerState';
import { useToolbarLayout } from './useToolbarLayout';

const HAND_TOOLS = [
  { hand: 'L', icon: 'handLeft', label: 'Left' },
  { hand: 'R', icon: 'handRight', label: 'Right' },
] as const;

interface ToolStripProps {
  session: SessionModel;
  isFingeringOn: boolean;
  onToggleFingering(): void;
}

export function ToolStrip({ session, isFingeringOn, onToggleFingering }: ToolStripProps): ReactElement {
  const { player, controls, score, passage, mode, lockedTools } = session;
  const { changeTools } = controls;
  const { loop, isAdaptive, hands, isClickOn } = usePlayerState(player, (state) => state.tools);
  const usedHands = useMemo(() => listUsedHands(score.bars, passage), [score, passage]);
  const { isNarrow } = useLayout();
  const { hasOwnRow } = useToolbarLayout();
  return (
    <View role="toolbar" aria-label="Practice tools" style={styles.strip}>
      {/* The switches scroll when enlarged text makes them too wide. The tempo stays in view. */}
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        contentContainerStyle={[
          styles.switches,
          isNarrow && styles.narrowSwitches,
          hasOwnRow && styles.spacedSwitches,
        ]}
      >
        <PacingTool session={session} />
        <ToolButton
          icon="loop"
          label="Loop"
          accessibilityLabel="Loop"
          isOn={loop !== undefined}
          isDisabled={lockedTools.includes('loop')}
          onPress={() =>
            changeTools({ loop: loop ? undefined : createLoopAt(getBarIndex(player.getState()), passage) })
          }
        />
        <ToolButton
          icon="trend"
          label="Adapt"
          accessibilityLabel="Adaptive tempo"
          isOn={isAdaptive}
          isDisabled={lockedTools.includes('isAdaptive')}
          onPress={() => changeTools({ isAdaptive: !isAdaptive })}
        />
        {HAND_TOOLS.map(({ hand, icon, label }) => (
          <ToolButton
            key={hand}
            icon={icon}
            label={label}
            accessibilityLabel={`${label} hand`}
            isOn={hands.includes(hand) && usedHands.includes(hand)}
            isDisabled={lockedTools.includes('hands') || usedHands.length < HAND_TOOLS.length}
            onPress={() => changeTools({ hands: toggleHand(hands, hand) })}
          />
        ))}
        <ToolButton
          icon="metronome"
          label="Click"
          accessibilityLabel="Click"
          isOn={isClickOn}
          isDisabled={lockedTools.includes('isClickOn')}
          onPress={() => changeTools({ isClickOn: !isClickOn })}
        />
        <ToolButton
          icon="finger"
          label="Finger"
          accessibilityLabel="Fingering"
          isOn={isFingeringOn}
          isDisabled={mode === 'grade'}
          onPress={onToggleFingering}
        />
      </ScrollView>
      <TempoTool session={session} />
    </View>
  );
}

function TempoTool({ session: { player, controls, lockedTools } }: { session: SessionModel }): ReactElement {
  const tempoPct = usePlayerState(player, (state) => state.tools.tempoPct);
  const { textScale } = useToolbarLayout();
  const stepTempo = (stepPct: number): void => controls.changeTools({ tempoPct: tempoPct + stepPct });
  if (lockedTools.includes('tempoPct')) {
    return (
      <View
        accessible
        role="img"
        aria-label={`Tempo locked at ${tempoPct}%`}
        style={[styles.tempo, styles.lockedTempo]}
      >
        <Icon name="lock" size={16} />
        <AppText variant="bodyStrong" color={Colors.secondaryText} maxScale={textScale}>
          {tempoPct}%
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.tempo}>
      <Stepper
        label="tempo"
        valueText={`${tempoPct}%`}
        maxScale={textScale}
        onDecrease={tempoPct > MIN_TEMPO_PCT ? () => stepTempo(-TEMPO_STEP_PCT) : undefined}
        onIncrease={tempoPct < MAX_TEMPO_PCT ? () => stepTempo(TEMPO_STEP_PCT) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  switches: { flexGrow: 1, gap: 3 },
  narrowSwitches: { gap: 1 },
  spacedSwitches: { gap: Spacing.sm },
  tempo: { marginLeft: 6 },
  lockedTempo: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: Spacing.md,
    borderRadius: Radius.control,
    backgroundColor: Colors.subtle,
  },
});
