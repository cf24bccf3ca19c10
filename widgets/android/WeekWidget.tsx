import type { ReactElement } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';
import type { WeekContent } from '@/types/widgets';

import { FRAME_STYLE, getLinkProps, getTextStyle, type WidgetSize } from './frame';

const BAR_WIDTH = 13;
/** The padding and the three lines of text. */
const FIXED_HEIGHT = 104;

function DayBar({ day, height }: { day: WeekContent['days'][number]; height: number }): ReactElement {
  const barStyle = { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 };
  return (
    <FlexWidget style={{ flex: 1, width: 0, alignItems: 'center' }}>
      <FlexWidget
        style={{ ...barStyle, height, justifyContent: 'flex-end', backgroundColor: Colors.neutralTint }}
      >
        {day.fraction > 0 && (
          <FlexWidget
            style={{
              ...barStyle,
              height: Math.max(BAR_WIDTH, Math.round(height * day.fraction)),
              backgroundColor: day.isToday ? Colors.primary : Colors.primaryLight,
            }}
          />
        )}
      </FlexWidget>
      <TextWidget
        text={day.initial}
        allowFontScaling={false}
        style={{
          ...(day.isToday
            ? getTextStyle('smallStrong', Colors.primary)
            : getTextStyle('small', Colors.mutedText)),
          marginTop: Spacing.xs,
        }}
      />
    </FlexWidget>
  );
}

export function WeekWidget({ week, size }: { week: WeekContent; size: WidgetSize }): ReactElement {
  const barHeight = Math.max(BAR_WIDTH, size.height - FIXED_HEIGHT);
  return (
    <FlexWidget
      {...getLinkProps(week.url)}
      accessibilityLabel={week.accessibilityText}
      style={{ ...FRAME_STYLE, padding: Spacing.md, alignItems: 'center', backgroundColor: Colors.card }}
    >
      <TextWidget
        text="This week"
        allowFontScaling={false}
        style={getTextStyle('caption', Colors.mutedText)}
      />
      <TextWidget
        text={week.minutesText}
        allowFontScaling={false}
        style={getTextStyle('title', Colors.text)}
      />
      <FlexWidget
        style={{ flex: 1, height: 0, width: 'match_parent', flexDirection: 'row', alignItems: 'flex-end' }}
      >
        {week.days.map((day, dayIndex) => (
          <DayBar key={dayIndex} day={day} height={barHeight} />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}
