import { definePiece } from './definePiece';

export const ODE_TO_JOY = definePiece(
  { id: 'ode-to-joy', title: 'Ode to Joy', composer: 'Beethoven', barCount: 16, meter: '4/4' },
  `
  tempo: 100 Moderato

  R: !mf (E4-3/4 E F G-5 | G F E D | C-1 C D E | E/4. D/8 D/2) |
  L: C3-5/1 | G-1 | E-3 | G-1 |

  R: (E4-3/4 E F G | G F E D | C C D E | D/4. C/8 C/2) |
  L: C3-5/1 | G | E | G/2 C |

  % In bar 12 the left thumb plays the tune's low G, so neither hand moves.
  R: !p (D4-2/4 D E C | D E/8 F E/4 C | D E/8 F E/4 D | C D) r/2 |
  L: G3-1/1 | G | G | E-3/4 D G-1/2> |

  R: !f (E4-3/4 E F G | G F E D | C C D E | D/4. C/8 C/2) |
  L: C3-5/1 | G | E | G/2 [C-5 G-1] |
  `,
);
