import { definePiece } from './definePiece';

export const AU_CLAIR_DE_LA_LUNE = definePiece(
  {
    id: 'au-clair-de-la-lune',
    title: 'Au clair de la lune',
    composer: 'Traditional',
    barCount: 16,
    meter: '4/4',
  },
  `
  tempo: 100 Calmly

  R: !mp (C4-1/4 C C D | E/2 D | C/4 E-3 D D | C/1) |
  L: E3-5/1 | G-3 | A-2/2 F-4 | E/1 |

  R: !p (C4-1/4 C C D | E/2 D | C/4 E D D | C/1) |
  L: E3-5/1 | G | A/2 F | E/1 |

  % The left hand takes the tune where it falls below middle C.
  R: !mf (D4-2/4 D D D) | R | (D-2/4 C) r/2 | R |
  L: F3-4/1 | A-2/2 A | r/2 (B-1/4 A | G/1) |

  R: !p (C4-1/4 C C D | E/2 D | C/4 E D D | C/1) |
  L: E3-5/1 | G | A/2 F | [E-5 G-3]/1 |
  `,
);
