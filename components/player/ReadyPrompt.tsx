import { type ReactElement, useMemo } from 'react';

import { useKeysWidth } from '@/components/keyboard/useKeysWidth';
import { Button } from '@/components/ui/Button';
import { useLayout } from '@/components/ui/useLayout';
import { findRangeSuggestion, type RangeSuggestion } from '@/engine/playback/keyRange';
import { formatBarRange } from '@/engine/text/barText';

import { LoopSteppers } from './LoopSteppers';
import { PromptBar } from './PromptBar';
import { describeStart } from './promptText';
import type { SessionModel } from './sessionModel';
import { getBarIndex, usePlayerState } from './usePlayerState';

export interface ReadyPromptProps {
  session: SessionModel;
  hint?: string;
  onConnectKeyboard(): void;
  onLeave(): void;
}

const NARROW_KEYS_TEXT = 'Keys too narrow?';
const SUGGESTION_TIPS: Record<RangeSuggestion['kind'], string> = {
  hand: 'Try one hand, a shorter loop or a keyboard.',
  loop: 'Try a shorter loop or a keyboard.',
  keyboard: 'This music is easier on a keyboard.',
};

function useRangeSuggestion({
  player,
  score,
  passage,
  lockedTools,
  inputKind,
}: SessionModel): RangeSuggestion | undefined {
  const tools = usePlayerState(player, (state) => state.tools);
  const barIndex = usePlayerState(player, getBarIndex);
  const keyboardWidth = useKeysWidth();
  return useMemo(() => {
    if (inputKind !== 'screen') return undefined;
    return findRangeSuggestion({ bars: score.bars, passage, barIndex, tools, lockedTools, keyboardWidth });
  }, [inputKind, score, passage, barIndex, tools, lockedTools, keyboardWidth]);
}

export function ReadyPrompt({ session, hint, onConnectKeyboard, onLeave }: ReadyPromptProps): ReactElement {
  const { player, controls, score, mode, lockedTools, inputKind } = session;
  const { pacing, loop } = usePlayerState(player, (state) => state.tools);
  const isAtFirstBar = usePlayerState(player, (state) => state.playedBarIndex === 0);
  const suggestion = useRangeSuggestion(session);
  const { isLargePhoneText } = useLayout();
  const startText = describeStart(pacing, inputKind);
  // With large text on a phone, a tip would make the prompt cover most of the keys.
  const hasTips = !isLargePhoneText;
  const seekTip =
    hasTips && mode === 'play' ? 'Tap a bar to start there, or hold and drag to loop.' : undefined;
  const loopTip = hasTips ? 'Hold a bar and drag to loop others.' : undefined;
  const suggestionText =
    suggestion && (hasTips ? `${NARROW_KEYS_TEXT} ${SUGGESTION_TIPS[suggestion.kind]}` : NARROW_KEYS_TEXT);
  const leaveButton = mode !== 'play' && <Button label="Leave" variant="text" onPress={onLeave} />;
  const connectButton = (
    <Button
      label="Connect"
      accessibilityLabel="Connect a keyboard"
      variant="secondary"
      onPress={onConnectKeyboard}
    />
  );

  function renderSuggestionButton(shownSuggestion: RangeSuggestion): ReactElement {
    if (shownSuggestion.kind === 'keyboard') return connectButton;
    if (shownSuggestion.kind === 'loop') {
      const label = `Loop ${formatBarRange(shownSuggestion.loop, score.bars)}`;
      return (
        <Button label={label} variant="secondary" onPress={() => controls.setLoop(shownSuggestion.loop)} />
      );
    }
    const label = shownSuggestion.hand === 'R' ? 'Right hand only' : 'Left hand only';
    return (
      <Button
        label={label}
        variant="secondary"
        onPress={() => controls.changeTools({ hands: [shownSuggestion.hand] })}
      />
    );
  }

  if (mode === 'grade' && inputKind !== 'midi') {
    return (
      <PromptBar icon="keyboard" title="Connect a keyboard to grade">
        {leaveButton}
        {connectButton}
      </PromptBar>
    );
  }
  if (loop && !lockedTools.includes('loop')) {
    return (
      <PromptBar icon="loop" title={startText} message={suggestionText ?? loopTip}>
        <LoopSteppers session={session} loop={loop} />
      </PromptBar>
    );
  }
  if (suggestion) {
    return (
      <PromptBar icon="keyboard" title={hint ?? startText} message={suggestionText}>
        {leaveButton}
        {renderSuggestionButton(suggestion)}
      </PromptBar>
    );
  }
  return (
    <PromptBar
      icon={hint ? 'info' : 'keyboard'}
      title={hint ?? startText}
      message={hint ? startText : seekTip}
    >
      {isAtFirstBar ? leaveButton : <Button label="Restart" variant="text" onPress={controls.restart} />}
    </PromptBar>
  );
}
