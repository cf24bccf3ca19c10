import { Colors } from '@/constants/colors';
import type { NoteMark } from '@/types/scoreView';

export type MarkKind = NoteMark | 'wrong';

export const MARK_COLORS: Record<MarkKind, string> = {
  right: Colors.right,
  early: Colors.early,
  late: Colors.late,
  missed: Colors.missed,
  wrong: Colors.wrong,
  next: Colors.primary,
};

/** In engraving units: how far a mark reaches beyond its notehead. */
export const MARK_PADDING = 110;
export const MARK_STROKE_WIDTH = 20;

/** The path to stroke for a notehead centred on (`x`, `y`). It is empty for a mark that is only a colour. */
export function getMarkShape(kind: MarkKind, x: number, y: number): string {
  switch (kind) {
    case 'early':
      return `M${x - 92} ${y - 42}l-40 42l40 42`;
    case 'late':
      return `M${x + 92} ${y - 42}l40 42l-40 42`;
    case 'missed':
      return `M${x - 100} ${y}a100 100 0 1 0 200 0a100 100 0 1 0 -200 0`;
    case 'wrong':
      return `M${x - 45} ${y - 45}l90 90m0 -90l-90 90`;
    case 'right':
    case 'next':
      return '';
  }
}
