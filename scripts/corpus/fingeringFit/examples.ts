import { compileNotation } from '@/engine/notation/compileNotation';
import type { Score } from '@/types/score';

/** Textbook patterns, model-labelled. Editions leave them unfingered, so the corpus says little about them. */
const EXAMPLES = [
  'R: C4-1/4 D-2 E-3 F-4 | G-5 F-4 E-3 D-2 | C-1 E-3 G-5 E-3 | C-1 C-1 D-2 D-2 | E-3 E-3 G-5 G-5 | F-4 D-2 C-1/2 |',
  'L: G2-5/4 A-4 B-3 C3-2 | D-1 C-2 B2-3 A-4 | G-5 B-3 D3-1 B2-3 | G-5 G-5 A-4 A-4 | B-3 B-3 D3-1 D-1 | C-2 A2-4 G-5/2 |',
  'R: G4-1/4 G-1 D5-4 D-4 | E-5 E-5 D-4/2 | C-4/4 C-4 B4-3 B-3 | A-2 A-2 G-1/2 | D5-5/4 D-5 C-4 C-4 | B4-3 B-3 A-2/2 |',
  'R: [C4-1 E-3 G-5]/2 [C-1 F-3 A-5] | [C-1 E-3 G-5] [B3-1 F4-4 G-5] | [C-1 E-3 G-5] [B3-1 D4-2 G-5] | [C-1 E-3 G-5]/1 |',
  'L: [C3-5 E-3 G-1]/2 [C-5 F-2 A-1] | [C-5 E-3 G-1] [B2-5 F3-2 G-1] | [C-5 E-3 G-1] [B2-5 D3-3 G-1] | [C-5 E-3 G-1]/1 |',
  'R: [G3-1 B-3 D4-5]/2 [B3-1 D4-2 G-5] | [D-1 G-3 B-5] [G-1 B-3 D5-5] | [D4-1 F#-3 A-5] [F#-1 A-2 D5-5] | [A4-1 D5-3 F#-5] [D-1 F#-3 A-5] |',
  'L: [G2-5 B-3 D3-1]/2 [B2-5 D3-3 G-1] | [D-5 G-2 B-1] [G-5 B-3 D4-1] | [D2-5 F#-3 A-1] [F#-5 A-3 D3-1] | [A2-5 D3-2 F#-1] [D-5 F#-3 A-1] |',
  'R: [C4-1 E-3 G-5]/2 [D-1 F-3 A-5] | [E-1 G-3 B-5] [F-1 A-3 C5-5] | [G4-1 B-3 D5-5] [A4-1 C5-3 E-5] | [F4-1 A-3 C5-5] [C4-1 E-3 G-5] |',
  'L: [C3-5 E-3 G-1]/2 [D-5 F-3 A-1] | [E-5 G-3 B-1] [F-5 A-3 C4-1] | [G3-5 B-3 D4-1] [A2-5 C3-3 E-1] | [F2-5 A-3 C3-1] [C-5 E-3 G-1] |',
  'R: [C4-1 E-2 G-3 C5-5]/2 [E4-1 G-2 C5-4 E-5] | [G4-1 C5-2 E-4 G-5] [C-1 E-2 G-3 C6-5] | [C4-1 C5-5]/4 [D4-1 D5-5] [E4-1 E5-5] [C4-1 C5-5] |',
  'L: [C2-5 E-4 G-2 C3-1]/2 [E2-5 G-4 C3-2 E-1] | [G2-5 C3-3 E-2 G-1] [C-5 E-4 G-2 C4-1] | [C2-5 C3-1]/4 [D2-5 D3-1] [E2-5 E3-1] [C2-5 C3-1] |',
  'R: G3-1/8 B-2 D4-3 G-1 B-2 D5-3 G-5 D-3 | B4-2 G-1 D-3 B3-2 G-1/2 | D4-1/8 F#-2 A-3 D5-5 A4-3 F#-2 D-1/4 |',
  'L: G1-5/8 B-4 D2-2 G-1 B-4 D3-2 G-1 D-2 | B2-4 G-1 D-2 B1-4 G-5/2 | D2-5/8 F#-3 A-2 D3-1 A2-2 F#-3 D-5/4 |',
  'L: G2-5/8 D3-1 B2-3 D3-1 G2-5 D3-1 B2-3 D3-1 | G2-5 E3-1 C-2 E-1 G2-5 D3-1 B2-3 D3-1 | F#2-5 D3-1 A2-3 D3-1 G2-5 D3-1 B2-3 D3-1 |',
  'L: C2-5/8 G-2 C3-1 G2-2 A1-5 E2-2 A-1 E-2 | F-5 C3-2 F-1 C-2 G2-5 D3-2 G-1 D-2 | C2-5 G-2 C3-1 E-2 G-1 E-2 C-1 G2-2 |',
  'L: F2-5/8 A-3 C3-1 F2-5 A-3 C3-1 F2-5/4 | G-5/8 B-3 D3-1 G2-5 B-3 D3-1 G2-5/4 | C3-5/8 E-3 G-1 E-3 C-5/2 |',
  'R: C4-1/8 C#-3 D-1 D#-3 E-1 F-2 F#-3 G-1 | G#-3 A-1 A#-3 B-1 C5-2 B4-1 A#-3 A-1 | G#-3 G-1 F#-3 F-2 E-1 D#-3 D-1 C#-3 |',
  'L: C3-1/8 C#-3 D-1 D#-3 E-2 F-1 F#-3 G-1 | G#-3 A-1 A#-3 B-2 C4-1 B3-2 A#-3 A-1 | G#-3 G-1 F#-3 F-1 E-2 D#-3 D-1 C#-3 |',
];
/** How many times each example counts. */
const EXAMPLE_WEIGHT = 3;

export function createExamples(): Score[] {
  return EXAMPLES.flatMap((text) => new Array<Score>(EXAMPLE_WEIGHT).fill(compileNotation(text)));
}
