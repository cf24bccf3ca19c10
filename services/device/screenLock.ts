import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenLock } from '@/types/services';

let lockCount = 0;

export const deviceScreenLock: ScreenLock = {
  keepAwake() {
    const tag = `clefstep-${lockCount++}`;
    // Android rejects both calls while there is no activity, in which case there is no window to keep awake.
    const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  },
};
