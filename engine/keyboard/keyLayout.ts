import { isBlackKey } from '@/engine/theory/pitch';
import type { PitchRange } from '@/types/input';

import { listPitches, listWhitePitches } from './keyboardRange';

/** In points from the top left of the keyboard. */
export interface KeyFrame {
  pitch: number;
  isBlack: boolean;
  x: number;
  width: number;
  height: number;
}

const BLACK_KEY_WIDTH_RATIO = 0.62;
export const BLACK_KEY_HEIGHT_RATIO = 0.56;

/** By pitch class, in white key widths: a black key's centre relative to the gap between its neighbours. */
const BLACK_KEY_OFFSETS: Record<number, number> = { 1: -0.07, 3: 0.07, 6: -0.1, 8: 0, 10: 0.1 };

/** The keys of `range` in ascending pitch, filling `width` by `height` points. */
export function layoutKeys(range: PitchRange, width: number, height: number): KeyFrame[] {
  const whitePitches = listWhitePitches(range);
  const whiteWidth = width / whitePitches.length;
  const blackWidth = whiteWidth * BLACK_KEY_WIDTH_RATIO;
  const pitches = listPitches({
    lowestPitch: whitePitches[0],
    highestPitch: whitePitches[whitePitches.length - 1],
  });
  return pitches.map((pitch) => {
    if (!isBlackKey(pitch)) {
      // Whole points, so that the background never shows between two keys.
      const whiteIndex = whitePitches.indexOf(pitch);
      const x = Math.round(whiteIndex * whiteWidth);
      return { pitch, isBlack: false, x, width: Math.round((whiteIndex + 1) * whiteWidth) - x, height };
    }
    const centerX = (whitePitches.indexOf(pitch + 1) + BLACK_KEY_OFFSETS[pitch % 12]) * whiteWidth;
    const x = centerX - blackWidth / 2;
    return { pitch, isBlack: true, x, width: blackWidth, height: height * BLACK_KEY_HEIGHT_RATIO };
  });
}

/** The pitch of the topmost key at a point, or `undefined` outside the keyboard. */
export function findPitchAt(keys: readonly KeyFrame[], x: number, y: number): number | undefined {
  const hitKeys = keys.filter((key) => x >= key.x && x < key.x + key.width && y >= 0 && y <= key.height);
  return (hitKeys.find((key) => key.isBlack) ?? hitKeys[0])?.pitch;
}
