import { definePiece } from './definePiece';

export const PRELUDE_IN_E_MINOR = definePiece(
  {
    id: 'prelude-in-e-minor',
    title: 'Prelude in E minor, Op. 28 No. 4',
    composer: 'Chopin',
    barCount: 25,
    meter: '4/4',
  },
  `
  key: Em
  % Chopin wrote cut time. Common time gives the click and the count-in a beat that can be followed.
  meter: C
  tempo: 56 Largo

  R: !p (B3-1/8. B4-5/16 | "espressivo" B-3/2. C5/4 | B4/2. C5/4 |
  L: r/4 | [G3-5 B-3 E4-1]/8*8 | [F#3-5 A-3 E4-1]*4 [F#3-5 A-3 Eb4-1]*4 |

  R: B4/2. C5/4 | B4/2. Bb-2/4 |
  L: [F3-5 A-3 Eb4-1]/8*4 [F3 A D4]*2 [F3 G# D4]*2 | [E3-5 G#-3 D4-1]*4 [E3 G D4]*2 [E3 G C#4]*2 |

  R: A4-1/2. B-3/4 | A-2/2. B/4 |
  L: [E3-4 G-2 C4-1]/8*4 [E3-4 F#-3 C4-1]*4 | [E3 F# C4]*4 [D#3-5 F#-3 C4-1]*4 |

  R: A4/2. B/8. A/16 | A-3/2. G#-2/4~) |
  L: [D3-5 F#-3 C4-1]/8*8 | [D3 F C4]*4 [D3 F B]*4 |

  R: G#4/4 !< (A-1/8 B D5-4 !> C E4-1 A-3 | F#-2/2. !end A-4/4) |
  L: [C3-5 E-3 B-1]/8*2 [C E A]*6 | [B2-5 E3-2 A-1]*2 [B2-5 D#3-3 A-1]*2 [C-4 E-2 A-1]*4 |

  R: (F#4-2/2. B-5/8+slashed A/4 | G-3/8 F# C-1 B3-1 D#4-2 F#-3 3{ D5-5 C B4) } |
  L: [B2-5 D#3-3 A-1]/8*4 [C-4 E-2 A-1]*4 | [B2-5 D#3-3 A-1]/4 r r/2 |

  R: !p (B4-3/2. C5/4 | B4/2. C5/4 |
  L: [G3-5 B-3 E4-1]/8*8 | [F#3-5 A-3 E4-1]*4 [F3 A Eb4]*4 |

  R: !< B4/2. C5/4 | B4-3/8. A#-2/16) "stretto" (A#-2/4+turn G5-5 F#/8. E/16 |
  L: [F3-5 G#-3 Eb4-1]/8*2 [F3 G# D4]*2 [E3 G# D4]*4 | [E3 G D4]*2 [E3 G C#4]*2 [C#3-5 E-3 A#-1]*2 [C E A]*2 |

  R: !f E5-2/8 D#-1 C6-5 D#5-1 D#-2 E-3 G-5 B4-1 |
  L: !ped [B1-5 B2-1]/8 [A3-5 C4-4 F#-2 A-1]*3 !lift [G3-5 B-3 D#4-2 F#-1] [G3-5 B-3 E4-1]*3 |

  R: !> D5-3/8 C-2 3{ E-5 E4-1 A-3 } F#-2/4. A-4/8) |
  L: [A3-5 C4-3 E-1]/8*2 !ped A2-5 [E3-4 F#-3 C4-1] !lift [B2-5 E3-3 B-1]*2 [C-4 E-2 A-1]*2 |

  R: !p (F#4-2/2. B-5/8+slashed A/4 | F#-2/2. F#-3/8. E-2/16) |
  L: [B2-5 E3-3 B-1]/8*4 [C-4 E-2 A-1]*4 | [B2-5 E3-2 B-1]*4 [B2-5 D#3-3 B-1]*2 [B2 D#3 A]*2 |

  R: "smorzando" (E4-2/2. F#/4 | E/2. F#/4 | E/2) r+fermata |
  L: [C3-4 G-1]/8*4 [C-5 Bb-1]*2 [C-4 E-2 A-1]*2 | [B2-5 E3-2 A-1]*2 [B2 E3 G#]*2 [B2 E3 G]*4 | [Bb2-5 C3-4 G-1]/2 r+fermata |

  R: !clef=bass !pp ([E3-1 F#-2 B-4 E4-5]/2 [D#3-1 F#-2 B-4 D#4-5] | [E3-1 G-2 B-3 E4-5]/1+fermata) |
  L: [B1-5 B2-1]/2 [B1-5 F#2-2 B-1] | [E1-5 E2-1]/1+fermata |
  `,
);
