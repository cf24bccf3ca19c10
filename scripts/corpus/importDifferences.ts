interface ExplainedDifference {
  /** The values that this app reads, so that any other value is still reported. */
  values: Record<string, number>;
  explanation: string;
}

export const EXPLAINED_DIFFERENCES: Partial<Record<string, ExplainedDifference>> = {
  'albeniz-el-puerto.musicxml': {
    values: { soundingNoteCount: 4973, pitchSum: 334446 },
    explanation:
      'nine notes are tied from a grace note (the first in bar 33): each is one key press, as MuseScore counts, while the other readers drop it with the grace note',
  },
  'schubert-lindenbaum-voice.xml': {
    values: { soundingNoteCount: 1435, pitchSum: 85771 },
    explanation:
      'a tie on C2 starts in bar 45 and stops in bar 47, with no C2 in bar 46 to carry it, so it is played again',
  },
  '33i-Ties-NotEnded.musicxml': {
    values: { soundingNoteCount: 4, pitchSum: 288 },
    explanation:
      'the tie from bar 1 to bar 3 passes over the same key being played in bar 2, so it cannot be held',
  },
};

export const EXPLAINED_REFUSALS: Partial<Record<string, string>> = {
  'test-corrupt-file-missing-byte.mid': 'its track chunk is one byte shorter than its header declares',
  'test-empty-file.mid': 'it has no bytes',
  'test-not-a-midi-file.mid': 'it is plain text',
};
