/** The positions of a key's label and finger badge, in points. */
import { BLACK_KEY_HEIGHT_RATIO, type KeyFrame } from '@/engine/keyboard/keyLayout';
import { clampValue } from '@/engine/math/statistics';

export interface AnnotationLayout {
  /** The width that sizes every badge, so that a badge moves between keys without a new layout. */
  badgeKeyWidth: number;
  /** From the front edge of a white key. */
  labelBottom: number;
}

const MIN_BADGE_DIAMETER = 16;
const MAX_BADGE_DIAMETER = 22;
/** A badge may be this much wider than a black key. */
const BADGE_OVERHANG = 6;
const BLACK_KEY_BADGE_BOTTOM = 7;
const MIN_LABEL_BOTTOM = 1;
const DEFAULT_LABEL_BOTTOM = 6;

export const LABEL_HEIGHT = 15;

export function getBadgeDiameter(keyWidth: number): number {
  return clampValue(Math.round(keyWidth) - 2, MIN_BADGE_DIAMETER, MAX_BADGE_DIAMETER);
}

/** Labels stay above `bottomInset` as far as that leaves room for a badge in front of the black keys. */
export function layOutAnnotations(keys: readonly KeyFrame[], bottomInset: number): AnnotationLayout {
  const badgeKeyWidth = Math.min(...keys.map(({ width }) => width)) + BADGE_OVERHANG;
  const frontHeight = Math.max(...keys.map(({ height }) => height)) * (1 - BLACK_KEY_HEIGHT_RATIO);
  const labelBottom = clampValue(
    Math.floor(frontHeight) - LABEL_HEIGHT - getBadgeDiameter(badgeKeyWidth),
    MIN_LABEL_BOTTOM,
    Math.max(bottomInset, DEFAULT_LABEL_BOTTOM),
  );
  return { badgeKeyWidth, labelBottom };
}

/** The top left corner of the badge on the key at `frame`. On a white key it is above the label. */
export function getBadgePosition(
  frame: KeyFrame,
  { badgeKeyWidth, labelBottom }: AnnotationLayout,
): { x: number; y: number } {
  const diameter = getBadgeDiameter(badgeKeyWidth);
  const bottom = frame.isBlack ? BLACK_KEY_BADGE_BOTTOM : labelBottom + LABEL_HEIGHT;
  return {
    x: Math.round(frame.x + (frame.width - diameter) / 2),
    y: Math.round(frame.height - bottom - diameter),
  };
}
