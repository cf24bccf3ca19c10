import { defineChapter } from './defineChapter';

export const FIVE_FINGER_POSITION = defineChapter({
  index: 1,
  title: 'Five-finger position',
  summary: 'Read your first music while each finger keeps its key.',
  units: [
    {
      id: 8,
      title: 'The treble staff',
      summary: 'How five lines show which key to play.',
      paragraphs: [
        'Music is written on a staff of five lines, cut by upright lines into bars. The higher a note sits, the further right its key is.',
        'The treble clef, at the start, curls around the line for G. Middle C has its own little line below the staff. Bold numbers are fingers, and grey ones count the bars.',
      ],
      picture: {
        view: 'both',
        caption: 'Each step up the staff is the next white key.',
        notation: 'meter: 5/4\nR: C4-1/4 D-2 E-3 F-4 G-5',
      },
      exercise: {
        title: 'First Steps',
        hint: 'Thumb on middle C. Follow the notes.',
        pacing: 'wait',
        isMeterHidden: true,
        notation: `tempo: 84
          R: C4-1/4 C-1 D-2 D-2 | E-3 F-4 G-5 G-5 | G-5 F-4 E-3 D-2 | E-3 D-2 C-1 C-1 |`,
      },
    },
    {
      id: 9,
      title: 'Crotchets and bars',
      summary: 'Beats, counted in fours.',
      paragraphs: [
        'A black note with a stem is a crotchet, and it lasts one beat. Every bar holds the same number of beats.',
        'The two numbers after the clef are the time signature: 4/4 means four crotchets in every bar. Count “1, 2, 3, 4” aloud and lean a little on each 1.',
      ],
      picture: {
        view: 'staff',
        caption: 'Two bars, with four crotchets in each.',
        isMeterVisible: true,
        notation: 'R: "1" G4/4 "2" G "3" G "4" G | "1" E "2" E "3" E "4" E',
      },
      exercise: {
        title: 'Little March',
        hint: 'Finger 3 on E. Count four in each bar.',
        notation: `tempo: 76
          R: E4-3/4 E E D-2 | C-1 C C D-2 | E-3 F-4 G-5 F-4 | E-3 D-2 C-1 C |`,
      },
    },
    {
      id: 10,
      title: 'Minims and semibreves',
      summary: 'How long notes are written.',
      paragraphs: [
        'Long notes are hollow. With a stem it is a minim, which lasts two beats. Without one it is a semibreve, which lasts four and fills the whole bar.',
        'They are the wide tiles that you already know. Keep counting while you hold them, because the beat never stops.',
      ],
      picture: {
        view: 'staff',
        caption: 'Two minims last as long as one semibreve.',
        isMeterVisible: true,
        notation: 'R: "1-2" G4/2 "3-4" G | "1-2-3-4" E/1',
      },
      exercise: {
        title: 'Evening Song',
        hint: 'Hold the hollow notes for their full length.',
        notation: `tempo: 88
          R: E4-3/2 F-4 | G-5/4 F-4 E-3/2 | D-2/4 D E-3 E | D-2/1 | E-3/2 F-4 | G-5/4 F-4 E-3/2 | D-2/4 C-1 D-2 D | C-1/1 |`,
      },
    },
    {
      id: 11,
      title: 'Steps and skips',
      summary: 'Read the distance, not just the name.',
      paragraphs: [
        'From a line to the next space is a step: use the next finger. From a line to the next line, or a space to the next space, is a skip: miss out one key and one finger.',
        'Good readers follow these shapes instead of naming every note. Look for the skips in this German folk song before you play.',
      ],
      picture: {
        view: 'both',
        caption: 'C, E and G are all on lines, a skip apart.',
        notation: 'R: C4-1/4 E-3 G-5/2',
      },
      exercise: {
        title: 'Lightly Row',
        hint: 'Start with finger 5 on G, and skip down.',
        notation: `tempo: 88
          R: G4-5/4 E-3 E/2 | F-4/4 D-2 D/2 | C-1/4 D E F | G G G/2 | G-5/4 E E/2 | F-4/4 D D/2 | C-1/4 E G G | C-1/1 |`,
      },
    },
    {
      id: 12,
      title: 'The bass clef',
      summary: 'A staff for the left hand.',
      paragraphs: [
        'Low notes have their own sign, the bass clef. Its two dots sit either side of the line for F, the F just below middle C.',
        'From the bottom up, its lines are G, B, D, F and A, and its spaces are A, C, E and G. Steps and skips look just as before. With finger 5 on C3, in the second space, finger 2 rests on the F line.',
      ],
      picture: {
        view: 'both',
        caption: 'F is on the line between the two dots.',
        notation: 'meter: 5/4\nL: C3-5/4 D-4 E-3 F-2 G-1',
      },
      exercise: {
        title: 'The Old Cello',
        hint: 'Left hand, with finger 5 on C3.',
        notation: `tempo: 84
          L: C3-5/4 D-4 E-3 F-2 | G-1/2 G | F-2/4 F E-3 E | D-4/1 | F-2/4 F E-3 E | D-4 E-3 F-2 D-4 | E-3/2 D-4 | C-5/1 |`,
      },
    },
    {
      id: 13,
      title: 'Rests',
      summary: 'Silence is counted too.',
      paragraphs: [
        'A rest tells you to lift the key and count in silence. The squiggle lasts one beat. A small block sitting on a line lasts two, and one hanging below a line lasts a whole bar.',
        'Let go right on the beat where the rest begins. A clean silence is what makes the cuckoo sound like a cuckoo.',
      ],
      picture: {
        view: 'staff',
        caption: 'A crotchet rest, a minim rest and a bar’s rest.',
        isMeterVisible: true,
        notation: 'R: "1" G4/4 "2" r "3-4" r/2 | "1-2-3-4" R | E/1',
      },
      exercise: {
        title: 'Cuckoo in the Wood',
        hint: 'Lift your finger for every rest.',
        notation: `tempo: 88
          R: G4-5/4 E-3 r/2 | G-5/4 E r/2 | F-4/4 E D-2 r | E-3 D C-1 r | R | G-5/4 E r/2 | D-2/4 r G-5 r | C-1/2 r |`,
      },
    },
    {
      id: 14,
      title: 'The grand staff',
      summary: 'Two staves, one for each hand.',
      paragraphs: [
        'Piano music joins the two staves into a grand staff. The right hand reads the upper one and the left hand the lower.',
        'Set both hands in place before you start, with the right thumb on middle C and left finger 5 on C3. Here they take turns, so keep the resting hand on its keys.',
      ],
      picture: {
        view: 'staff',
        caption: 'The left hand plays, then the right.',
        isMeterVisible: true,
        notation: 'R: R | C4-1/4 E-3 G-5/2\nL: C3-5/4 E-3 G-1/2 | R',
      },
      exercise: {
        title: 'Echo Valley',
        hint: 'The right hand calls, the left answers.',
        notation: `tempo: 88
          R: C4-1/4 D-2 E-3/2 | R | E4-3/4 F-4 G-5/2 | R | G4-5/4 E r/2 | F-4/4 D r/2 | E-3 D | C-1 r |
          L: R | C3-5/4 D-4 E-3/2 | R | E3-3/4 F-2 G-1/2 | r G-1/4 E | r/2 F-2/4 D | R | r/2 C-5 |`,
      },
    },
    {
      id: 15,
      title: 'Three in a bar',
      summary: 'The swing of a waltz.',
      paragraphs: [
        'A time signature of 3/4 puts three crotchets in each bar. Count “1, 2, 3”, with a strong first beat and two light ones, as in a waltz.',
        'A dot after a note makes it half as long again. So a dotted minim lasts two beats and one more, which is exactly one bar.',
      ],
      picture: {
        view: 'staff',
        caption: 'Three crotchets, then a dotted minim.',
        isMeterVisible: true,
        notation: 'meter: 3/4\nR: "1" C4/4 "2" E "3" E | "1-2-3" G/2.',
      },
      exercise: {
        title: 'Skating Waltz',
        hint: 'Count three. The left hand begins.',
        notation: `meter: 3/4
          tempo: 92
          R: R | E4-3/2. | R | F4-4/2. | G-5/2 F/4 | E-3/2 C-1/4 | D-2 E D | C-1/2. |
          L: C3-5/4 E-3 G-1 | R | D3-4/4 F-2 G-1 | R | R | R | R | R |`,
      },
    },
    {
      id: 16,
      title: 'Hands together',
      summary: 'A tune above and a long note below.',
      paragraphs: [
        'Notes that line up one above the other sound at the same moment. Here the left hand plays one long note and holds it while the right hand carries on with the tune.',
        'It feels odd for everyone at first. Use “Try it” to settle each pair of notes, and think of both hands dropping into the keys together.',
      ],
      picture: {
        view: 'staff',
        caption: 'Both hands land on the first beat of each bar.',
        isMeterVisible: true,
        notation: 'R: E4-3/4 F G/2 | D-2/4 E F/2\nL: C3-5/1 | G-1',
      },
      exercise: {
        title: 'Mary Had a Little Lamb',
        hint: 'Hold the left hand while the right moves.',
        notation: `tempo: 80
          R: E4-3/4 D-2 C-1 D | E E E/2 | D-2/4 D D/2 | E-3/4 G-5 G/2 | E-3/4 D C D | E E E E | D-2 D E D | C-1/1 |
          L: C3-5/1 | C | G-1 | C-5 | C | C | G-1 | C-5 |`,
      },
    },
  ],
  test: {
    title: 'The Music Box',
    hint: 'Both hands start on C. Count three.',
    notation: `meter: 3/4
      tempo: 84
      R: C4-1/4 E-3 G-5 | F-4/2 r/4 | E-3 D-2 C | D/2. | R | F4-4/4 D r | E-3/2 D/4 | C/2. |
      L: C3-5/2. | D-4/2 r/4 | E-3/2. | G-1 | G-1/4 F-2 E | D/2 r/4 | G-1/2. | C-5 |`,
  },
});
