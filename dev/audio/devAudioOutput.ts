import { Asset } from 'expo-asset';

import type { Chunk } from '@/engine/audio/createChunkRenderer';
import { SAMPLE_RATE } from '@/engine/audio/pcm';
import { getVelocityGain, NOTE_RELEASE_MS } from '@/engine/audio/piano';
import { encodeWav } from '@/engine/audio/wav';
import { createEmitter } from '@/engine/store/createEmitter';
import { createPianoSamples } from '@/services/audio/pianoSamples';
import { streamChunks } from '@/services/audio/streamChunks';
import type { AudioOutput, SoundPlayback, SoundProgram } from '@/types/audio';
import type { Clock } from '@/types/clock';

/** Time to start the audio context, load the first samples and mix the first chunk. */
const START_DELAY_MS = 400;

async function readAsset(assetId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** The browser decodes `pcm` off the main thread, as a phone's audio player does. */
async function createSource(
  context: AudioContext,
  pcm: Int16Array,
  destination: AudioNode,
): Promise<AudioBufferSourceNode> {
  const buffer = await context.decodeAudioData(encodeWav(pcm).buffer as ArrayBuffer);
  const source = new AudioBufferSourceNode(context, { buffer });
  source.connect(destination);
  return source;
}

/** Plays the engine's chunks and samples through Web Audio. It follows the clock and never adjusts it. */
export function createDevAudioOutput(clock: Clock): AudioOutput {
  const failures = createEmitter();
  const pianoSamples = createPianoSamples(readAsset);
  const heldNotes = new Map<number, GainNode>();
  let audioContext: AudioContext | undefined;
  let playback: SoundPlayback | undefined;

  function reportFailure(error: unknown): void {
    console.warn('Audio output failed', error);
    failures.emit();
  }

  /** Browsers allow sound only after a user gesture, so until then there is no context. */
  function createOutputNode(gain: number): { context: AudioContext; node: GainNode } | undefined {
    if (!navigator.userActivation.hasBeenActive) return undefined;
    audioContext ??= new AudioContext({ sampleRate: SAMPLE_RATE });
    const node = new GainNode(audioContext, { gain });
    node.connect(audioContext.destination);
    return { context: audioContext, node };
  }

  function startPlayback(program: SoundProgram): SoundPlayback {
    const output = createOutputNode(1);
    const startTimeMs = clock.getTimeMs() + START_DELAY_MS;
    if (!output) return { startTimeMs, stop: () => undefined };

    const { context, node } = output;
    const getPositionMs = (): number => clock.getTimeMs() - startTimeMs;
    let originSeconds: number | undefined;
    let isStopped = false;

    async function scheduleChunk(chunk: Chunk): Promise<void> {
      const source = await createSource(context, chunk.pcm, node);
      const heardSeconds = context.currentTime - context.baseLatency - context.outputLatency;
      // Chunks start on whole frames, so that they join without a seam.
      originSeconds ??= Math.round((heardSeconds - getPositionMs() / 1000) * SAMPLE_RATE) / SAMPLE_RATE;
      const startSeconds = originSeconds + chunk.startMs / 1000;
      const lateSeconds = Math.max(0, context.currentTime - startSeconds);
      source.start(startSeconds + lateSeconds, lateSeconds);
    }

    async function streamProgram(): Promise<void> {
      await context.resume();
      await streamChunks({
        program,
        pianoSamples,
        leadInMs: 0,
        getPositionMs,
        isStopped: () => isStopped,
        onChunk: (chunk) => void scheduleChunk(chunk).catch(reportFailure),
      });
    }

    streamProgram().catch(reportFailure);
    return {
      startTimeMs,
      stop() {
        isStopped = true;
        node.disconnect();
      },
    };
  }

  function stopNote(pitch: number): void {
    const node = heldNotes.get(pitch);
    heldNotes.delete(pitch);
    node?.gain.setTargetAtTime(0, node.context.currentTime, NOTE_RELEASE_MS / 4000);
  }

  async function startNote(pitch: number, velocity: number): Promise<void> {
    stopNote(pitch);
    const output = createOutputNode(getVelocityGain(velocity));
    if (!output) return;
    heldNotes.set(pitch, output.node);
    await pianoSamples.loadPitches([pitch]);
    const sample = pianoSamples.loadedSamples.get(pitch);
    if (sample) (await createSource(output.context, sample, output.node)).start();
  }

  return {
    play(program) {
      playback?.stop();
      playback = startPlayback(program);
      return playback;
    },
    preloadPitches: (pitches) => void pianoSamples.loadPitches([...new Set(pitches)]).catch(reportFailure),
    startNote: (pitch, velocity) => void startNote(pitch, velocity).catch(reportFailure),
    stopNote,
    onFailure: failures.subscribe,
    onInterruption: () => () => undefined,
  };
}
