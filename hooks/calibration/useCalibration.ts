import { useMemo, useRef, useState } from 'react';

import { useInput } from '@/context/InputContext';
import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import {
  type CalibrationResult,
  COUNT_IN_MS,
  createCalibrationProgram,
  findBeatIndex,
  measureLatency,
} from '@/engine/calibration/calibration';
import { createCalibrationTimeline } from '@/engine/calibration/createCalibrationTimeline';
import { MIDDLE_C_PITCH } from '@/engine/theory/pitch';
import { useSoundPlayback } from '@/hooks/audio/useSoundPlayback';
import { useExpectation } from '@/hooks/useExpectation';
import { useInputEvents } from '@/hooks/useInputEvents';
import type { Expectation } from '@/types/expectation';

const MIDDLE_OCTAVE_PITCHES = Array.from({ length: 12 }, (_, index) => MIDDLE_C_PITCH + index);

interface Calibration {
  isRunning: boolean;
  /** The measured beats that have had a press. */
  playedBeatIndexes: number[];
  result: CalibrationResult | undefined;
  startAttempt(): void;
  stopAttempt(): void;
}

/** Measures the current input against the click, and stores its latency when the attempt is steady. */
export function useCalibration(): Calibration {
  const { audioOutput, haptics } = useServices();
  const { inputId, inputKind, profile } = useInput();
  const { updateInputProfile } = useSettings();
  const { isPlaying, startTimeMs, play, stop } = useSoundPlayback();
  const [playedBeatIndexes, setPlayedBeatIndexes] = useState<number[]>([]);
  const [result, setResult] = useState<CalibrationResult>();
  const pressTimesRef = useRef<number[]>([]);

  useExpectation(
    useMemo<Expectation>(() => {
      if (startTimeMs === undefined) return { kind: 'none' };
      return {
        kind: 'timed',
        timeline: createCalibrationTimeline(),
        hands: ['R'],
        originMs: startTimeMs + COUNT_IN_MS,
        fromMs: 0,
      };
    }, [startTimeMs]),
  );

  useInputEvents((event, source) => {
    if (startTimeMs === undefined || source !== inputKind || event.type !== 'noteOn') return;
    // The stream has subtracted the earlier calibration, which this one replaces.
    const timeMs = event.timeMs + (profile.latencyMs ?? 0) - startTimeMs;
    pressTimesRef.current.push(timeMs);
    const beatIndex = findBeatIndex(timeMs);
    if (beatIndex !== undefined) setPlayedBeatIndexes((indexes) => [...indexes, beatIndex]);
  });

  function finishAttempt(): void {
    const attemptResult = measureLatency(pressTimesRef.current);
    setResult(attemptResult);
    if (attemptResult.kind !== 'measured') {
      haptics.notifyFailure();
      return;
    }
    updateInputProfile(inputId, { latencyMs: attemptResult.latencyMs });
    haptics.notifySuccess();
  }

  function startAttempt(): void {
    if (inputKind === 'screen') audioOutput.preloadPitches(MIDDLE_OCTAVE_PITCHES);
    pressTimesRef.current = [];
    setPlayedBeatIndexes([]);
    setResult(undefined);
    play(createCalibrationProgram(), finishAttempt);
  }

  return { isRunning: isPlaying, playedBeatIndexes, result, startAttempt, stopAttempt: stop };
}
