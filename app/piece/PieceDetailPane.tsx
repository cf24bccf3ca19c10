import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { PieceDetailView } from '@/components/piece/PieceDetailView';
import { PieceStatusView } from '@/components/piece/PieceStatusView';
import { useDevice } from '@/context/DeviceContext';
import { useServices } from '@/context/ServicesContext';
import { suggestMode } from '@/engine/progress/suggestMode';
import { useInferredTempo } from '@/hooks/piece/useInferredTempo';
import { useListening } from '@/hooks/piece/useListening';
import { usePieceDetail, type LoadedPiece } from '@/hooks/piece/usePieceDetail';
import { useRuns } from '@/hooks/storage/useRuns';

interface PieceDetailPaneProps {
  pieceId: string;
  /** With it, the pane is a whole screen. Without it, the pane fills its parent. */
  onBack?(): void;
}

function LoadedPane({ detail, onBack }: { detail: LoadedPiece; onBack?(): void }): ReactElement {
  const { piece, summary, isPlanAvailable, openingBars, score } = detail;
  const pieceId = piece.id;
  const navigation = useNavigation<StackScreenProps<'PieceDetail'>['navigation']>();
  const { clock } = useServices();
  const isKeyboardConnected = useDevice().device !== undefined;
  const runs = useRuns(pieceId);
  const { inferredTempo, saveTempo } = useInferredTempo(piece, score);
  const { isListening, toggleListening, stopListening } = useListening(score);

  return (
    <PieceDetailView
      piece={piece}
      openingBars={openingBars}
      score={score}
      gradeSeries={summary.gradeSeries}
      modes={{
        suggestion: suggestMode({ summary, isKeyboardConnected, isPlanAvailable }),
        plan: summary.plan,
        isPlanAvailable,
        isKeyboardConnected,
        bars: score?.bars,
        onPlay: () => navigation.navigate('Player', { pieceId, mode: 'play' }),
        onGrade: () => navigation.navigate('Player', { pieceId, mode: 'grade' }),
        onOpenPlan: () => navigation.navigate('Plan', { pieceId }),
        onOpenPassage: (passageId) => navigation.navigate('CoachPlayer', { pieceId, passageId }),
      }}
      history={{
        runs: runs.data,
        hasFailed: runs.isError,
        currentConditions: summary.gradeSeries.at(0)?.conditions,
        currentDate: clock.getDate(),
        onRetry: () => void runs.refetch(),
        onOpenRun: (runId) => navigation.navigate('Report', { pieceId, runId }),
      }}
      inferredTempo={inferredTempo}
      onSaveTempo={(bpm) => saveTempo(bpm).then(stopListening)}
      isListening={isListening}
      onToggleListening={toggleListening}
      onBack={onBack}
    />
  );
}

export function PieceDetailPane({ pieceId, onBack }: PieceDetailPaneProps): ReactElement {
  const detail = usePieceDetail(pieceId);
  if (detail.status === 'ready') return <LoadedPane key={pieceId} detail={detail} onBack={onBack} />;
  return (
    <PieceStatusView status={detail.status} title={detail.title} onRetry={detail.retry} onBack={onBack} />
  );
}
