import { definePiece } from './definePiece';

export const AMAZING_GRACE = definePiece(
  { id: 'amazing-grace', title: 'Amazing Grace', composer: 'Traditional', barCount: 16, meter: '3/4' },
  `
  key: G
  meter: 3/4
  tempo: 80 Andante

  R: !mp (D4-1/4 | G-3/2 B-5/8 G | B/2 A/4 | G/2 E-2/4 | D/2) (D-1/4 |
  L: r/4 | [G3-3 B-1]/2. | [F-4 B-1] | [E-5 C4-1] | [G3-3 B-1] |

  R: !< G4-2/2 B-4/8 G | B/2 A/4 | !mf D5-5/2.~ | D/2) (B4-3/4 |
  L: [E3-5 B-1]/2. | [E-5 G-3]/2 [E-5 A-2]/4 | (D-5 F#-3 A-2 | C4-1/2.) |

  R: D5-5/4. B4/8 D5 B4 | G-2/2 D-1/4 | E-2/4. G-4/8 G E | D/2) !mp (D-1/4 |
  L: [G3-3 B-1]/2. | [F-4 B-1] | [E-5 C4-1] | [G3-3 B-1] |

  R: G4-3/2 B-5/8 G | !> B/2 A/4 | !p G/2.~ | G/2) |
  L: [E3-5 B-1]/2. | [D-5 G-2]/2 [D-5 F#-3]/4 | (G-1 D-2 B2-4 | G-5/2) |
  `,
);
