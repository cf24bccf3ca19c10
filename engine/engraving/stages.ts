import type { BarRange } from '@/types/score';

import { drawBeams } from './draw/beams';
import { drawNoteheads } from './draw/noteheads';
import type { StageContext } from './draw/region';
import { drawRests } from './draw/rests';
import { drawEndBarline, drawStaves } from './draw/staves';
import { drawFreeStems } from './draw/stems';
import { drawTremolos } from './draw/tremolos';
import { drawArticulations } from './marks/articulations';
import { drawDynamics, drawHairpins } from './marks/dynamics';
import { drawBarNumber, drawJumpMarks, drawVoltas, listVoltaRanges } from './marks/navigationMarks';
import { drawNoteMarks } from './marks/noteMarks';
import { drawOttavas } from './marks/ottavas';
import { drawPedals, listPedalRanges } from './marks/pedals';
import { drawSlurs } from './marks/slurs';
import { listSpanRanges } from './marks/spanRegions';
import { drawExpressionTexts, drawTempoTexts, listTextRanges } from './marks/texts';
import { drawTies, listTieRanges } from './marks/ties';
import { drawTuplets } from './marks/tuplets';

interface Stage {
  draw(context: StageContext): void;
  /** The ranges that `draw` can pass to `getRegion`, so that their bars can be prepared in steps of their own. */
  listRanges?(context: StageContext): BarRange[];
}

const NOTE_STAGES: Stage[] = [
  { draw: ({ canvas, range }) => drawStaves(canvas, canvas.measured.bar.index > range.firstBarIndex) },
  { draw: ({ canvas }) => drawNoteheads(canvas) },
  { draw: ({ canvas }) => drawFreeStems(canvas) },
  { draw: ({ canvas }) => drawBeams(canvas) },
  { draw: ({ canvas }) => drawTremolos(canvas) },
  { draw: ({ canvas }) => drawRests(canvas) },
  { draw: ({ canvas }) => drawArticulations(canvas) },
];

const MARK_STAGES: Stage[] = [
  { draw: drawTies, listRanges: listTieRanges },
  { draw: drawSlurs, listRanges: (context) => listSpanRanges(context, ['slur', 'glissando']) },
  { draw: drawNoteMarks },
  { draw: drawTuplets },
  { draw: drawBarNumber },
  { draw: drawOttavas, listRanges: (context) => listSpanRanges(context, ['ottava']) },
  { draw: drawDynamics },
  { draw: drawExpressionTexts, listRanges: (context) => listTextRanges(context, 'expression') },
  { draw: drawHairpins, listRanges: (context) => listSpanRanges(context, ['crescendo', 'diminuendo']) },
  { draw: drawPedals, listRanges: listPedalRanges },
  { draw: drawJumpMarks },
  { draw: drawVoltas, listRanges: listVoltaRanges },
  { draw: drawTempoTexts, listRanges: (context) => listTextRanges(context, 'tempo') },
  { draw: ({ canvas }) => drawEndBarline(canvas) },
];

/** From the notes outwards: each stage avoids the elements of the stages before it. */
export const STAGES: readonly Stage[] = [...NOTE_STAGES, ...MARK_STAGES];
export const NOTE_STAGE_COUNT = NOTE_STAGES.length;
