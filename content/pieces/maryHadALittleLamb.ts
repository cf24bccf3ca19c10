import { definePiece } from './definePiece';

export const MARY_HAD_A_LITTLE_LAMB = definePiece(
  {
    id: 'mary-had-a-little-lamb',
    title: 'Mary Had a Little Lamb',
    composer: 'Traditional',
    barCount: 8,
    meter: '4/4',
  },
  `
  tempo: 96 Gently

  R: !mf (E4-3/4 D C D | E E E/2) | (D-2/4 D D/2) | (E-3/4 G-5 G/2) |
  L: C3-5/1 | C | G-1 | C-5 |

  R: (E4-3/4 D C D | E E E E | D-2 D E D | C-1/1) |
  L: C3-5/1 | C | F-2/2 G-1 | C-5/1 |
  `,
);
