import { computeSum } from '@/engine/math/statistics';
import type { Hand } from '@/types/score';

import type { VoiceDraft } from './addVoices';
import type { MappedPart } from './staffLayout';

/** MuseScore and others number the voices of the first staff from 1, of the second from 5, and so on. */
const VOICES_PER_STAFF = 4;

function isNumberedByStaff(drafts: VoiceDraft[]): boolean {
  const countLeftChords = (isCounted: (voiceNumber: number) => boolean): number =>
    computeSum(drafts.map((draft) => (isCounted(draft.voiceNumber) ? draft.leftChordCount : 0)));
  return (
    countLeftChords((voiceNumber) => voiceNumber > VOICES_PER_STAFF && voiceNumber % VOICES_PER_STAFF === 1) >
    countLeftChords((voiceNumber) => voiceNumber <= VOICES_PER_STAFF)
  );
}

function assignByVoiceNumber(drafts: VoiceDraft[], { targets }: MappedPart): void {
  for (const { voice, voiceNumber, leftChordCount, rightChordCount } of drafts) {
    const homeTarget = targets[Math.floor((voiceNumber - 1) / VOICES_PER_STAFF)];
    voice.hand = (homeTarget?.isLeftHand ?? leftChordCount > rightChordCount) ? 'L' : 'R';
  }
}

/**
 * Other exporters reuse a voice number on either staff. A voice then belongs to the staff that it is on, unless
 * it crosses staves within the bar or has left its usual staff empty.
 */
function assignByUsualStaff(drafts: VoiceDraft[]): void {
  const leftExcessByVoiceId = new Map<number, number>();
  const occupiedBarIndexes: Record<Hand, Set<number>> = { L: new Set(), R: new Set() };
  for (const { voice, barIndex, leftChordCount, rightChordCount } of drafts) {
    leftExcessByVoiceId.set(
      voice.id,
      (leftExcessByVoiceId.get(voice.id) ?? 0) + leftChordCount - rightChordCount,
    );
    if (leftChordCount > 0) occupiedBarIndexes.L.add(barIndex);
    if (rightChordCount > 0) occupiedBarIndexes.R.add(barIndex);
  }
  for (const { voice, barIndex, leftChordCount, rightChordCount } of drafts) {
    const usualHand = (leftExcessByVoiceId.get(voice.id) ?? 0) > 0 ? 'L' : 'R';
    const staffHand = leftChordCount > 0 ? 'L' : 'R';
    const isCrossing = leftChordCount > 0 && rightChordCount > 0;
    const isUsualStaffEmpty = !occupiedBarIndexes[usualHand].has(barIndex);
    voice.hand = isCrossing || isUsualStaffEmpty ? usualHand : staffHand;
  }
}

/** Fingers written as one stack go to the chord's notes in the order that the hand can play them. */
function distributeFingers({ voice, stackedFingers }: VoiceDraft): void {
  for (const { chord, fingers } of stackedFingers) {
    if (fingers.length !== chord.notes.length) continue;
    const orderedFingers = [...fingers].sort((first, second) =>
      voice.hand === 'R' ? first - second : second - first,
    );
    chord.notes.forEach((note, index) => (note.finger = orderedFingers[index]));
  }
}

/** Gives each voice of one part its hand. A voice that crosses to the other staff keeps its hand. */
export function assignHands(drafts: VoiceDraft[], part: MappedPart): void {
  if (isNumberedByStaff(drafts)) assignByVoiceNumber(drafts, part);
  else assignByUsualStaff(drafts);
  drafts.forEach(distributeFingers);
}
