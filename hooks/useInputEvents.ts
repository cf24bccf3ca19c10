import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useInput } from '@/context/InputContext';
import type { InputListener } from '@/engine/input/createInputStream';

/** Calls the latest `listener` for each key and pedal event while the screen is focused. */
export function useInputEvents(listener: InputListener): void {
  const { subscribeToEvents } = useInput();
  const isFocused = useIsFocused();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => {
    if (isFocused) return subscribeToEvents((event, source) => handleEvent(event, source));
  }, [isFocused, subscribeToEvents]);
}
