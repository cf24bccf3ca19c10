import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { PieceStatusView } from '@/components/piece/PieceStatusView';
import { PlayerLoadingView } from '@/components/player/PlayerLoadingView';
import { useSubmittedRuns } from '@/context/RunContext';
import { usePieceDetail } from '@/hooks/piece/usePieceDetail';
import { usePlayHistory } from '@/hooks/player/usePlayHistory';
import type { Attempt } from '@/types/player';

import { PlayerSession } from './PlayerSession';

const MODE_LABELS = { play: 'Play', grade: 'Grade' };

export function PlayerScreen({ navigation, route }: StackScreenProps<'Player'>): ReactElement {
  const { pieceId, mode, loop, tempoPct } = route.params;
  const detail = usePieceDetail(pieceId);
  const history = usePlayHistory(pieceId);
  const { submitRun } = useSubmittedRuns();

  function finishAttempt(attempt: Attempt): void {
    if (mode === 'grade')
      return navigation.replace('Report', { pieceId, runId: submitRun({ pieceId, mode, attempt }) });
    history.saveSession(attempt);
    navigation.goBack();
  }

  if (detail.status !== 'ready') {
    return (
      <PieceStatusView
        status={detail.status}
        title={detail.title}
        onRetry={detail.retry}
        onBack={navigation.goBack}
      />
    );
  }
  if (!detail.score || history.isLoading) {
    return (
      <PlayerLoadingView
        title={detail.piece.title}
        openingBars={detail.openingBars}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <PlayerSession
      key={JSON.stringify(route.params)}
      title={detail.piece.title}
      modeLabel={MODE_LABELS[mode]}
      mode={mode}
      score={detail.score}
      initialTools={{ ...(loop ? { loop } : history.storedTools), ...(tempoPct && { tempoPct }) }}
      onToolsChange={history.saveTools}
      onFinish={finishAttempt}
      onLeave={navigation.goBack}
    />
  );
}
