import { MAX_VELOCITY } from '@/engine/input/midiValues';
import { createRandom, type Random, sampleGaussian } from '@/engine/math/random';
import { clampValue } from '@/engine/math/statistics';
import type { InputEvent } from '@/types/input';
import type { Hand } from '@/types/score';
import type { Timeline } from '@/types/timeline';

import { addOnsetJitter, moveToNeighbor } from './faults';
import { convertToEvents, createKeystrokes, type Keystroke } from './keystrokes';

const ONSET_DEVIATION_MS = 20;
const VELOCITY_DEVIATION = 4;
const WEAK_BAR_COUNT = 2;
/** The start of the weak bars, as a fraction of the piece. */
const WEAK_BAR_START = { minimum: 0.2, spread: 0.5 };
const WEAK_BAR_FAULT_SHARE = 0.6;
const OTHER_BAR_FAULT_SHARE = 0.07;
const MIN_FAULT_OFFSET_MS = 70;
const FAULT_OFFSET_SPREAD_MS = 70;

type FaultKind = 'late' | 'missed' | 'wrong' | 'early';

/** Applied cyclically, so that even a short run has each kind. */
const WEAK_BAR_FAULTS: FaultKind[] = ['late', 'missed', 'late', 'wrong', 'late', 'early'];
const OTHER_BAR_FAULTS: FaultKind[] = ['late', 'early'];

export interface LearnerOptions {
  seed: number;
  hands?: Hand[];
}

function applyFault(keystroke: Keystroke, fault: FaultKind, random: Random): Keystroke[] {
  if (fault === 'missed') return [];
  if (fault === 'wrong') return [moveToNeighbor(keystroke, random)];
  const offsetMs = (MIN_FAULT_OFFSET_MS + random() * FAULT_OFFSET_SPREAD_MS) * (fault === 'early' ? -1 : 1);
  return [{ ...keystroke, timeMs: keystroke.note.onsetMs + offsetMs }];
}

/** A performance with small errors throughout and most of its faults in two neighbouring bars. */
export function simulateLearnerRun(timeline: Timeline, { seed, hands }: LearnerOptions): InputEvent[] {
  const random = createRandom(seed);
  const keystrokes = addOnsetJitter(createKeystrokes(timeline, hands), ONSET_DEVIATION_MS, random);
  const barIndexes = [...new Set(keystrokes.map(({ note }) => note.barIndex))];
  const firstWeakIndex = Math.floor(
    (WEAK_BAR_START.minimum + WEAK_BAR_START.spread * random()) * barIndexes.length,
  );
  const weakBarIndexes = barIndexes.slice(firstWeakIndex, firstWeakIndex + WEAK_BAR_COUNT);
  let faultCount = 0;

  const playedKeystrokes = keystrokes.flatMap((keystroke) => {
    const velocity = clampValue(
      Math.round(keystroke.velocity + VELOCITY_DEVIATION * sampleGaussian(random)),
      1,
      MAX_VELOCITY,
    );
    const isWeakBar = weakBarIndexes.includes(keystroke.note.barIndex);
    if (random() >= (isWeakBar ? WEAK_BAR_FAULT_SHARE : OTHER_BAR_FAULT_SHARE))
      return [{ ...keystroke, velocity }];
    const faults = isWeakBar ? WEAK_BAR_FAULTS : OTHER_BAR_FAULTS;
    return applyFault({ ...keystroke, velocity }, faults[faultCount++ % faults.length], random);
  });
  return convertToEvents(playedKeystrokes, timeline.pedals);
}
