import { DYNAMIC_LEVELS } from '@/engine/score/dynamicLevels';
import type { DynamicLevel, Placement } from '@/types/score';

import { cleanDirectionText } from './directionText';
import type { UnpositionedMark } from './events';
import { isPrinted, type XmlElement } from './xmlElement';

const DYNAMIC_LETTERS = /^(p{1,6}|f{1,6}|m[pf]|s?f+z?p{0,2}|rfz?|pf|n)$/;

/** An accent such as "sfz" sets no level, while "fp" and "sfp" end in one. */
function getLevel(text: string): DynamicLevel | undefined {
  if (/^(p{4,}|f{4,})$/.test(text)) return text.startsWith('p') ? 'ppp' : 'fff';
  const levelText = text.replace(/^s?f+z?(?=p)/, '');
  return DYNAMIC_LEVELS.find((level) => level === levelText);
}

/** A dynamic mark when `text` is made of dynamic letters, and expression text otherwise. */
export function createDynamicOrText(text: string, placement: Placement | undefined): UnpositionedMark {
  const position = placement && { placement };
  if (!DYNAMIC_LETTERS.test(text)) return { kind: 'expression', text, ...position };
  const level = getLevel(text);
  return { kind: 'dynamic', text, ...position, ...(level && { level }) };
}

export function readDynamics(dynamics: XmlElement, placement: Placement | undefined): UnpositionedMark[] {
  if (!isPrinted(dynamics)) return [];
  return dynamics.children
    .map(({ name, text }) => (name === 'other-dynamics' ? cleanDirectionText(text) : name))
    .filter((text) => text !== '')
    .map((text) => createDynamicOrText(text, placement));
}
