import { definePiece } from './definePiece';

export const MELODIE = definePiece(
  { id: 'melodie', title: 'Melodie, Op. 68 No. 1', composer: 'Schumann', barCount: 20, meter: '4/4' },
  `
  meter: C
  clefs: treble treble
  tempo: 92 Moderato

  R: !p (E5-5/4 D C B4 | A-1/8 C5-3 B4-2 D5-4 C-3/4 G4-1) | (G5-5 F E C-1 | B4-4 [F#-2 A-3] G-1) r :|
  L: (C4-5/8 G-1 F G E G C E | F-2 D-4 G-1 F E F E D) | (E-3 G D G C G E G | D-4 G-1 C-3 D-2 B3-4 D4-1 G3-5/4) |

  R: !< (D5-3/4 C B4) r | (F5-3 E D) r | !mf (A-5 G F E | !> D-1/8 F-3 E-2 G-5 F-4/4. D-3/8) |
  L: (F4-2/8 G E G D-4 G F#-2 G) | (D-3 G C G B3-5 G4 F#-2 G) | (F-2 G E G D G C G | B3-5 G4 C-4 C#-3 D-2/4 G-1) |
  R2@8: s/2 A4-1/8 C5-2 B4-1 D5 |

  R: !p ([C5-3 E-5]/4 D C B4 | A-1/8 C5 B4 D5 C/4 G4-1) | (A5-5> G-4 [B4-1 F5-4] [C-2 E-3] | D-2/8 F-5 B4-1 D5-3 C-2/4) r |
  L: (C4-5/8 G F G E G C E | F-2 D G F E F E C) | (F-3 C5-1 E4-4 C5 D4-4 G-1 C-5 G-2 | F-3 A-1 G F E-4 G-1 C-5 E) |

  R: !< (D5-3/4 C B4) r | (F5-3 E D) r | !mf (A-5 G F E | !> D-1/8 F-3 E-2 G-5 F-4/4. D-3/8) |
  L: (F4-2/8 G E G D-4 G F#-2 G) | (D-3 G C G B3-5 G4 F#-2 G) | (F-2 G E G D G C G | B3-5 G4 C-4 C#-3 D-2/4 G-1) |
  R2@16: s/2 A4-1/8 C5-2 B4-1 D5 |

  R: !p ([C5-3 E-5]/4 D C B4 | A-1/8 C5 B4 D5 C/4 G4-1) | (A5-5> G-4 [B4-1 F5-4] [C-2 E-3] | D-2/8 F-5 B4-1 D5-3 C-2/4) r |
  L: (C4-5/8 G F G E G C E | F-2 D G F E F E C) | (F-3 C5-1 E4-4 C5 D4-4 G-1 C-5 G-2 | F-3 A-1 G F E-4 G-1 C-5/4) |
  `,
);
