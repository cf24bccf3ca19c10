import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMeasuredSize } from '@/components/ui/useMeasuredSize';
import { Spacing } from '@/constants/layout';
import { computeSum } from '@/engine/math/statistics';
import { createTileRows, type TileMusic } from '@/engine/path/letterTiles';
import type { ScoreViewProps } from '@/types/scoreView';

import { LetterTileView } from './LetterTileView';
import { useCurrentTile } from './useCurrentTile';

interface LetterTilesProps extends Pick<ScoreViewProps, 'marks' | 'cursor'> {
  music: TileMusic;
}

const MAX_BEAT_WIDTH = 120;
const MAX_TILE_HEIGHT = 132;
/** From this height, eight bars take four rows instead of two. */
const MIN_FOUR_ROW_HEIGHT = 360;

/** Music without notation: a tile for each note, as wide as the note is long. It fills its parent. */
export function LetterTiles({ music, marks, cursor }: LetterTilesProps): ReactElement {
  const [size, measurementProps] = useMeasuredSize();
  const hasFourRows = music.getScore().bars.length >= 8 && (size?.height ?? 0) >= MIN_FOUR_ROW_HEIGHT;
  const rows = useMemo(() => createTileRows(music, hasFourRows ? 4 : 2), [music, hasFourRows]);
  const currentTile = useCurrentTile(rows, cursor);
  const rowBeatCount = computeSum(rows[0].map(({ beatCount }) => beatCount));
  return (
    <View {...measurementProps} style={styles.tiles}>
      {size &&
        rows.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map((tile) => (
              <LetterTileView
                key={`${tile.barIndex}:${tile.tick}`}
                tile={tile}
                marks={marks}
                isCurrent={tile === currentTile}
                beatWidth={Math.min(size.width / rowBeatCount, MAX_BEAT_WIDTH)}
                height={Math.min((size.height + Spacing.sm) / rows.length - Spacing.sm, MAX_TILE_HEIGHT)}
              />
            ))}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', gap: Spacing.sm },
  row: { flexDirection: 'row' },
});
