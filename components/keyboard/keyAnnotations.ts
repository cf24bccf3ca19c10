/** The positions of a key's label and finger badge, in points. */
import { BLACK_KEY_HEIGHT_RATIO, type KeyFrame } from '@/engine/keyboard/keyLayout';
import { clampValue } from '@/engine/math/statistics';

export interface AnnotationLayout {
  /** The width that sizes every badge, so that a badge moves between keys without a new layout. */
  badgeKeyWidth: number;
  /** From the front edge of a white key. */
  labelBottom: number;
  /** On a white key, the badge covers the label's position instead of standing above it. */
  isLabelReplaced?: boolean;
}

const MIN_BADGE_DIAMETER = 16;
const MAX_BADGE_DIAMETER = 22;
/** A badge may be this much wider than a black key. */
const BADGE_OVERHANG = 6;
const BLACK_KEY_BADGE_BOTTOM = 7;
const MIN_LABEL_BOTTOM = 1;
const SHORT_KEY_LABEL_BOTTOM = 3;
const DEFAULT_LABEL_BOTTOM = 6;

export const LABEL_HEIGHT = 15;

export function getBadgeDiameter(keyWidth: number): number {
  return clampValue(Math.round(keyWidth) - 2, MIN_BADGE_DIAMETER, MAX_BADGE_DIAMETER);
}

/** The height in front of the black keys that is left by a label and a badge. It is negative when they do not fit. */
function getSpareHeight(keys: readonly KeyFrame[], badgeKeyWidth: number): number {
  const frontHeight = Math.max(...keys.map(({ height }) => height)) * (1 - BLACK_KEY_HEIGHT_RATIO);
  return Math.floor(frontHeight) - LABEL_HEIGHT - getBadgeDiameter(badgeKeyWidth);
}

/** Labels stay above `bottomInset` as far as that leaves room for a badge in front of the black keys. */
export function layOutAnnotations(keys: readonly KeyFrame[], bottomInset: number): AnnotationLayout {
  const badgeKeyWidth = Math.min(...keys.map(({ width }) => width)) + BADGE_OVERHANG;
  const labelBottom = clampValue(
    getSpareHeight(keys, badgeKeyWidth),
    MIN_LABEL_BOTTOM,
    Math.max(bottomInset, DEFAULT_LABEL_BOTTOM),
  );
  return { badgeKeyWidth, labelBottom };
}

/** The keys of a diagram can be too short for both a label and a badge. */
export function layOutDiagramAnnotations(keys: readonly KeyFrame[]): AnnotationLayout {
  const layout = layOutAnnotations(keys, 0);
  if (getSpareHeight(keys, layout.badgeKeyWidth) >= 0) return layout;
  return { ...layout, labelBottom: SHORT_KEY_LABEL_BOTTOM, isLabelReplaced: true };
}

/** The top left corner of the badge on the key at `frame`. */
export function getBadgePosition(
  frame: KeyFrame,
  { badgeKeyWidth, labelBottom, isLabelReplaced }: AnnotationLayout,
): { x: number; y: number } {
  const diameter = getBadgeDiameter(badgeKeyWidth);
  const bottom = frame.isBlack ? BLACK_KEY_BADGE_BOTTOM : labelBottom + (isLabelReplaced ? 0 : LABEL_HEIGHT);
  return {
    x: Math.round(frame.x + (frame.width - diameter) / 2),
    y: Math.round(frame.height - bottom - diameter),
  };
}
