import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useLayout } from '@/components/ui/useLayout';
import type { GradeSeries, InferredTempo, Piece } from '@/types/pieces';
import type { ScoreExcerpt } from '@/types/score';

import type { ModeActions, ModeState } from './ModeCards';
import { PieceFrame } from './PieceFrame';
import { PieceOverview } from './PieceOverview';
import { describeNotice, describePieceFacts } from './pieceText';
import { HistoryCard, HistorySheet, type HistoryProps } from './RunHistory';
import { TempoDialog } from './TempoDialog';

interface PieceDetailViewProps {
  piece: Piece;
  openingBars: ScoreExcerpt | undefined;
  score: ScoreExcerpt | undefined;
  gradeSeries: GradeSeries[];
  modes: ModeState & ModeActions;
  history: HistoryProps;
  /** Absent when the file states its tempo. */
  inferredTempo: InferredTempo | undefined;
  isListening: boolean;
  onToggleListening(): void;
  onSaveTempo(bpm: number): Promise<void>;
  onBack?(): void;
}

export function PieceDetailView(props: PieceDetailViewProps): ReactElement {
  const { piece, openingBars, gradeSeries, modes, history, inferredTempo, isListening, onBack } = props;
  const { isTallTablet, isLargeText } = useLayout();
  const isWholeScore = isTallTablet && !isLargeText;
  const hasRuns = gradeSeries.length > 0 || (history.runs?.length ?? 0) > 0;
  const hasHistoryCard = isWholeScore && (hasRuns || history.hasFailed);
  const [overlay, setOverlay] = useState<'history' | 'tempo'>();
  const closeOverlay = (): void => setOverlay(undefined);
  const notices = piece.source === 'imported' ? piece.notices : [];
  const frameProps = {
    title: piece.title,
    subtitle: describePieceFacts(piece, openingBars?.bars[0]),
    onBack,
  };

  if (notices.some(({ kind }) => kind === 'no_notes')) {
    return (
      <PieceFrame {...frameProps}>
        <EmptyState icon="note" title="No notes to play" message={notices.map(describeNotice).join(' ')}>
          {onBack && <Button label="Choose another piece" onPress={onBack} />}
        </EmptyState>
      </PieceFrame>
    );
  }

  function openRun(runId: string): void {
    closeOverlay();
    history.onOpenRun(runId);
  }

  const actions = (
    <>
      {inferredTempo && (
        <IconButton icon="metronome" label="Change tempo" onPress={() => setOverlay('tempo')} />
      )}
      {!hasHistoryCard && <IconButton icon="history" label="History" onPress={() => setOverlay('history')} />}
      <Button
        label={isListening ? 'Stop' : 'Listen'}
        accessibilityLabel={isListening ? 'Stop listening' : undefined}
        icon={isListening ? 'stop' : 'speaker'}
        variant="secondary"
        onPress={props.onToggleListening}
      />
    </>
  );

  return (
    <PieceFrame {...frameProps} actions={actions}>
      <PieceOverview
        music={{ openingBars, score: props.score, notices }}
        isWholeScore={isWholeScore}
        gradeSeries={gradeSeries}
        modes={modes}
        historyCard={
          hasHistoryCard ? <HistoryCard {...history} onShowAll={() => setOverlay('history')} /> : undefined
        }
      />
      {overlay === 'history' && <HistorySheet {...history} onOpenRun={openRun} onClose={closeOverlay} />}
      {overlay === 'tempo' && inferredTempo && (
        <TempoDialog tempo={inferredTempo} onSave={props.onSaveTempo} onClose={closeOverlay} />
      )}
    </PieceFrame>
  );
}
