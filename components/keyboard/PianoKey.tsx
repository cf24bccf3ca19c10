import { memo, type ReactElement } from 'react';

import { useStoreValue } from '@/components/ui/useStoreValue';
import type { KeyFrame } from '@/engine/keyboard/keyLayout';
import { formatPitch } from '@/engine/theory/pitch';
import type { KeyHighlight, KeyLabels, KeyState } from '@/types/scoreView';
import type { ReadonlyKeyedStore } from '@/types/store';

import { KeyFace } from './KeyFace';

interface PianoKeyProps {
  frame: KeyFrame;
  labels: KeyLabels;
  labelBottom: number;
  keyStates?: ReadonlyKeyedStore<KeyState>;
  touchedKeys: ReadonlyKeyedStore<true>;
  /** Plays the key for a screen reader. */
  onActivate?: (pitch: number) => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

const HIGHLIGHT_DESCRIPTIONS: Record<KeyHighlight, string> = {
  pressed: 'Pressed',
  next: 'Play next',
  right: 'Right',
  early: 'Early',
  late: 'Late',
  missed: 'Missed',
  wrong: 'Wrong key',
};

function describeKeyState({ highlight, fingering }: KeyState): string | undefined {
  const fingerText = fingering && `${fingering.hand === 'R' ? 'Right' : 'Left'} finger ${fingering.finger}`;
  return [highlight && HIGHLIGHT_DESCRIPTIONS[highlight], fingerText].filter(Boolean).join('. ') || undefined;
}

export const PianoKey = memo(function PianoKey({
  keyStates,
  touchedKeys,
  onActivate,
  ...faceProps
}: PianoKeyProps): ReactElement {
  const { pitch } = faceProps.frame;
  const { highlight, fingering } = useStoreValue(keyStates, pitch) ?? {};
  const isTouched = useStoreValue(touchedKeys, pitch);
  const hasResult = highlight !== undefined && highlight !== 'next';
  const state: KeyState = { highlight: isTouched && !hasResult ? 'pressed' : highlight, fingering };
  return (
    <KeyFace
      {...faceProps}
      highlight={state.highlight}
      accessible
      role={onActivate ? 'button' : 'img'}
      aria-label={formatPitch(pitch)}
      accessibilityHint={describeKeyState(state)}
      accessibilityActions={onActivate && ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onActivate?.(pitch)}
    />
  );
});
