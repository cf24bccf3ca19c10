export type NotationSize = 'small' | 'medium' | 'large';
export type KeyCount = 25 | 37 | 49 | 61 | 76 | 88;

/** What the app knows of one input: a keyboard, or the on-screen keys. */
export interface InputProfile {
  /** Calibrated delay, subtracted from every event. */
  latencyMs?: number;
  isCalibrationDeclined?: boolean;
  keyCount?: KeyCount;
  /** The user's own settings. */
  hasTouchSensitivity?: boolean;
  hasPedal?: boolean;
  /** What the keyboard has sent so far, which stands in for a setting that the user has not made. */
  hasSentVelocities?: boolean;
  hasSentPedal?: boolean;
}

export interface Settings {
  reportsEnabled: boolean;
  /** The keyboard to reconnect to. */
  deviceId?: string;
  showFingering: boolean;
  keyLabels: boolean;
  notationSize: NotationSize;
  /** Hides the Player's on-screen keys while a MIDI keyboard is connected. */
  areKeysCollapsed?: boolean;
  isFirstSessionComplete: boolean;
  /** Keyed by device id, or by "screen" for the on-screen keys. */
  inputProfiles: Record<string, InputProfile>;
}
