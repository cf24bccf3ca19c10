import { DEFAULT_SETTINGS } from '@/constants/settings';
import type { Settings } from '@/types/settings';

import { FAKE_USB_DEVICE } from './fakeMidi';

/** A user who has finished the first session and calibrated both inputs. */
export const RETURNING_USER_SETTINGS: Settings = {
  ...DEFAULT_SETTINGS,
  isFirstSessionComplete: true,
  inputProfiles: { screen: { latencyMs: 0 }, [FAKE_USB_DEVICE.id]: { latencyMs: 0 } },
};
