import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useLayout } from '@/components/ui/useLayout';
import { Spacing } from '@/constants/layout';

import type { MapUnit, MapUnitsProps } from './mapModel';
import { describeUnit } from './pathText';
import { UnitBadge } from './UnitBadge';

function renderStatus({ status, bestScore }: MapUnit): ReactElement | undefined {
  if (status === 'skipped') return <Pill label="Skipped" tone="neutral" />;
  return bestScore === undefined ? undefined : <Pill label={`Best ${bestScore}`} tone="success" />;
}

/** Units as rows, each with its summary. */
export function UnitList({
  mapUnits,
  onUnitPress,
  hasTwoColumns,
}: MapUnitsProps & { hasTwoColumns?: boolean }): ReactElement {
  const { isTablet, isLargeText } = useLayout();
  const columnLength = hasTwoColumns ? Math.ceil(mapUnits.length / 2) : mapUnits.length;
  const columns = [mapUnits.slice(0, columnLength), mapUnits.slice(columnLength)].filter(
    (column) => column.length > 0,
  );
  const rowStyle = isTablet && !isLargeText && styles.tallRow;
  return (
    <View style={[styles.columns, isTablet && styles.grow]}>
      {columns.map((column) => (
        <View key={column[0].unit.id} style={styles.column}>
          {column.map((mapUnit, index) => (
            <ListRow
              key={mapUnit.unit.id}
              title={mapUnit.unit.title}
              subtitle={mapUnit.unit.summary}
              leading={<UnitBadge mapUnit={mapUnit} size={36} />}
              trailing={renderStatus(mapUnit)}
              hasDivider={index > 0}
              accessibilityLabel={describeUnit(mapUnit.unit, mapUnit.status)}
              onPress={() => onUnitPress(mapUnit)}
              style={rowStyle}
            />
          ))}
          {column.length < columnLength && <View style={rowStyle} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: Spacing.xl },
  column: { flex: 1 },
  grow: { flexGrow: 1 },
  tallRow: { flexGrow: 1, flexBasis: 76 },
});
