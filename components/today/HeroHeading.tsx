import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Spacing } from '@/constants/layout';

interface HeroHeadingProps {
  label: string;
  title: string;
  detail: string;
}

export function HeroHeading({ label, title, detail }: HeroHeadingProps): ReactElement {
  const { isLargeText, isTablet } = useLayout();
  return (
    <View>
      <Pill label={label} tone="hero" style={styles.pill} />
      <AppText
        role="heading"
        variant="title"
        color={Colors.inverseText}
        numberOfLines={isLargeText || isTablet ? 2 : 1}
      >
        {title}
      </AppText>
      <AppText color={Colors.heroSecondaryText}>{detail}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'flex-start', marginBottom: Spacing.xs + 2 },
});
