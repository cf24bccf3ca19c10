import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState, LoadErrorState, LoadingState } from '@/components/ui/EmptyState';
import { Screen, useScreenPadding } from '@/components/ui/Screen';
import { Spacing } from '@/constants/layout';
import type { LibraryEntry, Piece } from '@/types/pieces';

import { DeleteDialog } from './DeleteDialog';
import { ImportPrompt } from './ImportPrompt';
import { LibraryHeader, type LibraryHeaderProps } from './LibraryHeader';
import { PieceList } from './PieceList';
import { RenameDialog } from './RenameDialog';

interface LibraryViewProps extends LibraryHeaderProps {
  entries: LibraryEntry[] | undefined;
  hasImportedPieces: boolean;
  hasFailed: boolean;
  /** The latest import. The list returns to its top, where that piece is, when this changes. */
  importedPieceId?: string;
  selectedPieceId?: string;
  /** Shown beside the list on a tablet. */
  detailPane?: ReactNode;
  onRetry(): void;
  onOpen(pieceId: string): void;
  onRename(pieceId: string, title: string): Promise<void>;
  onDelete(pieceId: string): Promise<void>;
}

function LibraryStatus(props: LibraryViewProps): ReactElement {
  const { entries, hasFailed, query, onRetry, onSourceChange, onQueryChange, onImport } = props;

  function showAllPieces(): void {
    onSourceChange('all');
    onQueryChange(undefined);
  }

  if (hasFailed) return <LoadErrorState subject="Your library" onRetry={onRetry} />;
  if (!entries) return <LoadingState label="Opening your library" />;
  if (query === undefined) return <ImportPrompt onImport={onImport} />;
  return (
    <EmptyState
      icon="search"
      title="No pieces found"
      message={`No title or composer matches “${query.trim()}”.`}
    >
      <Button label="Show all pieces" variant="secondary" onPress={showAllPieces} />
    </EmptyState>
  );
}

export function LibraryView(props: LibraryViewProps): ReactElement {
  const { entries, hasImportedPieces, source, query, detailPane, onSourceChange, onQueryChange, onImport } =
    props;
  const { bottom } = useScreenPadding();
  const [renamedPiece, setRenamedPiece] = useState<Piece>();
  const [deletedPiece, setDeletedPiece] = useState<Piece>();
  const hasRows = entries !== undefined && entries.length > 0;
  const isImportPromptShown = !hasImportedPieces && source === 'all' && query === undefined;

  return (
    <Screen
      isBesideRail
      isKeyboardAvoiding
      isBottomFlush={hasRows}
      header={<LibraryHeader {...{ source, query, onSourceChange, onQueryChange, onImport }} />}
    >
      {hasRows ? (
        <View style={styles.columns}>
          <View style={detailPane ? styles.listColumn : styles.column}>
            <PieceList
              key={`${source} ${props.importedPieceId}`}
              entries={entries}
              header={isImportPromptShown ? <ImportPrompt isInline onImport={onImport} /> : undefined}
              selectedPieceId={props.selectedPieceId}
              onOpen={props.onOpen}
              onRename={setRenamedPiece}
              onDelete={setDeletedPiece}
            />
          </View>
          {detailPane && <View style={[styles.column, { paddingBottom: bottom }]}>{detailPane}</View>}
        </View>
      ) : (
        <LibraryStatus {...props} />
      )}
      {renamedPiece && (
        <RenameDialog
          title={renamedPiece.title}
          onSave={(title) => props.onRename(renamedPiece.id, title)}
          onClose={() => setRenamedPiece(undefined)}
        />
      )}
      {deletedPiece && (
        <DeleteDialog
          title={deletedPiece.title}
          onDelete={() => props.onDelete(deletedPiece.id)}
          onClose={() => setDeletedPiece(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: Spacing.xl },
  column: { flex: 1 },
  listColumn: { width: '35%', minWidth: 320 },
});
