import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { createMetronomeProgram, type MetronomeProgram } from '@/engine/metronome/createMetronomeProgram';
import { appendTap, computeTapBpm } from '@/engine/metronome/tempo';
import { useSoundPlayback } from '@/hooks/audio/useSoundPlayback';
import type { MetronomeBeat, MetronomeSettings } from '@/types/metronome';

interface Metronome {
  isRunning: boolean;
  /** The beat that is being heard. */
  beat: MetronomeBeat | undefined;
  /** The set tempo plus what the tempo trainer has added. */
  bpm: number;
  changeBpm(bpm: number): void;
  toggleRunning(): void;
  tapTempo(): void;
}

export function useMetronome(
  settings: MetronomeSettings,
  onChange: (settings: MetronomeSettings) => void,
): Metronome {
  const { clock } = useServices();
  const { isPlaying, startTimeMs, play, stop } = useSoundPlayback();
  const [program, setProgram] = useState<MetronomeProgram>();
  const [latestBeat, setLatestBeat] = useState<MetronomeBeat>();
  const tapTimesRef = useRef<number[]>([]);

  useEffect(() => program?.updateSettings(settings), [program, settings]);

  useEffect(() => {
    if (!program || startTimeMs === undefined) return;
    const updateBeat = (): void => {
      const positionMs = clock.getTimeMs() - startTimeMs;
      const beat = program.getBeat(positionMs);
      setLatestBeat(beat);
      timer = setTimeout(updateBeat, Math.ceil((beat ? beat.timeMs + beat.durationMs : 0) - positionMs));
    };
    let timer = setTimeout(updateBeat, 0);
    return () => clearTimeout(timer);
  }, [program, startTimeMs, clock]);

  function startRunning(): void {
    const newProgram = createMetronomeProgram(settings);
    setProgram(newProgram);
    setLatestBeat(undefined);
    play(newProgram);
  }

  function changeBpm(bpm: number): void {
    // The tempo trainer may have moved away from `settings.bpm`, so an equal value is a change too.
    program?.setBpm(bpm);
    onChange({ ...settings, bpm });
  }

  function tapTempo(): void {
    tapTimesRef.current = appendTap(tapTimesRef.current, clock.getTimeMs());
    const bpm = computeTapBpm(tapTimesRef.current);
    if (bpm !== undefined) changeBpm(bpm);
  }

  const beat = isPlaying ? latestBeat : undefined;
  const isTempoTrained = settings.tempoTrainer.isEnabled && beat?.settings.bpm === settings.bpm;
  return {
    isRunning: isPlaying,
    beat,
    bpm: isTempoTrained ? beat.bpm : settings.bpm,
    changeBpm,
    toggleRunning: isPlaying ? stop : startRunning,
    tapTempo,
  };
}
