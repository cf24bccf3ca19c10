import { definePiece } from './definePiece';

export const AULD_LANG_SYNE = definePiece(
  { id: 'auld-lang-syne', title: 'Auld Lang Syne', composer: 'Traditional', barCount: 16, meter: '4/4' },
  `
  key: F
  tempo: 88 Warmly

  R: !mp (C4-1/4 | F-2/4. F/8 F/4 A-4 | G/4. F/8 G/4 A | !< F-1/4. F/8 A-2/4 C5-4 | !mf D/2.) (D-5/4 |
  L: r/4 | F3-4/2 [A-2 C4-1] | C3-5 [G-2 Bb-1] | F-4 [A-2 C4-1] | Bb2-5 [D3-3 F-1] |

  R: C5/4. A4-2/8 A/4 F-1 | G-3/4. F-2/8 G/4 A-5 | !> F-3/4. D-2/8 D/4 C | F-3/2.) !f (D5-5/4 |
  L: F3-4/2 [A-2 C4-1] | C3-5 [E-3 G-1] | [Bb2-5 F3-1] [C-4 E-2] | (F-1/4 C-4 F) r |

  R: C5/4. A4-2/8 A/4 F-1 | G/4. F/8 G/4) (D5-5 | C/4. A4-2/8 A/4 C5 | D/2.) !mf (D-5/4 |
  L: F3-4/2 [A-2 C4-1] | C3-5 [G-2 Bb-1] | F-4 [A-2 C4-1] | Bb2-5 [D3-3 F-1] |

  R: C5/4. A4-2/8 A/4 F-1 | G-3/4. F-2/8 G/4 A-5 | !> F-3/4. D-2/8 D/4 C | !p F-3/2.) |
  L: F3-4/2 [A-2 C4-1] | C3-5 [E-3 G-1] | [Bb2-5 F3-1] [C-4 E-2] | [F-3 A-1]/2. |
  `,
);
