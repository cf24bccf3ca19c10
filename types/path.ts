export type UnitStatus = 'locked' | 'open' | 'passed' | 'skipped';

export interface UnitProgress {
  unitId: number;
  status: UnitStatus;
  bestScore?: number;
}

export interface PathProgress {
  units: UnitProgress[];
}
