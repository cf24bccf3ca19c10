import { createRandom, type Random, sampleGaussian } from '@/engine/math/random';
import { clampValue } from '@/engine/math/statistics';
import type { InputEvent } from '@/types/input';
import type { Hand } from '@/types/score';
import type { Timeline } from '@/types/timeline';

import { addOnsetJitter, moveToNeighbor } from './faults';
import { convertToEvents, createKeystrokes, type Keystroke } from './keystrokes';

const ONSET_DEVIATION_MS = 20;
const VELOCITY_DEVIATION = 4;
const HARD_BAR_COUNT = 2;
const HARD_BAR_SLIP_SHARE = 0.6;
const OTHER_BAR_SLIP_SHARE = 0.07;
const MIN_SLIP_MS = 70;
const SLIP_SPREAD_MS = 70;

type Slip = 'late' | 'missed' | 'wrong' | 'early';

/** Taken in turn, so that even a short run has each kind. */
const HARD_BAR_SLIPS: Slip[] = ['late', 'missed', 'late', 'wrong', 'late', 'early'];
const OTHER_BAR_SLIPS: Slip[] = ['late', 'early'];

export interface LearnerOptions {
  seed: number;
  hands?: Hand[];
}

function applySlip(keystroke: Keystroke, slip: Slip, random: Random): Keystroke[] {
  if (slip === 'missed') return [];
  if (slip === 'wrong') return [moveToNeighbor(keystroke, random)];
  const offsetMs = (MIN_SLIP_MS + random() * SLIP_SPREAD_MS) * (slip === 'early' ? -1 : 1);
  return [{ ...keystroke, timeMs: keystroke.note.onsetMs + offsetMs }];
}

/** A performance with small errors throughout and most of its slips in two neighbouring bars. */
export function simulateLearnerRun(timeline: Timeline, { seed, hands }: LearnerOptions): InputEvent[] {
  const random = createRandom(seed);
  const keystrokes = addOnsetJitter(createKeystrokes(timeline, hands), ONSET_DEVIATION_MS, random);
  const barIndexes = [...new Set(keystrokes.map(({ note }) => note.barIndex))];
  const firstHardIndex = Math.floor((0.2 + 0.5 * random()) * barIndexes.length);
  const hardBarIndexes = barIndexes.slice(firstHardIndex, firstHardIndex + HARD_BAR_COUNT);
  let slipCount = 0;

  const playedKeystrokes = keystrokes.flatMap((keystroke) => {
    const velocity = clampValue(
      Math.round(keystroke.velocity + VELOCITY_DEVIATION * sampleGaussian(random)),
      1,
      127,
    );
    const isHardBar = hardBarIndexes.includes(keystroke.note.barIndex);
    if (random() >= (isHardBar ? HARD_BAR_SLIP_SHARE : OTHER_BAR_SLIP_SHARE))
      return [{ ...keystroke, velocity }];
    const slips = isHardBar ? HARD_BAR_SLIPS : OTHER_BAR_SLIPS;
    return applySlip({ ...keystroke, velocity }, slips[slipCount++ % slips.length], random);
  });
  return convertToEvents(playedKeystrokes, timeline.pedals);
}
