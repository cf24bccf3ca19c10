import type { ScoreExcerpt } from '@/types/score';

/** Multiplies every tempo by `tempoRatio`, to a hundredth of a beat per minute. */
export function scaleTempo<Music extends ScoreExcerpt>(music: Music, tempoRatio: number = 1): Music {
  if (tempoRatio === 1) return music;
  const scaleBpm = (quarterBpm: number): number => Math.round(quarterBpm * tempoRatio * 100) / 100;
  return {
    ...music,
    bars: music.bars.map((bar) => ({
      ...bar,
      quarterBpm: scaleBpm(bar.quarterBpm),
      ...(bar.tempoChanges && {
        tempoChanges: bar.tempoChanges.map(({ tick, quarterBpm }) => ({
          tick,
          quarterBpm: scaleBpm(quarterBpm),
        })),
      }),
    })),
  };
}
