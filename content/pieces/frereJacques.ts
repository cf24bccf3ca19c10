import { definePiece } from './definePiece';

export const FRERE_JACQUES = definePiece(
  { id: 'frere-jacques', title: 'Frère Jacques', composer: 'Traditional', barCount: 10, meter: '4/4' },
  `
  key: F
  tempo: 96 Brightly

  % A round: the left hand follows two bars later.
  R: !mf (F4-1/4 G A F) | (F G A F) | (A-3 Bb C5/2) | (A4/4 Bb C5/2) |
  L: R | R | (F3-5/4 G A F) | (F G A F) |

  R: !f (C5-4/8 D C Bb4 A/4) F-1' | (C5-4/8 D C Bb4 A/4) F-1' | !mf F-1 C5-5 F4/2 | F/4 C5 F4/2 |
  L: (A3-3/4 Bb C4/2) | (A3/4 Bb C4/2) | (C-2/8 D C Bb3 A/4) F-5' | (C4-2/8 D C Bb3 A/4) F-5' |

  R: !> (A4-3/4 G A/2) | !p (A/4 G F/2) |
  L: F3-2/4 C-5 F/2 | F/4 C F/2 |
  `,
);
