import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenLock } from '@/types/services';

let lockCount = 0;

export const deviceScreenLock: ScreenLock = {
  keepAwake() {
    const tag = `clefstep-${lockCount++}`;
    // Android rejects both calls while the activity is gone, when the screen is not the app's to keep on.
    const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  },
};
