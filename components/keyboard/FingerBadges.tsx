import { type ReactElement, useMemo, useSyncExternalStore } from 'react';

import { createFingeredKeyStore } from '@/engine/keyboard/createFingeredKeyStore';
import type { KeyFrame } from '@/engine/keyboard/keyLayout';
import { BOTH_HANDS } from '@/engine/score/hands';
import type { Finger } from '@/types/score';
import type { KeyState } from '@/types/scoreView';
import type { ReadonlyKeyedStore } from '@/types/store';

import type { AnnotationLayout } from './keyAnnotations';
import { KeyBadge } from './KeyBadge';

interface FingerBadgesProps {
  keys: readonly KeyFrame[];
  keyStates: ReadonlyKeyedStore<KeyState>;
  layout: AnnotationLayout;
}

const FINGERS: Finger[] = [1, 2, 3, 4, 5];
const FINGERINGS = BOTH_HANDS.flatMap((hand) => FINGERS.map((finger) => ({ hand, finger })));

/** One badge for each finger stays mounted and moves between keys, because text layout at every note costs frames. */
export function FingerBadges({ keys, keyStates, layout }: FingerBadgesProps): ReactElement[] {
  const store = useMemo(() => createFingeredKeyStore(keys, keyStates), [keys, keyStates]);
  const fingeredKeys = useSyncExternalStore(store.subscribe, store.getState);
  return FINGERINGS.flatMap(({ hand, finger }) => {
    // A thumb can hold two keys.
    const [firstKey, ...otherKeys] = fingeredKeys.filter((key) => key.hand === hand && key.finger === finger);
    return [firstKey, ...otherKeys].map((key, index) => (
      <KeyBadge
        key={`${hand}${finger}:${index}`}
        hand={hand}
        finger={finger}
        frame={key?.frame}
        layout={layout}
      />
    ));
  });
}
