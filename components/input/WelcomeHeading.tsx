import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';

export function WelcomeHeading(): ReactElement {
  const { isTablet, isLargeText } = useLayout();
  const phoneVariant = isLargeText ? 'heading' : 'title';
  return (
    <View>
      <AppText role="heading" variant={isTablet ? 'figure' : phoneVariant}>
        Welcome to Clefstep
      </AppText>
      <AppText color={Colors.secondaryText}>Connect a keyboard, or start on the screen.</AppText>
    </View>
  );
}
