import { definePiece } from './definePiece';

export const ARABESQUE = definePiece(
  { id: 'arabesque', title: 'Arabesque, Op. 100 No. 2', composer: 'Burgmüller', barCount: 33, meter: '2/4' },
  `
  key: Am
  meter: 2/4
  tempo: 126 Allegro scherzando

  R: !p R | R |
  L: [A3-5 C4-3 E-1]/4'*2 | [A3 C4 E]'*2 |

  R: |: (A4-1/16 B C5 B4 A/8') r | (A-1/16 B C5 D E/8') r | !< (D-1/16 E F G A/8') r | (A-1/16 B C6 D E/8') r |
  L: [A3 C4 E]/4'*2 | [A3 C4 E]'*2 | [A3-5 D4-2 F-1]'*2 | [A3-5 C4-3 E-1]'*2 |

  R: !mf r/8 E5-3' E' F' | D-2' r D/4>~ | D/8 (G-5 D-2 E) |
  L: [G3-5 C4-2 E-1]/4'*2 | [G3-5 B-3 F4-1]'*2 | [G3 B F4]'*2 |

  R: !volta=1 C5-1/8' r !sf E-3/4 :| !volta=2 (C-1/4 C6-5/8') r |
  L: [C4-3 E-1]/8' r E-1/4 | [C-3 E-1]/4. r/8 |

  R: |: !f (E5-5/4. B4-2/8 | C5/4. A4/8) | (E5-5/4. B4/8 | C5/4. A4/8) |
  L: (G#3-3/16 A B A G#/8') r | (A-5/16 B C4 D E/8') r | (G#3-3/16 A B A G#/8') r | (A-5/16 B C4 D E/8') r |

  R: (A5-5/4. E-2/8 | F-3/4. E/8 | !> D-1 C-4 B4 A | G#-1/4 E5-5) |
  L: (C#4-3/16 D E D C#/8') r | (D-5/16 E F G A/8 G | F E D D#-3 | E-1 D C B3) |

  R: !p (A4-1/16 B C5 B4 A/8') r | (A-1/16 B C5 D E/8') r | !< (D-1/16 E F G A/8') r | (A-1/16 B C6 D E/8') r |
  L: [A3-5 C4-3 E-1]/4'*2 | [A3 C4 E]'*2 | [A3-5 D4-2 F-1]'*2 | [A3-5 C4-3 E-1]'*2 |

  R: !p r/8 (B4-2 B C5 | A4-1/4) (E5-5~ | E/8 B4-2 B C5) |
  L: [A3-5 D4-2 E-1]/4'*2 | [A3-5 C4-3 E-1]'*2 | [A3-5 D4-2 E-1]'*2 |

  R: !volta=1 A4-1/2 :| !volta=2 !< (A-1/16 B C5 B4 A/8') r |
  L: [A3-5 C4-3 E-1]/4'*2 | [A3 C4 E]'*2 |

  R: (D5-1/16 E F G A/8') r | (A-1/16 B C6 B5 A/8') r | (D6-1/16 E F G A/8') r |
  L: [A3-5 D4-2 F-1]/4'*2 | [A3-5 C4-3 E-1]'*2 | [A3-5 D4-2 F-1]'*2 |

  R: !f (E4-5/16 D C B3 A/8') r | !sf [C5-1 A-5]/2+fermata |
  L: (E3-1/16 D C B2 A/8') r | [A3-5 E4-1]/2+fermata |
  `,
);
