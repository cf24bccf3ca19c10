import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { convertToBeatBpm } from '@/engine/score/meter';
import { formatBarLabel } from '@/engine/text/barText';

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

export function PositionLabel({ session, title, modeLabel, isBarHidden }: PositionLabelProps): ReactElement {
  const { player, score, passage, mode } = session;
  const { isTablet, isNarrow, isLargeText } = useLayout();
  const bar = score.bars[usePlayerState(player, getBarIndex)];
  const tempoPct = usePlayerState(player, (state) => state.tools.tempoPct);
  const tempoText = `${Math.round((convertToBeatBpm(bar.quarterBpm, bar.meter) * tempoPct) / 100)} bpm`;
  const lastNumber = score.bars[passage.lastBarIndex].number;
  const barText = formatBarLabel(bar);
  const positionText =
    bar.number > 0 && passage.firstBarIndex === 0 ? `${barText} of ${lastNumber}` : barText;

  function getLines(): [string, string] {
    if (isBarHidden) return [title, modeLabel];
    if (isTablet) return [title, `${modeLabel} · ${positionText.toLowerCase()} · ${tempoText}`];
    if (!isNarrow && !isLargeText) return [positionText, `${modeLabel} · ${tempoText}`];
    const isTotalTooWide = isNarrow && (isLargeText || lastNumber > MAX_NARROW_TOTAL);
    return [isTotalTooWide ? barText : positionText, mode === 'play' ? tempoText : modeLabel];
  }

  const [firstLine, secondLine] = getLines();
  const maxScale = isTablet ? 1.5 : 1.2;
  return (
    <View
      accessible
      role="heading"
      aria-label={[title, modeLabel, ...(isBarHidden ? [] : [positionText, tempoText])].join(', ')}
      style={styles.label}
    >
      <AppText variant={isTablet ? 'section' : 'bodyStrong'} numberOfLines={1} maxScale={maxScale}>
        {firstLine}
      </AppText>
      <AppText variant="caption" color={Colors.mutedText} numberOfLines={1} maxScale={maxScale}>
        {secondLine}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
