import { type ReactElement, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ScorePreview } from '@/components/score/ScorePreview';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useLayout } from '@/components/ui/useLayout';
import { useMeasuredSize } from '@/components/ui/useMeasuredSize';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import { fitPicture } from '@/engine/path/fitPicture';
import { getNoteKey } from '@/engine/score/noteKey';
import { createKeyedStore } from '@/engine/store/createKeyedStore';
import type { Demonstration, UnitPicture } from '@/types/path';
import type { BarMarks, NoteMark } from '@/types/scoreView';
import type { ReadonlyKeyedStore } from '@/types/store';
import type { ExpectedNote } from '@/types/timeline';

import { LetterTiles } from './LetterTiles';
import { ScoreKeys } from './ScoreKeys';

interface PictureCardProps {
  picture: UnitPicture;
  /** Present while the picture sounds. */
  demonstration?: Demonstration;
  onToggleSound(): void;
  style?: StyleProp<ViewStyle>;
}

const PHONE_SIZES = { staffSpace: 10, keysHeight: 112, sharedKeysHeight: 72 };
const TABLET_SIZES = { staffSpace: 14, keysHeight: 150, sharedKeysHeight: 92 };

function markNotes(notes: ExpectedNote[]): ReadonlyKeyedStore<BarMarks> {
  const marks = createKeyedStore<{ notes: Map<number, NoteMark> }>();
  for (const { barIndex, tick, pitch } of notes) {
    marks.set(barIndex, { notes: new Map(marks.get(barIndex)?.notes).set(getNoteKey(tick, pitch), 'next') });
  }
  return marks;
}

export function PictureCard({
  picture,
  demonstration,
  onToggleSound,
  style,
}: PictureCardProps): ReactElement {
  const { view, caption, isMeterVisible } = picture;
  const { isTablet } = useLayout();
  const sizes = isTablet ? TABLET_SIZES : PHONE_SIZES;
  const soundingNotes = demonstration?.soundingNotes;
  const marks = useMemo(() => markNotes(soundingNotes ?? []), [soundingNotes]);
  const [size, measurementProps] = useMeasuredSize();
  const width = view === 'staff' || view === 'both' ? size?.width : undefined;
  const staffSpace = useMemo(
    () => width && fitPicture(picture, width, sizes.staffSpace),
    [picture, width, sizes],
  );
  return (
    <Card variant="score" style={[styles.card, isTablet && styles.tabletCard, style]}>
      <View {...measurementProps} style={styles.picture}>
        {staffSpace !== undefined && (
          <ScorePreview
            score={picture.getScore()}
            marks={marks}
            isFingeringVisible={view === 'staff'}
            isMeterHidden={!isMeterVisible}
            maxStaffSpace={staffSpace}
            accessibilityLabel={`On the staff: ${caption}`}
          />
        )}
        {view === 'tiles' && (
          <View style={styles.tiles}>
            <LetterTiles music={picture} cursor={demonstration?.cursor} />
          </View>
        )}
        {view !== 'staff' && (
          <ScoreKeys
            score={picture.getScore()}
            soundingNotes={soundingNotes}
            isAnnotated
            height={view === 'keyboard' ? sizes.keysHeight : sizes.sharedKeysHeight}
          />
        )}
      </View>
      <View style={styles.captionRow}>
        <AppText variant={isTablet ? 'body' : 'caption'} color={Colors.secondaryText} style={styles.caption}>
          {caption}
        </AppText>
        <IconButton
          icon={demonstration ? 'stop' : 'speaker'}
          label={demonstration ? 'Stop the example' : 'Hear the example'}
          variant="tint"
          onPress={onToggleSound}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: Spacing.xs, paddingBottom: Spacing.sm },
  tabletCard: { padding: Spacing.xl, paddingTop: Spacing.md, paddingBottom: Spacing.md },
  picture: { flexGrow: 1, minHeight: 170, justifyContent: 'center' },
  tiles: { flex: 1, paddingVertical: Spacing.sm },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  caption: { flex: 1 },
});
