import { definePiece } from './definePiece';

export const WHEN_THE_SAINTS = definePiece(
  {
    id: 'when-the-saints',
    title: 'When the Saints Go Marching In',
    composer: 'Traditional',
    barCount: 16,
    meter: '4/4',
  },
  `
  tempo: 132 Like a march

  R: r/4 !f (C4-1 E-3 F | G/1) | r/4 (C-1 E F | G/1) |
  L: R | r/4 (C3-5 E-3 F | G) r r/2 | r/4 (C-5 E F |

  R: r/4 (C4-1 E F | G/2 E | C E | D/1) |
  L: G3/4) r r/2 | [C-5 G-1]/1 | [C G] | r/4 (D-4 E F |

  R: r/4 !mf (E4-3 E D | C/2.) !< C/4 | (E-3/2 G-5 | !f G/4 F/2.) |
  L: G3/4) r r/2 | [C-5 G-1]/1 | [C-5 E-3] | [C-5 F-2] |

  R: r/2 (E4-3/4 F | G/2 E | C D | C/1) |
  L: D3-4/1 | [C-5 G-1] | E-3/2 [F-2 G-1] | [C-5 E-3]/1 |
  `,
);
