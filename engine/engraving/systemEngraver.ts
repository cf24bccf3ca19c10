import { getOrCreate } from '@/engine/collections/getOrCreate';
import { listIntegers } from '@/engine/math/integers';
import type { EngravedBar, EngravingOptions } from '@/types/engraving';
import type { BarRange } from '@/types/score';
import type { Task } from '@/types/task';

import type { BarSource } from './barSource';
import { type BarCanvas, createCanvas } from './draw/canvas';
import { createRegion, type Region, type StageContext } from './draw/region';
import { createEngravedBar } from './engravedBar';
import type { BarFrame } from './measure/barFrame';
import { measureFallbackBar } from './measure/measureBar';
import type { MeasuredBar } from './measure/model';
import { NOTE_STAGE_COUNT, STAGES } from './stages';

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
  /** Does the work of `getCanvas` in steps, each of which is at most one stage of one bar. */
  prepareCanvas(barIndex: number): Task;
}

interface BarProgress {
  context: StageContext;
  completedStageCount: number;
}

/** Draws the bars of one system on demand. A bar draws its neighbours only as far as the marks they share need. */
export function createSystemEngraver(specification: SystemSpecification): SystemEngraver {
  const { source, range, staffTops, isScrolling, options, getSpacing } = specification;
  const progressByBar = new Map<number, BarProgress>();
  const engravedBars = new Map<number, EngravedBar>();
  const claimedKeys = new Set<string>();

  function claimMark(key: string): boolean {
    if (claimedKeys.has(key)) return false;
    claimedKeys.add(key);
    return true;
  }

  function listSystemBarIndexes({ firstBarIndex, lastBarIndex }: BarRange): number[] {
    return listIntegers(
      Math.max(firstBarIndex, range.firstBarIndex),
      Math.min(lastBarIndex, range.lastBarIndex),
    );
  }

  function createBarCanvas(measured: MeasuredBar): BarCanvas {
    const { frame, stretch, width } = getSpacing(measured.bar.index);
    return createCanvas(measured, frame, staffTops, stretch, width);
  }

  function startBar(barIndex: number): BarProgress {
    function getRegion(firstBarIndex: number, lastBarIndex: number): Region {
      const barIndexes = listSystemBarIndexes({ firstBarIndex, lastBarIndex });
      return createRegion(barIndexes.map((index) => advanceBar(index, progress.completedStageCount)));
    }
    const canvas = createBarCanvas(source.getMeasuredBar(barIndex));
    const context = { canvas, source, range, isScrolling, options, getRegion, claimMark };
    const progress: BarProgress = { context, completedStageCount: 0 };
    return progress;
  }

  /** A failed note stage restarts the bar in its fallback form. A failed mark stage is skipped. */
  function runNextStage(progress: BarProgress): void {
    const { context, completedStageCount } = progress;
    try {
      STAGES[completedStageCount].draw(context);
    } catch {
      const { bar, shapes, isFallback } = context.canvas.measured;
      if (completedStageCount < NOTE_STAGE_COUNT && !isFallback) {
        context.canvas = createBarCanvas(measureFallbackBar(bar, shapes));
        progress.completedStageCount = 0;
        return;
      }
      context.canvas.isFallback = true;
    }
    progress.completedStageCount++;
  }

  function advanceBar(barIndex: number, stageCount: number): BarCanvas {
    const progress = getOrCreate(progressByBar, barIndex, startBar);
    while (progress.completedStageCount < stageCount) runNextStage(progress);
    return progress.context.canvas;
  }

  /** `advanceBar` in steps. Another caller may advance any bar between two steps. */
  function* prepareStages(barIndex: number, stageCount: number): Task {
    const isNew = !progressByBar.has(barIndex);
    const progress = getOrCreate(progressByBar, barIndex, startBar);
    if (isNew) yield;
    for (let stageIndex = progress.completedStageCount; stageIndex < stageCount; stageIndex++) {
      for (const stageRange of STAGES[stageIndex].listRanges?.(progress.context) ?? []) {
        for (const index of listSystemBarIndexes(stageRange)) yield* prepareStages(index, stageIndex);
      }
      advanceBar(barIndex, stageIndex + 1);
      yield;
    }
  }

  function getCanvas(barIndex: number): BarCanvas {
    return advanceBar(barIndex, STAGES.length);
  }

  function getBar(barIndex: number): EngravedBar {
    return getOrCreate(engravedBars, barIndex, () => createEngravedBar(getCanvas(barIndex)));
  }

  return { getCanvas, getBar, prepareCanvas: (barIndex) => prepareStages(barIndex, STAGES.length) };
}
