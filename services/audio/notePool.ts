import { type AudioPlayer, createAudioPlayer } from 'expo-audio';

import { PIANO_ASSETS } from '@/assets/generated/pianoAssets';
import { getVelocityGain, NOTE_RELEASE_MS } from '@/engine/audio/piano';

import { waitForTimeout } from './waitForTimeout';

interface NotePool {
  preloadPitches(pitches: number[]): void;
  startNote(pitch: number, velocity: number): Promise<void>;
  stopNote(pitch: number): void;
}

interface Voice {
  player: AudioPlayer;
  isHeld: boolean;
  isRewound: boolean;
  gain: number;
  /** Increases whenever the voice is restarted or reassigned, which cancels any pending seek or fade. */
  generation: number;
}

/** Android fails to create more players from about fifteen on. */
const MAX_PLAYER_COUNT = 12;
const FADE_STEP_COUNT = 4;
const STATUS_EVENT_INTERVAL_MS = 60_000;

/** Plays notes at once, each pitch on a player of its own. */
export function createNotePool(onFailure: (error: unknown) => void): NotePool {
  /** Keyed by pitch, least recently used first. */
  const voices = new Map<number, Voice>();

  function createVoice(pitch: number): Voice {
    const player = createAudioPlayer(PIANO_ASSETS[pitch], {
      keepAudioSessionActive: true,
      updateInterval: STATUS_EVENT_INTERVAL_MS,
    });
    player.addListener('playbackStatusUpdate', ({ error }) => {
      if (error) onFailure(new Error(error));
    });
    return { player, isHeld: false, isRewound: true, gain: 0, generation: 0 };
  }

  function reassignVoice(pitch: number): Voice {
    const entries = [...voices];
    const [previousPitch, voice] = entries.find(([, { isHeld }]) => !isHeld) ?? entries[0];
    voices.delete(previousPitch);
    voice.player.pause();
    voice.player.replace(PIANO_ASSETS[pitch]);
    return Object.assign(voice, { isHeld: false, isRewound: true, generation: voice.generation + 1 });
  }

  function acquireVoice(pitch: number): Voice {
    const voice =
      voices.get(pitch) ?? (voices.size < MAX_PLAYER_COUNT ? createVoice(pitch) : reassignVoice(pitch));
    voices.delete(pitch);
    voices.set(pitch, voice);
    return voice;
  }

  async function rewindVoice(voice: Voice): Promise<void> {
    voice.player.pause();
    // The seek tolerances default to infinite on iOS.
    await voice.player.seekTo(0, 0, 0);
  }

  /** Fades the note out, then rewinds it so that the next press sounds at once. */
  async function releaseVoice(voice: Voice): Promise<void> {
    const { generation } = voice;
    for (let step = FADE_STEP_COUNT - 1; step >= 0; step--) {
      await waitForTimeout(NOTE_RELEASE_MS / FADE_STEP_COUNT);
      if (voice.generation !== generation) return;
      voice.player.volume = (voice.gain * step) / FADE_STEP_COUNT;
    }
    await rewindVoice(voice);
    if (voice.generation === generation) voice.isRewound = true;
  }

  return {
    preloadPitches(pitches) {
      const playablePitches = [...new Set(pitches)].filter((pitch) => pitch in PIANO_ASSETS);
      const selectedPitches = playablePitches.slice(0, MAX_PLAYER_COUNT);
      // Pitches that already have a player are renewed first, so that none of them is reassigned.
      selectedPitches.filter((pitch) => voices.has(pitch)).forEach(acquireVoice);
      selectedPitches.forEach(acquireVoice);
    },
    async startNote(pitch, velocity) {
      if (!(pitch in PIANO_ASSETS)) return;
      const voice = acquireVoice(pitch);
      const { isRewound } = voice;
      const generation = voice.generation + 1;
      Object.assign(voice, { isHeld: true, isRewound: false, gain: getVelocityGain(velocity), generation });
      if (!isRewound) await rewindVoice(voice);
      if (voice.generation !== generation) return;
      voice.player.volume = voice.gain;
      voice.player.play();
    },
    stopNote(pitch) {
      const voice = voices.get(pitch);
      if (!voice?.isHeld) return;
      voice.isHeld = false;
      releaseVoice(voice).catch(onFailure);
    },
  };
}
