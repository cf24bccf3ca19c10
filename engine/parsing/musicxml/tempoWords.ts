/** Usual beats per minute. A phrase comes before the words that it contains. */
const TEMPO_WORDS: readonly [pattern: RegExp, bpm: number][] = [
  [/allegro (moderato|(ma )?non troppo)/, 116],
  [/molto allegro|allegro (molto|assai|vivace|con brio)/, 144],
  [/not (too )?fast|nicht (zu )?schnell/, 84],
  [/prestissimo/, 184],
  [/presto/, 168],
  [/vivace|vivo|\bvif\b|lebhaft|lively/, 144],
  [/allegretto/, 108],
  [/allegro|schnell|rasch|\bvite\b|\bfast\b|animé/, 126],
  [/andantino/, 88],
  [/andante|gehend/, 80],
  [/moderato|moderate|modéré|m[äa](ss|ß)ig/, 100],
  [/tempo di (minuetto|menuetto)|menuet|minuet/, 116],
  [/tempo di valse|waltz|walzer/, 144],
  [/marcia|\bmarch\b/, 112],
  [/adagietto/, 72],
  [/larghetto/, 63],
  [/adagio|langsam|\bslow(ly)?\b/, 60],
  [/\blento?\b|lentement/, 54],
  [/\blargo\b/, 50],
  [/\bgrave\b/, 44],
];

const RELATIVE_TEMPO = /\b(più|piu|meno|plus|moins|down)(\s|$)/;

/** The usual tempo of the tempo word in `text`, if it has one that stands without reference to another tempo. */
export function findTempoWordBpm(text: string): number | undefined {
  const lowerCaseText = text.toLowerCase();
  if (RELATIVE_TEMPO.test(lowerCaseText)) return undefined;
  return TEMPO_WORDS.find(([pattern]) => pattern.test(lowerCaseText))?.[1];
}
