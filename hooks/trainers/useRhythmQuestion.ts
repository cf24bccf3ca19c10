import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { useInput } from '@/context/InputContext';
import {
  createRhythmDemonstration,
  createRhythmProgram,
  judgeTaps,
  listRhythmClicks,
} from '@/engine/trainers/rhythmAnswer';
import { useSoundPlayback } from '@/hooks/audio/useSoundPlayback';
import { useExpectation } from '@/hooks/useExpectation';
import { useInputEvents } from '@/hooks/useInputEvents';
import type { Expectation } from '@/types/expectation';
import type { Question, RhythmState } from '@/types/trainers';

import { useClickIndex } from './useClickIndex';
import { useDelayedCall } from './useDelayedCall';
import type { QuestionListeners } from './useTrainerRound';

interface RhythmOptions extends QuestionListeners {
  /** The count-in starts without waiting for a key. */
  isAutoStarted: boolean;
  /** A dialog is open, so key presses are ignored. */
  isBlocked: boolean;
}

interface RhythmQuestion {
  state: RhythmState;
  startCountIn(): void;
  playDemonstration(): void;
}

const NEXT_DELAY_MS = 600;

/** One bar to tap. A bar without a tap, or an interrupted one, is not judged and waits to be started again. */
export function useRhythmQuestion(question: Question, options: RhythmOptions): RhythmQuestion {
  const { isAutoStarted, isBlocked, onResult, onNext } = options;
  const { profile } = useInput();
  const { isPlaying, startTimeMs, play } = useSoundPlayback();
  const [tapTimesMs, setTapTimesMs] = useState<number[]>([]);
  const [isJudged, setIsJudged] = useState(false);
  const tapTimesRef = useRef(tapTimesMs);
  const clicks = useMemo(() => listRhythmClicks(question), [question]);
  const judgement = useMemo(() => judgeTaps(question, tapTimesMs), [question, tapTimesMs]);
  const originMs = startTimeMs === undefined || isJudged ? undefined : startTimeMs - clicks[0].timeMs;
  const clickIndex = useClickIndex(clicks, originMs);
  const isAwaitingKey = !isPlaying && !isBlocked && !(isJudged && judgement.isRight);

  function changeTaps(timesMs: number[]): void {
    tapTimesRef.current = timesMs;
    setTapTimesMs(timesMs);
  }

  function playDemonstration(): void {
    play(createRhythmDemonstration(question));
  }

  function finishBar(): void {
    const { isRight, outcomes, extraTapTimesMs } = judgeTaps(question, tapTimesRef.current);
    if (extraTapTimesMs.length === 0 && outcomes.every((outcome) => outcome === 'missed')) return;
    setIsJudged(true);
    onResult(isRight);
    if (!isRight) playDemonstration();
  }

  function playClicks(): void {
    play(createRhythmProgram(question, profile.latencyMs ?? 0), finishBar);
  }

  function startCountIn(): void {
    changeTaps([]);
    playClicks();
  }

  const presentQuestion = useEffectEvent(() => {
    if (isAutoStarted) playClicks();
  });
  useEffect(() => presentQuestion(), []);
  useDelayedCall(onNext, isJudged && judgement.isRight ? NEXT_DELAY_MS : undefined);
  useInputEvents((event) => {
    const isPress = event.type === 'noteOn' || (event.type === 'sustain' && event.value > 0);
    if (isPress && isAwaitingKey) {
      if (isJudged) onNext();
      else startCountIn();
    } else if (event.type === 'noteOn' && originMs !== undefined) {
      changeTaps([...tapTimesRef.current, event.timeMs - originMs]);
    }
  });
  useExpectation(
    useMemo<Expectation>(() => {
      if (originMs === undefined) return { kind: isAwaitingKey ? 'ready' : 'none' };
      return { kind: 'timed', timeline: question.timeline, hands: ['R'], originMs, fromMs: 0 };
    }, [originMs, isAwaitingKey, question]),
  );

  const countInLength = clicks.filter(({ timeMs }) => timeMs < 0).length;
  const runningPhase = clickIndex < countInLength ? 'counting' : 'tapping';
  const beatCount = clicks.length - countInLength;
  const state: RhythmState = {
    phase: isJudged ? 'judged' : isPlaying ? runningPhase : 'ready',
    beatCount,
    beatIndex: clickIndex % beatCount,
    judgement,
  };
  return { state, startCountIn, playDemonstration };
}
