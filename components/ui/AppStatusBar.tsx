import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useLayout } from './useLayout';

/** An iPhone hides its status bar in landscape. Android would keep it, and take 24 pt from the score. */
export function AppStatusBar(): ReactElement {
  const { isTablet } = useLayout();
  return <StatusBar style="dark" hidden={!isTablet} />;
}
