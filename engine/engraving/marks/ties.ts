import type { BarRange } from '@/types/score';

import { drawRegionTies, getEndX, type Tie, type TieEnd } from './tieShapes';
import type { BarCanvas } from '../draw/canvas';
import { createRegion, type StageContext } from '../draw/region';

function listTieEnds(canvas: BarCanvas, barX: number, property: 'isTieStart' | 'isTieStop'): TieEnd[] {
  const ends: TieEnd[] = [];
  canvas.chords.forEach((positioned) => {
    for (const head of positioned.layout.heads) {
      if (head.note[property]) ends.push({ positioned, head, barX });
    }
  });
  return ends;
}

/** The nearest later note of the same pitch, preferring the same voice. */
function findTieStop(start: TieEnd, stops: TieEnd[]): TieEnd | undefined {
  const { chord } = start.positioned.layout;
  const candidates = stops
    .filter((stop) => stop.head.note.pitch === start.head.note.pitch && getEndX(stop) > getEndX(start))
    .filter((stop) => stop.barX > start.barX || chord.grace || stop.positioned.layout.chord.tick > chord.tick)
    .sort((first, second) => getEndX(first) - getEndX(second));
  const nearest = candidates.filter(
    ({ positioned }) => positioned.layout.columnIndex === candidates[0].positioned.layout.columnIndex,
  );
  return nearest.find(({ positioned }) => positioned.voiceId === start.positioned.voiceId) ?? candidates[0];
}

/** The ties within a bar, and the ends whose other note is in another bar. */
function splitTies(
  canvas: BarCanvas,
  barX: number,
): { pairs: Tie[]; outgoing: TieEnd[]; incoming: TieEnd[] } {
  let incoming = listTieEnds(canvas, barX, 'isTieStop');
  const pairs: Tie[] = [];
  const outgoing: TieEnd[] = [];
  for (const start of listTieEnds(canvas, barX, 'isTieStart').sort(
    (first, second) => getEndX(second) - getEndX(first),
  )) {
    const stop = findTieStop(start, incoming);
    if (stop) pairs.push({ start, stop });
    else outgoing.push(start);
    incoming = incoming.filter((end) => end !== stop);
  }
  return { pairs, outgoing, incoming };
}

/** Draws the ties across the bar line before `barIndex`. One of the two bars may be on another system. */
function drawTiesAcrossBarline(context: StageContext, barIndex: number): void {
  if (!context.claimMark(`ties ${barIndex}`)) return;
  const region = context.getRegion(barIndex - 1, barIndex);
  const before = region.firstBarIndex < barIndex ? region.bars[0] : undefined;
  const after = region.lastBarIndex === barIndex ? region.bars[region.bars.length - 1] : undefined;
  let incoming = after ? splitTies(after.canvas, after.x).incoming : [];
  const ties: Tie[] = [];
  for (const start of before ? splitTies(before.canvas, before.x).outgoing : []) {
    const stop = findTieStop(start, incoming);
    incoming = incoming.filter((end) => end !== stop);
    ties.push({ start, stop, systemEndX: after ? undefined : region.notesRight });
  }
  drawRegionTies(region, [...ties, ...incoming.map((stop) => ({ start: undefined, stop }))]);
}

export function listTieRanges({ canvas }: StageContext): BarRange[] {
  const { index } = canvas.measured.bar;
  return [{ firstBarIndex: index - 1, lastBarIndex: index + 1 }];
}

export function drawTies(context: StageContext): void {
  const { canvas } = context;
  const { pairs, outgoing, incoming } = splitTies(canvas, 0);
  drawRegionTies(createRegion([canvas]), pairs);
  if (incoming.length > 0) drawTiesAcrossBarline(context, canvas.measured.bar.index);
  if (outgoing.length > 0) drawTiesAcrossBarline(context, canvas.measured.bar.index + 1);
}
