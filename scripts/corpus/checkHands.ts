/** Measures hand splitting on MIDI files whose two hand tracks are merged. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readSequence } from '@/engine/parsing/midi/file/readSequence';
import { splitHands } from '@/engine/parsing/midi/hands/splitHands';
import { addNoteTimes, createTickConverter } from '@/engine/parsing/midi/timing/tempoMap';
import type { MidiNote } from '@/engine/parsing/midi/types';
import { drainTask } from '@/engine/tasks/runTask';

import { type Agreement, checkAgreements } from './checkResults';
import { getCorpusDirectory, readExpectedValues } from './corpusFiles';

const MIN_AGREEMENT = 0.95;
/** Every third file, in name order, is excluded when the splitter's weights are fitted. */
const HELD_OUT_INTERVAL = 3;

interface HandTracks {
  right: number;
  left: number;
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

  const convertTickToMs = createTickConverter(tempos);
  const mergedNotes = [...rightNotes, ...leftNotes].map((note) => addNoteTimes(note, convertTickToMs));
  const matches = drainTask(splitHands(mergedNotes)).filter((note) =>
    expectedIdentities[note.hand].has(getNoteIdentity(note)),
  );
  return { labelCount: mergedNotes.length, matchCount: matches.length };
}

function checkHands(midiDirectory: string): void {
  const expectedByFile = readExpectedValues<{ handTracks?: HandTracks }>(midiDirectory);
  const files = Object.keys(expectedByFile)
    .sort()
    .flatMap((fileName) => {
      const { handTracks } = expectedByFile[fileName];
      return handTracks
        ? { fileName, ...measureAgreement(path.join(midiDirectory, fileName), handTracks) }
        : [];
    })
    .map((file, index) => ({ ...file, isHeldOut: (index + 1) % HELD_OUT_INTERVAL === 0 }));
  checkAgreements(files, 'notes', MIN_AGREEMENT);
}

checkHands(path.join(getCorpusDirectory(), 'midi'));
