import { definePiece } from './definePiece';

export const LIGHTLY_ROW = definePiece(
  { id: 'lightly-row', title: 'Lightly Row', composer: 'Traditional', barCount: 16, meter: '4/4' },
  `
  tempo: 104 Moderato

  R: !mf (G4-5/4 E-3 E/2) | (F-4/4 D-2 D/2) | (C-1/4 D E F | G G G/2) |
  L: C3-5/1 | G-1 | C-5 | E-3 |

  R: (G4-5/4 E E/2) | (F-4/4 D D/2) | (C-1/4 E-3 G-5 G | E-3/1) |
  L: C3-5/1 | G | E-3 | C |

  R: !p (D4-2/4 D D D | D E F/2) | !< (E-3/4 E E E | E F G/2) |
  L: G3-1/1 | G | C-5 | C/2 E-3 |

  R: !mf (G4-5/4 E E/2) | (F-4/4 D D/2) | (C-1/4 E G G | C/1) |
  L: C3-5/1 | G | E-3/2 G | C/1 |
  `,
);
