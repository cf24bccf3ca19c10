import { defineChapter } from './defineChapter';

export const KEY_SIGNATURES = defineChapter({
  index: 5,
  title: 'Key signatures',
  summary: 'The black keys, and music that starts from other notes.',
  units: [
    {
      id: 39,
      title: 'Sharps',
      summary: 'One key higher.',
      paragraphs: [
        'From any key to its very next neighbour, black or white, is a semitone. The sharp sign, ♯, raises a note by a semitone, so F♯ is the black key just right of F.',
        'It stands before the note and lasts to the end of the bar, unless the natural sign, ♮, cancels it. Slide your hand forward a little to reach the black keys.',
      ],
      picture: {
        view: 'both',
        caption: 'F, F sharp and F natural again.',
        notation: 'R: F4/4 F# F/2',
      },
      exercise: {
        title: 'On Tiptoe',
        hint: 'Finger 4 plays both F and F♯.',
        notation: `tempo: 80
          R: (G4-5/4 F#-4 G/2) | E-3/4' E' C-1/2 | (G-5/4 F# G F# | G/2) r |
          R: (G4-5/4 F#-4 F-4 E-3) | (E D#-2 E/2) | F-4/4' F' D-2' D' | C-1/1 |`,
      },
    },
    {
      id: 40,
      title: 'G major',
      summary: 'One sharp, written once.',
      paragraphs: [
        'Play a scale from G on white keys and the seventh note sounds wrong. It needs F♯. Music built on this scale is said to be “in the key of” G major.',
        'Instead of marking each one, a key signature puts a single sharp on the F line after the clef. It turns every F, high or low, into F♯ for the whole piece.',
      ],
      picture: {
        view: 'both',
        caption: 'The scale of G major, with its F sharp.',
        notation: 'key: G\nmeter: 8/4\nR: G4-1/4 A-2 B-3 C5-1 D-2 E-3 F#-4 G-5',
      },
      exercise: {
        title: 'Morning Ride',
        hint: 'Thumb on G. Every F is F♯.',
        notation: `key: G
          tempo: 76
          R: !mf G4-1/4 A-2/8 B-3 C5-1/4 D-2 | E-3 F#-4 G-5/2 | G/4 F# G F#/8 E | D-2/1 |
          R: E5-3/4 F#-4/8 G-5 D-2/4 C-1 | B4-3 A-2 G-1 F#-2 | G-1 B-3 A-2 A | G-1/1 |`,
      },
    },
    {
      id: 41,
      title: 'Flats',
      summary: 'One key lower.',
      paragraphs: [
        'The flat sign, ♭, lowers a note by a semitone, so E♭ is the black key just left of E. Like the sharp sign, it lasts until the bar line.',
        'Every black key has two names: E♭ is the same key as D♯. Flatten the E of a C chord and major turns into minor, which gives this tune its blue colour.',
      ],
      picture: {
        view: 'both',
        caption: 'E, then E flat just below it.',
        notation: 'R: E4/2 Eb',
      },
      exercise: {
        title: 'Rainy Day Blues',
        hint: 'Finger 3 plays E♭, and later E.',
        notation: `tempo: 84
          R: !mf C4-1/4 Eb-3 F-4 Eb | C/2 r | C/4 Eb F G-5 | Eb/2 r | G-5/4 G F Eb | F Eb C/2 | Eb-3/4 Eb-3 E-3 E-3 | C/1 |
          L: R | r/2 Bb2-5/4 C3-4 | R | r/2 Eb3-3/4 F-2 | G-1/1 | F-2 | G-1 | C-4 |`,
      },
    },
    {
      id: 42,
      title: 'F major',
      summary: 'One flat, on B.',
      paragraphs: [
        'The key of F major has one flat in its signature, so every B is B♭.',
        'The thumb is too short to play black keys comfortably, and so this scale has its own right-hand fingering: 1-2-3-4, with finger 4 on B♭, then the thumb passes under to C for another 1-2-3-4.',
      ],
      picture: {
        view: 'both',
        caption: 'Two groups of four, with finger 4 on B flat.',
        notation: 'key: F\nmeter: 8/4\nR: F4-1/4 G-2 A-3 Bb-4 C5-1 D-2 E-3 F-4',
      },
      exercise: {
        title: 'The First Nowell',
        hint: 'Come in on beat 3. Every B is B♭.',
        notation: `key: F
          meter: 3/4
          tempo: 72
          R: !mf (A4-3/8 G-2 | F-1/4. G/8 A Bb-4 | C5-1/2) (D-2/8 E-3 | F-4/4 E D | C/2) (D-2/8 E |
          R: F5-4/4 E D | C-1 D E | F-5 C-3 Bb4-2 | A-1/2) |`,
      },
    },
    {
      id: 43,
      title: 'D major',
      summary: 'Two sharps, F and C.',
      paragraphs: [
        'D major has two sharps, F♯ and C♯. Sharps always join a signature in the same order, and the last one is a semitone below the key’s home note: C♯ points to D.',
        'The scale is fingered just like C major. Before you start any piece, read its signature and touch the black keys that it asks for.',
      ],
      picture: {
        view: 'both',
        caption: 'Finger 3 takes F sharp, and finger 4 takes C sharp.',
        notation: 'key: D\nmeter: 8/4\nR: D4-1/4 E-2 F#-3 G-1 A-2 B-3 C#5-4 D-5',
      },
      exercise: {
        title: 'Joy to the World',
        hint: 'Finger 5 on the high D. Remember F♯ and C♯.',
        notation: `key: D
          tempo: 92
          R: !f D5-5/2 C#-4/4. B4-3/8 | A-2/2. G-1/4 | F#-3/2 E-2 | D-1/2. A-2/4 | B-3/2. B/4 | C#5-4/2. C#/4 | D-5/1 |
          L: D3-5/1 | F#-3 | A-1 | D-5 | G-2 | A-1 | [D-5 A-1] |`,
      },
    },
    {
      id: 44,
      title: 'Minor keys',
      summary: 'Every signature has a darker twin.',
      paragraphs: [
        'Each key signature serves one major key and one minor key. One flat can mean F major or D minor, and the last bass note usually tells you which.',
        'Minor keys like to raise their seventh note, to lead more strongly home. That sharp is never in the signature, so in D minor look out for C♯ written in the bar.',
      ],
      picture: {
        view: 'both',
        caption: 'D minor, with B flat and a raised C.',
        notation: 'key: Dm\nmeter: 8/4\nR: D4-1/4 E-2 F-3 G-1 A-2 Bb-3 C#5-4 D-5',
      },
      exercise: {
        title: 'The Old Castle',
        hint: 'Thumb on D. Finger 2 crosses over to C♯.',
        notation: `key: Dm
          meter: 3/4
          tempo: 84
          R: !p (D4-1/2 E-2/4 | F-3/4. G-1/8 A-2/4 | Bb-3/2 G-1/4 | A-2/2.) | (A-5/4 G-4 F-3 | E-2/4. F/8 D-1/4 | D/2 C#-2/4 | D-1/2.) |
          L: D3-5/2.~ | D | G-2 | F-3 | D-5 | G-2 | A-1 | D-5 |`,
      },
    },
  ],
  test: {
    title: 'Sunshine and Showers',
    hint: 'Read the key signature first.',
    notation: `key: G
      tempo: 76
      R: !mf G4-1/4 B-3 D5-5 B4 | C5-4 A4-2 G-1 F#-2 | G-1 B-3 D5-5 C#-4 | D/1 |
      R: !p D5-5/4 C-4 Bb4-3 G-1 | A-2 Bb-3 A/2 | !mf B-3/4 A-2 G-1 F#-2 | G-1/1 |
      L: G3-1/1 | D-4 | G-1 | F#-2 | G-1 | Eb-3/2 D-4 | D/1 | G-1 |`,
  },
});
