import { definePiece } from './definePiece';

export const GREENSLEEVES = definePiece(
  { id: 'greensleeves', title: 'Greensleeves', composer: 'Traditional', barCount: 16, meter: '6/8' },
  `
  key: Am
  meter: 6/8
  tempo: 48 Andante

  R: !p (A4-1/8 | C5-2/4 D/8 E/8. F/16 E/8 | D-3/4 B4-2/8 G-1/8. A/16 B/8 |
  L: r/8 | (A3-5/8 C4-3 E-1 C/4.) | (G3-5/8 B D4 B3/4.) |

  R: C5-4/4 A4-2/8 A-3/8. G#/16 A/8 | B-4/4 G#-2/8 E-1/4) (A-1/8 |
  L: (F3-5/8 A C4 A3/4.) | (E-5/8 G# B G#/4.) |

  R: C5-2/4 D/8 E/8. F/16 E/8 | D-3/4 B4-2/8 G-1/8. A/16 B/8 |
  L: (A3-5/8 C4 E C/4.) | (G3-5/8 B D4 B3/4.) |

  R: C5-4/8. B4/16 A-1/8 G#-3/8. F#-2/16 G#/8 | A-4/4. A) |
  L: [A3-2 C4-1]/4. [E3-5 B-1] | (A-5/8 C4 E A3/4.) |

  R: !mf (G5-5/4. G/8. F#/16 E-3/8) | (D-5/4 B4-3/8 G-1/8. A/16 B/8 |
  L: (C3-5/8 G-2 C4-1 G3/4.) | (G-5/8 B D4 B3/4.) |

  R: !> C5-4/4 A4-2/8 A-3/8. G#/16 A/8 | B-4/4 G#-2/8 E-1/4.) |
  L: (F3-5/8 A C4 A3/4.) | (E-5/8 G# B G#/4.) |

  R: !mf (G5-5/4. G/8. F#/16 E-3/8) | (D-5/4 B4-3/8 G-1/8. A/16 B/8 |
  L: (C3-5/8 G-2 C4-1 G3/4.) | (G-5/8 B D4 B3/4.) |

  R: !> C5-4/8. B4/16 A-1/8 G#-3/8. F#-2/16 G#/8 | !p A-4/4. A/4) |
  L: [A3-2 C4-1]/4. [E3-5 B-1] | (A-5/8 C4 E A3/4) |
  `,
);
