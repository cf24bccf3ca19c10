import { definePiece } from './definePiece';

export const TWINKLE_TWINKLE = definePiece(
  {
    id: 'twinkle-twinkle',
    title: 'Twinkle, Twinkle, Little Star',
    composer: 'Traditional',
    barCount: 12,
    meter: '4/4',
  },
  `
  tempo: 92 Andante

  R: !mf (C4-1/4 C G-4 G | A-5 A G/2) | (F-4/4 F E E | D D C/2) |
  L: C3-5/2 E-3 | F E | D C | F-2/4 G C-5/2 |

  R: !mp (G4-5/4 G F F | E E D/2) | !p (G-5/4 G F F | E E D/2) |
  L: E3-3/2 D | C G-1 | E-3 D | C (G-1/4 F) |

  R: !mf (C4-1/4 C G-4 G | A-5 A G/2) | (F-4/4 F E E | !> D D C/2) !end |
  L: E3-3/2 C | F-2 E | D C | F-2/4 G C-5/2 |
  `,
);
