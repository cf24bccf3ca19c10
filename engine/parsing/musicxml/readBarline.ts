import { listIntegers } from '@/engine/math/integers';
import type { Bar } from '@/types/score';

import type { BarlineEvent, NavigationSign } from './events';
import { findChild, getChildText, parseNumber, type XmlElement } from './xmlElement';

const BARLINE_STYLES = new Map<string, Bar['endBarline']>([
  ['light-light', 'double'],
  ['heavy-heavy', 'double'],
  ['light-heavy', 'final'],
  ['heavy', 'final'],
  ['dashed', 'dashed'],
  ['dotted', 'dashed'],
  ['none', 'none'],
]);

/** Reads lists and ranges such as "1, 2" and "1-3". */
function parsePasses(text: string): number[] {
  return [...text.matchAll(/(\d{1,2})(?:\.?\s*[-–]\s*(\d{1,2}))?/g)].flatMap(([, first, last = first]) =>
    listIntegers(Number(first), Number(last)),
  );
}

export function readBarline(barline: XmlElement): BarlineEvent {
  const repeat = findChild(barline, 'repeat')?.attributes;
  const ending = findChild(barline, 'ending');
  const signs: NavigationSign[] = [];
  if (findChild(barline, 'segno') || barline.attributes.segno) signs.push({ kind: 'segno' });
  if (findChild(barline, 'coda') || barline.attributes.coda) signs.push({ kind: 'coda_symbol' });
  return {
    kind: 'barline',
    isLeft: barline.attributes.location === 'left',
    style:
      barline.attributes.location === 'middle'
        ? undefined
        : BARLINE_STYLES.get(getChildText(barline, 'bar-style')),
    isRepeatStart: repeat?.direction === 'forward',
    repeatCount:
      repeat?.direction === 'backward' ? Math.max(1, Math.round(parseNumber(repeat.times) || 2)) : undefined,
    ending: ending && {
      type: ending.attributes.type ?? '',
      passes: parsePasses(ending.attributes.number?.trim() || ending.text).filter((pass) => pass > 0),
    },
    signs,
  };
}
