import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useMeasuredSize } from '@/components/ui/useMeasuredSize';
import { Colors } from '@/constants/colors';
import { MIN_TARGET_SIZE } from '@/constants/layout';
import { clampValue } from '@/engine/math/statistics';

import type { MapUnit, MapUnitsProps } from './mapModel';
import { describeUnit } from './pathText';
import { UnitBadge } from './UnitBadge';

const TRAIL_HEIGHT = 150;
const TOP_MARGIN = 8;
const SIDE_MARGIN = 8;
/** Every second unit sits this much lower. */
const ALTERNATE_UNIT_OFFSET = 44;
const LABEL_MARGIN = 9;
/** A narrower column takes smaller text. */
const MIN_REGULAR_COLUMN_WIDTH = 72;
const MAX_BADGE_SIZE = 52;

function getLabelColor({ status, isCurrent }: MapUnit): string {
  if (isCurrent) return Colors.primary;
  return status === 'locked' ? Colors.mutedText : Colors.text;
}

/** A chapter's units along a winding line, which is solid after each passed unit. */
export function UnitTrail({ mapUnits, onUnitPress }: MapUnitsProps): ReactElement {
  const [size, measurementProps] = useMeasuredSize();
  const columnWidth = ((size?.width ?? 0) - 2 * SIDE_MARGIN) / mapUnits.length;
  const badgeSize = clampValue(columnWidth * 0.62, MIN_TARGET_SIZE, MAX_BADGE_SIZE);
  // A label may reach into the neighbouring columns, up to their badges.
  const labelWidth = Math.min(2 * columnWidth - badgeSize - 2 * LABEL_MARGIN, columnWidth + 2 * SIDE_MARGIN);
  const getX = (index: number): number => SIDE_MARGIN + (index + 0.5) * columnWidth;
  const getTop = (index: number): number => TOP_MARGIN + (index % 2) * ALTERNATE_UNIT_OFFSET;

  function getLinePath(isPassed: boolean): string {
    return mapUnits
      .slice(0, -1)
      .map(({ status }, index) => {
        if ((status === 'passed') !== isPassed) return '';
        const [startY, endY] = [getTop(index) + badgeSize / 2, getTop(index + 1) + badgeSize / 2];
        const middleX = getX(index + 0.5);
        return `M${getX(index)} ${startY}C${middleX} ${startY} ${middleX} ${endY} ${getX(index + 1)} ${endY}`;
      })
      .join('');
  }

  return (
    <View {...measurementProps} style={styles.trail}>
      {size && (
        <>
          <Svg
            aria-hidden
            width={size.width}
            height={TRAIL_HEIGHT}
            fill="none"
            strokeWidth={5}
            strokeLinecap="round"
          >
            <Path d={getLinePath(false)} stroke={Colors.primaryTintPressed} strokeDasharray="1 10" />
            <Path d={getLinePath(true)} stroke={Colors.right} />
          </Svg>
          {mapUnits.map((mapUnit, index) => (
            <Pressable
              key={mapUnit.unit.id}
              role="button"
              aria-label={describeUnit(mapUnit.unit, mapUnit.status)}
              onPress={() => onUnitPress(mapUnit)}
              style={({ pressed }) => [
                styles.unit,
                { left: getX(index) - labelWidth / 2, top: getTop(index), width: labelWidth },
                pressed && styles.pressed,
              ]}
            >
              <UnitBadge mapUnit={mapUnit} size={badgeSize} />
              <AppText
                variant={columnWidth < MIN_REGULAR_COLUMN_WIDTH ? 'smallStrong' : 'captionStrong'}
                color={getLabelColor(mapUnit)}
                isCentered
              >
                {mapUnit.unit.title}
              </AppText>
            </Pressable>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { height: TRAIL_HEIGHT },
  unit: { position: 'absolute', alignItems: 'center', gap: 7 },
  pressed: { transform: [{ scale: 0.94 }] },
});
