export const Spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const Radius = { control: 12, row: 16, card: 18, hero: 20, sheet: 24, round: 999 } as const;

/** Values for the `boxShadow` style. */
export const Shadows = {
  card: '0 4px 20px rgba(0, 0, 0, 0.04)',
  raised: '0 6px 16px rgba(99, 68, 212, 0.18)',
  thumb: '0 1px 3px rgba(26, 26, 46, 0.14)',
} as const;

export const MIN_TARGET_SIZE = 44;
export const MOTION_DURATION_MS = 200;

/** Limits the text scale of a title that stays on a phone's screen while the content scrolls. */
export const MAX_PHONE_TITLE_SCALE = 1.6;
