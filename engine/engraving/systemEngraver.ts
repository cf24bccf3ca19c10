import { getOrCreate } from '@/engine/collections/getOrCreate';
import type { EngravedBar, EngravingOptions } from '@/types/engraving';
import type { BarRange } from '@/types/score';
import type { Task } from '@/types/task';

import type { BarSource } from './barSource';
import { drawBeams } from './draw/beams';
import { type BarCanvas, createCanvas } from './draw/canvas';
import { drawNoteheads } from './draw/noteheads';
import { createRegion, type Region, type StageContext } from './draw/region';
import { drawRests } from './draw/rests';
import { drawEndBarline, drawStaves } from './draw/staves';
import { drawFreeStems } from './draw/stems';
import { drawTremolos } from './draw/tremolos';
import { createEngravedBar } from './engravedBar';
import { drawArticulations } from './marks/articulations';
import { drawDynamics, drawHairpins } from './marks/dynamics';
import { drawBarNumber, drawJumpMarks, drawVoltas } from './marks/navigationMarks';
import { drawNoteMarks } from './marks/noteMarks';
import { drawOttavas } from './marks/ottavas';
import { drawPedals } from './marks/pedals';
import { drawSlurs } from './marks/slurs';
import { getLastSharedBarIndex } from './marks/spanRegions';
import { drawExpressionTexts, drawTempoTexts } from './marks/texts';
import { drawTies } from './marks/ties';
import { drawTuplets } from './marks/tuplets';
import type { BarFrame } from './measure/barFrame';
import { measureFallbackBar } from './measure/measureBar';
import type { MeasuredBar } from './measure/model';

/** From the notes outwards: each stage avoids the elements of the stages before it. */
const MARK_STAGES: ((context: StageContext) => void)[] = [
  drawTies,
  drawSlurs,
  drawNoteMarks,
  drawTuplets,
  drawBarNumber,
  drawOttavas,
  drawDynamics,
  drawExpressionTexts,
  drawHairpins,
  drawPedals,
  drawJumpMarks,
  drawVoltas,
  drawTempoTexts,
  ({ canvas }) => drawEndBarline(canvas),
];

export interface BarSpacing {
  frame: BarFrame;
  stretch: number;
  width: number;
}

export interface SystemSpecification {
  source: BarSource;
  range: BarRange;
  staffTops: number[];
  isScrolling: boolean;
  options: EngravingOptions;
  getSpacing(barIndex: number): BarSpacing;
}

export interface SystemEngraver {
  /** The bar's canvas with every stage drawn. */
  getCanvas(barIndex: number): BarCanvas;
  getBar(barIndex: number): EngravedBar;
  /** Does the work of `getCanvas` in steps. */
  prepareBar(barIndex: number): Task;
}

interface BarProgress {
  context: StageContext;
  completedStageCount: number;
}

function drawNotes(specification: SystemSpecification, measured: MeasuredBar): BarCanvas {
  const { index } = measured.bar;
  const { frame, stretch, width } = specification.getSpacing(index);
  const canvas = createCanvas(measured, frame, specification.staffTops, stretch, width);
  drawStaves(canvas, index > specification.range.firstBarIndex);
  drawNoteheads(canvas);
  drawFreeStems(canvas);
  drawBeams(canvas);
  drawTremolos(canvas);
  drawRests(canvas);
  drawArticulations(canvas);

  return canvas;
}

function drawNotesOrFallback(specification: SystemSpecification, barIndex: number): BarCanvas {
  const measured = specification.source.getMeasuredBar(barIndex);
  try {
    return drawNotes(specification, measured);
  } catch {
    return drawNotes(specification, measureFallbackBar(measured.bar, measured.shapes));
  }
}

/** Draws the bars of one system on demand. A bar draws its neighbours only as far as the marks they share need. */
export function createSystemEngraver(specification: SystemSpecification): SystemEngraver {
  const { source, range, isScrolling, options } = specification;
  const progressByBar = new Map<number, BarProgress>();
  const engravedBars = new Map<number, EngravedBar>();
  const claimedKeys = new Set<string>();

  function claimMark(key: string): boolean {
    if (claimedKeys.has(key)) return false;
    claimedKeys.add(key);
    return true;
  }

  function startBar(barIndex: number): BarProgress {
    function getRegion(firstBarIndex: number, lastBarIndex: number): Region {
      const canvases: BarCanvas[] = [];
      const endIndex = Math.min(lastBarIndex, range.lastBarIndex);
      for (let index = Math.max(firstBarIndex, range.firstBarIndex); index <= endIndex; index++) {
        canvases.push(advanceBar(index, progress.completedStageCount));
      }
      return createRegion(canvases);
    }
    const canvas = drawNotesOrFallback(specification, barIndex);
    const context = { canvas, source, range, isScrolling, options, getRegion, claimMark };
    const progress: BarProgress = { context, completedStageCount: 0 };
    return progress;
  }

  function advanceBar(barIndex: number, stageCount: number): BarCanvas {
    const progress = getOrCreate(progressByBar, barIndex, startBar);
    for (; progress.completedStageCount < stageCount; progress.completedStageCount++) {
      try {
        MARK_STAGES[progress.completedStageCount](progress.context);
      } catch {
        progress.context.canvas.isFallback = true;
      }
    }
    return progress.context.canvas;
  }

  function getCanvas(barIndex: number): BarCanvas {
    return advanceBar(barIndex, MARK_STAGES.length);
  }

  function* prepareBar(barIndex: number): Task {
    const lastBarIndex = Math.min(range.lastBarIndex, getLastSharedBarIndex(source.getBar(barIndex)));
    for (let index = barIndex; index <= lastBarIndex; index++) {
      source.getMeasuredBar(index);
      yield;
      advanceBar(index, 0);
      yield;
    }
    for (let stageCount = 1; stageCount <= MARK_STAGES.length; stageCount++) {
      advanceBar(barIndex, stageCount);
      yield;
    }
  }

  return {
    getCanvas,
    prepareBar,
    getBar: (barIndex) => getOrCreate(engravedBars, barIndex, () => createEngravedBar(getCanvas(barIndex))),
  };
}
