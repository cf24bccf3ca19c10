import type { ClickAccent } from '@/types/audio';

import { convertFramesToMs, convertToFrames, FULL_SCALE, SAMPLE_RATE } from './pcm';

export const CLICK_DURATION_MS = 40;

const DECAY_TIME_CONSTANT_MS = 7;
/** An inharmonic overtone gives a woodblock's timbre, which stands out against the piano. */
const OVERTONE_RATIO = 2.4;
const OVERTONE_SHARE = 0.25;

const CLICK_TONES: Record<ClickAccent, { frequencyHz: number; amplitude: number }> = {
  downbeat: { frequencyHz: 1900, amplitude: 0.9 },
  beat: { frequencyHz: 1350, amplitude: 0.65 },
  subdivision: { frequencyHz: 1050, amplitude: 0.3 },
};

const clickCache: Partial<Record<ClickAccent, Int16Array>> = {};

function synthesizeClick(accent: ClickAccent): Int16Array {
  const { frequencyHz, amplitude } = CLICK_TONES[accent];
  return new Int16Array(convertToFrames(CLICK_DURATION_MS)).map((_, frame) => {
    const phase = (2 * Math.PI * frequencyHz * frame) / SAMPLE_RATE;
    const tone = (1 - OVERTONE_SHARE) * Math.sin(phase) + OVERTONE_SHARE * Math.sin(phase * OVERTONE_RATIO);
    return FULL_SCALE * amplitude * tone * Math.exp(-convertFramesToMs(frame) / DECAY_TIME_CONSTANT_MS);
  });
}

export function getClickSample(accent: ClickAccent): Int16Array {
  clickCache[accent] ??= synthesizeClick(accent);
  return clickCache[accent];
}
