import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { CalibrationOfferDialog } from '@/components/calibration/CalibrationOfferDialog';
import { LeaveDialog } from '@/components/player/LeaveDialog';
import { PlayerHeader } from '@/components/player/PlayerHeader';
import { PlayerKeys } from '@/components/player/PlayerKeys';
import { PlayerLayout } from '@/components/player/PlayerLayout';
import { PlayerPrompt } from '@/components/player/PlayerPrompt';
import { PlayerScore } from '@/components/player/PlayerScore';
import type { SessionModel } from '@/components/player/sessionModel';
import { ToolStrip } from '@/components/player/ToolStrip';
import { usePlayerState } from '@/components/player/usePlayerState';
import { useInput } from '@/context/InputContext';
import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import { NO_EXPECTATION } from '@/engine/playback/createPlayer';
import { getLockedTools, getPassageRange } from '@/engine/playback/setup';
import { useCalibrationOffer } from '@/hooks/calibration/useCalibrationOffer';
import { useFingering } from '@/hooks/player/useFingering';
import { useLeaveGuard } from '@/hooks/player/useLeaveGuard';
import { type PlayerListeners, type PlayerOptions, usePlayer } from '@/hooks/player/usePlayer';
import { usePlayerInterruptions } from '@/hooks/player/usePlayerInterruptions';
import { useExpectation } from '@/hooks/useExpectation';
import { useInputEvents } from '@/hooks/useInputEvents';
import { useKeepAwake } from '@/hooks/useKeepAwake';

interface PlayerSessionProps extends PlayerOptions, PlayerListeners {
  title: string;
  modeLabel: string;
  /** Shown until playing starts. */
  hint?: string;
  /** Names every key, whatever the setting. */
  hasKeyLabels?: boolean;
  /** Replaces the score view. */
  renderMusic?(session: SessionModel): ReactNode;
  /** The player left without a result. */
  onLeave(): void;
}

/** The whole Player screen for one piece or passage. `PlayerOptions` are read once: a new `key` starts afresh. */
export function PlayerSession(props: PlayerSessionProps): ReactElement {
  const {
    title,
    modeLabel,
    hint,
    hasKeyLabels,
    renderMusic,
    onToolsChange,
    onFinish,
    onLeave,
    ...latestOptions
  } = props;
  const [options] = useState<PlayerOptions>(latestOptions);
  const { score, mode } = options;
  const navigation = useNavigation<StackScreenProps<'Player'>['navigation']>();
  const { clock, reportSink } = useServices();
  const { settings, updateSettings } = useSettings();
  const { inputKind, pressScreenKey, releaseScreenKey } = useInput();
  const isFocused = useIsFocused();

  const { player, controls, isScoring } = usePlayer(options, { onToolsChange, onFinish });
  const constraints = useMemo(
    () => ({ passage: getPassageRange(options), lockedTools: getLockedTools(options) }),
    [options],
  );
  const session: SessionModel = { player, controls, score, mode, inputKind, ...constraints };
  const leaveGuard = useLeaveGuard(player, mode, onLeave);

  const calibrationOffer = useCalibrationOffer();
  const isTimedStart = usePlayerState(
    player,
    ({ expectation, tools }) => expectation.kind === 'ready' && tools.pacing === 'timed',
  );
  const isOfferVisible = calibrationOffer.isOffered && mode !== 'play' && isTimedStart && isFocused;
  const expectation = usePlayerState(player, (state) => state.expectation);

  useKeepAwake(isFocused);
  usePlayerInterruptions(player);
  useFingering(player, score, settings.showFingering);
  useExpectation(isOfferVisible ? NO_EXPECTATION : expectation);
  useInputEvents((event) => {
    if (!isOfferVisible) player.handleInput(event, clock.getTimeMs());
  });
  const reportFallbackBar = useCallback(
    () => reportSink.send({ area: 'engraving', code: 'fallback_bar' }),
    [reportSink],
  );

  return (
    <PlayerLayout>
      <PlayerHeader
        session={session}
        title={title}
        modeLabel={modeLabel}
        isBarHidden={renderMusic !== undefined}
      >
        <ToolStrip
          session={session}
          isFingeringOn={settings.showFingering}
          onToggleFingering={() => updateSettings({ showFingering: !settings.showFingering })}
        />
      </PlayerHeader>
      {renderMusic ? (
        renderMusic(session)
      ) : (
        <PlayerScore
          session={session}
          getClockTimeMs={clock.getTimeMs}
          notationSize={settings.notationSize}
          isFingeringVisible={settings.showFingering}
          onFallbackBar={reportFallbackBar}
        />
      )}
      <PlayerKeys
        session={session}
        labels={hasKeyLabels || settings.keyLabels ? 'all' : 'octaves'}
        isCollapsed={settings.areKeysCollapsed ?? false}
        onToggleCollapsed={() => updateSettings({ areKeysCollapsed: !settings.areKeysCollapsed })}
        onKeyDown={pressScreenKey}
        onKeyUp={releaseScreenKey}
      >
        <PlayerPrompt
          session={session}
          hint={hint}
          isScoring={isScoring}
          onConnectKeyboard={() => navigation.navigate('InputPicker')}
          onLeave={leaveGuard.leaveSession}
        />
      </PlayerKeys>
      <CalibrationOfferDialog
        isVisible={isOfferVisible}
        onCalibrate={() => navigation.navigate('Calibration')}
        onDecline={calibrationOffer.declineOffer}
      />
      <LeaveDialog
        isVisible={leaveGuard.isConfirmationVisible}
        onLeave={leaveGuard.leaveSession}
        onStay={leaveGuard.cancelLeaving}
      />
    </PlayerLayout>
  );
}
