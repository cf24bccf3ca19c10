import { memo, type ReactElement, useRef } from 'react';
import { type AccessibilityActionEvent, Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';
import { Pill, ScorePill } from '@/components/ui/Pill';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Radius, Spacing } from '@/constants/layout';
import { getBestGrade } from '@/engine/progress/gradeSeries';
import type { LibraryEntry, Piece } from '@/types/pieces';

import { describePiece, describePlan } from './entryText';
import { SwipeActions } from './SwipeActions';

export interface PieceRowActions {
  onOpen(pieceId: string): void;
  onRename(piece: Piece): void;
  onDelete(piece: Piece): void;
}

interface PieceRowProps extends PieceRowActions {
  entry: LibraryEntry;
  /** For a narrow column: the plan and the grade are shown only where the piece has them. */
  isCompact: boolean;
  isSelected: boolean;
  isSwiped: boolean;
  /** Called with `undefined` when the row closes. */
  onSwipe(pieceId: string | undefined): void;
}

/** The width of "Not graded" at the normal text size, which aligns the plan pills of all rows. */
const GRADE_WIDTH = 74;
const EDIT_ACTIONS = [
  { name: 'rename', label: 'Rename' },
  { name: 'delete', label: 'Delete' },
];

function PieceStatus({
  entry: { summary },
  isCompact,
}: Pick<PieceRowProps, 'entry' | 'isCompact'>): ReactElement {
  const { fontScale } = useLayout();
  const bestGrade = getBestGrade(summary);
  if (isCompact) {
    return (
      <View style={styles.compactStatus}>
        {bestGrade !== undefined && <ScorePill score={bestGrade} />}
        {summary.plan.status === 'ready' && <Pill {...describePlan(summary.plan)} />}
      </View>
    );
  }
  return (
    <View style={styles.status}>
      <Pill {...describePlan(summary.plan)} />
      <View style={[styles.grade, { minWidth: GRADE_WIDTH * fontScale }]}>
        <AppText variant="caption" color={Colors.mutedText}>
          {bestGrade === undefined ? 'Not graded' : 'Best'}
        </AppText>
        {bestGrade !== undefined && <ScorePill score={bestGrade} />}
      </View>
    </View>
  );
}

function getRowLabel({ piece, summary }: LibraryEntry): string {
  const bestGrade = getBestGrade(summary);
  const gradeText = bestGrade === undefined ? 'Not graded' : `Best ${bestGrade}`;
  return [piece.title, describePiece(piece), describePlan(summary.plan).label, gradeText].join(', ');
}

export const PieceRow = memo(function PieceRow(props: PieceRowProps): ReactElement {
  const { entry, isCompact, isSelected, isSwiped, onSwipe, onOpen, onRename, onDelete } = props;
  const { piece } = entry;
  const wasSwipedRef = useRef(false);
  const isEditable = piece.source === 'imported';
  const { isNarrow, isPortrait, isLargeText } = useLayout();
  // A narrow row that is swiped open has room only for its title.
  const isStatusHidden = isSwiped && (isCompact || isNarrow || isPortrait || isLargeText);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'rename') onRename(piece);
    if (nativeEvent.actionName === 'delete') onDelete(piece);
  }

  function handlePress(): void {
    // The release that ends a swipe is not a tap.
    if (isSwiped !== wasSwipedRef.current) return;
    onSwipe(undefined);
    if (!isSwiped) onOpen(piece.id);
  }

  const row = (
    <Pressable
      role="button"
      aria-label={getRowLabel(entry)}
      accessibilityActions={isEditable ? EDIT_ACTIONS : undefined}
      onAccessibilityAction={handleAccessibilityAction}
      onPressIn={() => (wasSwipedRef.current = isSwiped)}
      onPress={handlePress}
      onLongPress={isEditable ? () => onSwipe(piece.id) : undefined}
    >
      {({ pressed }) => (
        <Card isSelected={isSelected} style={[styles.card, pressed && styles.pressed]}>
          <ListRow
            title={piece.title}
            subtitle={describePiece(piece)}
            leading={<IconWell icon="note" tone={isSelected ? 'solid' : 'primary'} />}
            trailing={!isStatusHidden && <PieceStatus entry={entry} isCompact={isCompact} />}
            hasChevron={!isCompact}
            isSingleLine
          />
        </Card>
      )}
    </Pressable>
  );
  if (!isEditable) return row;
  return (
    <SwipeActions
      title={piece.title}
      isOpen={isSwiped}
      onOpenChange={(isOpen) => onSwipe(isOpen ? piece.id : undefined)}
      onRename={() => onRename(piece)}
      onDelete={() => onDelete(piece)}
    >
      {row}
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 2, paddingLeft: 10, borderRadius: Radius.row },
  pressed: { backgroundColor: Colors.primaryTint },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: Spacing.md },
  compactStatus: { alignItems: 'flex-end', gap: 2 },
  grade: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: Spacing.xs,
  },
});
