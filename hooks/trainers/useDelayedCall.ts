import { useEffect, useEffectEvent } from 'react';

/** Calls the latest `callback` once, `delayMs` after that becomes defined. */
export function useDelayedCall(callback: () => void, delayMs: number | undefined): void {
  const handleTimeout = useEffectEvent(callback);
  useEffect(() => {
    if (delayMs === undefined) return;
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
}
