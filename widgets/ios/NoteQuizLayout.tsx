import { Button, HStack, Image, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  aspectRatio,
  background,
  buttonStyle,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  padding,
  resizable,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { ReactElement } from 'react';

import type { NoteQuestion } from '@/types/widgets';

import type { LayoutProps } from './layout';

interface QuizState {
  questionIndex: number;
  /** -1 until the question is answered. */
  choiceIndex: number;
}

export function NoteQuizLayout(
  props: LayoutProps<QuizState & { questions: (NoteQuestion & { imageUrl: string })[]; url: string }>,
): ReactElement {
  'widget';
  if (!props.colors) return <Text modifiers={[containerBackground('white', 'widget')]}>Name the note</Text>;
  const { colors, questions, questionIndex, choiceIndex } = props;
  const question = questions[questionIndex % questions.length];
  const choice = choiceIndex < 0 ? undefined : question.choices[choiceIndex];
  const feedbackColor = choice?.isRight ? colors.rightText : colors.missedText;

  // The extension merges what `onPress` returns into the props.
  const drawButton = (label: string, nextState: QuizState): ReactElement => (
    <Button key={label} target={label} onPress={() => nextState} modifiers={[buttonStyle('plain')]}>
      <Text
        modifiers={[
          font({ size: 15, weight: 'semibold', design: 'rounded' }),
          foregroundStyle(colors.primary),
          frame({ maxWidth: Infinity, minHeight: 44 }),
          background(colors.primaryWash),
          clipShape('roundedRectangle', 12),
        ]}
      >
        {label}
      </Text>
    </Button>
  );

  return (
    <VStack
      spacing={2}
      modifiers={[
        padding({ all: 10 }),
        containerBackground(colors.scoreBackground, 'widget'),
        widgetURL(props.url),
      ]}
    >
      <Text
        modifiers={[
          font({ size: 12, weight: choice ? 'semibold' : 'regular' }),
          foregroundStyle(choice ? feedbackColor : colors.mutedText),
        ]}
      >
        {choice?.feedback ?? 'Name the note'}
      </Text>
      <Image
        uiImage={question.imageUrl}
        modifiers={[
          resizable(),
          aspectRatio({ contentMode: 'fit' }),
          frame({ maxHeight: Infinity }),
          accessibilityLabel(question.accessibilityText),
        ]}
      />
      <HStack spacing={4}>
        {choice
          ? drawButton('Next note', { questionIndex: questionIndex + 1, choiceIndex: -1 })
          : question.choices.map(({ name }, index) =>
              drawButton(name, { questionIndex, choiceIndex: index }),
            )}
      </HStack>
    </VStack>
  );
}
