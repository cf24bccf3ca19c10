import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

import { PromptBar } from './PromptBar';
import { describeAdaptation, describeInterruption } from './promptText';
import { ReadyPrompt, type ReadyPromptProps } from './ReadyPrompt';
import { usePlayerState } from './usePlayerState';

/** The prompt for the Player's status. It is absent while the music plays. */
export function PlayerPrompt({
  isScoring,
  ...props
}: ReadyPromptProps & { isScoring: boolean }): ReactElement | null {
  const { player, controls, inputKind } = props.session;
  const status = usePlayerState(player, (state) => state.status);
  const countInBeat = usePlayerState(player, (state) => state.countInBeat);
  const interruption = usePlayerState(player, (state) => state.interruption);
  const adaptation = usePlayerState(player, (state) => state.adaptation);
  const isAtFirstBar = usePlayerState(player, (state) => state.playedBarIndex === 0);
  const isTimed = usePlayerState(player, (state) => state.tools.pacing === 'timed');
  const adaptationText = adaptation && describeAdaptation(adaptation);

  switch (status) {
    case 'ready':
      return <ReadyPrompt {...props} />;
    case 'playing':
      if (countInBeat !== undefined)
        return <PromptBar beat={countInBeat} title={adaptationText ?? 'Count-in'} />;
      return adaptationText && !isTimed && isAtFirstBar ? (
        <PromptBar icon="trend" title={adaptationText} />
      ) : null;
    case 'paused':
      return (
        <PromptBar
          icon="pause"
          title="Paused"
          message={interruption && describeInterruption(interruption, inputKind)}
        >
          <Button label="Restart" variant="text" onPress={controls.restart} />
          <Button label="Resume" variant="secondary" onPress={controls.start} />
        </PromptBar>
      );
    case 'ended':
      return (
        <PromptBar icon="check" title="You reached the end" message={adaptationText}>
          <Button label="Play again" variant="secondary" onPress={controls.start} />
        </PromptBar>
      );
    case 'closed':
      return isScoring ? <PromptBar isBusy title="Scoring your run" /> : null;
  }
}
