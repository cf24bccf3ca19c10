import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FingerBadge } from '@/components/keyboard/FingerBadge';
import { MARK_COLORS } from '@/components/score/markShapes';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useStoreValue } from '@/components/ui/useStoreValue';
import { Colors } from '@/constants/colors';
import { Radius, Shadows } from '@/constants/layout';
import { findWrongLetter } from '@/engine/path/letterTiles';
import { HAND_NAMES } from '@/engine/score/hands';
import type { LetterTile } from '@/types/path';
import type { ScoreViewProps } from '@/types/scoreView';

import { OUTCOME_STYLES } from './outcomeStyles';
import { WrongKeyBadge } from './WrongKeyBadge';

interface LetterTileViewProps extends Pick<ScoreViewProps, 'marks'> {
  tile: LetterTile;
  isCurrent: boolean;
  beatWidth: number;
  height: number;
}

const TILE_GAP = 4;
const MAX_ICON_SIZE = 22;
/** A lower tile has room for its letter only. */
const MIN_DETAILED_HEIGHT = 56;

function describeTile(
  { letter, hand, finger, beatCount }: LetterTile,
  result?: string,
  wrongLetter?: string,
): string {
  const handText = HAND_NAMES[hand];
  return [
    letter,
    `${handText} finger ${finger}`,
    beatCount > 1 && `${beatCount} beats`,
    result,
    wrongLetter && `wrong key ${wrongLetter}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** One note as its letter. The result replaces the finger number, so that it does not rely on colour. */
export const LetterTileView = memo(function LetterTileView(props: LetterTileViewProps): ReactElement {
  const { tile, marks, isCurrent, beatWidth, height } = props;
  const barMarks = useStoreValue(marks, tile.barIndex);
  const mark = barMarks?.notes.get(tile.noteKey);
  const wrongLetter = findWrongLetter(tile, barMarks?.wrongKeys ?? []);
  const result = mark === 'next' ? undefined : mark;
  const foreground = result ? Colors.inverseText : isCurrent ? Colors.primary : Colors.text;
  const isDetailed = height >= MIN_DETAILED_HEIGHT;
  const fontSize = Math.min(beatWidth * 0.6, height * (isDetailed ? 0.38 : 0.55));
  return (
    <View
      accessible
      role="img"
      aria-label={describeTile(tile, result, wrongLetter)}
      style={[
        styles.tile,
        { width: tile.beatCount * beatWidth - TILE_GAP, height },
        result && { backgroundColor: MARK_COLORS[result], borderColor: MARK_COLORS[result] },
        isCurrent && styles.current,
      ]}
    >
      <View style={styles.beat}>
        <AppText variant="title" color={foreground} style={{ fontSize, lineHeight: fontSize * 1.25 }}>
          {tile.letter}
        </AppText>
        {isDetailed && result && (
          <Icon
            name={OUTCOME_STYLES[result].icon}
            size={Math.min(MAX_ICON_SIZE, beatWidth - 2 * TILE_GAP)}
            color={foreground}
          />
        )}
        {isDetailed && !result && tile.finger && (
          <FingerBadge finger={tile.finger} hand={tile.hand} keyWidth={beatWidth} />
        )}
        {wrongLetter && <WrongKeyBadge letter={wrongLetter} style={styles.wrongKey} />}
      </View>
      {Array.from({ length: tile.beatCount - 1 }, (_, index) => (
        <View key={index} style={styles.beat}>
          <View style={[styles.dot, { backgroundColor: result ? foreground : Colors.primaryLight }]} />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    marginHorizontal: TILE_GAP / 2,
    borderRadius: Radius.control,
    borderWidth: 2,
    borderColor: Colors.border,
    backgroundColor: Colors.card,
  },
  current: { borderColor: Colors.primary, boxShadow: `0 0 0 2px ${Colors.primaryBorder}, ${Shadows.raised}` },
  beat: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  wrongKey: { position: 'absolute', top: -7, right: -4 },
  dot: { width: 8, height: 8, borderRadius: Radius.round },
});
