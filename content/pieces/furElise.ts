import { definePiece } from './definePiece';

export const FUR_ELISE = definePiece(
  { id: 'fur-elise', title: 'Für Elise, opening section', composer: 'Beethoven', barCount: 24, meter: '3/8' },
  `
  key: Am
  meter: 3/8
  tempo: 120 Poco moto

  R: !pp (E5-5/16 D#-4 | E D# E B4-2 D5-4 C-3 | A4-1/8) r/16 (C-1 E-2 A-4 | B-5/8) r/16 (E-1 G#-3 B-4 |
  L: r/8 | R | !ped (A2-5/16 E3-2 A-1) r r/8 !lift | !ped (E2-5/16 E3-1 G#-2) r r/8 !lift |

  R: C5-5/8) r/16 E4-1 (E5-5 D# | E D# E B4-2 D5 C | A4/8) r/16 (C-1 E A | B/8) r/16 (E-1 C5-5 B4 |
  L: !ped (A2-5/16 E3 A) r !lift r/8 | R | !ped (A2-5/16 E3 A) r r/8 !lift | !ped (E2-5/16 E3-1 G#-2) r r/8 !lift |

  R: !volta=1 A4-3/4) :| !volta=2 A-3/8 r/16 !< (B-2 C5 D |
  L: (A2-5/16 E3 A) r | !ped (A2-5 E3 A) r !lift r/8 |

  R: |: !mp E5-5/8.) (G4-1/16 F5-5 E | D-3/8.) (F4-1/16 E5-5 D | !> C-3/8.) (E4-1/16 D5-4 C | B4-2/8) r/16 !p E-1 E5-5 r |
  L: !ped (C3-5/16 G-2 C4-1) r r/8 !lift | !ped (G2-5/16 G3-1 B-2) r r/8 !lift | !ped (A2-5/16 E3 A) r r/8 !lift | !ped E2-5/16 E3-1 E4-1 r r !clef=treble E-5 |

  R: r/16 E5-1 E6-5 r r (D#5-3 | E-4) r r !pp (D#-4 E-5 D# | E D# E B4-2 D5 C | A4/8) r/16 (C-1 E A |
  L: E5-1/16 r r !lift (D#-3 E-2) r | r (D#-3 E-2) r r/8 | !clef=bass R | !ped (A2-5/16 E3 A) r r/8 !lift |

  R: B4/8) r/16 (E-1 G#-3 B-4 | C5/8) r/16 E4-1 (E5-5 D# | E D# E B4-2 D5 C | A4/8) r/16 (C-1 E A |
  L: !ped (E2-5/16 E3-1 G#-2) r r/8 !lift | !ped (A2-5/16 E3 A) r !lift r/8 | R | !ped (A2-5/16 E3 A) r r/8 !lift |

  R: B4/8) r/16 (E-1 C5-5 B4 | !volta=1 A-3/8) r/16 (B-2 C5 D) :| !volta=2 A4-3/4 |
  L: !ped (E2-5/16 E3-1 G#-2) r r/8 !lift | !ped (A2-5/16 E3 A) r !lift r/8 | !ped (A2-5/16 E3 A) r !lift |
  `,
);
