import type { Bar } from '@/types/score';

import type { BarSource } from '../barSource';
import { getClefAt } from '../staffPositions';
import { appendClefs, appendKey, appendMeter, createSignatureRun, type SignatureRun } from './signatures';

export type BarlineStyle = NonNullable<Bar['endBarline']> | 'single' | 'repeat';

export const BARLINE_WIDTHS: Record<BarlineStyle, number> = {
  none: 0,
  single: 16,
  dashed: 16,
  double: 66,
  final: 100,
  repeat: 165,
};
export const REPEAT_START_GAP = 70;
const COURTESY_END_GAP = 50;

/** The signatures and bar line around a bar's notes, which depend on its neighbours and on the system breaks. */
export interface BarFrame {
  /** Key and meter changes before the notes. */
  opening: SignatureRun;
  /** The next bar's clef changes, before the bar line. */
  closingClefs: SignatureRun;
  barline: BarlineStyle;
  /** The next system's key and meter changes, after the bar line. */
  courtesy: SignatureRun;
  /** From the bar's left edge to its notes, and from its notes to its right edge. */
  leadingWidth: number;
  trailingWidth: number;
}

export interface FrameOptions {
  /** The system's header already shows the key. */
  isSystemStart: boolean;
  isSystemEnd: boolean;
  isMeterHidden: boolean;
}

function hasNewMeter({ meter }: Bar, previous: Bar | undefined): boolean {
  if (meter.isHidden) return false;
  if (!previous) return true;
  const { beatCount, beatValue, symbol } = previous.meter;
  return meter.beatCount !== beatCount || meter.beatValue !== beatValue || meter.symbol !== symbol;
}

function createChangeRun(
  bar: Bar,
  previous: Bar | undefined,
  isKeyShown: boolean,
  isMeterShown: boolean,
): SignatureRun {
  const run = createSignatureRun();
  if (isKeyShown && previous && previous.key.fifths !== bar.key.fifths) {
    appendKey(run, bar.clefs, bar.key.fifths, previous.key.fifths);
  }
  if (isMeterShown && hasNewMeter(bar, previous)) appendMeter(run, bar.clefs.length, bar.meter);
  return run;
}

function getBarlineStyle(bar: Bar, next: Bar | undefined): BarlineStyle {
  if (bar.repeatCount) return 'repeat';
  return bar.endBarline ?? (next && next.key.fifths !== bar.key.fifths ? 'double' : 'single');
}

export function createBarFrame(source: BarSource, barIndex: number, options: FrameOptions): BarFrame {
  const bar = source.getBar(barIndex);
  const next = source.findBar(barIndex + 1);
  const opening = createChangeRun(
    bar,
    source.findBar(barIndex - 1),
    !options.isSystemStart,
    !options.isMeterHidden,
  );

  const closingClefs = createSignatureRun();
  if (next) {
    const changedClefs = next.clefs.map((clef, staff) =>
      clef === getClefAt(bar, staff === 0 ? 0 : 1, Infinity) ? undefined : clef,
    );
    appendClefs(closingClefs, changedClefs, true);
  }

  const courtesy =
    next && options.isSystemEnd
      ? createChangeRun(next, bar, true, !options.isMeterHidden)
      : createSignatureRun();
  if (courtesy.width > 0) courtesy.width += COURTESY_END_GAP;

  const barline = getBarlineStyle(bar, next);
  const repeatWidth = BARLINE_WIDTHS.repeat + (opening.width > 0 ? REPEAT_START_GAP : 0);
  return {
    opening,
    closingClefs,
    barline,
    courtesy,
    leadingWidth: opening.width + (bar.isRepeatStart ? repeatWidth : 0),
    trailingWidth: closingClefs.width + BARLINE_WIDTHS[barline] + courtesy.width,
  };
}
