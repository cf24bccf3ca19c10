import type { InputEvent } from '@/types/input';
import type { Hand } from '@/types/score';
import type { Timeline } from '@/types/timeline';

import { convertToEvents, createKeystrokes } from './keystrokes';

/** A mechanically exact performance, with the written dynamics and pedal. */
export function simulatePerfectRun(timeline: Timeline, hands?: Hand[]): InputEvent[] {
  return convertToEvents(createKeystrokes(timeline, hands), timeline.pedals);
}
