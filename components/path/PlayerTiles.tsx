import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SessionModel } from '@/components/player/sessionModel';
import { usePlayerState } from '@/components/player/usePlayerState';
import { useScreenPadding } from '@/components/ui/Screen';
import { Spacing } from '@/constants/layout';
import type { Exercise } from '@/types/path';

import { LetterTiles } from './LetterTiles';

interface PlayerTilesProps {
  session: SessionModel;
  exercise: Exercise;
  getClockTimeMs(): number;
}

/** The height of the bottom edge that the Player's prompt overlaps, in points. */
const PROMPT_CLEARANCE = 34;

/** Replaces the score in the Player before the staff is taught. */
export function PlayerTiles({
  session: { player },
  exercise,
  getClockTimeMs,
}: PlayerTilesProps): ReactElement {
  const { left, right } = useScreenPadding();
  const playedBars = usePlayerState(player, (state) => state.timeline.bars);
  const motion = usePlayerState(player, (state) => state.motion);
  const cursor = useMemo(
    () => ({ playedBars, motion, getClockTimeMs }),
    [playedBars, motion, getClockTimeMs],
  );
  return (
    <View style={[styles.area, { paddingLeft: left, paddingRight: right }]}>
      <LetterTiles music={exercise} marks={player.marks} cursor={cursor} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, paddingTop: Spacing.md, paddingBottom: PROMPT_CLEARANCE },
});
