import { startOfHour } from 'date-fns/startOfHour';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import type { Unsubscribe } from '@/types/store';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The start of the local hour, read on each render and whenever the app returns to the foreground. */
export function useCurrentHour(): Date {
  const { clock } = useServices();
  const timeMs = useSyncExternalStore(subscribeToAppState, () => startOfHour(clock.getDate()).getTime());
  return useMemo(() => new Date(timeMs), [timeMs]);
}
