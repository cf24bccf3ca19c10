import { definePiece } from './definePiece';

export const MINUET_IN_G = definePiece(
  { id: 'minuet-in-g', title: 'Minuet in G', composer: 'Petzold', barCount: 32, meter: '3/4' },
  `
  key: G
  meter: 3/4
  tempo: 108 Allegretto

  R: !mf D5-5/4 (G4-1/8 A B C5 | D-5/4) G4-1 G | E5-3 (C-1/8 D E F# | G-5/4) G4-1 G |
  L: [G3-5 B-3 D4-1]/2 A3-4/4 | B-3/2. | C4-2 | B3-3 |

  R: C5-3/4 (D/8 C B4 A | B-3/4) (C5/8 B4 A G-1 | F#-2/4) (G-1/8 A B G | B-3/8+grace A-2/2.) |
  L: A3-4/2. | G-5 | D4-1/4 B3 G | D4-1 D3-5/8 C4-1 B3 A |

  R: D5-5/4 (G4-1/8 A B C5 | D/4) G4-1 G | E5-3 (C-1/8 D E F# | G-5/4) G4-1 G |
  L: B3-2/2 A/4 | G B G | C4-1/2. | B3/4 C4/8 B3 A G |

  R: C5-3/4 (D/8 C B4 A | B-3/4) (C5/8 B4 A G | A-2/4) (B/8 A G F#-2 | G-1/2.) :|
  L: A3-1/2 F#-3/4 | G-2/2 B-1/4 | C4-2 D-1 D3-5 | G-1/2 G2-5/4 |

  R: |: !f B5-5/4 (G-3/8 A B G | A-4/4) (D-1/8 E F# D | G-4/4) (E-2/8 F# G D-1 | C#-3/4) (B4/8 C#5 A4-1/4) |
  L: G3-1/2. | F#-2 | E-3/4 G E | A-1/2 A2-5/4 |

  R: (A4-1/8 B C#5 D-1 E F# | G-4/4) F# E | F#-5 A4-1 C#5-3 | D-4/2. |
  L: A3-1/2. | B-3/4 D4 C# | D F#3-5 A-3 | D4-1 D3-5 C4-1 |

  R: !p D5-4/4 (G4-1/8 F#-2 G/4) | E5-5 (G4-1/8 F#-2 G/4) | (D5-5 C B4 | A-2/8 G-1 F#-2 G-1 A-2/4) |
  L: r/4 D4-1/2 | r/4 E4-1/2 | B3-2/4 A G | D4-1/2 r/4 |
  L2@25: B3-3/2 B/4 | C4-2/2 C/4 |

  R: !mf (D4-1/8 E F# G-1 A B | C5-4/4) B4 A | (B-3/8 D5-5 G4-1/4) F#-2 | [B3-1 D4-2 G-5]/2. :|
  L: r/4 r F#3-3 | E-4 G F# | G-1 B2-5 D3-3 | G-1 D-2 G2-5 |
  L2@29: D3-5/2. |
  `,
);
