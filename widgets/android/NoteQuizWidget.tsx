import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE, Radius, Spacing } from '@/constants/layout';
import { formatLink, TOOL_ROUTES } from '@/engine/widgets/links';
import { createNoteQuestions } from '@/engine/widgets/noteQuiz';

import { drawStaffSvg } from '../staffSvg';
import { FRAME_STYLE, getLinkProps, getTextStyle, type WidgetSize } from './frame';

const PADDING = 10;
const HEADING_HEIGHT = 20;

/** Each button carries the state that it leads to, so the widget stores nothing. */
export type QuizState = { seed: number; questionIndex: number; choiceIndex?: number };

function QuizButton({ label, nextState }: { label: string; nextState: QuizState }): ReactElement {
  return (
    <FlexWidget
      clickAction="SHOW_QUIZ_STATE"
      clickActionData={nextState}
      accessibilityLabel={label}
      style={{
        flex: 1,
        width: 0,
        height: MIN_TARGET_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: Radius.control,
        backgroundColor: Colors.primaryTint,
      }}
    >
      <TextWidget text={label} allowFontScaling={false} style={getTextStyle('label', Colors.primary)} />
    </FlexWidget>
  );
}

export function NoteQuizWidget({ state, size }: { state: QuizState; size: WidgetSize }): ReactElement {
  const { seed, questionIndex, choiceIndex } = state;
  const questions = createNoteQuestions(seed);
  const question = questions[questionIndex % questions.length];
  const choice = choiceIndex === undefined ? undefined : question.choices[choiceIndex];
  const feedbackColor = choice?.isRight ? Colors.rightText : Colors.missedText;
  const staffHeight = size.height - 2 * PADDING - HEADING_HEIGHT - MIN_TARGET_SIZE;
  return (
    <FlexWidget
      accessibilityLabel={choice?.feedback ?? 'Name the note'}
      style={{
        ...FRAME_STYLE,
        padding: PADDING,
        alignItems: 'center',
        backgroundColor: Colors.scoreBackground,
      }}
    >
      <TextWidget
        text={choice?.feedback ?? 'Name the note'}
        allowFontScaling={false}
        style={{
          ...(choice ? getTextStyle('bodyStrong', feedbackColor) : getTextStyle('caption', Colors.mutedText)),
          height: HEADING_HEIGHT,
        }}
      />
      <SvgWidget
        {...getLinkProps(formatLink(TOOL_ROUTES.noteReading))}
        accessibilityLabel={question.accessibilityText}
        svg={drawStaffSvg(question)}
        style={{ width: size.width - 2 * PADDING, height: staffHeight }}
      />
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', flexGap: Spacing.xs }}>
        {choice ? (
          <QuizButton label="Next note" nextState={{ seed, questionIndex: questionIndex + 1 }} />
        ) : (
          question.choices.map(({ name }, index) => (
            <QuizButton key={name} label={name} nextState={{ seed, questionIndex, choiceIndex: index }} />
          ))
        )}
      </FlexWidget>
    </FlexWidget>
  );
}
