import { compileNotation } from '@/engine/notation/compileNotation';
import type { Score } from '@/types/score';

interface PieceListing {
  /** Stored with the user's runs and plans, so it never changes. */
  id: string;
  title: string;
  composer: string;
  /** Stated here so that the Library lists the piece without compiling it. A test checks them. */
  barCount: number;
  meter: string;
}

export interface BuiltInPiece extends PieceListing {
  getScore(): Score;
}

export function definePiece(listing: PieceListing, notation: string): BuiltInPiece {
  let score: Score | undefined;
  const { title, composer } = listing;
  return { ...listing, getScore: () => (score ??= { ...compileNotation(notation), title, composer }) };
}
