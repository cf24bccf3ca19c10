import { convertToBeatBpm } from '@/engine/score/meter';
import { formatCount } from '@/engine/text/formatCount';
import { formatNoteName, MIDDLE_C_PITCH, spellPitch } from '@/engine/theory/pitch';
import type { ImportNotice } from '@/types/importing';
import type { Piece } from '@/types/pieces';
import type { Bar, KeySignature } from '@/types/score';

const FIFTH_SEMITONES = 7;
const RELATIVE_MINOR_SEMITONES = -3;
const MAX_LEADING_COMPOSER_LENGTH = 16;

/** Joins the texts that are present. A long `composer` goes last, so that truncation removes it first. */
export function joinFacts(composer: string | undefined, facts: (string | undefined)[]): string {
  const isComposerLong = composer !== undefined && composer.length > MAX_LEADING_COMPOSER_LENGTH;
  return (isComposerLong ? [...facts, composer] : [composer, ...facts]).filter(Boolean).join(' · ');
}

/** A signature without a mode could be either of two keys, so it is not named. */
function formatKey({ fifths, mode }: KeySignature): string | undefined {
  if (!mode) return undefined;
  const tonicPitch =
    MIDDLE_C_PITCH + fifths * FIFTH_SEMITONES + (mode === 'minor' ? RELATIVE_MINOR_SEMITONES : 0);
  return `${formatNoteName(spellPitch(tonicPitch, fifths))} ${mode}`;
}

/** "Petzold · G major · 3/4 · 32 bars · 108 bpm". The key and tempo appear once `firstBar` has loaded. */
export function describePieceFacts(piece: Piece, firstBar: Bar | undefined): string {
  return joinFacts(piece.composer, [
    firstBar && formatKey(firstBar.key),
    piece.meter,
    formatCount(piece.barCount, 'bar'),
    firstBar && `${Math.round(convertToBeatBpm(firstBar.quarterBpm, firstBar.meter))} bpm`,
  ]);
}

export function describeNotice(notice: ImportNotice): string {
  switch (notice.kind) {
    case 'no_notes':
      return 'The file was read, but it has no piano notes to play.';
    case 'notes_out_of_range':
      return notice.noteCount === 1
        ? '1 note lies outside the piano’s range and was left out.'
        : `${notice.noteCount} notes lie outside the piano’s range and were left out.`;
  }
}
