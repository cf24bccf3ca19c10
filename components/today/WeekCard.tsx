import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Radius, Spacing } from '@/constants/layout';
import { getDailyMinutes, getWeekdayIndex, getWeekMinutes } from '@/engine/progress/week';
import { formatCount } from '@/engine/text/formatCount';
import type { PlayingWeek } from '@/types/runs';

const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
/** A column is full at this many minutes, or at the week's longest day if that is more. */
const MIN_SCALE_MINUTES = 15;

export function WeekCard({ week, currentDate }: { week: PlayingWeek; currentDate: Date }): ReactElement {
  const { isTablet, isPortrait } = useLayout();
  const dailyMinutes = getDailyMinutes(week);
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...dailyMinutes);
  const track = isTablet ? { width: 20, height: isPortrait ? 200 : 120 } : { width: 14, height: 52 };

  function renderDay(minutes: number, dayIndex: number): ReactElement {
    const isToday = dayIndex === getWeekdayIndex(currentDate);
    const fillHeight = minutes === 0 ? 0 : Math.max(track.width, (track.height * minutes) / scaleMinutes);
    return (
      <View
        key={dayIndex}
        accessible
        role="img"
        aria-label={`${DAY_NAMES[dayIndex]}, ${formatCount(minutes, 'minute')}`}
        style={styles.day}
      >
        {isTablet && (
          <AppText variant="small" color={Colors.mutedText}>
            {minutes > 0 ? minutes : ' '}
          </AppText>
        )}
        <View style={[styles.track, track]}>
          <View style={[styles.fill, isToday && styles.todayFill, { height: fillHeight }]} />
        </View>
        <AppText
          variant={isToday ? 'smallStrong' : 'small'}
          color={isToday ? Colors.primary : Colors.mutedText}
        >
          {DAY_NAMES[dayIndex][0]}
        </AppText>
      </View>
    );
  }

  return (
    <Card style={[isTablet ? styles.tabletCard : styles.card, isPortrait && styles.portraitCard]}>
      <View style={styles.heading}>
        <AppText role="heading" variant={isTablet ? 'section' : 'label'}>
          This week
        </AppText>
        <AppText variant={isTablet ? 'section' : 'label'} color={Colors.primary}>
          {`${getWeekMinutes(week)} min`}
        </AppText>
      </View>
      <View style={styles.days}>{dailyMinutes.map(renderDay)}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingTop: 10, paddingBottom: Spacing.sm, gap: Spacing.sm },
  tabletCard: { padding: Spacing.lg, gap: Spacing.md },
  portraitCard: { flexGrow: 1, justifyContent: 'space-between' },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: Spacing.sm },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: Spacing.xs },
  track: { justifyContent: 'flex-end', borderRadius: Radius.round, backgroundColor: Colors.track },
  fill: { borderRadius: Radius.round, backgroundColor: Colors.primaryLight },
  todayFill: { backgroundColor: Colors.primary },
});
