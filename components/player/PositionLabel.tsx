import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { countPrintedBars } from '@/engine/library/countPrintedBars';
import { convertToBeatBpm } from '@/engine/score/meter';
import { formatBarLabel } from '@/engine/text/barText';
import type { Bar, BarRange } from '@/types/score';

import type { SessionModel } from './sessionModel';
import { getBarIndex, usePlayerState } from './usePlayerState';

interface PositionLabelProps {
  session: SessionModel;
  title: string;
  modeLabel: string;
  /** The music has no bars to count, so the title stands in for the position. */
  isBarHidden: boolean;
}

/** A small phone has room for the total only when it has two digits. */
const MAX_NARROW_TOTAL = 99;
/** On a phone, a longer mode label leaves no room for the tempo beside it. */
const MAX_MODE_LABEL_LENGTH = 9;

/** `undefined` unless the passage's bar numbers run from 1 to its bar count, which an excerpt's do not. */
function getBarTotal(bars: Bar[], { firstBarIndex, lastBarIndex }: BarRange): number | undefined {
  const barCount = countPrintedBars(bars.slice(firstBarIndex, lastBarIndex + 1));
  return barCount === bars[lastBarIndex].number ? barCount : undefined;
}

export function PositionLabel({ session, title, modeLabel, isBarHidden }: PositionLabelProps): ReactElement {
  const { player, score, passage, mode } = session;
  const { isTablet, isNarrow, isLargeText } = useLayout();
  const bar = score.bars[usePlayerState(player, getBarIndex)];
  const tempoPct = usePlayerState(player, (state) => state.tools.tempoPct);
  const tempoText = `${Math.round((convertToBeatBpm(bar.quarterBpm, bar.meter) * tempoPct) / 100)} bpm`;
  const barTotal = useMemo(() => getBarTotal(score.bars, passage), [score, passage]);
  const barText = formatBarLabel(bar);
  const positionText = bar.number > 0 && barTotal !== undefined ? `${barText} of ${barTotal}` : barText;

  function getLines(): [string, string] {
    if (isBarHidden) return [title, modeLabel];
    if (isTablet) return [title, `${modeLabel} · ${positionText.toLowerCase()} · ${tempoText}`];
    const hasRoomForBoth = !isNarrow && !isLargeText && modeLabel.length <= MAX_MODE_LABEL_LENGTH;
    if (hasRoomForBoth) return [positionText, `${modeLabel} · ${tempoText}`];
    const isTotalTooWide = isLargeText || (barTotal ?? 0) > MAX_NARROW_TOTAL;
    return [isTotalTooWide ? barText : positionText, mode === 'play' ? tempoText : modeLabel];
  }

  const [firstLine, secondLine] = getLines();
  return (
    <View
      accessible
      role="heading"
      aria-label={[title, modeLabel, ...(isBarHidden ? [] : [positionText, tempoText])].join(', ')}
      style={styles.label}
    >
      <AppText variant={isTablet ? 'section' : 'bodyStrong'} numberOfLines={1}>
        {firstLine}
      </AppText>
      <AppText variant="caption" color={Colors.mutedText} numberOfLines={1}>
        {secondLine}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
