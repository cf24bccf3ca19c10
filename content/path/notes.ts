import { defineChapter } from './defineChapter';

export const NOTES = defineChapter({
  index: 0,
  title: 'Notes',
  summary: 'Find your way around the keys. There is no music to read yet.',
  isNotated: false,
  units: [
    {
      id: 1,
      title: 'Middle C',
      summary: 'The key that everything starts from.',
      paragraphs: [
        'The black keys come in twos and threes. The white key just left of any two is a C, and the one nearest the middle of the piano is middle C, also called C4.',
        'In the exercise, each tile is one note, and a wide tile is a long one. Play them with your right thumb, finger 1. The app waits for you and adds the harmony.',
      ],
      picture: {
        view: 'keyboard',
        caption: 'C is just left of the two black keys.',
        notation: 'R: C4-1/4 C-1 C-1/2',
      },
      exercise: {
        title: 'One Bell',
        hint: 'Right thumb on middle C.',
        pacing: 'wait',
        learnerHand: 'R',
        notation: `tempo: 88
          R: C4-1/4 C-1 C-1 C-1 | C-1 C-1 C-1/2 | C-1/4 C-1 C-1 C-1 | C-1 C-1 C-1/2 |
          L: [C3 E G]/2 [A2 E3] | [F2 F3 A] [C3 E G] | [Bb2 E3 G] [A2 F3] | [Ab2 F3] [C3 E G] |`,
      },
    },
    {
      id: 2,
      title: 'D and E',
      summary: 'Three keys, three fingers, one tune.',
      paragraphs: [
        'Moving right, the sound gets higher. D sits between the two black keys, and E comes just after them.',
        'Pianists number their fingers from the thumb. Rest 1 on C, 2 on D and 3 on E, gently curved as if holding an orange, and let each finger keep its own key.',
      ],
      picture: {
        view: 'keyboard',
        caption: 'C, D and E surround the two black keys.',
        notation: 'R: C4-1/4 D-2 E-3/2',
      },
      exercise: {
        title: 'Hot Cross Buns',
        hint: 'Start with finger 3 on E.',
        pacing: 'wait',
        learnerHand: 'R',
        notation: `tempo: 120
          R: E4-3/2 D-2 | C-1/1 | E-3/2 D-2 | C-1/1 | C-1/4 C-1 C-1 C-1 | D-2 D-2 D-2 D-2 | E-3/2 D-2 | C-1/1 |
          L: [C3 G]/2 [G2 F3] | [C3 E]/1 | [C3 G]/2 [G2 F3] | [A2 E3]/1 | [F3 A] | [G3 B] | [C3 G]/2 [G2 F3] | [C3 E]/1 |`,
      },
    },
    {
      id: 3,
      title: 'F and G',
      summary: 'All five fingers of the right hand.',
      paragraphs: [
        'Just left of the three black keys is F, and G is the next white key up. They belong to fingers 4 and 5.',
        'These two are the weakest fingers in everyone’s hand. There is no need to press hard: keep your wrist level and let its weight do the work.',
      ],
      picture: {
        view: 'keyboard',
        caption: 'F is just left of the three black keys.',
        notation: 'meter: 6/4\nR: C4-1/4 D-2 E-3 F-4 G-5/2',
      },
      exercise: {
        title: 'Up the Hill',
        hint: 'Thumb on middle C, one finger to each key.',
        pacing: 'wait',
        learnerHand: 'R',
        notation: `tempo: 92
          R: C4-1/4 D-2 E-3 F-4 | G-5 G-5 G-5/2 | F-4/4 G-5 F-4 E-3 | D-2 D-2 C-1/2 |
          L: [C3 G]/2 [C3 A] | [B2 G3] [E3 G] | [D3 A] [C3 G] | [G2 F3] [C3 E] |`,
      },
    },
    {
      id: 4,
      title: 'A and B',
      summary: 'Seven letters name every white key.',
      paragraphs: [
        'After G the musical alphabet starts again with A and B, and then you reach another C. From one C to the next is an octave: the same note, only higher.',
        'Lift your hand and set the thumb down on F. Now finger 3 finds A, 4 finds B and 5 finds the higher C.',
      ],
      picture: {
        view: 'keyboard',
        caption: 'Seven letters, then the pattern repeats.',
        notation: 'meter: 8/4\nR: C4/4 D E F G A B C5',
      },
      exercise: {
        title: 'Over the Rooftops',
        hint: 'Thumb on F. Start with finger 2 on G.',
        pacing: 'wait',
        learnerHand: 'R',
        notation: `tempo: 92
          R: G4-2/4 A-3 B-4 C5-5 | B4-4 A-3 G-2/2 | A-3/4 G-2 F-1 G-2 | A-3 B-4 C5-5/2 |
          L: [E3 C4]/1 | [G3 D4] | [F3 C4]/2 [D3 A] | [G3 F4] [C3 E4] |`,
      },
    },
    {
      id: 5,
      title: 'The left hand',
      summary: 'The same numbers, in a mirror.',
      paragraphs: [
        'Your left hand looks after the low notes. Its thumb is finger 1 too, so the numbers run the other way.',
        'Put finger 5 on the C below middle C, called C3, and the thumb will land on G. Left-hand numbers always appear in a hollow circle.',
      ],
      picture: {
        view: 'keyboard',
        caption: 'The little finger takes the lowest key.',
        notation: 'meter: 6/4\nL: C3-5/4 D-4 E-3 F-2 G-1/2',
      },
      exercise: {
        title: 'The Sleepy Bear',
        hint: 'Left hand, with finger 5 on C3.',
        pacing: 'wait',
        learnerHand: 'L',
        notation: `tempo: 84
          R: [E4 G]/1 | [D4 B] | [E4 C5]/2 [F4 A] | [F4 B] [E4 C5] |
          L: C3-5/4 C-5 D-4 E-3 | F-2 F-2 G-1/2 | G-1/4 E-3 F-2 D-4 | G-1 G-1 C-5/2 |`,
      },
    },
    {
      id: 6,
      title: 'A steady beat',
      summary: 'One note for every click.',
      paragraphs: [
        'Music has a pulse, like footsteps, called the beat. “Try it” still waits for you, but in “Play to pass” the music keeps moving.',
        'You will hear four clicks first. Count along, then press one key on each click and hold it until the next. If you slip, join in again at the next tile.',
      ],
      picture: {
        view: 'tiles',
        caption: 'Four even beats on C, then four on G.',
        notation: 'tempo: 72\nR: C4-1/4 C-1 C-1 C-1 | G-5 G-5 G-5 G-5',
      },
      exercise: {
        title: 'Footsteps',
        hint: 'Thumb on middle C. One key for each beat.',
        learnerHand: 'R',
        notation: `tempo: 72
          R: C4-1/4 C-1 C-1 C-1 | D-2 D-2 D-2 D-2 | E-3 E-3 D-2 D-2 | C-1 C-1 C-1 C-1 |
          L: C3/4 G E G | B2 G3 D G | C3 G G2 G3 | C3 G [C3 E]/2 |`,
      },
    },
    {
      id: 7,
      title: 'Long notes',
      summary: 'Hold a key while the beat goes on.',
      paragraphs: [
        'Tunes mix short notes with long ones, and that pattern is their rhythm. A wide tile is a long note: its letter is the first beat, and each dot is one more.',
        'Keep the key down while you count those beats, and lift it just as the next note begins. This old French song has notes of one, two and four beats.',
      ],
      picture: {
        view: 'tiles',
        caption: 'One beat, one beat, two beats and four.',
        notation: 'R: E4-3/4 E-3 D-2/2 | C-1/1',
      },
      exercise: {
        title: 'Au clair de la lune',
        hint: 'Hold the wide tiles for all their dots.',
        learnerHand: 'R',
        notation: `tempo: 84
          R: C4-1/4 C-1 C-1 D-2 | E-3/2 D-2 | C-1/4 E-3 D-2 D-2 | C-1/1 |
          L: [C3 E]/2 [E3 G] | [C3 G] [B2 G3] | [A2 E3] [G2 F3] | [C3 E]/1 |
          R: C4-1/4 C-1 C-1 D-2 | E-3/2 D-2 | C-1/4 E-3 D-2 D-2 | C-1/1 |
          L: [A2 E3]/2 [F3 A] | [C3 G] [G3 B] | [E3 G] [G2 F3] | [C3 E]/1 |`,
      },
    },
  ],
  test: {
    title: 'Call and Answer',
    hint: 'Right thumb on F, left finger 5 on C3.',
    notation: `tempo: 76
      R: G4-2/4 A-3 B-4 C5-5 | A4-3 F-1 G-2/2 | R | R | C5-5/4 B4-4 A-3 G-2 | F-1/2 G-2 | R | R |
      L: R | R | C3-5/4 D-4 E-3 F-2 | G-1/1 | R | R | G3-1/4 F-2 E-3 D-4 | C-5/1 |`,
  },
});
