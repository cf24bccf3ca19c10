import { formatMeter } from '@/engine/score/meter';
import { formatCount } from '@/engine/text/formatCount';
import type { MetronomeBeat, MetronomeSettings } from '@/types/metronome';

/** The note value that the tempo counts. */
function getBeatName({ meter, beatGroups }: MetronomeSettings): string {
  const unitCount = Math.min(...beatGroups);
  if (unitCount === 3) return meter.beatValue === 8 ? 'dotted crotchet' : 'dotted minim';
  return meter.beatValue === 8 && unitCount === 1 ? 'quaver' : 'crotchet';
}

export function describeStatus(settings: MetronomeSettings, beat: MetronomeBeat | undefined): string {
  if (!beat) return `${formatMeter(settings.meter)} · ${getBeatName(settings)} beat`;
  const parts = [`Bar ${beat.barIndex + 1}`];
  if (beat.isSilent) parts.push('silent');
  if (beat.barsUntilSpeedUp !== undefined)
    parts.push(`next speed-up in ${formatCount(beat.barsUntilSpeedUp, 'bar')}`);
  return parts.join(' · ');
}
