import { defineChapter } from './defineChapter';

export const READING = defineChapter({
  index: 4,
  title: 'Reading',
  summary: 'More notes, new rhythms and the signs that shape them.',
  units: [
    {
      id: 31,
      title: 'Lines and spaces',
      summary: 'Name any note on either staff.',
      paragraphs: [
        'From the bottom up, the treble spaces spell FACE, and the lines are E, G, B, D and F. In the bass, the spaces are A, C, E and G, and the lines are G, B, D, F and A.',
        'You need not count up each time. Step or skip from a landmark: the treble clef’s G, the bass clef’s F, or the C in a space of each staff.',
      ],
      picture: {
        view: 'staff',
        caption: 'The spaces of the bass staff, then the treble.',
        notation: `meter: 8/4
          R: s/1 "F" F4/4 "A" A "C" C5 "E" E
          L: "A" A2/4 "C" C3 "E" E "G" G s/1`,
      },
      exercise: {
        title: 'Landmarks',
        hint: 'Name each note before you play it.',
        pacing: 'wait',
        notation: `tempo: 88
          R: F4-1/4 A-2 C5-3 E-5 | D-4/2 C-3 | R | R | E4-1/4 G-2 B-3 D5-5 | R | D5-5/4 B4-3 G-1 B-3 | C5-4/1 |
          L: R | R | A2-5/4 C3-3 E-2 G-1 | F-2/2 E-3 | R | B2-5/4 D3-3 F-2 A-1 | R | R |`,
      },
    },
    {
      id: 32,
      title: 'Ledger lines',
      summary: 'Notes that step off the staff.',
      paragraphs: [
        'Middle C’s little line is a ledger line, and you can add more to carry the staff on as far as you need.',
        'Below middle C, the right hand finds B hanging under that line and A on a second one. Above it, the left hand finds D and then E in the same way. Steps and skips work just as before.',
      ],
      picture: {
        view: 'both',
        caption: 'Down from middle C to B and A.',
        notation: 'R: C4/4 B3 A/2',
      },
      exercise: {
        title: 'Over the Fence',
        hint: 'Right thumb on the A below middle C.',
        pacing: 'wait',
        notation: `tempo: 84
          R: E4-5/4 D-4 C-3 B3-2 | A-1 C4-3 B3-2/2 | R | R | C4-3/4 A3-1 B-2 D4-4 | C-3/1 |
          L: R | R | A3-5/4 B-4 C4-3 D-2 | E-1 C-3 D-2/2 | R | R |`,
      },
    },
    {
      id: 33,
      title: 'Ties',
      summary: 'Two notes joined into one sound.',
      paragraphs: [
        'A curve that joins two notes of the same pitch is a tie. Play the first, and keep holding for the length of both.',
        'Ties let a sound last across a bar line. Your finger will want to play again on beat 1, so give that beat a nod of the head instead.',
      ],
      picture: {
        view: 'staff',
        caption: 'One G, held for four beats.',
        isMeterVisible: true,
        notation: 'R: "1-2" E4/2 "3-4" G~ | "1-2" G "3-4" E',
      },
      exercise: {
        title: 'Drifting Boat',
        hint: 'Play a tied note once, and hold it.',
        notation: `meter: 3/4
          tempo: 92
          R: E4-3/4 F-4 G-5~ | G/2 E/4 | D-2 E F~ | F/2 D/4 | E/2 G/4 | F/2 D/4 | C-1/2.~ | C |
          L: C3-5/2.~ | C | G-1~ | G | C-5 | G-1 | E-3~ | E |`,
      },
    },
    {
      id: 34,
      title: 'Dotted crotchets',
      summary: 'A long note and a quick one.',
      paragraphs: [
        'A dot adds half of a note’s length, so a dotted crotchet lasts a beat and a half. A single quaver usually follows, to complete the second beat.',
        'Count “1, 2 and”: hold through the click on 2, then play the quaver on “and”. You know the sound from the first two words of this carol.',
      ],
      picture: {
        view: 'staff',
        caption: 'The quaver comes just after beat 2.',
        isMeterVisible: true,
        notation: 'tempo: 72\nR: "1-2" G4/4. "&" A/8 "3" G/4 "4" F',
      },
      exercise: {
        title: 'Deck the Halls',
        hint: 'Start with finger 5 on G. Count “1, 2 and”.',
        notation: `tempo: 72
          R: G4-5/4. F-4/8 E-3/4 D-2 | C-1 D E C | D/8 E F D E/4. D/8 | C/4 B3-2 C4-1/2 |
          R: G4-5/4. F/8 E/4 D | C D E C | A-5/8 A A A G-4/4. F-3/8 | E-2/4 D-1 C-2/2 |`,
      },
    },
    {
      id: 35,
      title: 'Upbeats',
      summary: 'Tunes that begin before beat 1.',
      paragraphs: [
        'Many tunes start with a note or two before the first full bar. This is an upbeat, also called a pickup, and the last bar is shortened to make up for it.',
        'Play it lightly, like a breath in, and let it lead to the strong beat. Here you come in on beat 3: count “1, 2”, then play.',
      ],
      picture: {
        view: 'staff',
        caption: 'One beat leads into the first bar.',
        isMeterVisible: true,
        notation: 'meter: 3/4\nR: "3" D4/4 | "1-2" G/2 "3" A/4 | "1-2" G/2',
      },
      exercise: {
        title: 'Amazing Grace',
        hint: 'Thumb on D. Come in on beat 3.',
        notation: `meter: 3/4
          tempo: 80
          R: D4-1/4 | G-3/2 B-5/8 G-3 | B-5/2 A-4/4 | G-3/2 E-2/4 | D-1/2 D/4 | G-3/2 B-5/8 G | B/2 A/4 | G/2.~ | G/2 |
          L: r/4 | G3-1/2. | G | C-5 | D-4 | E-3 | D-4 | [D-4 G-1]~ | [D G]/2 |`,
      },
    },
    {
      id: 36,
      title: 'Slurs and staccato',
      summary: 'Smooth notes and bouncing ones.',
      paragraphs: [
        'A curve over or under different notes is a slur. Play them legato, joined, so that one key rises just as the next goes down.',
        'A dot above or below a note means the opposite: staccato, short and detached. Bounce off the key from the wrist, as though it were hot, but do not hurry to the next beat.',
      ],
      picture: {
        view: 'staff',
        caption: 'The same notes, legato and then staccato.',
        notation: "R: (E4/4 F G E) | E' F' G' E'",
      },
      exercise: {
        title: 'Cat and Mouse',
        hint: 'The cat creeps, and the mouse hops.',
        notation: `tempo: 88
          R: R | G4-5/4' G' E-3' r | R | F4-4/4' F' D-2' r | (C-1 D E F | G/2) E/4' C' | R | E4-3/4' D' C' r |
          L: (C3-5/4 D-4 E-3/2) | R | (D3-4/4 E F-2/2) | R | R | R | (G3-1/4 F E D) | R |`,
      },
    },
    {
      id: 37,
      title: 'Loud and soft',
      summary: 'The letters that set the volume.',
      paragraphs: [
        'Dynamics are written as Italian initials: f is forte, loud, p is piano, soft, and mf is mezzo-forte, in between. Each lasts until the next.',
        'For forte, drop more arm weight into the key. For piano, press it slowly. On-screen keys have one volume, so dynamics are scored only on a keyboard.',
      ],
      picture: {
        view: 'staff',
        caption: 'A call, and its echo.',
        notation: 'R: !f C4/4 E G/2 | !p C/4 E G/2',
      },
      exercise: {
        title: 'Frère Jacques',
        hint: 'Every second bar is an echo.',
        notation: `tempo: 76
          R: !f C4-1/4 D-2 E-3 C | !p C D E C | !f E-2 F-3 G-4/2 | !p E/4 F G/2 |
          R: !f G4-4/8 A-5 G F E-2/4 C-1 | !p G-4/8 A G F E/4 C | !mf C-1 r C/2 | !p C/4 r C/2 |
          L: R | R | R | R | R | R | r/4 G3-1 r/2 | r/4 G r/2 |`,
      },
    },
    {
      id: 38,
      title: 'Repeat signs',
      summary: 'Go back and play it again.',
      paragraphs: [
        'A thick bar line with two dots is a repeat sign. Go back to the matching sign that faces it, or to the beginning if there is none, and play that music once more.',
        'The second time, carry straight on. Find the place to return to before you start, so that your eyes can jump there without losing a beat.',
      ],
      picture: {
        view: 'staff',
        caption: 'The bar between the signs is played twice.',
        notation: 'R: |: G4/4 E G/2 :| C/1',
      },
      exercise: {
        title: 'Round the Maypole',
        hint: 'Play the first four bars twice.',
        notation: `meter: 3/4
          tempo: 88
          R: |: !mf (G4-1/4 A-2 B-3 | C5-4) C' G4' | (A/4. B/8 C5/4 | D-5/2.) :| (C-4/4 B4 A | G) A' B' | C5/2. |
          L: |: E3-3/2.~ | E | F-2 | G-1 :| F-2 | G-1 | C-5 |`,
      },
    },
  ],
  test: {
    title: 'The Travelling Fiddler',
    hint: 'Thumb on G. Come in on beat 4.',
    notation: `tempo: 76
      R: !f G4-1/4 |: (C5-4/4. D-5/8 C/4) G4' | A-2' B-3' C5/2 :| !p (C-4/4. B4/8 A/2~ | A/4 G A B | C5/2.) |
      L: r/4 |: C4-1/1 | F3-5/2 C4-1 :| F3-5/1 | G-4 | C4-1/2. |`,
  },
});
