import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Colors } from '@/constants/colors';
import { Radius } from '@/constants/layout';
import type { UnitStatus } from '@/types/path';

import type { MapUnit } from './mapModel';

const APPEARANCES: Record<UnitStatus | 'current', { fill: string; ink: string; icon?: IconName }> = {
  current: { fill: Colors.primary, ink: Colors.inverseText, icon: 'play' },
  open: { fill: Colors.primaryTintPressed, ink: Colors.primary, icon: 'play' },
  passed: { fill: Colors.right, ink: Colors.inverseText, icon: 'check' },
  skipped: { fill: Colors.neutralTint, ink: Colors.secondaryText, icon: 'skip' },
  locked: { fill: Colors.neutralTint, ink: Colors.mutedText },
};

/** A unit's status as a disc. A locked unit shows its number. */
export function UnitBadge({ mapUnit, size }: { mapUnit: MapUnit; size: number }): ReactElement {
  const { unit, status, isCurrent } = mapUnit;
  const { fill, ink, icon } = APPEARANCES[isCurrent ? 'current' : status];
  return (
    <View
      style={[styles.badge, isCurrent && styles.halo, { width: size, height: size, backgroundColor: fill }]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.42)} color={ink} />
      ) : (
        <AppText variant="label" color={ink} maxScale={1.3}>
          {unit.id}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: Radius.round },
  halo: { boxShadow: `0 0 0 5px ${Colors.primaryHalo}` },
});
