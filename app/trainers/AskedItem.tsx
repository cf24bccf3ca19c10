import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { CalibrationOfferDialog } from '@/components/calibration/CalibrationOfferDialog';
import { PitchQuestionCard } from '@/components/trainers/PitchQuestionCard';
import { RhythmQuestionCard } from '@/components/trainers/RhythmQuestionCard';
import { useInput } from '@/context/InputContext';
import { useServices } from '@/context/ServicesContext';
import { getAnswerKeyStates } from '@/engine/trainers/answerDisplay';
import { createQuestion, listStepPitches } from '@/engine/trainers/question';
import { useCalibrationOffer } from '@/hooks/calibration/useCalibrationOffer';
import { useKeyHighlights } from '@/hooks/trainers/useKeyHighlights';
import { usePitchQuestion } from '@/hooks/trainers/usePitchQuestion';
import { useRhythmQuestion } from '@/hooks/trainers/useRhythmQuestion';
import type { QuestionListeners } from '@/hooks/trainers/useTrainerRound';
import type { KeyState } from '@/types/scoreView';
import type { KeyedStore } from '@/types/store';
import type { Question, TrainerItem } from '@/types/trainers';

interface SharedProps {
  isFirstItem: boolean;
  keyStates: KeyedStore<KeyState>;
  listeners: QuestionListeners;
}

type QuestionProps = SharedProps & { question: Question };

function AskedPitches({ question, keyStates, listeners }: QuestionProps): ReactElement {
  const { answer, isSounding, chooseAnswer, playSound } = usePitchQuestion(question, listeners);
  useKeyHighlights(
    keyStates,
    useMemo(() => getAnswerKeyStates(question, answer), [question, answer]),
  );
  return (
    <PitchQuestionCard
      question={question}
      answer={answer}
      isSounding={isSounding}
      onChoose={chooseAnswer}
      onPlaySound={playSound}
      onNext={listeners.onNext}
    />
  );
}

function AskedRhythm({ question, isFirstItem, keyStates, listeners }: QuestionProps): ReactElement {
  const navigation = useNavigation<StackScreenProps<'Trainer'>['navigation']>();
  const calibrationOffer = useCalibrationOffer();
  const isOfferVisible = useIsFocused() && calibrationOffer.isOffered && isFirstItem;
  const { state, startCountIn, playDemonstration } = useRhythmQuestion(question, {
    ...listeners,
    isAutoStarted: !isFirstItem,
    isBlocked: isOfferVisible,
  });
  useKeyHighlights(keyStates);
  return (
    <>
      <RhythmQuestionCard
        question={question}
        state={state}
        onStart={startCountIn}
        onDemonstrate={playDemonstration}
        onNext={listeners.onNext}
      />
      <CalibrationOfferDialog
        isVisible={isOfferVisible}
        onCalibrate={() => navigation.navigate('Calibration')}
        onDecline={calibrationOffer.declineOffer}
      />
    </>
  );
}

/** Asks one item. `item` is read once: give each item of a round its own `key`. */
export function AskedItem({ item, ...sharedProps }: SharedProps & { item: TrainerItem }): ReactElement {
  const { audioOutput } = useServices();
  const { inputKind } = useInput();
  const [question] = useState(() => createQuestion(item));
  useEffect(() => {
    if (inputKind === 'screen') audioOutput.preloadPitches([...new Set(listStepPitches(question).flat())]);
  }, [audioOutput, inputKind, question]);
  const Asked = item.toleranceMs === undefined ? AskedPitches : AskedRhythm;
  return <Asked question={question} {...sharedProps} />;
}
