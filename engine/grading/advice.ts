import { countBars } from '@/engine/score/barRange';
import { HAND_NAMES } from '@/engine/score/hands';
import { formatBarRange } from '@/engine/text/barText';
import { formatPitch, formatSpelling } from '@/engine/theory/pitch';
import type { Diagnosis, RunGrade } from '@/types/grading';
import type { Bar, DynamicLevel, Hand } from '@/types/score';

import { GOOD_SCORE } from './scoreBands';

export interface Advice {
  title: string;
  message: string;
}

interface Clause {
  subject: string;
  predicate: string;
}

const COUNT_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

const DYNAMIC_WORDS: Record<DynamicLevel, string> = {
  ppp: 'ppp',
  pp: 'pianissimo',
  p: 'piano',
  mp: 'mezzo-piano',
  mf: 'mezzo-forte',
  f: 'forte',
  ff: 'fortissimo',
  fff: 'fff',
};

/** The name of `pitch` as it is written in `bars`, or else as their key would spell it. */
export function formatWrittenPitch(pitch: number, bars: Bar[]): string {
  for (const { voices } of bars) {
    const note = voices
      .flatMap(({ chords }) => chords.flatMap(({ notes }) => notes))
      .find((other) => other.pitch === pitch);
    if (note) return formatSpelling(note.spelling);
  }
  return formatPitch(pitch, bars[0].key.fifths);
}

function formatCountWord(count: number): string {
  return COUNT_WORDS[count - 1] ?? String(count);
}

/** A clause about one hand, or about the player when the fault is in both. */
function describeAction(
  hand: Hand | undefined,
  handAction: string,
  playerAction: string = handAction,
): Clause {
  return hand
    ? { subject: `The ${HAND_NAMES[hand]}`, predicate: handAction }
    : { subject: 'You', predicate: playerAction };
}

/** `bars` are the bars that the diagnosis describes. */
function describeDiagnosis(diagnosis: Diagnosis, bars: Bar[]): Clause {
  switch (diagnosis.kind) {
    case 'repeated_wrong_key': {
      const played = formatPitch(diagnosis.playedPitch, bars[0].key.fifths);
      const expected = formatWrittenPitch(diagnosis.expectedPitch, bars);
      return describeAction(diagnosis.hand, `keeps playing ${played} instead of ${expected}`);
    }
    case 'missed_notes': {
      const { hand, pitch, count } = diagnosis;
      const notes =
        pitch === undefined ? `${formatCountWord(count)} notes` : `the ${formatWrittenPitch(pitch, bars)}`;
      return describeAction(hand, `misses ${notes}`, `miss ${notes}`);
    }
    case 'wrong_keys': {
      const { count } = diagnosis;
      return {
        subject: 'You',
        predicate: `play ${formatCountWord(count)} wrong ${count === 1 ? 'key' : 'keys'}`,
      };
    }
    case 'rushing':
      return describeAction(diagnosis.hand, 'rushes ahead of the beat', 'rush ahead of the beat');
    case 'dragging':
      return describeAction(diagnosis.hand, 'comes in late', 'drag behind the beat');
    case 'unsteady':
      return describeAction(diagnosis.hand, 'does not keep a steady beat', 'do not keep a steady beat');
    case 'split_chords':
      return describeAction(diagnosis.hand, 'splits its chords', 'split the chords');
    case 'short_notes':
      return describeAction(diagnosis.hand, 'lets go of notes too soon', 'let go of notes too soon');
    case 'long_notes':
      return describeAction(diagnosis.hand, 'holds notes too long', 'hold notes too long');
    case 'ignored_dynamic':
      return {
        subject: `The passage marked ${DYNAMIC_WORDS[diagnosis.level]}`,
        predicate: diagnosis.isTooLoud ? 'is too loud' : 'is too soft',
      };
    case 'late_pedal':
      return { subject: 'The pedal', predicate: 'changes late' };
    case 'missed_pedal':
      return { subject: 'The pedal', predicate: 'does not follow the marks' };
  }
}

/** Clauses with the same subject share one sentence. */
function formatSentences(clauses: Clause[]): string[] {
  return [...new Set(clauses.map(({ subject }) => subject))].map((subject) => {
    const predicates = clauses
      .filter((clause) => clause.subject === subject)
      .map(({ predicate }) => predicate);
    return `${subject} ${predicates.join(', and ')}.`;
  });
}

/** A whole run of 100 in which every note was right and no key was wrong. */
export function isFlawless({ overall, stoppedAtBarIndex, practiceRange, passes }: RunGrade): boolean {
  if (overall < 100 || stoppedAtBarIndex !== undefined || practiceRange) return false;
  return passes.every(({ noteResults }) => noteResults.every(({ result }) => result === 'right'));
}

/** The practice range and its diagnoses, as text for the player. `bars` is the whole piece. */
export function getAdvice(grade: RunGrade, bars: Bar[]): Advice {
  const { practiceRange, barRange, diagnoses } = grade;
  if (isFlawless(grade)) {
    const extent = countBars(barRange) > 1 ? ', from the first bar to the last' : '';
    return { title: 'Nothing to fix', message: `Every note was right${extent}.` };
  }
  const { firstBarIndex, lastBarIndex } = practiceRange ?? barRange;
  const describedBars = bars.slice(firstBarIndex, lastBarIndex + 1);
  const clauses = diagnoses.map((diagnosis) => describeDiagnosis(diagnosis, describedBars));
  if (!practiceRange) {
    const message = [
      `Every bar you played scored ${GOOD_SCORE} or more.`,
      ...formatSentences(clauses.slice(0, 1)),
    ].join(' ');
    return { title: 'No weak bars', message };
  }
  return {
    title: `Practise ${formatBarRange(practiceRange, bars)}`,
    message:
      formatSentences(clauses).join(' ') || 'Small mistakes add up here, with no one fault standing out.',
  };
}
