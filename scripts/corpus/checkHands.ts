/** Usage: tsx scripts/corpus/checkHands.ts CORPUS_DIRECTORY. Measures hand splitting with the tracks merged. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { computeSum } from '@/engine/math/statistics';
import { readSequence } from '@/engine/parsing/midi/file/readSequence';
import { splitHands } from '@/engine/parsing/midi/hands/splitHands';
import { addNoteTimes, createTickToMs } from '@/engine/parsing/midi/timing/tempoMap';
import type { MidiNote } from '@/engine/parsing/midi/types';
import { drainTask } from '@/engine/tasks/runTask';

const MIN_AGREEMENT = 0.95;
/** Every third file, in name order, is excluded when the splitter's weights are fitted. */
const HELD_OUT_INTERVAL = 3;

interface HandTracks {
  right: number;
  left: number;
}

interface Agreement {
  noteCount: number;
  matchCount: number;
}

function getNoteIdentity({ startTick, endTick, pitch }: MidiNote): string {
  return `${startTick}:${endTick}:${pitch}`;
}

function measureAgreement(filePath: string, handTracks: HandTracks): Agreement {
  const { parts, tempos } = drainTask(readSequence(readFileSync(filePath)));
  const getTrackNotes = (trackIndex: number): MidiNote[] =>
    parts.filter((part) => part.trackIndex === trackIndex).flatMap((part) => part.notes);
  const rightNotes = getTrackNotes(handTracks.right);
  const leftNotes = getTrackNotes(handTracks.left);
  const expectedIdentities = {
    R: new Set(rightNotes.map(getNoteIdentity)),
    L: new Set(leftNotes.map(getNoteIdentity)),
  };

  const tickToMs = createTickToMs(tempos);
  const mergedNotes = [...rightNotes, ...leftNotes].map((note) => addNoteTimes(note, tickToMs));
  const matches = drainTask(splitHands(mergedNotes)).filter((note) =>
    expectedIdentities[note.hand].has(getNoteIdentity(note)),
  );
  return { noteCount: mergedNotes.length, matchCount: matches.length };
}

/** Prints and returns the share of matching notes. */
function printAgreement(label: string, agreements: Agreement[]): number {
  const noteCount = computeSum(agreements.map((agreement) => agreement.noteCount));
  const share = computeSum(agreements.map((agreement) => agreement.matchCount)) / noteCount;
  console.log(`${(100 * share).toFixed(1)}% of ${noteCount} notes: ${label}`);
  return share;
}

function checkHands(corpusDirectory: string): boolean {
  const midiDirectory = path.join(corpusDirectory, 'midi');
  const expectedByFile: Record<string, { handTracks?: HandTracks }> = JSON.parse(
    readFileSync(path.join(midiDirectory, 'expected.json'), 'utf8'),
  );
  const fitted: Agreement[] = [];
  const heldOut: Agreement[] = [];
  for (const fileName of Object.keys(expectedByFile).sort()) {
    const { handTracks } = expectedByFile[fileName];
    if (!handTracks) continue;
    const agreement = measureAgreement(path.join(midiDirectory, fileName), handTracks);
    const isHeldOut = (fitted.length + heldOut.length + 1) % HELD_OUT_INTERVAL === 0;
    (isHeldOut ? heldOut : fitted).push(agreement);
    printAgreement(isHeldOut ? `${fileName} (held out)` : fileName, [agreement]);
  }
  printAgreement('fitted files', fitted);
  printAgreement('held-out files', heldOut);
  return printAgreement('all files', [...fitted, ...heldOut]) >= MIN_AGREEMENT;
}

const [corpusDirectory] = process.argv.slice(2);
if (!corpusDirectory) throw new Error('argument CORPUS_DIRECTORY is missing');
process.exitCode = checkHands(corpusDirectory) ? 0 : 1;
