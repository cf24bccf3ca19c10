import { definePiece } from './definePiece';

export const GYMNOPEDIE = definePiece(
  { id: 'gymnopedie-1', title: 'Gymnopédie No. 1', composer: 'Satie', barCount: 47, meter: '3/4' },
  `
  key: D
  meter: 3/4
  tempo: 72 Lent et douloureux

  % The pedal holds each bass note (L2) while the left hand moves to the chord (L).
  R: !pp R | R | R | R |
  L: r/4 [B3-5 D4-3 F#-1]/2 | r/4 [A3-5 C#4-3 F#-1]/2 | r/4 [B3 D4 F#]/2 | r/4 [A3 C#4 F#]/2 |
  L2: !ped G2-5/2. | !ped D-5 | !ped G | !ped D |

  R: r/4 !< (F#5-3 A-5 | G F# C#-2 | !> B4-1 C#5 D | A4-1/2. !end |
  L: r/4 [B3 D4 F#]/2 | r/4 [A3 C#4 F#]/2 | r/4 [B3 D4 F#]/2 | r/4 [A3 C#4 F#]/2 |
  L2: !ped G2/2. | !ped D | !ped G | !ped D |

  R: F#4-2/2.~) | F#~ | F#~ | F# |
  L: r/4 [B3 D4 F#]/2 | r/4 [A3 C#4 F#]/2 | r/4 [B3 D4 F#]/2 | r/4 [A3 C#4 F#]/2 |
  L2: !ped G2/2. | !ped D | !ped G | !ped D |

  R: r/4 !pp (F#5-3 A-5 | G F# C#-2 | B4-1 C#5 D | A4-1/2. |
  L: r/4 [B3 D4 F#]/2 | r/4 [A3 C#4 F#]/2 | r/4 [B3 D4 F#]/2 | r/4 [A3 C#4 F#]/2 |
  L2: !ped G2/2. | !ped D | !ped G | !ped D |

  R: C#5-2/2. | F#-5 | E4-1~) | E~ | E |
  L: r/4 [A3-5 C#4-3 F#-1]/2 | r/4 [B3-5 D4-3 F#-1]/2 | r/4 [G3-3 B-1]/2 | r/4 [B3-5 D4-3 G-1]/2 | r/4 [F3-5 A-3 D4-1]/2 |
  L2: !ped F#2/2. | !ped B1 | !ped E2 | !ped E | !ped D |

  R: !p (A4-1/4 B C5 | E-5 D B4-2 | D5-4 C B4 | D5-4/2.~ | D/2) (D-1/4 |
  L: r/4 [A3-5 C4-3 E-1]/2 | r/4 [G3-5 B-3 E4-1]/2 | r/4 [D3-5 G-3 B-2 E4-1]/2 | r/4 [C3-5 E-4 A-2 D4-1]/2 | r/4 [C3-5 F#-3 A-2 D4-1]/2 |
  L2: !ped A1/2. | !ped D2 | !ped D | !ped D | !ped D |

  R: !< E5/4 F G | !> A-5 C-1 D | E-4 D B4-1 | D5-3/2.~ !end | D/2) D-2/4 |
  L: r/4 [A3-5 C4-3 F-1]/2 | r/4 [A3-5 C4-3 E-1]/2 | r/4 [D3-5 G-3 B-2 E4-1]/2 | r/4 [C3-5 E-4 A-2 D4-1]/2 | r/4 [C3-5 F#-3 A-2 D4-1]/2 |
  L2: !ped D2/2. | !ped D | !ped D | !ped D | !ped D !lift |

  R: !volta=1 (G5-5/2. | !volta=1 F# | !volta=1 B4-2/4 A B | !volta=1 C#5 D E |
  L: r/4 [B3-5 E4-2 G-1]/2 | r/4 [A3-5 C#4-3 F#-1]/2 | r/4 [B3-5 D4-3 F#-1]/2 | r/4 [C#4-5 E-3 A-1]/2 |
  L2: !ped E2/2. | !ped F# | !ped B1 | !ped E2 |

  R: !volta=1 C#5-3/4 D E | !volta=1 F#4-4/2.) | !volta=1 [C4-1 E-2 A-4 C5-5] | !volta=1 [D4-1 F#-2 A-3 D5-5] :|
  L: r/4 [A3-5 C#4-4 F#-2 A-1]/2 | r/4 B2-2 E3-1 | [A2-5 G3-1]/2. | [D2-5 A-2 D3-1] |
  L2: !ped E2/2. | !ped E | !ped s | !ped s !lift |
  R2@37: r/4 [A3-1 D4-2] [B3-1 D4-2 G-5] |

  R: !volta=2 (G5-5/2. | !volta=2 F | !volta=2 B4-1/4 C5 F-5 | !volta=2 E D C |
  L: r/4 [B3-5 E4-2 G-1]/2 | r/4 [A3-5 D4-3 F-2 A-1]/2 | r/4 [A3-5 C4-3 F-1]/2 | r/4 [C4-5 E-3 A-1]/2 |
  L2: !ped E2/2. | !ped E | !ped E | !ped E |

  R: !volta=2 !> E5-5/4 D C | !volta=2 F4-4/2.) | !volta=2 !pp [C4-1 E-2 A-4 C5-5] | !volta=2 [D4-1 F-2 A-3 D5-5] |
  L: r/4 [A3-5 C4-4 F-2 A-1]/2 | r/4 B2-2 E3-1 | [A2-5 G3-1]/2. | [D2-5 A-2 D3-1] |
  L2: !ped E2/2. | !ped E | !ped s | !ped s !lift |
  R2@45: r/4 [A3-1 D4-2] [B3-1 D4-2 G-5] |
  `,
);
