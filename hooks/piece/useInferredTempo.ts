import { useServices } from '@/context/ServicesContext';
import { convertToBeatBpm } from '@/engine/score/meter';
import type { InferredTempo, Piece } from '@/types/pieces';
import type { Score } from '@/types/score';

interface InferredTempoState {
  /** Absent when the piece states its tempo, and until its score has loaded. */
  inferredTempo: InferredTempo | undefined;
  saveTempo(bpm: number): Promise<void>;
}

function getInferredTempo(piece: Piece, score: Score | undefined): InferredTempo | undefined {
  if (piece.source !== 'imported' || !score || score.tempoSource === 'marked') return undefined;
  const bpm = convertToBeatBpm(score.bars[0].quarterBpm, score.bars[0].meter);
  return {
    source: score.tempoSource,
    bpm: Math.round(bpm),
    inferredBpm: Math.round(bpm / (piece.tempoRatio ?? 1)),
  };
}

export function useInferredTempo(piece: Piece, score: Score | undefined): InferredTempoState {
  const { storage } = useServices();
  const inferredTempo = getInferredTempo(piece, score);
  return {
    inferredTempo,
    async saveTempo(bpm) {
      if (inferredTempo) await storage.updatePiece(piece.id, { tempoRatio: bpm / inferredTempo.inferredBpm });
    },
  };
}
