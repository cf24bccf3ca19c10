import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Colors } from '@/constants/colors';
import { Radius } from '@/constants/layout';
import type { UnitStatus } from '@/types/path';

import type { MapUnit } from './mapModel';

const APPEARANCES: Record<UnitStatus | 'current', { fill: string; foreground: string; icon?: IconName }> = {
  current: { fill: Colors.primary, foreground: Colors.inverseText, icon: 'play' },
  open: { fill: Colors.primaryTintPressed, foreground: Colors.primary, icon: 'play' },
  passed: { fill: Colors.right, foreground: Colors.inverseText, icon: 'check' },
  skipped: { fill: Colors.neutralTint, foreground: Colors.secondaryText, icon: 'skip' },
  locked: { fill: Colors.neutralTint, foreground: Colors.mutedText },
};

/** A unit's status as a disc. A locked unit shows its number. */
export function UnitBadge({ mapUnit, size }: { mapUnit: MapUnit; size: number }): ReactElement {
  const { unit, status, isCurrent } = mapUnit;
  const { fill, foreground, icon } = APPEARANCES[isCurrent ? 'current' : status];
  return (
    <View
      style={[styles.badge, isCurrent && styles.halo, { width: size, height: size, backgroundColor: fill }]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.42)} color={foreground} />
      ) : (
        <AppText variant="label" color={foreground} maxScale={1.3}>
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
