import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import {
  addAnswerChoice,
  addAnswerKey,
  EMPTY_ANSWER,
  isAnswerComplete,
} from '@/engine/trainers/playedAnswer';
import { createNotationProgram, listStepPitches } from '@/engine/trainers/question';
import { useSoundPlayback } from '@/hooks/audio/useSoundPlayback';
import { useExpectation } from '@/hooks/useExpectation';
import { useInputEvents } from '@/hooks/useInputEvents';
import type { Expectation } from '@/types/expectation';
import type { PlayedAnswer, Question } from '@/types/trainers';

import { useDelayedCall } from './useDelayedCall';
import type { QuestionListeners } from './useTrainerRound';

interface PitchQuestion {
  answer: PlayedAnswer;
  isSounding: boolean;
  chooseAnswer(choice: string): void;
  playSound(): void;
}

/** How long a finished answer stays on screen. */
const READ_ITEM_DELAY_MS = 450;
const EAR_ITEM_DELAY_MS = 900;
const MISSED_ITEM_DELAY_MS = 1300;

function getNextDelayMs(question: Question, answer: PlayedAnswer): number | undefined {
  if (!isAnswerComplete(question, answer)) return undefined;
  if (answer.miss) return MISSED_ITEM_DELAY_MS;
  return question.item.soundNotation ? EAR_ITEM_DELAY_MS : READ_ITEM_DELAY_MS;
}

/** One question that is answered with the right keys, or by choosing. Mount it afresh for each. */
export function usePitchQuestion(question: Question, { onResult, onNext }: QuestionListeners): PitchQuestion {
  const { soundNotation } = question.item;
  const { isPlaying, play } = useSoundPlayback();
  const [answer, setAnswer] = useState(EMPTY_ANSWER);
  const [isPresented, setIsPresented] = useState(soundNotation === undefined);
  // The keys of a chord can arrive between two renders.
  const answerRef = useRef(answer);

  function playSound(): void {
    if (soundNotation) play(createNotationProgram(soundNotation), () => setIsPresented(true));
  }

  function changeAnswer(nextAnswer: PlayedAnswer): void {
    if (nextAnswer === answerRef.current) return;
    answerRef.current = nextAnswer;
    setAnswer(nextAnswer);
    if (nextAnswer.miss || isAnswerComplete(question, nextAnswer)) onResult(!nextAnswer.miss);
  }

  const presentQuestion = useEffectEvent(playSound);
  useEffect(() => presentQuestion(), []);
  useDelayedCall(onNext, getNextDelayMs(question, answer));
  useInputEvents((event) => {
    if (event.type === 'noteOn') changeAnswer(addAnswerKey(question, answerRef.current, event.pitch));
  });
  useExpectation(
    useMemo<Expectation>(
      () => (isPresented ? { kind: 'untimed', chords: listStepPitches(question) } : { kind: 'none' }),
      [isPresented, question],
    ),
  );

  return {
    answer,
    isSounding: isPlaying,
    chooseAnswer: (choice) => changeAnswer(addAnswerChoice(question, answerRef.current, choice)),
    playSound,
  };
}
