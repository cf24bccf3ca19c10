import { definePiece } from './definePiece';

export const SONATINA_IN_G = definePiece(
  {
    id: 'sonatina-in-g',
    title: 'Sonatina in G, first movement',
    composer: 'Beethoven',
    barCount: 34,
    meter: '4/4',
  },
  `
  key: G
  meter: C
  tempo: 116 Moderato

  R: !p (G4-1/2 B-3/8+slashed A-2 G A B | G-1/4) (G5-5/8 D-3) (D-4 B4-2) (B-3 G-1) |
  L: [G3-3 B-1]/2 [F#-4 C4-1] | [G3-3 B-1]/4 r r/2 |

  R: (C5-4/2 C/8+slashed B4-3 A B C5 | A4-2/4) (D5-4/8 E D B4-2 C5-3 A4-2 |
  L: [D3-5 A-1]/2 [D-5 G-2] | [D-5 F#-3]/4 r r/2 |

  R: G4-1/2) !< (B-3/8+slashed A-2 G A B | C5-1/2 F#-4/8+slashed E-3 D E F# |
  L: (G3-5/8 D4-1 B3-3 D4 G3 F4-1 D-2 F) | (G3-5 E4-1 C-2 E G3 C4-1 A3-4 C4) |

  R: !mf G5-5/8 D-2 E-4 C-2 B4-1 D5-5 !> C-4 A4-3) | ([C-1 F#-2 A-4]/2 !p [B3-1 G4-3]/4) r |
  L: (B3-3/4 C4 D D3-5) | (G-1 D-2 G2-5) r |

  R: |: !mf (A4-2/2 C5-4/8 B4 A B | D5-2 C-1 A-5 G F# E D-1 C-2) |
  L: (F#3-3/8 D-5 F# D G-2 D G D | A-1/4) r r/2 |

  R: (B4-1/2 D5-3/8 C B4 C5 | E-2 D-1 B-5 A G F#-2 E-1 D-2) |
  L: (G3-3/8 D-5 G D A-2 D A D | B-1/4) r r/2 |

  R: C5-1/4 (A-5/8 G F# E D-1 C-2 | B4-1/4) (G5-5/8 F# E D C-1 B4-2 |
  L: [D3-5 A-1]/4 r r [D-5 F#-3] | [D-5 G-2] r r [D-5 E-4] |

  R: A4-1/4) (D-1/8 E F# G-1 A B | !> C5-4/4 B4/8 C5 D-5 C A4-2 B-3 |
  L: [D3-5 F#-3]/4 r r/2 | R |

  R: !p G4-1/2) (B-3/8+slashed A-2 G A B | G-1/4) (G5-5/8 D-3) (D-4 B4-2) (B-3 G-1) |
  L: [G3-3 B-1]/2 [F#-4 C4-1] | [G3-3 B-1]/4 r r/2 |

  R: (C5-4/2 C/8+slashed B4-3 A B C5 | A4-2/4) (D5-4/8 E D B4-2 C5-3 A4-2 |
  L: [D3-5 A-1]/2 [D-5 G-2] | [D-5 F#-3]/4 r r/2 |

  R: G4-1/2) !< (B-3/8+slashed A-2 G A B | C5-1/2 F#-4/8+slashed E-3 D E F# |
  L: (G3-5/8 D4-1 B3-3 D4 G3 F4-1 D-2 F) | (G3-5 E4-1 C-2 E G3 C4-1 A3-4 C4) |

  R: !mf G5-5/8 D-2 E-4 C-2 B4-1 D5-5 !> C-4 A4-3) | ([C-1 F#-2 A-4]/2 !p [B3-1 G4-3]/4) r :|
  L: (B3-3/4 C4 D D3-5) | (G-1 D-2 G2-5) r |

  R: !p "dolce" D5-1/2 D/4 D | (D/2 G-2/4 B-4 | D6-5/2) D/4 D | B5-3/2 r |
  L: (D3-5/8 A-2 C4-1 A3 D A C4 A3) | (D G-3 B-1 G D G B G) | (D F#-3 A-1 F# D F# A F#) | (D G-3 B-1 G D G B G) |

  R: !< D5-1/2 D/4 D | (D/2 G-2/4 B-4 | !mf D6-5) r F#5-2 r |
  L: (D3-5/8 A-2 C4-1 A3 D A C4 A3) | (D G-3 B-1 G D G B G) | (D F#-3 A-1 F# D A-2 C4-1 A3) |

  R: G5-3/4 r !p [B3-1 G4-5] [B3 G4] | [B3 G4]/2 [B3 G4] | [B3 G4]/1 |
  L: [G3-3 B-1]/4 r G2-5 G | (G G3-1 D-2 B2-4 | G-5/1) |
  `,
);
