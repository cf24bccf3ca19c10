import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/components/ui/tones';
import { useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';
import { describeTapFaults, getTapMarks } from '@/engine/trainers/rhythmAnswer';
import type { Question, RhythmState } from '@/types/trainers';

import { CountDots } from './CountDots';
import type { QuestionAction } from './QuestionActions';
import { QuestionCard, type QuestionText } from './QuestionCard';
import { QuestionStaff } from './QuestionStaff';

interface RhythmQuestionCardProps {
  question: Question;
  state: RhythmState;
  onStart(): void;
  onDemonstrate(): void;
  onNext(): void;
}

function getRhythmText({ item }: Question, { phase, judgement }: RhythmState): QuestionText {
  switch (phase) {
    case 'ready':
      return { title: item.prompt, message: 'Press a key to start the count-in.' };
    case 'counting':
      return { title: 'Count-in', message: 'Read the bar, then tap it on any key.' };
    case 'tapping':
      return { title: 'Tap now', message: item.instruction };
    case 'judged':
      return judgement.isRight
        ? { title: 'Right', message: 'Every tap was in time.', result: 'right' }
        : {
            title: describeTapFaults(judgement),
            message: `Tap on these counts:\n${item.name}`,
            result: 'missed',
          };
  }
}

export function RhythmQuestionCard({
  question,
  state,
  onStart,
  onDemonstrate,
  onNext,
}: RhythmQuestionCardProps): ReactElement {
  const { phase, beatCount, beatIndex, judgement } = state;
  const { isTablet, isLargeText } = useLayout();
  const isJudged = phase === 'judged';
  const marks = useMemo(() => getTapMarks(question, judgement, isJudged), [question, judgement, isJudged]);
  const inactiveTone: Tone = phase === 'tapping' ? 'primary' : 'neutral';
  const dots = Array.from({ length: beatCount }, (_, index) => ({
    text: String(index + 1),
    tone: index === beatIndex ? ('solid' as const) : inactiveTone,
  }));

  function listActions(): QuestionAction[] {
    if (phase === 'ready') return [{ label: 'Start', icon: 'play', onPress: onStart }];
    if (!isJudged || judgement.isRight) return [];
    return [
      { label: 'Next', icon: 'skip', onPress: onNext },
      { label: 'Hear the rhythm', icon: 'speaker', variant: 'secondary', onPress: onDemonstrate },
    ];
  }

  return (
    <QuestionCard {...getRhythmText(question, state)} actions={listActions()}>
      <View style={[styles.staff, isTablet && styles.tabletStaff]}>
        <QuestionStaff question={question} marks={marks} />
      </View>
      <View style={styles.beats}>
        <CountDots
          dots={dots}
          size={isTablet ? 60 : isLargeText ? 38 : 30}
          label={`${beatCount} beats in the bar`}
        />
      </View>
    </QuestionCard>
  );
}

const styles = StyleSheet.create({
  staff: { flex: 1 },
  tabletStaff: { maxHeight: 200 },
  beats: { paddingBottom: Spacing.sm },
});
