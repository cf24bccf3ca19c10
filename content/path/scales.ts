import { defineChapter } from './defineChapter';

export const SCALES = defineChapter({
  index: 3,
  title: 'Scales',
  summary: 'Play eight notes with five fingers, smoothly.',
  units: [
    {
      id: 25,
      title: 'Thumb under',
      summary: 'For when you run out of fingers.',
      paragraphs: [
        'To travel beyond five keys, pass the thumb under. Play C, D and E with 1, 2 and 3, and while finger 3 is down, slide the thumb beneath it to F.',
        'Coming back, finger 3 crosses over the thumb to E. Keep your elbow quiet, so that nobody listening could tell where the join is.',
      ],
      picture: {
        view: 'keyboard',
        caption: 'After finger 3, the thumb takes F.',
        notation: 'meter: 6/4\nR: C4-1/4 D-2 E-3 F-1 G-2/2',
      },
      exercise: {
        title: 'Under the Bridge',
        hint: 'The thumb plays both C and F.',
        pacing: 'wait',
        notation: `tempo: 84
          R: C4-1/4 D-2 E-3 F-1 | E-3 F-1 E-3/2 | F-1/4 G-2 A-3 G-2 | F-1 E-3 D-2/2 | E-3/4 F-1 G-2 F-1 | E-3 D-2 C-1/2 |`,
      },
    },
    {
      id: 26,
      title: 'The C major scale',
      summary: 'Every white key from C to C.',
      paragraphs: [
        'A scale is a ladder of notes from one key to its octave. The C major scale uses every white key from C to C, and most tunes that you have played come from it.',
        'The right hand fingers it 1-2-3, then 1-2-3-4-5. Going down, use all five fingers and then cross 3 over. Aim for eight notes as even as beads.',
      ],
      picture: {
        view: 'both',
        caption: 'A group of three, then a group of five.',
        notation: 'meter: 8/4\nR: C4-1/4 D-2 E-3 F-1 G-2 A-3 B-4 C5-5',
      },
      exercise: {
        title: 'Tower Bells',
        hint: 'Thumb under after E. Finger 3 over after F.',
        notation: `tempo: 84
          R: C4-1/2 D-2/4 E-3 | F-1 G-2 A-3 B-4 | C5-5/1 | C-5/2 B4-4/4 A-3 | G-2 F-1 E-3 D-2 | C-1/1 |`,
      },
    },
    {
      id: 27,
      title: 'The left-hand scale',
      summary: 'Five fingers, then three over.',
      paragraphs: [
        'The left hand climbs with 5-4-3-2-1, then finger 3 crosses over the thumb to A. On the way down, the thumb passes under to G.',
        'The scale ends on middle C. In the bass clef its little line is above the staff, with B in the space just beneath it.',
      ],
      picture: {
        view: 'both',
        caption: 'A group of five, then a group of three.',
        notation: 'meter: 8/4\nL: C3-5/4 D-4 E-3 F-2 G-1 A-3 B-2 C4-1',
      },
      exercise: {
        title: 'Cellar Stairs',
        hint: 'Finger 3 over after G. Thumb under after A.',
        notation: `meter: 3/4
          tempo: 88
          L: C3-5/4 D-4 E-3 | F-2/2 G-1/4 | A-3/2 B-2/4 | C4-1/2. | C-1/4 B3-2 A-3 | G-1/2 F-2/4 | E-3/2 D-4/4 | C-5/2. |`,
      },
    },
    {
      id: 28,
      title: 'Quavers',
      summary: 'Two notes to a beat.',
      paragraphs: [
        'A quaver lasts half a beat. Alone it has a little tail, and in a group the tails join into a beam.',
        'Count “1 and 2 and”, playing on the numbers and on each “and”. The beat itself stays as calm as before: you simply take two small steps for every click.',
      ],
      picture: {
        view: 'staff',
        caption: 'Two crotchets, then four quavers in the same time.',
        isMeterVisible: true,
        notation: 'tempo: 66\nR: "1" G4/4 "2" G "3" G/8 "&" G "4" G "&" G',
      },
      exercise: {
        title: 'Walk and Run',
        hint: 'Two even quavers to each beat.',
        notation: `tempo: 63
          R: C4-1/4 C C/8 D-2 E-3/4 | D-2 D D/8 E-3 F-1/4 | G-2/8 G A-3 B-4 C5-5/2 |
          R: C5-5/8 B4-4 A-3 G-2 F-1/4 E-3 | F-1/8 F-1 E-3 E D-2/4 D | C-1/1 |`,
      },
    },
    {
      id: 29,
      title: 'Contrary motion',
      summary: 'Both hands, moving apart like a mirror.',
      paragraphs: [
        'In contrary motion the hands move in opposite directions. Both thumbs begin on middle C, then the right hand climbs as the left descends.',
        'It is easier than it looks, because the same fingers always play together and both thumbs pass under at the same moment. Either thumb can sound the shared C.',
      ],
      picture: {
        view: 'keyboard',
        caption: 'The same finger in each hand, moving outwards.',
        notation: 'R: C4-1/4 D-2 E-3 F-1\nL: C4-1/4 B3-2 A-3 G-1',
      },
      exercise: {
        title: 'The Looking Glass',
        hint: 'Both thumbs on middle C.',
        notation: `tempo: 66
          R: C4-1/2 D-2 | E-3 F-1 | G-2/4 A-3 B-4/2 | C5-5/1 | C-5/2 B4-4 | A-3 G-2 | F-1/4 E-3 D-2/2 | C-1/1 |
          L: C4-1/2 B3-2 | A-3 G-1 | F-2/4 E-3 D-4/2 | C-5/1 | C-5/2 D-4 | E-3 F-2 | G-1/4 A-3 B-2/2 | C4-1/1 |`,
      },
    },
    {
      id: 30,
      title: 'The A minor scale',
      summary: 'The same keys with a different home.',
      paragraphs: [
        'Play the white keys from A to A and you have the natural minor scale. The notes are those of C major, but with A as home they sound wistful.',
        'The left hand keeps its usual fingering. Start with finger 5 on the A in the lowest space of the bass staff, two white keys below C3.',
      ],
      picture: {
        view: 'both',
        caption: 'From the bottom space to the top line.',
        notation: 'meter: 8/4\nL: A2-5/4 B-4 C3-3 D-2 E-1 F-3 G-2 A-1',
      },
      exercise: {
        title: 'Winter Path',
        hint: 'Left hand, with finger 5 on the low A.',
        notation: `tempo: 72
          L: A2-5/4 B-4 C3-3 D-2 | E-1/2 E-1 | F-3/4 G-2 A-1 G-2/8 F-3 | E-1/1 |
          L: A3-1/4 G-2 F-3 E-1 | D-2/8 E-1 D-2/4 C-3/2 | B2-4/4 C3-3/8 D-2 C-3/4 B2-4 | A-5/1 |`,
      },
    },
  ],
  test: {
    title: 'Hill and Dale',
    hint: 'A scale in each hand, then both together.',
    notation: `tempo: 66
      R: C4-1/4 D-2/8 E-3 F-1/4 G-2 | A-3 B-4 C5-5/2 | R | R | C5-5/4 B4-4/8 A-3 G-2/4 F-1 | E-3 D-2 C-1/2 |
      L: R | R | C4-1/4 B3-2/8 A-3 G-1/4 F-2 | E-3 D-4 C-5/2 | E-3 F-2 | G-1 C-5 |`,
  },
});
