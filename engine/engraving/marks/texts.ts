import { METRONOME_GLYPHS } from '@/assets/generated/markGlyphs';
import type { Glyph } from '@/types/engraving';
import type { BarRange, TextMark } from '@/types/score';

import { findTopOutsideStaff, selectBoxes } from '../draw/placement';
import { createRegion, drawRegionGlyph, getRegionBoxes, type StageContext } from '../draw/region';
import { createSpacer, joinGlyphs, shapeLines, shapeText, stackGlyphs } from '../glyphRuns';
import { getTickX } from '../tickPoints';
import { NOTEHEAD_HALF_WIDTH, UP } from '../units';
import { isInSameRow, LETTER_CENTER } from './dynamics';
import { positionExpression } from './expressionPlacement';

const LINE_HEIGHT = 215;
const WORD_GAP = 55;
const TEMPO_STAFF_DISTANCE = 200;
/** In a scrolling system, text wraps at the end of this many further bars. */
const OVERFLOW_BAR_COUNT = 2;
const MIN_WRAP_WIDTH = 2200;
/** Lifts the metronome's notehead, which is centred on its origin, onto the text baseline. */
const METRONOME_LIFT = 36;

function shapeMetronome({ value, dotCount, bpm }: NonNullable<TextMark['metronome']>): Glyph {
  const noteGlyphs: Record<number, Glyph | undefined> = METRONOME_GLYPHS;
  const dots = Array.from({ length: dotCount }, () => joinGlyphs([createSpacer(20), METRONOME_GLYPHS.dot]));
  const note = joinGlyphs([noteGlyphs[value] ?? METRONOME_GLYPHS[4], ...dots]);
  const liftedNote = {
    ...note,
    top: note.top - METRONOME_LIFT,
    bottom: 0,
    path: `m0 ${-METRONOME_LIFT}${note.path}m0 ${METRONOME_LIFT}`,
  };
  return joinGlyphs([liftedNote, shapeText(` = ${Math.round(bpm)}`, 'bold')]);
}

function shapeMark(mark: TextMark, maximumWidth: number): Glyph | undefined {
  const lines = shapeLines(mark.text, mark.kind === 'tempo' ? 'bold' : 'italic', maximumWidth);
  if (mark.metronome) {
    const metronome = shapeMetronome(mark.metronome);
    const words = lines.pop();
    lines.push(words ? joinGlyphs([words, createSpacer(2 * WORD_GAP), metronome]) : metronome);
  }
  return lines.length > 0 ? stackGlyphs(lines, LINE_HEIGHT) : undefined;
}

/** Words start at their note, or after a dynamic at that note. */
function getPreferredX({ canvas }: StageContext, mark: TextMark): number {
  const x = getTickX(canvas.tickPoints, mark.tick) - NOTEHEAD_HALF_WIDTH;
  if (mark.kind === 'tempo') return mark.tick === 0 && canvas.frame.opening.width > 0 ? WORD_GAP : x;
  const dynamics = selectBoxes(canvas.boxes, x - WORD_GAP, x + 3 * WORD_GAP).filter(
    (box) => box.kind === 'dynamic' && isInSameRow(box, canvas.staffTops, mark),
  );
  return Math.max(x, ...dynamics.map((box) => box.right + WORD_GAP));
}

/** The bars that a text may cover when it is wider than its own. */
function getOverflowRange({ canvas, range, isScrolling }: StageContext): BarRange {
  if (!isScrolling) return range;
  const { index } = canvas.measured.bar;
  const lastBarIndex = index + OVERFLOW_BAR_COUNT;
  return { firstBarIndex: lastBarIndex > range.lastBarIndex ? index - 1 : index, lastBarIndex };
}

function drawTextMark(context: StageContext, mark: TextMark): void {
  const { canvas } = context;
  let glyph = shapeMark(mark, Infinity);
  if (!glyph) return;
  const localX = getPreferredX(context, mark);
  const { firstBarIndex, lastBarIndex } = getOverflowRange(context);
  const region =
    localX + glyph.right <= canvas.width
      ? createRegion([canvas])
      : context.getRegion(firstBarIndex, lastBarIndex);
  const ownerBar = region.bars[canvas.measured.bar.index - region.firstBarIndex];
  const lastBar = region.bars[region.bars.length - 1];
  const regionRight = lastBar.x + lastBar.canvas.width;
  const wrapWidth = Math.min(regionRight, Math.max(MIN_WRAP_WIDTH, regionRight - ownerBar.x - localX));
  if (glyph.right > wrapWidth) glyph = shapeMark(mark, wrapWidth) ?? glyph;

  const x = Math.max(0, Math.min(ownerBar.x + localX, regionRight - glyph.right - WORD_GAP / 2));
  const boxes = getRegionBoxes(region, x + glyph.left - WORD_GAP / 2, x + glyph.right + WORD_GAP / 2);
  const height = glyph.bottom - glyph.top;
  const { target, top } =
    mark.kind === 'tempo'
      ? {
          target: { layer: 'staff', staff: 0 } as const,
          top: findTopOutsideStaff(
            boxes,
            canvas.staffTops,
            0,
            UP,
            height,
            TEMPO_STAFF_DISTANCE - glyph.bottom,
          ),
        }
      : positionExpression(canvas, boxes, {
          staff: mark.staff,
          placement: mark.placement,
          height,
          centerOffset: -glyph.top - LETTER_CENTER,
        });
  drawRegionGlyph(region, target, 'text', glyph, x, top - glyph.top, ownerBar);
}

/** Words that the file gives for both staves are drawn once. */
function drawTextMarks(context: StageContext, marks: TextMark[]): void {
  const { index } = context.canvas.measured.bar;
  for (const mark of marks) {
    if (context.claimMark(`text ${index} ${mark.tick} ${mark.text}`)) drawTextMark(context, mark);
  }
}

function listTextMarks({ canvas }: StageContext, kind: TextMark['kind']): TextMark[] {
  return (canvas.measured.bar.marks ?? []).filter((mark): mark is TextMark => mark.kind === kind);
}

export function listTextRanges(context: StageContext, kind: TextMark['kind']): BarRange[] {
  return listTextMarks(context, kind).length > 0 ? [getOverflowRange(context)] : [];
}

/** Sets a lone metronome value on the same line as the tempo words at its tick. */
function mergeMetronomeMarks(marks: TextMark[]): TextMark[] {
  return marks.flatMap((mark) => {
    const simultaneous = marks.filter(({ tick }) => tick === mark.tick);
    const words = simultaneous.find(({ text, metronome }) => text && !metronome);
    const value = simultaneous.find(({ text }) => !text);
    if (!words || !value) return [mark];
    return mark === value ? [] : [mark === words ? { ...mark, metronome: value.metronome } : mark];
  });
}

export function drawExpressionTexts(context: StageContext): void {
  drawTextMarks(context, listTextMarks(context, 'expression'));
}

export function drawTempoTexts(context: StageContext): void {
  if (context.canvas.measured.bar.marks)
    drawTextMarks(context, mergeMetronomeMarks(listTextMarks(context, 'tempo')));
}
