import { definePiece } from './definePiece';

export const MINUET_IN_F = definePiece(
  { id: 'minuet-in-f', title: 'Minuet in F, K. 1d', composer: 'Mozart', barCount: 20, meter: '3/4' },
  `
  key: F
  meter: 3/4
  tempo: 92 Tempo di minuetto

  R: !mf [A4-1 F5-5]/4 ([C-3 E-5] [Bb4-2 D5-4]) | [A4-3 C5-5] ([G4-2 Bb-4] [F-1 A-3]) |
  L: [F2-5 F3-1]/2. | [F2 F3] |

  R: (G4-2/8 F A G Bb-2/16 A-1) (F5-5/32 E D C-2) | (C-4/4 Bb4-3+trill A-2) |
  L: (A3-3/4 Bb C4-1 | !clef=treble D-3 E F) |

  R: (F5-5/8 E D/4 C-2) | B4-1' B' (C5-4/8 G4-1) | (A-2 F5-5 E D C B4-2 | C5-3/2.) :|
  L: F4-3/2 F#-2/4 | G-1' [F-2 G-1]' E-3' | F-2 G-1 G3-5 | !clef=bass (C4-1 G3-2 C-5) |
  R2@5: A4-1/4 s/2 |

  R: |: !f Bb4-2/4 (G5-5 G4-1) | A-2 (F5-5 F4-1) | D5-5/4 3{ (D/8 C Bb4 } 3{ A G-1 F-3) } | (F/2 E-2/4) |
  L: [C2-5 C3-1]/2. | [C2 C3] | Bb2-5/4 (Bb3-1 B-2 | C4-1) G3-2 C-5 |

  R: !mf Bb4-4/4 r r | [F-1 A-3] [A-3 C5-5]/8' [F4-1 A-3]' [A C5]' [F4 A]' |
  L: r/4 3{ (G4-1/8 E C-4 } 3{ G E C } | F3-5/4) r r |

  R: !p Bb4-4/4 r r | [F-1 A-3] [A-3 C5-5]/8' [F4-1 A-3]' [A C5]' [F4 A]' |
  L: r/4 3{ (G4-1/8 E C-4 } 3{ G E C } | F3-5/4) r r |

  R: !mf (G4-2/8 Bb-4 A G F-1 E-2 | F-1/4) A-3/8' F' A' F' | (G-2 Bb A G F-1 E-2) | E/8+grace F-3/2. :|
  L: Bb3-2/4 C4-1 C3-5 | D-2' D' D' | Bb2-3 C3-1 C2-5 | (F-5 C3-2 F-1) |
  `,
);
