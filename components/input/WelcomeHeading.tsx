import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLayout } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';

export function WelcomeHeading(): ReactElement {
  const { isTablet } = useLayout();
  return (
    <View>
      <AppText role="heading" variant={isTablet ? 'figure' : 'title'}>
        Welcome to Clefstep
      </AppText>
      <AppText color={Colors.secondaryText} maxScale={1.3}>
        Connect a keyboard, or start on the screen.
      </AppText>
    </View>
  );
}
