import { defineChapter } from './defineChapter';

export const FIRST_PIECES = defineChapter({
  index: 6,
  title: 'First pieces',
  summary: 'Real music, and how a pianist brings it to life.',
  units: [
    {
      id: 45,
      title: 'Phrases',
      summary: 'Let a tune breathe, with Dvořák.',
      paragraphs: [
        'Music comes in sentences called phrases, and long slurs show where they begin and end. Hum this tune from Dvořák’s New World Symphony and you will breathe in just those places.',
        'Do the same with your hand: join the notes of a phrase, play its last note gently, and let the wrist float up before the next.',
      ],
      picture: {
        view: 'staff',
        caption: 'Two short phrases: a question and its answer.',
        notation: 'tempo: 72\nR: (E4/4 F G/2) | (F/4 D C/2)',
      },
      exercise: {
        title: 'Largo from the New World Symphony',
        hint: 'Breathe at the end of each slur.',
        notation: `tempo: 66
          R: !p (E4-3/4. G-5/8 G/2 | E/4. D-2/8 C-1/2 | D/4. E/8 G/4. E/8 | D/1) |
          R: (E4-3/4. G/8 G/2 | E/4. D/8 C/2 | D/4 E D/4. C/8 | C/1) |
          L: [C3-5 G-1]/1 | [C G] | [B2-5 G3-1] | [B2 G3] | [C3-5 G-1] | [C-5 A-1] | F-2/2 G-1 | [C-5 E-3]/1 |`,
      },
    },
    {
      id: 46,
      title: 'Tempo marks',
      summary: 'A walking pace, and a joke from Haydn.',
      paragraphs: [
        'The word above the first bar sets the tempo, or speed. Adagio is slow, Andante is a walking pace, Moderato is moderate, Allegretto is fairly quick and Allegro is lively.',
        'Haydn’s Andante tiptoes along until one loud chord wakes the audience. Keep strictly in time through the rest before it, or you will give the joke away.',
      ],
      picture: {
        view: 'staff',
        caption: 'Andante: about the speed of an easy stroll.',
        isMeterVisible: true,
        notation: "tempo: 88 Andante\nR: C4/4' E' G' E' | F' D' C/2",
      },
      exercise: {
        title: 'The Surprise Symphony',
        hint: 'Soft and short, until the last chord.',
        notation: `tempo: 92 Andante
          R: !p C4-1/4' C' E-3' E' | G-5' G' E/2 | F-4/4' F' D-2' D-2' | B3-1' B' r/2 |
          R: C4-1/4' C' E-2' E-2' | G-3' G-3' E-2/2 | C5-5/4' C' F#4-2' F#' | G-3' r !f [D-1 G-3 B-5]/2 |
          L: C3-5/2 r | C r | G-1 r | r G | C-5 r | C r | D-4 r | G-1/4' r G/2 |`,
      },
    },
    {
      id: 47,
      title: 'Tune above the bass',
      summary: 'Balance the hands in Brahms’s Lullaby.',
      paragraphs: [
        'Low notes are naturally stronger than high ones, so an accompaniment can easily drown its tune. The cure is balance: more weight in the right hand and less in the left.',
        'Think of a singer with a tactful guitarist. Keep the left hand’s fingers touching their keys, and let them rock the cradle very quietly.',
      ],
      picture: {
        view: 'staff',
        caption: 'The tune sings while the bass rocks beneath it.',
        isMeterVisible: true,
        notation: 'meter: 3/4\nR: G4/2 E/4 | F/2 D/4\nL: C3/4 G/2 | D/4 G/2',
      },
      exercise: {
        title: 'Brahms’s Lullaby',
        hint: 'Come in on beat 3. Let the tune sing.',
        notation: `meter: 3/4
          tempo: 72 Andante
          R: !p (E4-2/8 E | G-4/4. E-2/8 E-2/4 | G-4/2) (E-1/8 G-2 | C5-5/4 B4-4/4. A-3/8 | A/4 G-2) (D-1/8 E-2 |
          L: r/4 | C3-5/4 G-1/2 | C/4 G/2 | C/4 G/2 | D-4/4 G/2 |
          R: F4-3/4 D D/8 E | F/2) (D-1/8 F-2 | B-5 A-4 G-3/4 B-4 | C5-5/2) |
          L: D3-4/4 G/2 | D/4 G/2 | D/4 F-2/2 | [C-5 E-3] |`,
      },
    },
    {
      id: 48,
      title: 'Growing and fading',
      summary: 'A sunrise by Grieg.',
      paragraphs: [
        'Two lines that open out like a hairpin mean crescendo: grow gradually louder. When they close, it is a diminuendo: fade away.',
        'Make each note only a shade different from the one before. A crescendo needs room to grow, so begin this sunrise as softly as you dare.',
      ],
      picture: {
        view: 'staff',
        caption: 'Louder on the way up, softer on the way down.',
        notation: 'R: !p !< C4/4 D E F | !f !> G F E !p D',
      },
      exercise: {
        title: 'Morning Mood',
        hint: 'Start with finger 5 on G, very softly.',
        notation: `meter: 3/4
          tempo: 96 Moderato
          R: !p (G4-5/4 E-3 D-2 | C-1 D E) | !< (G-5 E-3 D-2 | C-1 D-2 E-1) | (G-3 E-1 G-3 | !mf A-4 E-1 A-4) | !> (G-5 E-3 D | !p C/2.) |
          L: [C3-5 G-1]/2.~ | [C G] | [C G]~ | [C G] | [C G] | [C-5 A-1] | [B2-5 G3-1] | [C3-5 E-3] |`,
      },
    },
    {
      id: 49,
      title: 'Six-eight time',
      summary: 'Two beats that roll in threes.',
      paragraphs: [
        'In 6/8 a bar holds six quavers, in two groups of three. You feel only two beats, and each is a dotted crotchet.',
        'Say “merrily, merrily” for the quavers, and “Humpty Dumpty” for a crotchet and a quaver in turn. It is the lilt of boat songs and jigs. The click marks the two big beats.',
      ],
      picture: {
        view: 'staff',
        caption: 'Three quavers fill each beat.',
        isMeterVisible: true,
        notation: 'meter: 6/8\ntempo: 52\nR: "1" C4/8 E G "2" C E G | "1" F/4. "2" E',
      },
      exercise: {
        title: 'Row, Row, Row Your Boat',
        hint: 'Three quavers to each beat.',
        notation: `meter: 6/8
          tempo: 48
          R: !mf C4-1/4. C | C/4 D-2/8 E-3/4. | E/4 D/8 E/4 F-1/8 | G-2/2. |
          R: C5-5/8 C C G4-3 G G | E-2 E E C-1 C C | G-5/4 F-4/8 E-3/4 D-2/8 | C-1/2. |
          L: C3-5/2. | E-3 | C-5 | E-3 | C-5 | E-3 | G-1 | [C-5 E-3] |`,
      },
    },
    {
      id: 50,
      title: 'One hand at a time',
      summary: 'Learn a minuet the way pianists do.',
      paragraphs: [
        'Pianists learn a new piece one hand at a time, slowly, with the same fingers on every try. Here is the right hand of a minuet by Christian Petzold, from the notebook of Anna Magdalena Bach.',
        'The hand moves up to a new position in bar 3 and drops back in bar 4. Practise those two moves alone until they feel easy.',
      ],
      picture: {
        view: 'both',
        caption: 'In bar 3, finger 3 moves up to E.',
        notation: 'key: G\nR: E5-3/4 C-1/8 D-2 E-3 F#-4 G-5/4',
      },
      exercise: {
        title: 'Minuet in G, right hand',
        hint: 'Thumb on G. Start with finger 5 on D.',
        notation: `key: G
          meter: 3/4
          tempo: 72
          R: !mf D5-5/4 (G4-1/8 A-2 B-3 C5-4 | D-5/4) G4-1' G' | E5-3 (C-1/8 D-2 E F#-4 | G-5/4) G4-1' G' |
          R: C5-3/4 (D-4/8 C B4-2 A-1 | B-3/4) (C5-4/8 B4 A-2 G-1 | F#-2/4) (G-1/8 A B G | A-2/2.) |`,
      },
    },
    {
      id: 51,
      title: 'Your first piece',
      summary: 'Petzold’s Minuet in G, with both hands.',
      paragraphs: [
        'Now add a simple bass, and carry the tune on to its close. The second eight bars begin just like the first, and only the ending is new.',
        'A performance has one rule: keep going. If a note goes astray, leave it behind and stay with the beat. People have been learning this dance for three hundred years, and now it is yours.',
      ],
      picture: {
        view: 'staff',
        caption: 'The new ending comes home to G.',
        isMeterVisible: true,
        notation: 'key: G\nmeter: 3/4\nR: A4-2/4 B/8 A G F#-2 | G-1/2.\nL: C4-2/4 D-1/2 | G3-5/2.',
      },
      exercise: {
        title: 'Minuet in G',
        hint: 'Whatever happens, keep going.',
        notation: `key: G
          meter: 3/4
          tempo: 76 Moderato
          R: !mf D5-5/4 (G4-1/8 A-2 B-3 C5-4 | D-5/4) G4-1' G' | E5-3 (C-1/8 D-2 E F#-4 | G-5/4) G4-1' G' |
          L: G3-5/2. | B-3 | C4-2 | B3-3 |
          R: C5-3/4 (D-4/8 C B4-2 A-1 | B-3/4) (C5-4/8 B4 A-2 G-1 | F#-2/4) (G-1/8 A B G | A-2/2.) |
          L: A3-4/2. | G-5 | D4-1/2 B3-3/4 | D4-1/2. |
          R: D5-5/4 (G4-1/8 A B C5 | D/4) G4' G' | E5-3 (C-1/8 D-2 E F# | G-5/4) G4-1' G' |
          L: B3-3/2. | G-5 | C4-2 | B3-3 |
          R: C5-3/4 (D-4/8 C B4-2 A-1 | B-3/4) (C5-4/8 B4 A-2 G-1 | A-2/4) (B/8 A G F#-2 | G-1/2.) |
          L: A3-4/2. | G-5 | C4-2/4 D-1/2 | G3-5/2. |`,
      },
    },
  ],
  test: {
    title: 'Greensleeves',
    hint: 'Thumb on A. Come in on beat 3.',
    notation: `key: Am
      meter: 3/4
      tempo: 88 Moderato
      R: !p (A4-1/4 | C5-2/2 D-3/4 | !< E-4/4. F-5/8 E/4 | !mf D-4/2 B4-2/4 | G-1/4. A-2/8 B-3/4 |
      L: r/4 | A3-1/2.~ | A | G-2~ | G |
      R: C5-4/2 A4-2/4 | !> A-3/4. G#-2/8 A-3/4 | B-4/2 G#-2/4 | !p E-1/2) (A-1/4 |
      L: F3-3/2.~ | F | E-4~ | E |
      R: C5-2/2 D-3/4 | !< E-4/4. F-5/8 E/4 | !mf D-4/2 B4-2/4 | G-1/4. A-2/8 B-3/4 |
      L: A3-1/2.~ | A | G-2~ | G |
      R: C5-4/4. B4-2/8 A-1/4 | !> G#-3/4. F#-2/8 G#/4 | !p A-4/2.~ | A/2) |
      L: F3-3/2. | E-4 | [E-4 A-1]~ | [E A]/2 |`,
  },
});
