import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { FontScaleContext, useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import type { PlayerState } from '@/types/player';
import type { BarRange } from '@/types/score';

import { PositionLabel } from './PositionLabel';
import type { SessionModel } from './sessionModel';
import { getBarIndex, usePlayerState } from './usePlayerState';
import { useToolbarLayout } from './useToolbarLayout';

/** The minimum width of the transport controls: their buttons, plus their text at the normal size. */
const TRANSPORT_BUTTONS_WIDTH = 115;
const TRANSPORT_TEXT_WIDTH = 88;

interface PlayerHeaderProps {
  session: SessionModel;
  title: string;
  modeLabel: string;
  isBarHidden: boolean;
  /** The practice tools. */
  children: ReactNode;
}

function getProgress(state: PlayerState, { firstBarIndex, lastBarIndex }: BarRange): number {
  if (state.status === 'ended') return 1;
  const currentBarCount = state.status === 'playing' ? 1 : 0;
  return state.tools.loop
    ? (getBarIndex(state) - firstBarIndex + currentBarCount) / (lastBarIndex - firstBarIndex + 1)
    : (state.playedBarIndex + currentBarCount) / state.timeline.bars.length;
}

export function PlayerHeader({
  session,
  title,
  modeLabel,
  isBarHidden,
  children,
}: PlayerHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isTablet, isNarrow } = useLayout();
  const { textScale, hasOwnRow } = useToolbarLayout();
  const transportWidth = TRANSPORT_BUTTONS_WIDTH + TRANSPORT_TEXT_WIDTH * textScale;
  const margin = isTablet ? Spacing.xl : Spacing.sm;
  const padding = {
    paddingTop: insets.top + Spacing.xs,
    paddingBottom: isTablet ? Spacing.sm : Spacing.xs,
    paddingLeft: Math.max(insets.left, margin),
    paddingRight: Math.max(insets.right, margin),
  };
  return (
    <View style={styles.header}>
      <View style={[hasOwnRow ? styles.column : styles.row, padding]}>
        <View style={[styles.transport, !hasOwnRow && { flexGrow: 1, flexBasis: transportWidth }]}>
          <FontScaleContext value={textScale}>
            <Button
              label="Stop"
              icon="stop"
              onPress={session.controls.stop}
              style={isNarrow ? styles.narrowStop : styles.stop}
            />
            <TransportButton session={session} />
            <PositionLabel session={session} title={title} modeLabel={modeLabel} isBarHidden={isBarHidden} />
          </FontScaleContext>
        </View>
        {children}
      </View>
      <PieceProgress session={session} />
    </View>
  );
}

function TransportButton({
  session: { player, controls, mode, inputKind },
}: {
  session: SessionModel;
}): ReactElement {
  const isPlaying = usePlayerState(player, (state) => state.status === 'playing');
  if (!isPlaying) {
    const isDisabled = mode === 'grade' && inputKind !== 'midi';
    return (
      <IconButton
        icon="play"
        label="Start playing"
        variant="tint"
        isDisabled={isDisabled}
        onPress={controls.start}
      />
    );
  }
  if (mode === 'grade') return <IconButton icon="restart" label="Restart" onPress={controls.restart} />;
  return <IconButton icon="pause" label="Pause" onPress={controls.pause} />;
}

function PieceProgress({ session: { player, passage } }: { session: SessionModel }): ReactElement {
  const fraction = usePlayerState(player, (state) => getProgress(state, passage));
  return <ProgressBar fraction={fraction} style={styles.progress} />;
}

const styles = StyleSheet.create({
  header: { backgroundColor: Colors.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.xs },
  column: { gap: Spacing.sm },
  transport: { minWidth: 0, flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  stop: { gap: 6, paddingLeft: 10, paddingRight: 14 },
  narrowStop: { gap: Spacing.xs, paddingLeft: Spacing.sm, paddingRight: Spacing.md },
  progress: { height: 3, borderRadius: 0 },
});
