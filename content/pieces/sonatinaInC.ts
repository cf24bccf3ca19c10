import { definePiece } from './definePiece';

export const SONATINA_IN_C = definePiece(
  {
    id: 'sonatina-in-c',
    title: 'Sonatina in C, Op. 36 No. 1, first movement',
    composer: 'Clementi',
    barCount: 38,
    meter: '2/2',
  },
  `
  meter: cut
  tempo: 76 Spiritoso

  R: !f (C5-2/4 E-4/8 C G4-1/4') G' | (C5-2 E/8 C G4/4') G5-5 | (F/8 E D C B4-2 C5-1 B4-2 C5-3 | D-4 C B4 A-1 G-2/4) r |
  L: C3-3/4 r r/2 | C/4 r r/2 | C/4 r C r | G2-5 r (G3-1/8 F E D |

  R: (C5-2/4 E/8 C G4/4') G' | (E5-3 G-5/8 E C-1/4') (E-5/8 C-3 | D-4 B4-2 C5-3 A4-1 B-4 G-2 A-3 F#-2) |
  L: C3/4) r r/2 | C4-1/4 r r F#3-3 | G-2' C-5' D-1' D2-5' |

  R: !p (G4-1/8 A B C5-1 D E F# G) | A4-1/4' A5-5' A' A' | !< (B4-1/8 C5 D E-1 F# G A B) | C5-1/4' C6-5' C' C' |
  L: G2-2/4 r r/2 | (F#3-5/8 D4-1 A3-3 D4 F#3 D4 A3 D4 | G3-4/4) r r/2 | (A-4/8 D4-1 C-2 D A3 D4 C D |

  R: !f (D5-1/8 G-2 B-3 D6-5 C B5 A G-1 | F#-2 E-1 G-3 F#-2 A-4 G F# E-1) | (E-5 D C B4 D5-4 C B4 A-1 | G-2/2) r :|
  L: B3-3/4) r r/2 | C4-1/4 r C3-5 r | D-1 r D2-5 r | (G-5/8 B-4 D3-2 G-1 G2-5/4) r |

  R: |: !p (B4-3/4 D5-5/8 B4 G-1/4') G' | (C5-2 Eb-4/8 C G4/4') G5-5 | (F-4 D-2 Eb-3 C-1) | (B4-2/8 C5 D B4 G-1/4') G' |
  L: F4-1/1 | Eb-2 | B3-4/2 C4-3 | G3-5/2 r |

  R: !f G5-5/8 G4-1 G5 G4 G5 G4 G5 G4 | G5 G4 G5 G4 G5 G4 G5 G4 | (D5-2 Eb F D F Eb D C | [B4-1 G5-5]/4) r r/2 |
  L: (F4-1/4 G3-5 D4-2 G3) | (Eb4-1 G3 C4-2 G3) | B-3 r C4-2 r | G3-1 G2-5 (G3-1/8 F E D |

  R: !p (C4-2/4 E-4/8 C G3-1/4') G' | (C4-2 E/8 C G3/4') G4-5 | (F/8 E D C B3-2 C4-1 B3-2 C4-3 | D-4 C B3 A-1 G-2/4) r |
  L: C3/4) r r/2 | C/4 r r/2 | C/4 r C r | G2-5 r (G-1/8 F E D |

  R: (C4-2/4 G3-1/8 C4 E-4/4') E' | !< (E-2 C-1/8 E G-3/4') C5-5' | !f [E4-3 G-5]' [D-2 F-4]' [C-1 E-3]' [B3-1 D4-2]' |
  L: C2/4) r r/2 | C3-3/4 r r/2 | G-1/4 r G2-5 r |

  R: !p (C4-1/8 D E F-1 G A B C5) | D4-1/4' D5-5' D' D' | !< (E4-1/8 F G A-1 B C5 D E) | F4-1/4' F5-5' F' F' |
  L: C3-2/4 r r/2 | (B2-5/8 G3-1 D-3 G B2 G3 D G | C-4/4) r r/2 | (D-4/8 G-1 F-2 G D G F G |

  R: !f (G4-1/8 C5-2 E-3 G-5 F E D C) | (A-5 G F E D-1 C-3 B4 A | G-3 A-5 F-2 G-4 E-1 F-4 D-2 E-3 | C-1/4) r r/2 :|
  L: E3-3/4) r r/2 | F-2/4 r F r | G-1 r G2-5 r | (C2-5/8 E-4 G-2 C3-1 C2-5/4) r |
  `,
);
