import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FontScaleContext } from '@/components/ui/useLayout';
import { PREVIEW_DEVICES } from '@/dev/panel/previewDevices';

/** Renders `element` with a device's window, insets and text scale. */
export function renderComponent(element, { deviceName = 'phone', fontScale = 1 } = {}) {
  const { width, height, insets } = PREVIEW_DEVICES[deviceName];
  return render(
    <SafeAreaProvider initialMetrics={{ frame: { x: 0, y: 0, width, height }, insets }}>
      <FontScaleContext value={fontScale}>{element}</FontScaleContext>
    </SafeAreaProvider>,
  );
}
