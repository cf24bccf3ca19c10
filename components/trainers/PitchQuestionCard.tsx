import { type ReactElement, useMemo } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { describeMiss, formatStep, getAnswerMarks } from '@/engine/trainers/answerDisplay';
import { isAnswerComplete } from '@/engine/trainers/playedAnswer';
import type { PlayedAnswer, Question } from '@/types/trainers';

import { ChoiceTiles } from './ChoiceTiles';
import { CountDots } from './CountDots';
import type { QuestionAction } from './QuestionActions';
import { QuestionCard, type QuestionText } from './QuestionCard';
import { QuestionStaff } from './QuestionStaff';
import { ReplayButton } from './ReplayButton';

interface PitchQuestionCardProps {
  question: Question;
  answer: PlayedAnswer;
  isSounding: boolean;
  onChoose(choice: string): void;
  onPlaySound(): void;
  onNext(): void;
}

/** A longer chord symbol takes smaller text on a phone. */
const MAX_DISPLAY_SYMBOL_LENGTH = 5;
const REPLAY_LABEL = 'Hear again';

function getQuestionText(question: Question, answer: PlayedAnswer): QuestionText {
  const { prompt, instruction, name } = question.item;
  if (answer.miss) return { ...describeMiss(question, answer.miss), result: 'missed' };
  if (isAnswerComplete(question, answer)) return { title: 'Right', message: name, result: 'right' };
  return { title: prompt, message: instruction };
}

/** The notes of an echo: named once they have been played, and the first from the start. */
function EchoDots({ question, answer }: Pick<PitchQuestionCardProps, 'question' | 'answer'>): ReactElement {
  const { isTablet, isNarrow, isLargeText } = useLayout();
  const phoneSize = isLargeText ? 44 : isNarrow ? 36 : 40;
  const dots = question.steps.map((_, index) => {
    const text = index === 0 || index < answer.stepIndex ? formatStep(question, index) : '?';
    if (index < answer.stepIndex) return { text, tone: 'success' as const };
    return { text, tone: index === answer.stepIndex ? ('solid' as const) : ('neutral' as const) };
  });
  const label = `${answer.stepIndex} of ${dots.length} notes played. The first is ${dots[0].text}.`;
  return <CountDots dots={dots} size={isTablet ? 96 : phoneSize} label={label} />;
}

export function PitchQuestionCard(props: PitchQuestionCardProps): ReactElement {
  const { question, answer, isSounding, onChoose, onPlaySound, onNext } = props;
  const { item } = question;
  const { isTablet, isTallTablet } = useLayout();
  const marks = useMemo(() => getAnswerMarks(question, answer), [question, answer]);
  const text = getQuestionText(question, answer);
  const isRevealed = text.result !== undefined;
  const hasReplayFigure = isTallTablet && item.choices !== undefined && !isRevealed;

  function renderFigure(): ReactElement | null {
    if (item.choices && !isTallTablet) return null;
    if (isRevealed || !(item.symbol || item.soundNotation))
      return <QuestionStaff question={question} marks={marks} />;
    if (item.symbol) {
      const phoneVariant = item.symbol.length <= MAX_DISPLAY_SYMBOL_LENGTH ? 'display' : 'figure';
      return (
        <AppText variant={isTablet ? 'poster' : phoneVariant} color={Colors.notation} isCentered>
          {item.symbol}
        </AppText>
      );
    }
    if (!item.choices) return <EchoDots question={question} answer={answer} />;
    return <ReplayButton label={REPLAY_LABEL} isSounding={isSounding} onPress={onPlaySound} />;
  }

  const actions: QuestionAction[] = [];
  if (answer.miss) actions.push({ label: 'Next', icon: 'skip', onPress: onNext });
  if (item.soundNotation && !hasReplayFigure)
    actions.push({ label: REPLAY_LABEL, icon: 'speaker', variant: 'secondary', onPress: onPlaySound });

  return (
    <QuestionCard {...text} actions={actions}>
      {renderFigure()}
      {item.choices && (
        <ChoiceTiles
          choices={item.choices}
          rightChoice={isRevealed ? item.rightChoice : undefined}
          wrongChoice={answer.miss?.choice}
          onChoose={onChoose}
        />
      )}
    </QuestionCard>
  );
}
