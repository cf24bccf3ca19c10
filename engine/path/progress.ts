import type {
  PathChapter,
  PathProgress,
  PathSummary,
  PathUnit,
  UnitProgress,
  UnitStatus,
} from '@/types/path';

export const EMPTY_PROGRESS: PathProgress = { units: [] };
const FIRST_UNIT_ID = 1;

export function findUnitProgress(
  progress: PathProgress | undefined,
  unitId: number,
): UnitProgress | undefined {
  return progress?.units.find((unit) => unit.unitId === unitId);
}

function isUnitDone(progress: PathProgress | undefined, unitId: number): boolean {
  const status = findUnitProgress(progress, unitId)?.status;
  return status === 'passed' || status === 'skipped';
}

/** A unit opens when the one before it is passed or skipped. */
export function getUnitStatus(progress: PathProgress | undefined, unitId: number): UnitStatus {
  const isOpen = unitId === FIRST_UNIT_ID || isUnitDone(progress, unitId - 1);
  return findUnitProgress(progress, unitId)?.status ?? (isOpen ? 'open' : 'locked');
}

export function countPassedUnits(progress: PathProgress | undefined, units: readonly PathUnit[]): number {
  return units.filter(({ id }) => getUnitStatus(progress, id) === 'passed').length;
}

/** The current unit is the first one left to do from `lastUnitId` on, or else from the start. */
export function summarizePath(
  chapters: readonly PathChapter[],
  progress: PathProgress | undefined,
): PathSummary {
  const units = chapters.flatMap((chapter) => chapter.units);
  const remainingUnits = units.filter(({ id }) => !isUnitDone(progress, id));
  const lastUnitId = progress?.lastUnitId ?? FIRST_UNIT_ID;
  return {
    isStarted: progress !== undefined && progress.units.length > 0,
    isFinished: remainingUnits.length === 0,
    passedCount: countPassedUnits(progress, units),
    unitCount: units.length,
    currentUnit: remainingUnits.find(({ id }) => id >= lastUnitId) ?? remainingUnits.at(0),
  };
}

/** Sets `status` on each of `unitIds` that is not passed already. */
function setStatuses({ units }: PathProgress, unitIds: number[], status: UnitStatus): UnitProgress[] {
  const unitsById = new Map(units.map((unit) => [unit.unitId, unit]));
  for (const unitId of unitIds) {
    const unit = unitsById.get(unitId);
    if (unit?.status !== 'passed') unitsById.set(unitId, { ...unit, unitId, status });
  }
  return [...unitsById.values()].sort((first, second) => first.unitId - second.unitId);
}

/** Records an attempt that did not pass. */
export function recordPractice(progress: PathProgress = EMPTY_PROGRESS, unitId: number): PathProgress {
  const status = findUnitProgress(progress, unitId)?.status ?? 'open';
  return { units: setStatuses(progress, [unitId], status), lastUnitId: unitId };
}

export function passUnit(
  progress: PathProgress = EMPTY_PROGRESS,
  unitId: number,
  score: number,
): PathProgress {
  const units = setStatuses(progress, [unitId], 'passed').map((unit) =>
    unit.unitId === unitId ? { ...unit, bestScore: Math.max(score, unit.bestScore ?? 0) } : unit,
  );
  return { units, lastUnitId: unitId };
}

export function passChapter(progress: PathProgress = EMPTY_PROGRESS, chapter: PathChapter): PathProgress {
  const unitIds = chapter.units.map(({ id }) => id);
  return { units: setStatuses(progress, unitIds, 'passed'), lastUnitId: Math.max(...unitIds) };
}

export function skipToUnit(progress: PathProgress = EMPTY_PROGRESS, unitId: number): PathProgress {
  const earlierUnitIds = Array.from({ length: unitId - FIRST_UNIT_ID }, (_, index) => FIRST_UNIT_ID + index);
  return { units: setStatuses(progress, earlierUnitIds, 'skipped'), lastUnitId: unitId };
}
