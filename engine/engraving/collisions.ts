import type { ElementBox, ElementKind, ElementSource, PositionedBar } from '@/types/engraving';

/** Overlaps shallower than this are boxes that touch, such as the two heads of a second. */
const TOLERANCE = 15;

/** Lines that join notes. Printed music lets these cross each other, but not a symbol. */
const LINE_KINDS = new Set<ElementKind>([
  'stem',
  'flag',
  'beam',
  'tremolo',
  'ledgerLine',
  'tie',
  'slur',
  'glissando',
]);

export interface Collision {
  barIndex: number;
  first: ElementBox;
  second: ElementBox;
}

function isOverlapping(first: ElementBox, second: ElementBox): boolean {
  const depthX = Math.min(first.right - second.left, second.right - first.left);
  const depthY = Math.min(first.bottom - second.top, second.bottom - first.top);
  return depthX > TOLERANCE && depthY > TOLERANCE;
}

function isIntended(first: ElementBox, second: ElementBox): boolean {
  if (first.source === second.source) return true;
  if (LINE_KINDS.has(first.kind) && LINE_KINDS.has(second.kind)) return true;
  const isSharedHead =
    first.kind === 'notehead' &&
    second.kind === 'notehead' &&
    first.left === second.left &&
    first.top === second.top;
  // Ledger lines continue the staff, which every symbol may overlap.
  return isSharedHead || first.kind === 'ledgerLine' || second.kind === 'ledgerLine';
}

/** The pairs of chords and marks whose bounding boxes overlap, within and across the bars of one system. */
export function findCollisions(bars: readonly PositionedBar[]): Collision[] {
  const entries = bars
    .flatMap(({ x, bar }) =>
      bar.elementBoxes.map((box) => ({
        barIndex: bar.barIndex,
        box: { ...box, left: box.left + x, right: box.right + x },
      })),
    )
    .sort((first, second) => first.box.left - second.box.left);
  const collisions: Collision[] = [];
  const reportedPartners = new Map<ElementSource, ElementSource[]>();
  entries.forEach(({ barIndex, box: first }, index) => {
    for (let next = index + 1; next < entries.length && entries[next].box.left < first.right; next++) {
      const second = entries[next].box;
      if (!isOverlapping(first, second) || isIntended(first, second)) continue;
      const partners = reportedPartners.get(first.source) ?? [];
      if (partners.includes(second.source) || reportedPartners.get(second.source)?.includes(first.source))
        continue;
      reportedPartners.set(first.source, [...partners, second.source]);
      collisions.push({ barIndex, first, second });
    }
  });
  return collisions;
}
