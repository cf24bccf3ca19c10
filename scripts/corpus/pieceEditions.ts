export interface Edition {
  /** In the corpus's `scores` directory. */
  fileName: string;
  /** Set when the built-in piece is only the first bars of the edition. */
  isLonger?: boolean;
  /** Why a bar differs, by the built-in piece's printed bar number. */
  explanations?: Record<number, string>;
}

/** By piece id. */
export const EDITIONS: Record<string, Edition | undefined> = {
  'minuet-in-g': {
    fileName: 'petzold-minuet-g-anh114.mxl',
    explanations: { 8: 'The edition writes the appoggiatura out as a quarter note.' },
  },
  'minuet-in-f': { fileName: 'mozart-minuet-k1d.musicxml' },
  melodie: { fileName: 'schumann-op68-1-melodie.xml' },
  'sonatina-in-g': {
    fileName: 'beethoven-sonatina-anh5-1-i.mxl',
    explanations: {
      6: 'The edition has a stray tie between two Cs with an A between them. Its bar 22 has none.',
    },
  },
  arabesque: { fileName: 'burgmuller-op100-2-arabesque.mxl' },
  'sonatina-in-c': { fileName: 'clementi-op36-1-i-two-parts.xml' },
  'prelude-in-c': {
    fileName: 'bach-prelude-bwv846.xml',
    explanations: {
      34: 'The edition has D3 in the tenor where other editions have B2, and writes the bass as tied halves.',
    },
  },
  'fur-elise': {
    fileName: 'beethoven-fur-elise-fingered.mxl',
    isLonger: true,
    explanations: { 24: 'The opening section ends on its tonic, without the chords that lead to F major.' },
  },
  'gymnopedie-1': { fileName: 'satie-gymnopedie-1.mxl' },
  'prelude-in-e-minor': {
    fileName: 'chopin-prelude-op28-4.mxl',
    explanations: {
      16: 'The edition writes the turn out in thirty-second notes.',
      20: 'The edition ties the two F sharps. We repeat the note.',
    },
  },
};
