import type { Bar } from '@/types/score';

import type { NavigationSign } from './events';
import type { TimedPart } from './partBar';

interface PositionedSign {
  sign: NavigationSign;
  bar: Bar;
  tick: number;
}

const TRIO_HEADING = /^(trio\b|[a-zé]+ (II|2)\.?$)/i;

function listSigns(bars: Bar[], parts: TimedPart[]): PositionedSign[] {
  const positionedSigns: PositionedSign[] = [];
  for (const bar of bars) {
    for (const part of parts) {
      const { directions, barlines } = part.bars[bar.index];
      for (const { event, tick } of directions) {
        for (const sign of event.signs) positionedSigns.push({ sign, bar, tick });
      }
      for (const { signs, isLeft } of barlines) {
        for (const sign of signs) positionedSigns.push({ sign, bar, tick: isLeft ? 0 : bar.durationTicks });
      }
    }
  }
  return positionedSigns;
}

function endsSection(bar: Bar | undefined): boolean {
  return bar?.repeatCount !== undefined || bar?.endBarline === 'double' || bar?.endBarline === 'final';
}

/** A sign that marks the start of a bar may be written at the end of the bar before. */
function getStartedBar(bars: Bar[], { bar, tick }: PositionedSign): Bar {
  return (tick >= bar.durationTicks && bars[bar.index + 1]) || bar;
}

/** An instruction belongs to the section's closing bar line, also when it is anchored just beside it. */
function getEndedBar(bars: Bar[], { bar, tick }: PositionedSign): Bar {
  if (endsSection(bar)) return bar;
  if (tick === 0 && bar.index < bars.length - 1 && endsSection(bars[bar.index - 1]))
    return bars[bar.index - 1];
  return endsSection(bars[bar.index + 1]) ? bars[bar.index + 1] : bar;
}

/** In a minuet and trio the D.C. often has no Fine: the piece then ends where the trio begins. */
function addImpliedFine(bars: Bar[], jumpIndex: number): void {
  if (bars[jumpIndex]?.jump?.to !== 'start' || bars.some(({ hasFine, hasToCoda }) => hasFine || hasToCoda))
    return;
  const trioBar = bars
    .slice(1, jumpIndex + 1)
    .find(({ marks }) => marks?.some(({ text }) => TRIO_HEADING.test(text)));
  if (trioBar) bars[trioBar.index - 1].hasFine = true;
}

/** Adds segno, coda, Fine, D.C. and D.S. Call it after the bar lines and marks are set. */
export function addNavigation(bars: Bar[], parts: TimedPart[]): void {
  const positionedSigns = listSigns(bars, parts);
  for (const positionedSign of positionedSigns) {
    if (positionedSign.sign.kind === 'jump')
      getEndedBar(bars, positionedSign).jump ??= positionedSign.sign.jump;
  }
  const firstJumpIndex = bars.findIndex(({ jump }) => jump);
  for (const positionedSign of positionedSigns) {
    const { sign, bar, tick } = positionedSign;
    const startedBar = getStartedBar(bars, positionedSign);
    if (sign.kind === 'fine') getEndedBar(bars, positionedSign).hasFine = true;
    // A segno beside the words "D.S." is a part of that instruction.
    else if (sign.kind === 'segno' && !(bar.jump && tick > 0)) startedBar.hasSegno = true;
    else if (sign.kind === 'to_coda') bar.hasToCoda = true;
    else if ((sign.kind === 'coda' || sign.kind === 'coda_symbol') && firstJumpIndex >= 0) {
      if (startedBar.index > firstJumpIndex) startedBar.hasCoda = true;
      else if (!bar.jump) bars[tick === 0 ? Math.max(0, bar.index - 1) : bar.index].hasToCoda = true;
    }
  }
  addImpliedFine(bars, firstJumpIndex);
}
