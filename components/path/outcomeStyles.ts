import type { IconName } from '@/components/ui/Icon';
import { Colors } from '@/constants/colors';
import type { NoteOutcome } from '@/types/grading';

export const OUTCOME_STYLES: Record<NoteOutcome, { label: string; icon: IconName; color: string }> = {
  right: { label: 'Right', icon: 'check', color: Colors.right },
  early: { label: 'Early', icon: 'back', color: Colors.early },
  late: { label: 'Late', icon: 'chevronRight', color: Colors.late },
  missed: { label: 'Missed', icon: 'close', color: Colors.missed },
  wrong: { label: 'Wrong keys', icon: 'keyboard', color: Colors.wrong },
};
