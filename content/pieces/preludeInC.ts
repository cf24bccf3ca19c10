import { definePiece } from './definePiece';

/** Bars 1 to 32: two notes for the left hand, three for the right, then any directions. */
const BROKEN_CHORDS = [
  'C4-3 E4-1 G4-1 C5-3 E5-5 !p',
  'C4-3 D4-2 A4-1 D5-3 F5-5',
  'B3-4 D4-2 G4-1 D5-4 F5-5',
  'C4-3 E4-1 G4-1 C5-3 E5-5',
  'C4-3 E4-1 A4-1 E5-3 A5-5 !mp',
  'C4-3 D4-2 F#4-1 A4-2 D5-5 !p',
  'B3-4 D4-2 G4-1 D5-3 G5-5 !mp',
  'B3-3 C4-2 E4-1 G4-2 C5-5 !p',
  'A3-4 C4-2 E4-1 G4-2 C5-5',
  'D3-5 A3-1 D4-1 F#4-2 C5-5',
  'G3-3 B3-1 D4-1 G4-3 B4-5',
  'G3-3 Bb3-2 E4-1 G4-2 C#5-5 !mp',
  'F3-4 A3-2 D4-1 A4-3 D5-5 !>',
  'F3-3 Ab3-2 D4-1 F4-2 B4-5',
  'E3-4 G3-2 C4-1 G4-3 C5-5 !p',
  'E3-3 F3-2 A3-1 C4-2 F4-5',
  'D3-4 F3-2 A3-1 C4-2 F4-5',
  'G2-5 D3-1 G3-1 B3-2 F4-5',
  'C3-4 E3-2 G3-1 C4-3 E4-5',
  'C3-5 G3-1 Bb3-2 C4-3 E4-5',
  'F2-5 F3-1 A3-1 C4-3 E4-5',
  'F#2-5 C3-2 A3-1 C4-2 Eb4-4',
  'Ab2-4 F3-1 B3-2 C4-3 D4-4',
  'G2-5 F3-1 G3-1 B3-2 D4-4 !pp',
  'G2-5 E3-1 G3-1 C4-3 E4-5 !<',
  'G2-5 D3-2 G3-1 C4-2 F4-5',
  'G2-5 D3-2 G3-1 B3-2 F4-5',
  'G2-5 Eb3-2 A3-1 C4-2 F#4-5',
  'G2-5 E3-1 G3-1 C4-2 G4-5 !f',
  'G2-5 D3-2 G3-1 C4-2 F4-5 !>',
  'G2-5 D3-2 G3-1 B3-2 F4-5',
  'C2-5 C3-1 G3-1 Bb3-2 E4-5 !mp',
];

/** Writes the bar's figure twice, with fingering the first time. */
function formatBar(brokenChord: string): string {
  const [bass, tenor, first, second, third, ...directions] = brokenChord.split(' ');
  const removeFingers = (text: string): string => text.replace(/-[1-5]/g, '');
  const repeatFigure = (figure: string): string => `${figure} ${removeFingers(figure)}`;
  const upperNotes = `${first}/16 ${second} ${third}`;
  return `
  R: ${directions.join(' ')} ${repeatFigure(`r/8 (${upperNotes} ${removeFingers(upperNotes)})`)}
  L: ${repeatFigure(`r/16 ${tenor}/8.~ ${removeFingers(tenor)}/4`)}
  L2: ${repeatFigure(`${bass}/2`)}`;
}

export const PRELUDE_IN_C = definePiece(
  { id: 'prelude-in-c', title: 'Prelude in C, BWV 846', composer: 'Bach', barCount: 35, meter: '4/4' },
  `
  meter: C
  tempo: 66 Andante
  ${BROKEN_CHORDS.map(formatBar).join('')}

  R: r/8 !clef=bass (F3-1/16 A-2 C4-3 F-5 C A3 C4-5 A3-3 F-2 A-4 F-2 D-1 F D) |
  L: r/16 C3-1/8.~ C/4~ C/2 |
  L2: C2-5/1 |

  R: !clef=treble r/8 !> (G4-1/16 B-2 D5-4 F-5 D B4 D5-5 B4-3 G-2 B-5 D-1 F-4 E D | !p [E-1 G-2 C5-5]/1+fermata) |
  L: r/16 B2-1/8.~ B/4~ B/2 | C3-1/1 |
  L2: C2-5/1 | C/1+fermata |
  `,
);
