import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useScreenPadding } from '@/components/ui/Screen';
import { Spacing } from '@/constants/layout';
import type { LibraryEntry } from '@/types/pieces';

import { PieceRow, type PieceRowActions } from './PieceRow';

interface PieceListProps extends PieceRowActions {
  entries: LibraryEntry[];
  header?: ReactElement;
  /** Set when the list is a narrow column beside the selected piece. */
  selectedPieceId?: string;
}

export function PieceList({ entries, header, selectedPieceId, ...actions }: PieceListProps): ReactElement {
  const { bottom } = useScreenPadding();
  const [swipedPieceId, setSwipedPieceId] = useState<string>();
  return (
    <FlatList
      data={entries}
      keyExtractor={({ piece }) => piece.id}
      renderItem={({ item }) => (
        <PieceRow
          entry={item}
          isCompact={selectedPieceId !== undefined}
          isSelected={item.piece.id === selectedPieceId}
          isSwiped={item.piece.id === swipedPieceId}
          onSwipe={setSwipedPieceId}
          {...actions}
        />
      )}
      ListHeaderComponent={header}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => setSwipedPieceId(undefined)}
      style={styles.list}
      contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  // The list is wider than its column, so that it does not clip the shadows of the rows.
  list: { marginHorizontal: -Spacing.md },
  content: { gap: Spacing.sm, paddingHorizontal: Spacing.md },
});
