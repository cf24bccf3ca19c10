import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Expectation } from '@/types/expectation';

/** Publishes what the screen asks the player to play, while it is focused. Memoise `expectation`. */
export function useExpectation(expectation: Expectation): void {
  const { onExpectationChange } = useServices();
  useFocusEffect(
    useCallback(() => {
      onExpectationChange?.(expectation);
      return () => onExpectationChange?.({ kind: 'none' });
    }, [expectation, onExpectationChange]),
  );
}
