import type { Tone } from '@/components/ui/tones';
import { formatCount } from '@/engine/text/formatCount';
import type { Piece, PlanSummary } from '@/types/pieces';

const MAX_LEADING_COMPOSER_LENGTH = 16;

/** "Petzold · Built-in · 32 bars". A long composer goes last, so that it is what a narrow row cuts off. */
export function describePiece({ composer = '', source, barCount }: Piece): string {
  const facts = [source === 'builtin' ? 'Built-in' : 'Imported', formatCount(barCount, 'bar')];
  const parts = composer.length > MAX_LEADING_COMPOSER_LENGTH ? [...facts, composer] : [composer, ...facts];
  return parts.filter(Boolean).join(' · ');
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
      return { label: 'Plan from Monday', tone: 'neutral' };
    case 'ready':
      return passedCount === passageCount
        ? { label: 'Plan passed', tone: 'success' }
        : { label: `Plan ${passedCount} of ${passageCount}`, tone: 'primary' };
  }
}
