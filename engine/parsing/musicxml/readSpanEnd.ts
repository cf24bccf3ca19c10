import { clampValue } from '@/engine/math/statistics';
import type { Placement } from '@/types/score';

import type { SpanEnd } from './events';
import { parseNumber, type XmlElement } from './xmlElement';

const MAX_SPAN_NUMBER = 16;

export function readPlacement({ attributes }: XmlElement): Placement | undefined {
  if (attributes.placement === 'above' || attributes.orientation === 'over') return 'above';
  if (attributes.placement === 'below' || attributes.orientation === 'under') return 'below';
  return undefined;
}

export function readSpanEnd(element: XmlElement, group: SpanEnd['group'], isStart: boolean): SpanEnd {
  const number = Math.round(clampValue(parseNumber(element.attributes.number) ?? 1, 1, MAX_SPAN_NUMBER));
  return { group, number, isStart, placement: readPlacement(element) };
}
