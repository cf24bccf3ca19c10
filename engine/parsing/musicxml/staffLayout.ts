import type { Clef, StaffIndex } from '@/types/score';

import type { TimedPart } from './partBar';

/** Where one staff of the file is drawn. */
export interface StaffTarget {
  staff: StaffIndex;
  /** The primary source of a staff supplies its clefs, ottavas and rests. Others are folded onto it. */
  isPrimary: boolean;
  /** Whether its notes are for the left hand, unless their voice belongs to another staff. */
  isLeftHand: boolean;
}

export interface MappedPart extends TimedPart {
  targets: StaffTarget[];
}

export function getStaffTarget({ targets }: MappedPart, sourceStaff: number): StaffTarget {
  return targets[Math.min(sourceStaff, targets.length - 1)];
}

function findFirstClef({ bars }: TimedPart, sourceStaff: number): Clef | undefined {
  for (const bar of bars) {
    const clefs = bar.attributes.flatMap(({ event }) => event.clefs);
    const change = clefs.find(({ staff }) => staff === sourceStaff);
    if (change) return change.clef;
  }
  return undefined;
}

function hasLowClef(part: TimedPart, sourceStaff: number): boolean {
  const clef = findFirstClef(part, sourceStaff);
  return clef === 'bass' || clef === 'bass_8vb' || clef === 'tenor';
}

/** Maps the staves of `parts` onto one or two. Staves other than the outer two are folded by their clef. */
export function mapStaves(parts: TimedPart[]): MappedPart[] {
  const sources = parts.flatMap((part) =>
    Array.from({ length: part.staffCount }, (_, staff) => ({ part, isLow: hasLowClef(part, staff) })),
  );
  if (sources.length === 1) {
    return [{ ...parts[0], targets: [{ staff: 0, isPrimary: true, isLeftHand: sources[0].isLow }] }];
  }
  const grandStaffPart = parts.find(({ staffCount }) => staffCount > 1);
  const outerSources = grandStaffPart
    ? sources.filter(({ part }) => part === grandStaffPart)
    : [...sources.filter(({ isLow }) => !isLow), ...sources.filter(({ isLow }) => isLow)];
  const upperSource = outerSources[0];
  const lowerSource = outerSources[outerSources.length - 1];
  const createTarget = (source: (typeof sources)[number]): StaffTarget => {
    const isLeftHand = source === lowerSource || (source !== upperSource && source.isLow);
    return {
      staff: isLeftHand ? 1 : 0,
      isPrimary: source === upperSource || source === lowerSource,
      isLeftHand,
    };
  };
  return parts.map((part) => ({
    ...part,
    targets: sources.filter((source) => source.part === part).map(createTarget),
  }));
}
