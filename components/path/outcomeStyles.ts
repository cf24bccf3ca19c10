import type { IconName } from '@/components/ui/Icon';
import { Colors } from '@/constants/colors';
import type { NoteOutcome } from '@/types/grading';

/** As on the score, a ring is a missed note and a cross is a wrong key. */
export const OUTCOME_STYLES: Record<NoteOutcome, { label: string; icon: IconName; color: string }> = {
  right: { label: 'Right', icon: 'check', color: Colors.right },
  early: { label: 'Early', icon: 'back', color: Colors.early },
  late: { label: 'Late', icon: 'chevronRight', color: Colors.late },
  missed: { label: 'Missed', icon: 'ring', color: Colors.missed },
  wrong: { label: 'Wrong keys', icon: 'close', color: Colors.wrong },
};
