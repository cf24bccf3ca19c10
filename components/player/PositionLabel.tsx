import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { convertToBeatBpm } from '@/engine/score/meter';

import type { SessionModel } from './sessionModel';
import { getBarIndex, usePlayerState } from './usePlayerState';

interface PositionLabelProps {
  session: SessionModel;
  title: string;
  modeLabel: string;
}

export function PositionLabel({
  session: { player, score, passage, mode },
  title,
  modeLabel,
}: PositionLabelProps): ReactElement {
  const { isTablet, isNarrow, isLargeText } = useLayout();
  const bar = score.bars[usePlayerState(player, getBarIndex)];
  const tempoPct = usePlayerState(player, (state) => state.tools.tempoPct);
  const tempoText = `${Math.round((convertToBeatBpm(bar.quarterBpm, bar.meter) * tempoPct) / 100)} bpm`;
  const isShort = !isTablet && (isNarrow || isLargeText);
  const lastNumber = score.bars[passage.lastBarIndex].number;
  const hasRoomForTotal = !isShort || (!isLargeText && lastNumber < 100);
  const totalText = hasRoomForTotal && passage.firstBarIndex === 0 ? ` of ${lastNumber}` : '';
  const barText = bar.number === 0 ? 'Pickup' : `Bar ${bar.number}${totalText}`;
  const detailParts = isTablet ? [modeLabel, barText.toLowerCase(), tempoText] : [modeLabel, tempoText];
  const shortDetail = mode === 'play' ? tempoText : modeLabel;
  return (
    <View
      accessible
      role="heading"
      aria-label={[title, modeLabel, barText, tempoText].join(', ')}
      style={styles.label}
    >
      <AppText
        variant={isTablet ? 'section' : 'bodyStrong'}
        numberOfLines={1}
        maxScale={isTablet ? 1.5 : 1.2}
      >
        {isTablet ? title : barText}
      </AppText>
      <AppText variant="caption" color={Colors.mutedText} numberOfLines={1} maxScale={isTablet ? 1.5 : 1.2}>
        {isShort ? shortDetail : detailParts.join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
