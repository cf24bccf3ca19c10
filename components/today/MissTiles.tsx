import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Radius, Spacing } from '@/constants/layout';

const MAX_TILE_COUNTS = { phone: 4, tablet: 6 };
/** Up to this length, a name such as "F♯4" takes the large text style. */
const MAX_SHORT_NAME_LENGTH = 4;

/** The first items of a trainer review, as tiles that fill the parent. */
export function MissTiles({ names }: { names: string[] }): ReactElement {
  const { isTablet } = useLayout();
  const listedNames = names.slice(0, MAX_TILE_COUNTS[isTablet ? 'tablet' : 'phone']);
  const areNamesShort = listedNames.every((name) => name.length <= MAX_SHORT_NAME_LENGTH);
  const [shortVariant, longVariant] = isTablet
    ? (['figure', 'section'] as const)
    : (['title', 'label'] as const);
  const flexBasis = areNamesShort && !isTablet ? '20%' : '40%';
  return (
    <View style={styles.tiles}>
      {listedNames.map((name, index) => (
        <View key={index} style={[styles.tile, { flexBasis }]}>
          <AppText variant={areNamesShort ? shortVariant : longVariant} color={Colors.missedText} isCentered>
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexGrow: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: Spacing.sm,
    paddingVertical: Spacing.xs,
  },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: Spacing.xs,
    borderRadius: Radius.control,
    borderWidth: 1,
    borderColor: Colors.border,
    backgroundColor: Colors.card,
  },
});
