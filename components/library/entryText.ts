import { joinFacts } from '@/components/piece/pieceText';
import type { Tone } from '@/components/ui/tones';
import { formatCount } from '@/engine/text/formatCount';
import type { Piece, PlanSummary } from '@/types/pieces';

/** "Petzold · Built-in · 32 bars". */
export function describePiece({ composer, source, barCount }: Piece): string {
  return joinFacts(composer, [source === 'builtin' ? 'Built-in' : 'Imported', formatCount(barCount, 'bar')]);
}

export function describePlan({ status, passedCount, passageCount }: PlanSummary): {
  label: string;
  tone: Tone;
} {
  switch (status) {
    case 'none':
      return { label: 'No plan yet', tone: 'neutral' };
    case 'failed':
      return { label: 'Plan unavailable', tone: 'neutral' };
    case 'locked':
      return { label: 'Plan on Monday', tone: 'neutral' };
    case 'ready':
      return passedCount === passageCount
        ? { label: 'Plan passed', tone: 'success' }
        : { label: `Plan: ${passedCount} of ${passageCount}`, tone: 'primary' };
  }
}
