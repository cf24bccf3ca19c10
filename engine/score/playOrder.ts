import type { Bar } from '@/types/score';

export const MAX_PLAYED_BAR_COUNT = 20_000;

/** A D.C. or D.S. that is being followed. No repeat is taken until the music leaves at `exitIndex`. */
interface ActiveJump {
  barIndex: number;
  /** The bar with the Fine or To Coda that ends the jump, else the jump's own bar. */
  exitIndex: number;
}

interface Position {
  barIndex: number;
  /** The bar that an end-repeat sign returns to. */
  sectionStartIndex: number;
  /** One-based pass through the section. */
  pass: number;
  activeJump?: ActiveJump;
  /** The section to resume after a repeat that lies within one of its endings. */
  outerSection?: Position;
}

function startSection(barIndex: number, activeJump?: ActiveJump): Position {
  return { barIndex, sectionStartIndex: barIndex, pass: 1, activeJump };
}

function findLastBarIndex(
  bars: Bar[],
  fromIndex: number,
  isMatch: (bar: Bar) => boolean | undefined,
): number {
  let barIndex = fromIndex;
  while (barIndex >= 0 && !isMatch(bars[barIndex])) barIndex--;
  return barIndex;
}

function findVoltaEndIndex(bars: Bar[], startIndex: number): number {
  let endIndex = startIndex;
  while (bars[endIndex + 1]?.volta && !bars[endIndex + 1].volta?.isStart) endIndex++;
  return endIndex;
}

function isVoltaSkipped(bars: Bar[], { barIndex, pass, activeJump }: Position): boolean {
  const { volta, isRepeatStart } = bars[barIndex];
  if (!volta?.isStart) return false;
  const endIndex = findVoltaEndIndex(bars, barIndex);
  // A last ending is played whatever its number, so that no bar is unreachable.
  const isRepeated = bars[endIndex].repeatCount !== undefined && !isRepeatStart;
  const isLastEnding = !isRepeated && !bars[endIndex + 1]?.volta;
  if (isLastEnding) return false;
  return activeJump ? activeJump.exitIndex > endIndex : !volta.passes.includes(pass);
}

function findJumpTargetIndex(bars: Bar[], jumpIndex: number): number {
  if (bars[jumpIndex].jump?.to === 'segno') {
    const segnoIndex = findLastBarIndex(bars, jumpIndex, (bar) => bar.hasSegno);
    return Math.max(0, segnoIndex);
  }
  // In a file of several movements, D.C. returns to where the bar numbers last restarted before the Fine.
  const fineIndex = findLastBarIndex(bars, jumpIndex, (bar) => bar.hasFine || bar.hasToCoda);
  const isMovementStart = (bar: Bar): boolean => bar.number <= 1 && bars[bar.index - 1]?.number > 1;
  return Math.max(0, findLastBarIndex(bars, fineIndex, isMovementStart));
}

/** Of several signs, the one that the jump's words name is followed, and one in a first ending comes last. */
function findExitIndex(bars: Bar[], targetIndex: number, jumpIndex: number): number {
  const text = bars[jumpIndex].jump?.text ?? '';
  const exitBars = bars.slice(targetIndex, jumpIndex + 1).filter((bar) => bar.hasFine || bar.hasToCoda);
  const namedBars = exitBars.filter(
    (bar) => (bar.hasFine && /fine/i.test(text)) || (bar.hasToCoda && /coda/i.test(text)),
  );
  const candidates = namedBars.length > 0 ? namedBars : exitBars;
  const exitBar = candidates.find((bar) => !bar.volta?.passes.includes(1)) ?? candidates.at(0);
  return exitBar?.index ?? jumpIndex;
}

function followJump(bars: Bar[], barIndex: number, activeJump: ActiveJump): Position {
  if (barIndex < activeJump.exitIndex) return startSection(barIndex + 1, activeJump);
  const codaBar = bars[barIndex].hasToCoda
    ? bars.find((bar) => bar.index > activeJump.barIndex && bar.hasCoda)
    : undefined;
  // Without a coda, the bars after the jump are a further movement.
  return startSection(codaBar?.index ?? activeJump.barIndex + 1);
}

function isRepeatTaken(bars: Bar[], { barIndex, sectionStartIndex, pass }: Position): boolean {
  const { repeatCount, volta } = bars[barIndex];
  if (repeatCount === undefined) return false;
  // An ending is played only on its own passes, so its repeat sign needs no count.
  const isEnding = volta?.end !== undefined && !bars[sectionStartIndex].volta;
  return (
    pass < repeatCount ||
    (isEnding && (bars[barIndex + 1]?.volta !== undefined || volta.passes.includes(pass + 1)))
  );
}

function getNextPosition(bars: Bar[], position: Position, takenJumpIndexes: Set<number>): Position {
  const { barIndex, sectionStartIndex, pass, activeJump, outerSection } = position;
  const bar = bars[barIndex];
  if (activeJump) return followJump(bars, barIndex, activeJump);
  if (isRepeatTaken(bars, position)) return { ...position, barIndex: sectionStartIndex, pass: pass + 1 };
  if (bar.jump && !takenJumpIndexes.has(barIndex)) {
    takenJumpIndexes.add(barIndex);
    const targetIndex = findJumpTargetIndex(bars, barIndex);
    return startSection(targetIndex, { barIndex, exitIndex: findExitIndex(bars, targetIndex, barIndex) });
  }
  if (bar.repeatCount && outerSection && bar.volta && !bar.volta.end)
    return { ...outerSection, barIndex: barIndex + 1 };
  const isLastEnding =
    bar.volta?.end && !bars[barIndex + 1]?.volta && !bars[sectionStartIndex].volta && pass > 1;
  return bar.repeatCount || isLastEnding
    ? startSection(barIndex + 1)
    : { ...position, barIndex: barIndex + 1 };
}

/**
 * Expands repeats, voltas, D.C., D.S., Fine and Coda into bar indexes in playing order.
 * A volta needs `isStart` on its first bar. The result is cut at `MAX_PLAYED_BAR_COUNT + 1` entries.
 */
export function computePlayOrder(bars: Bar[]): number[] {
  const playOrder: number[] = [];
  const takenJumpIndexes = new Set<number>();
  let position = startSection(0);
  while (position.barIndex < bars.length && playOrder.length <= MAX_PLAYED_BAR_COUNT) {
    const { barIndex } = position;
    if (isVoltaSkipped(bars, position)) {
      const nextIndex = findVoltaEndIndex(bars, barIndex) + 1;
      position = bars[nextIndex]?.volta
        ? { ...position, barIndex: nextIndex }
        : startSection(nextIndex, position.activeJump);
      continue;
    }
    if (bars[barIndex].isRepeatStart && barIndex !== position.sectionStartIndex) {
      const outerSection = bars[barIndex].volta ? position : undefined;
      position = { ...startSection(barIndex, position.activeJump), outerSection };
    }
    playOrder.push(barIndex);
    position = getNextPosition(bars, position, takenJumpIndexes);
  }
  return playOrder;
}
