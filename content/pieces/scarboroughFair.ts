import { definePiece } from './definePiece';

export const SCARBOROUGH_FAIR = definePiece(
  { id: 'scarborough-fair', title: 'Scarborough Fair', composer: 'Traditional', barCount: 16, meter: '3/4' },
  `
  key: Dm
  meter: 3/4
  tempo: 100 Flowing

  R: !p (D4-1/2 D/4 | A-5/2 A/4 | E-2/4. F/8 E/4 | D/2.) |
  L: (D3-5/4 F-3 A-1) | (D F A) | (C-5 E-3 G-1) | (D-5 F A) |

  R: r/4 !< (A4-2 C5-4 | !mp D/2 C/4 | A4-2 B G | A/2) !mf (D5-5/4 |
  L: (F3-5/4 A C4) | (D3-5 F A) | (G-5 B D4) | (D3-5 F A) |

  R: D5/2 D/4 | C/2 A4-2/4 | !> A-5 G F | E-2 C-1/2) |
  L: (D3-5/4 F A) | (F-5 A C4) | (F3 A C4) | (C3-5 E G) |

  R: !p (D4-1/2 A-5/4 | G/2 F/4 | E-3 D C | D-2/2.) |
  L: (D3-5/4 F A) | (C-5 E G) | (A2-5 C3 E) | [D-5 A-1]/2. |
  `,
);
