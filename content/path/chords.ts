import { defineChapter } from './defineChapter';

export const CHORDS = defineChapter({
  index: 2,
  title: 'Chords',
  summary: 'Three notes at once, and moving between them.',
  units: [
    {
      id: 17,
      title: 'Two notes together',
      summary: 'Thirds and fifths in one hand.',
      paragraphs: [
        'Two notes stacked on one stem are played together. The distance between them is an interval, and you count both ends: C to E is a third, and C to G is a fifth.',
        'Shape the two fingers first, then lower them from the wrist as one. Listen for a single sound, with no stumble in it.',
      ],
      picture: {
        view: 'both',
        caption: 'A third sounds sweet, and a fifth sounds open.',
        notation: 'R: [C4-1 E-3]/2 [C-1 G-5]',
      },
      exercise: {
        title: 'Two Horns',
        hint: 'Fingers 1 and 3. Press both keys as one.',
        notation: `tempo: 80
          R: [C4-1 E-3]/2 [C E] | [D-2 F-4] [D F] | [E-3 G-5] [D-2 F-4] | [C-1 E-3]/1 |
          R: [C4-1 G-5]/2 [C G] | [E-3 G-5] [C-1 E-3] | [D-2 F-4] [D F] | [C-1 E-3]/1 |`,
      },
    },
    {
      id: 18,
      title: 'The C chord',
      summary: 'Three notes that sound like home.',
      paragraphs: [
        'Stack one third on another and you have a chord. C, E and G make the C major chord, named after its root, the note that it is built on.',
        'Use fingers 1, 3 and 5 in either hand, and keep 2 and 4 relaxed above their keys. On the staff it looks like a snowman.',
      ],
      picture: {
        view: 'both',
        caption: 'Play a key, skip a key, play, skip, play.',
        notation: 'meter: 5/4\nR: C4-1/4 E-3 G-5 [C-1 E-3 G-5]/2',
      },
      exercise: {
        title: 'Fanfare',
        hint: 'Note by note, then the whole chord.',
        notation: `tempo: 80
          R: C4-1/4 E-3 G-5 r | [C-1 E-3 G-5]/2 [C E G] | R | R | [C4-1 E-3 G-5]/2 r | [C E G]/1 |
          L: R | R | C3-5/4 E-3 G-1 r | [C-5 E-3 G-1]/2 [C E G] | r [C E G] | R |`,
      },
    },
    {
      id: 19,
      title: 'The G chord',
      summary: 'The chord that leads back home.',
      paragraphs: [
        'The G major chord is G, B and D. Its notes can come in any order, so there is no need to jump: from the left hand’s C chord, keep the thumb on G and move the other two fingers down one white key, to B and D.',
        'Hear how it leans back towards C. Countless songs end with that pair.',
      ],
      picture: {
        view: 'both',
        caption: 'From C to G, the thumb stays put.',
        notation: 'L: [C3-5 E-3 G-1]/2 [B2-5 D3-3 G-1]',
      },
      exercise: {
        title: 'Away and Home',
        hint: 'Left hand. Keep your thumb over G.',
        notation: `tempo: 84
          L: [C3-5 E-3 G-1]/2 [C E G] | [C E G] r | [B2-5 D3-3 G-1] [B2 D3 G] | [B2 D3 G] r |
          L: [C3-5 E-3 G-1]/1 | [B2-5 D3-3 G-1] | [C3-5 E-3 G-1]/2 [B2-5 D3-3 G-1] | [C3-5 E-3 G-1]/1 |`,
      },
    },
    {
      id: 20,
      title: 'The F chord',
      summary: 'The third of the three great chords.',
      paragraphs: [
        'The F major chord is F, A and C. This time finger 5 stays on C. Finger 2 is already over F, and the thumb reaches up one white key to A, on the top line of the bass staff.',
        'F followed by C is the gentle “Amen” at the end of a hymn.',
      ],
      picture: {
        view: 'both',
        caption: 'From C to F, finger 5 stays put.',
        notation: 'L: [C3-5 E-3 G-1]/2 [C-5 F-2 A-1]',
      },
      exercise: {
        title: 'Amen',
        hint: 'Left hand. Keep finger 5 over C.',
        notation: `tempo: 84
          L: [C3-5 E-3 G-1]/1 | [C-5 F-2 A-1]/2 [C F A] | [C-5 E-3 G-1]/1 | [B2-5 D3-3 G-1]/2 r |
          L: [C3-5 E-3 G-1]/2 [C E G] | [C-5 F-2 A-1] [C F A] | [C F A]/1 | [C-5 E-3 G-1] |`,
      },
    },
    {
      id: 21,
      title: 'Tune with chords',
      summary: 'Accompany yourself with C, F and G.',
      paragraphs: [
        'With C, F and G you can accompany hundreds of songs. The left hand plays one chord in each bar, and the right hand plays the tune above it.',
        'The secret is to think ahead. While one chord is sounding, read the next and picture its shape, so that your hand is ready when the bar line comes.',
      ],
      picture: {
        view: 'staff',
        caption: 'Each chord contains the tune’s note above it.',
        isMeterVisible: true,
        notation: 'R: F4-4/4 F F/2 | E-3/4 E E/2\nL: [C3 F A]/1 | [C E G]',
      },
      exercise: {
        title: 'Jingle Bells',
        hint: 'Read each chord a bar ahead.',
        notation: `tempo: 80
          R: E4-3/4 E E/2 | E/4 E E/2 | E/4 G-5 C-1 D-2 | E-3/1 | F-4/4 F F F | F E E E | G-5 G F D | C-1/1 |
          L: [C3-5 E-3 G-1]/1 | [C E G] | [C E G] | [C E G] | [C-5 F-2 A-1] | [C-5 E-3 G-1] | [B2-5 D3-3 G-1] | [C3-5 E-3 G-1] |`,
      },
    },
    {
      id: 22,
      title: 'Broken chords',
      summary: 'The same shapes, one note at a time.',
      paragraphs: [
        'Play the notes of a chord one after another and it becomes a broken chord, which ripples like a harp.',
        'Read each bar as one shape instead of three separate notes. Place all three fingers first, then roll from the little finger to the thumb, releasing each key as the next goes down.',
      ],
      picture: {
        view: 'both',
        caption: 'The F chord, whole and then broken.',
        notation: 'meter: 5/4\nL: [C3-5 F-2 A-1]/2 C-5/4 F-2 A-1',
      },
      exercise: {
        title: 'Ripples',
        hint: 'Find the shape, then roll through it.',
        notation: `meter: 3/4
          tempo: 88
          R: E4-3/2. | F-4 | G-5 | D-2 | E-3 | F-4 | D-2 | C-1 |
          L: C3-5/4 E-3 G-1 | C-5 F-2 A-1 | C-5 E-3 G-1 | B2-5 D3-3 G-1 | C-5 E-3 G-1 | C-5 F-2 A-1 | B2-5 D3-3 G-1 | [C-5 E-3]/2. |`,
      },
    },
    {
      id: 23,
      title: 'Minor chords',
      summary: 'The same shape with a darker sound.',
      paragraphs: [
        'Slide the right hand’s C chord up one white key, to D, F and A, and the mood clouds over. This is D minor. One more step gives E minor: E, G and B.',
        'In minor chords the middle note is one key closer to the root, counting black keys too. On the staff, A is in the space above G, and B is on the middle line.',
      ],
      picture: {
        view: 'both',
        caption: 'C major, then D minor one step higher.',
        notation: 'R: [C4-1 E-3 G-5]/2 [D-1 F-3 A-5]',
      },
      exercise: {
        title: 'Passing Clouds',
        hint: 'Keep the shape and move the whole hand.',
        notation: `tempo: 84
          R: D4-1/4 F-3 A-5 r | [D-1 F-3 A-5]/2 r | E-1/4 G-3 B-5 r | [E-1 G-3 B-5]/2 r |
          R: [D4-1 F-3 A-5]/1 | [C-1 E-3 G-5] | [E-1 G-3 B-5]/2 r | [D-1 F-3 A-5]/1 |`,
      },
    },
    {
      id: 24,
      title: 'Inversions',
      summary: 'Turn a chord over and it keeps its name.',
      paragraphs: [
        'Move the bottom note of a chord to the top and you have an inversion. C–E–G becomes E–G–C, with the higher C in the third space, and it is still the C chord.',
        'Your G and F chords were inversions all along: they save the hand from jumping. Use fingers 1, 2 and 5 when the wide gap is on top.',
      ],
      picture: {
        view: 'both',
        caption: 'The low C moves up an octave.',
        notation: 'R: [C4-1 E-3 G-5]/2 [E-1 G-2 C5-5]',
      },
      exercise: {
        title: 'Turning Over',
        hint: 'Use each rest to find the next shape.',
        notation: `tempo: 80
          R: [C4-1 E-3 G-5]/2 r | E-1/4 G-2 C5-5 r | [E4-1 G-2 C5-5]/2 r | [F4-1 A-3 C5-5] r |
          R: [C4-1 F-3 A-5]/2 r | D-1/4 G-3 B-5 r | [D-1 G-3 B-5]/2 r | [E-1 G-2 C5-5]/1 |`,
      },
    },
  ],
  test: {
    title: 'Village Hymn',
    hint: 'Set both hands over the C chord.',
    notation: `tempo: 76
      R: E4-3/2 G-5 | F-4/4 E F/2 | E-3/4 D-2 C-1 E-3 | D-2/2 r | R | [D4-1 F-3 A-5]/2 r | [D-2 F-4] [D F] | [C-1 E-3]/1 |
      L: [C3-5 E-3 G-1]/1 | [C-5 F-2 A-1] | [C-5 E-3 G-1] | [B2-5 D3-3 G-1]/2 r | C-5/4 E-3 G-1 E | F-2/2 r | G-1/1 | C-5 |`,
  },
});
