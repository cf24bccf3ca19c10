/** One colour has one meaning on every screen. Names ending in `Text` keep a 4.5:1 contrast on their tint. */
export const Colors = {
  /** Action, current position and next key. */
  primary: '#6344D4',
  primaryPressed: '#4B32AF',
  primaryLight: '#A594F0',
  primaryBorder: '#C4B5FD',
  primaryTint: '#F3EFFF',
  primaryTintPressed: '#E4DCFF',
  /** Translucent, for a loop behind the score and the halo of the cursor. */
  primaryWash: 'rgba(99, 68, 212, 0.08)',
  primaryHalo: 'rgba(99, 68, 212, 0.16)',

  hero: '#2D2068',
  heroCircle: 'rgba(99, 68, 212, 0.55)',
  heroCircleFaint: 'rgba(99, 68, 212, 0.3)',
  heroOverlay: 'rgba(255, 255, 255, 0.14)',
  heroOverlayPressed: 'rgba(255, 255, 255, 0.26)',
  heroAccent: '#C4B5FD',
  heroSecondaryText: '#DDD6FE',

  background: '#F8F9FC',
  card: '#FFFFFF',
  border: '#E8E8F0',
  /** Quiet fills: a control's surface, a neutral pill, the track of a progress bar or a switch. */
  subtle: '#F5F5FA',
  neutralTint: '#EEEEF5',
  track: '#ECE9F8',
  switchTrack: '#D5D5E2',
  scrim: 'rgba(26, 26, 46, 0.4)',
  transparent: 'transparent',

  text: '#1A1A2E',
  secondaryText: '#4A4A68',
  mutedText: '#666682',
  inverseText: '#FFFFFF',

  scoreBackground: '#FFFBF7',
  scoreBorder: '#F0E9E0',
  notation: '#1A1A2E',
  notationDimmed: '#B9B6C6',

  whiteKey: '#FFFFFF',
  whiteKeyBorder: '#CFCBE2',
  blackKey: '#1A1A2E',
  blackKeyEdge: '#3D3D58',

  /** Right, passed, and a score of 85 or more. */
  right: '#15803D',
  rightTint: '#DCFCE7',
  rightText: '#166534',
  rightWash: 'rgba(21, 128, 61, 0.08)',
  early: '#0B72C4',
  late: '#C25E00',
  lateText: '#B45700',
  /** Missed, a score below 70, and destructive actions. `missedLight` fills scores from 70 to 84. */
  missed: '#D01F3C',
  missedPressed: '#B01731',
  missedLight: '#EE8FA0',
  missedTint: '#FEE7EA',
  missedText: '#B01731',
  missedWash: 'rgba(208, 31, 60, 0.15)',
  missedLightWash: 'rgba(208, 31, 60, 0.08)',
  wrong: '#A21CAF',
} as const;
