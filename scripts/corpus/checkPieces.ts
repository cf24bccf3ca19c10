/** Compares the notes and repeats of the built-in pieces with independent editions, bar by bar. */
import path from 'node:path';

import { BUILT_IN_PIECES } from '@/content/pieces';
import { TICKS_PER_QUARTER } from '@/engine/score/ticks';
import type { Bar, Chord, Score, ScoreNote } from '@/types/score';

import { reportDifference } from './checkResults';
import { getCorpusDirectory } from './corpusFiles';
import { type Edition, EDITIONS } from './pieceEditions';
import { readScoreFile } from '../inspect/scoreFiles';

/** Such as "60@1.5:0.5": MIDI pitch, onset and length in quarter notes. "~" precedes a tied continuation. */
function formatNote({ pitch, isTieStop }: ScoreNote, { tick, durationTicks }: Chord): string {
  return `${isTieStop ? '~' : ''}${pitch}@${tick / TICKS_PER_QUARTER}:${durationTicks / TICKS_PER_QUARTER}`;
}

/** Hands and voices are ignored, since editions distribute the notes differently. */
function listNotes(bar: Bar | undefined): string[] {
  const chords = bar?.voices.flatMap((voice) => voice.chords) ?? [];
  return chords.flatMap((chord) => chord.notes.map((note) => formatNote(note, chord)));
}

/** Returns whether the bars have the same notes. */
function checkBar(bar: Bar, editionBar: Bar | undefined, explanation: string | undefined): boolean {
  const [notes, editionNotes] = [listNotes(bar), listNotes(editionBar)];
  const extraNotes = notes.filter((note) => !editionNotes.includes(note));
  const missingNotes = editionNotes.filter((note) => !notes.includes(note));
  if (extraNotes.length + missingNotes.length === 0) return true;
  reportDifference(`bar ${bar.number} has [${extraNotes}], the edition [${missingNotes}]`, explanation);
  return false;
}

function checkPiece(score: Score, editionScore: Score, { isLonger, explanations }: Edition): void {
  const editionPlayOrder = editionScore.playOrder.slice(0, isLonger ? score.playOrder.length : undefined);
  if (score.playOrder.join() !== editionPlayOrder.join()) {
    reportDifference(`playOrder is ${score.playOrder}, the edition's ${editionPlayOrder}`);
  }
  const matchingBars = score.bars.filter((bar) =>
    checkBar(bar, editionScore.bars.at(bar.index), explanations?.[bar.number]),
  );
  console.log(`  ${matchingBars.length} of ${score.bars.length} bars match`);
}

const scoresDirectory = path.join(getCorpusDirectory(), 'scores');
for (const piece of BUILT_IN_PIECES) {
  const edition = EDITIONS[piece.id];
  if (!edition) continue;
  console.log(piece.title);
  checkPiece(piece.getScore(), readScoreFile(path.join(scoresDirectory, edition.fileName)).score, edition);
}
