import type { NotationSize, Settings } from '@/types/settings';

export const DEFAULT_SETTINGS: Settings = {
  reportsEnabled: true,
  showFingering: true,
  keyLabels: false,
  notationSize: 'medium',
  isFirstSessionComplete: false,
  inputProfiles: {},
};

/** The key of the on-screen keys in `Settings.inputProfiles`. */
export const SCREEN_INPUT_ID = 'screen';

/** Multiplies the staff size. */
export const NOTATION_SCALES: Record<NotationSize, number> = { small: 0.85, medium: 1, large: 1.2 };
