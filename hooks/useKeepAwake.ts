import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';

/** MIDI events do not reset the system's screen timeout, so a screen that listens must keep it on. */
export function useKeepAwake(isActive: boolean = true): void {
  const { screenLock } = useServices();
  useEffect(() => (isActive ? screenLock.keepAwake() : undefined), [isActive, screenLock]);
}
