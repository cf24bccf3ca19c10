import type { NavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, type Ref, useMemo, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import type { StackParamList } from '@/app/navigation/routes';
import { FontScaleContext } from '@/components/ui/useLayout';
import { Colors } from '@/constants/colors';
import { Radius, Spacing } from '@/constants/layout';

import type { DevEnvironment } from './createDevEnvironment';
import { DevPanel } from './panel/DevPanel';
import { matchWindowToDevice, PREVIEW_DEVICES } from './panel/previewDevices';
import { useComputerKeys } from './panel/useComputerKeys';
import { usePanelSettings } from './panel/usePanelSettings';
import { loadSampleHistory } from './sampleHistory';

const PANEL_HEIGHT = 190;

interface DevRootProps {
  environment: DevEnvironment;
  navigationRef: Ref<NavigationContainerRef<StackParamList>>;
}

/** The app in a device-sized frame, with the stand-ins' panel below it, or behind a tab where it fills the window. */
export function DevRoot({ environment, navigationRef }: DevRootProps): ReactElement | null {
  const window = useWindowDimensions();
  const [settings, updateSettings] = usePanelSettings(environment);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  useComputerKeys(environment);

  const windowDevice = matchWindowToDevice(window.width, window.height);
  const device = windowDevice ?? PREVIEW_DEVICES[settings?.deviceName ?? 'phone'];
  const isFramed = !windowDevice;
  const width = Math.min(device.width, window.width);
  const height = isFramed ? Math.min(device.height, window.height - PANEL_HEIGHT) : device.height;
  const x = Math.round((window.width - width) / 2);
  const y = isFramed ? Math.max(0, Math.round((window.height - height - PANEL_HEIGHT) / 2)) : 0;
  const frame = useMemo(() => ({ x, y, width, height }), [x, y, width, height]);
  if (!settings) return null;

  return (
    <View style={styles.page}>
      <View style={[styles.frame, { left: x, top: y, width, height }, isFramed && styles.roundedFrame]}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={device.insets}>
            <FontScaleContext value={settings.fontScale}>
              <App services={environment.services} navigationRef={navigationRef} />
            </FontScaleContext>
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
      {(isFramed || isPanelOpen) && (
        <View
          testID="dev-panel"
          style={[styles.panel, isFramed ? { top: y + height + Spacing.md } : styles.floatingPanel]}
        >
          <DevPanel
            settings={settings}
            onChange={updateSettings}
            onLoadSampleHistory={() => void loadSampleHistory(environment.services)}
          />
        </View>
      )}
      {!isFramed && (
        <Pressable
          testID="dev-panel-tab"
          role="button"
          aria-label="Stand-ins"
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={styles.tab}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: Colors.switchTrack, overflow: 'hidden' },
  // Text is not selectable on a phone, and a caret would make the browser search the page at every frame.
  frame: { position: 'absolute', overflow: 'hidden', userSelect: 'none' },
  roundedFrame: { borderRadius: Radius.sheet, boxShadow: `0 0 0 6px ${Colors.text}` },
  panel: { position: 'absolute', left: Spacing.md, right: Spacing.md, alignItems: 'center' },
  floatingPanel: { bottom: Spacing.md },
  tab: {
    position: 'absolute',
    top: '50%',
    right: 0,
    width: 8,
    height: 44,
    marginTop: -22,
    borderTopLeftRadius: Radius.control,
    borderBottomLeftRadius: Radius.control,
    backgroundColor: Colors.primaryLight,
  },
});
