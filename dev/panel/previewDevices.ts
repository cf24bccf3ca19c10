import type { EdgeInsets } from 'react-native-safe-area-context';

export interface PreviewDevice {
  width: number;
  height: number;
  insets: EdgeInsets;
}

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };
const PHONE_INSETS = { top: 0, bottom: 21, left: 47, right: 47 };
const TABLET_INSETS = { top: 24, bottom: 20, left: 0, right: 0 };

export const PREVIEW_DEVICES = {
  smallPhone: { width: 667, height: 375, insets: NO_INSETS },
  phone: { width: 844, height: 390, insets: PHONE_INSETS },
  tablet: { width: 1180, height: 820, insets: TABLET_INSETS },
  portraitTablet: { width: 820, height: 1180, insets: TABLET_INSETS },
} satisfies Record<string, PreviewDevice>;

export type PreviewDeviceName = keyof typeof PREVIEW_DEVICES;

const TABLET_WINDOWS = ['1180x820', '820x1180', '1024x768', '768x1024', '1194x834', '1366x1024'];
const MAX_PHONE_HEIGHT = 500;

/** A window that already has the size of a device is filled, with that device's insets. */
export function matchWindowToDevice(width: number, height: number): PreviewDevice | undefined {
  if (TABLET_WINDOWS.includes(`${width}x${height}`)) return { width, height, insets: TABLET_INSETS };
  if (height > MAX_PHONE_HEIGHT) return undefined;
  return { width, height, insets: width > 800 ? PHONE_INSETS : NO_INSETS };
}
