import type { ComponentName, ExclusionReason } from '@/types/grading';

interface ComponentText {
  label: string;
  /** Follows the label in a caption. */
  summary: string;
  /** The rule, for the scoring guide. */
  rule: string;
  /** Why the music gave the component nothing to measure. */
  absence: string;
}

export const COMPONENT_TEXT: Record<ComponentName, ComponentText> = {
  notes: {
    label: 'Right notes',
    summary: 'the share of notes played on the right key, on the beat.',
    rule: 'The share of notes that were right. Early, late and missed notes count against it, and so does every wrong key.',
    absence: 'these bars have no notes for you to play.',
  },
  timing: {
    label: 'Timing',
    summary: 'how close to the beat your notes land.',
    rule: 'Each note loses a point for every 2 ms that it is off the beat. A missed note or a wrong key scores nothing.',
    absence: 'these bars have no notes for you to play.',
  },
  length: {
    label: 'Note lengths',
    summary: 'whether you hold each note for its written value.',
    rule: 'Full marks within a quarter of the written length. Staccato notes must be short, and the pedal may hold a note for you.',
    absence: 'every note here is ornamented or has a pause.',
  },
  dynamics: {
    label: 'Dynamics',
    summary: 'whether you play louder and softer where it is marked.',
    rule: 'Your level under the commonest mark is the baseline. Louder marks must be louder than it, and softer marks softer.',
    absence: 'it needs two different dynamic marks, such as p and f.',
  },
  chords: {
    label: 'Chords',
    summary: 'how well the notes of each chord land together.',
    rule: 'Full marks when the notes of one hand land within 30 ms of each other, and none at 90 ms. Rolled chords are left out.',
    absence: 'neither hand has a chord in these bars.',
  },
  evenness: {
    label: 'Evenness',
    summary: 'how steady the spacing of your notes is.',
    rule: 'How closely the gaps between your notes keep their written proportions, bar by bar.',
    absence: 'no bar here has enough notes in a row.',
  },
  pedal: {
    label: 'Pedal',
    summary: 'whether the pedal goes down and up at the marks.',
    rule: 'Each press and release must come within about half a second of its mark. Extra presses count against it.',
    absence: 'these bars have no pedal marks.',
  },
};

/** The short text that replaces the score of an excluded component. */
export function getExclusionLabel(name: ComponentName, reason: ExclusionReason | undefined): string {
  if (reason === 'wait_mode') return 'Wait was on';
  if (reason === 'screen_input') return 'Needs a keyboard';
  if (reason === 'not_on_keyboard') return name === 'pedal' ? 'Needs a pedal' : 'No touch sensing';
  if (name === 'dynamics') return 'Too few markings';
  return name === 'pedal' ? 'Not marked' : 'None to measure';
}

/** What the component measures, or why it was not measured. It follows the label in a caption. */
export function describeComponent(name: ComponentName, reason: ExclusionReason | undefined): string {
  switch (reason) {
    case undefined:
      return COMPONENT_TEXT[name].summary;
    case 'wait_mode':
      return 'not measured, because the music waited for you.';
    case 'screen_input':
      return `not measured, because on-screen keys have no ${name === 'pedal' ? 'pedal' : 'loud and soft'}.`;
    case 'not_on_keyboard':
      return `not measured, because your keyboard has no ${name === 'pedal' ? 'pedal attached' : 'touch sensitivity'}.`;
    case 'not_in_music':
      return `not measured, because ${COMPONENT_TEXT[name].absence}`;
  }
}
