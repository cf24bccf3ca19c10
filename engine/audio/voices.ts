import { convertToFrames, UNITY_GAIN } from './pcm';
import { NOTE_RELEASE_MS } from './piano';

/** One sounding sample. Frames are counted from time 0 of the program. */
export interface Voice {
  sample: Int16Array;
  /** Fixed-point. */
  gain: number;
  startFrame: number;
  releaseFrame: number;
  /** The length of the fade that starts at `releaseFrame`. */
  fadeFrameCount: number;
  endFrame: number;
}

const RELEASE_FRAME_COUNT = convertToFrames(NOTE_RELEASE_MS);
/** The attack of the new note masks a fade this short. */
const STEAL_FRAME_COUNT = convertToFrames(25);
/** The extra fractional bits of a fade's step. */
const FADE_BITS = 16;
/** Voices that fill a slice are summed this many to a loop, which avoids most reads and writes of the mix. */
const BATCH_SIZE = 4;

export function createVoice(
  sample: Int16Array,
  gain: number,
  startFrame: number,
  heldFrameCount: number,
): Voice {
  return {
    sample,
    gain: Math.round(gain * UNITY_GAIN),
    startFrame,
    releaseFrame: startFrame + Math.min(sample.length, heldFrameCount),
    fadeFrameCount: RELEASE_FRAME_COUNT,
    endFrame: startFrame + Math.min(sample.length, heldFrameCount + RELEASE_FRAME_COUNT),
  };
}

/** Fades out a voice that is still held at `frame`, to free its slot for the note that starts then. */
export function stealVoice(voice: Voice, frame: number): void {
  voice.releaseFrame = frame;
  voice.fadeFrameCount = STEAL_FRAME_COUNT;
  voice.endFrame = Math.min(voice.endFrame, frame + STEAL_FRAME_COUNT);
}

function addVoice(voice: Voice, mix: Int32Array, firstFrame: number): void {
  const { sample, gain } = voice;
  const sampleOffset = firstFrame - voice.startFrame;
  const endIndex = Math.min(mix.length, voice.endFrame - firstFrame);
  const heldEndIndex = Math.min(endIndex, voice.releaseFrame - firstFrame);
  const silenceIndex = voice.releaseFrame + voice.fadeFrameCount - firstFrame;
  const gainStep = Math.floor((gain << FADE_BITS) / voice.fadeFrameCount);

  let index = Math.max(0, -sampleOffset);
  for (; index < heldEndIndex; index++) mix[index] += sample[index + sampleOffset] * gain;
  for (; index < endIndex; index++)
    mix[index] += sample[index + sampleOffset] * (((silenceIndex - index) * gainStep) >> FADE_BITS);
}

function addBatch(voices: Voice[], mix: Int32Array, firstFrame: number): void {
  const [first, second, third, fourth] = voices.map((voice) =>
    voice.sample.subarray(firstFrame - voice.startFrame),
  );
  const [firstGain, secondGain, thirdGain, fourthGain] = voices.map((voice) => voice.gain);
  const frameCount = mix.length;
  for (let index = 0; index < frameCount; index++) {
    mix[index] +=
      first[index] * firstGain +
      second[index] * secondGain +
      third[index] * thirdGain +
      fourth[index] * fourthGain;
  }
}

/** Sums `voices` over `frameCount` frames from `firstFrame`, in fixed point. */
export function mixVoices(voices: Voice[], firstFrame: number, frameCount: number): Int32Array {
  const mix = new Int32Array(frameCount);
  let batch: Voice[] = [];
  for (const voice of voices) {
    const isHeldThroughout = voice.startFrame <= firstFrame && voice.releaseFrame >= firstFrame + frameCount;
    if (isHeldThroughout) batch.push(voice);
    else addVoice(voice, mix, firstFrame);
    if (batch.length < BATCH_SIZE) continue;
    addBatch(batch, mix, firstFrame);
    batch = [];
  }
  batch.forEach((voice) => addVoice(voice, mix, firstFrame));
  return mix;
}
