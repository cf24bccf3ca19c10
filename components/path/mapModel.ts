import type { PathChapter, PathUnit, UnitStatus } from '@/types/path';

/** A unit as the map shows it. */
export interface MapUnit {
  unit: PathUnit;
  status: UnitStatus;
  isCurrent: boolean;
  bestScore?: number;
}

export interface MapUnitsProps {
  mapUnits: MapUnit[];
  onUnitPress(mapUnit: MapUnit): void;
}

export interface ChapterPickerProps {
  chapters: readonly PathChapter[];
  /** Indexed like `chapters`. */
  passedCounts: number[];
  /** `undefined` while the path's finish is shown. */
  selectedIndex: number | undefined;
  /** The chapter of the next unit. */
  currentIndex: number | undefined;
  onSelect(chapterIndex: number): void;
}
