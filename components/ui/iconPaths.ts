function drawCircle(centerX: number, centerY: number, radius: number): string {
  return `M${centerX - radius} ${centerY}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
}

const SPEAKER = 'M4 9.5h3l4.5-4v13L7 14.5H4z';

/** Outlines on a 24 × 24 grid, stroked with round caps. */
export const ICON_PATHS = {
  alert: `${drawCircle(12, 12, 9)}M12 7.5v5.5M12 16.4v.1`,
  award: `${drawCircle(12, 9, 5.5)}M8.7 13.6 7.5 21l4.5-2.4 4.5 2.4-1.2-7.4`,
  back: 'M14.5 6l-6 6 6 6',
  bluetooth: 'M7 7.5l10 9-5 4.5V3l5 4.5-10 9',
  book: 'M12 6.5C10 5 7 4.5 4 5v13c3-.5 6 0 8 1.5 2-1.5 5-2 8-1.5V5c-3-.5-6 0-8 1.5v13',
  calendar:
    'M6.5 5.5h11A2.5 2.5 0 0 1 20 8v9.5a2.5 2.5 0 0 1-2.5 2.5h-11A2.5 2.5 0 0 1 4 17.5V8a2.5 2.5 0 0 1 2.5-2.5zM4 10.5h16M8.5 3.5v4M15.5 3.5v4',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  chevronDown: 'M6 9.5l6 6 6-6',
  chevronRight: 'M9.5 6l6 6-6 6',
  chevronUp: 'M6 14.5l6-6 6 6',
  chord:
    'M15 3v15.5M8 9.5a3.5 2.2 0 1 0 7 0a3.5 2.2 0 1 0-7 0M8 14a3.5 2.2 0 1 0 7 0a3.5 2.2 0 1 0-7 0M8 18.5a3.5 2.2 0 1 0 7 0a3.5 2.2 0 1 0-7 0',
  clock: `${drawCircle(12, 12, 8.5)}M12 7.5V12l3 2`,
  close: 'M6.5 6.5l11 11M17.5 6.5l-11 11',
  edit: 'M4.5 19.5l1-4.2L16 4.8a1.7 1.7 0 0 1 2.4 0l.8.8a1.7 1.7 0 0 1 0 2.4L8.7 18.5zM14 7l3 3',
  eye: `M2.5 12C4.5 8 8 5.5 12 5.5S19.5 8 21.5 12c-2 4-5.5 6.5-9.5 6.5S4.5 16 2.5 12z${drawCircle(12, 12, 2.6)}`,
  file: 'M13.5 3.5H8A2.5 2.5 0 0 0 5.5 6v12A2.5 2.5 0 0 0 8 20.5h8a2.5 2.5 0 0 0 2.5-2.5V8.5zM13.5 3.5v5h5',
  finger: `${drawCircle(12, 12, 9)}M10 9.6l2.5-1.6v8`,
  follow: `${drawCircle(12, 12, 3)}M3 12h3M18 12h3M6.5 6.2a8 8 0 0 1 11 0M6.5 17.8a8 8 0 0 0 11 0`,
  handLeft: 'M6 8v6.5a6.5 6.5 0 0 0 12 3.2l2.5-4.7M9.5 5v7.5M13 3.5v9M16.5 5.5V14',
  handRight: 'M18 8v6.5a6.5 6.5 0 0 1-12 3.2L3.5 13M14.5 5v7.5M11 3.5v9M7.5 5.5V14',
  history: 'M4 12a8 8 0 1 0 2.4-5.7L4 8.7M4 4.2v4.5h4.5M12 8v4.2l2.8 1.7',
  hourglass: 'M6.5 3.5h11M6.5 20.5h11M8 3.5C8 9 16 15 16 20.5M16 3.5C16 9 8 15 8 20.5',
  info: `${drawCircle(12, 12, 9)}M12 11v5.5M12 7.6v.1`,
  interval: `${drawCircle(6.5, 17, 2.5)}${drawCircle(17.5, 7, 2.5)}M9.8 14l4.4-4`,
  keyboard:
    'M6 5h12a3 3 0 0 1 3 3v8a3 3 0 0 1-3 3H6a3 3 0 0 1-3-3V8a3 3 0 0 1 3-3zM9 5v14M15 5v14M8.3 5v7h1.4V5M14.3 5v7h1.4V5',
  library: 'M6 4.5v15M11 4.5v15M15.5 5.8l4 13.5',
  lock: 'M7.5 10.5h9a2 2 0 0 1 2 2V18a2 2 0 0 1-2 2h-9a2 2 0 0 1-2-2v-5.5a2 2 0 0 1 2-2zM8.5 10.5V7.5a3.5 3.5 0 0 1 7 0v3',
  loop: 'M4 11.5V10.5a4 4 0 0 1 4-4h12l-3-3M20 12.5v1a4 4 0 0 1-4 4H4l3 3',
  metronome: 'M9.5 3.5h5l4.5 17H5zM6.5 15.5h11M12 15.5l7-9.5',
  minus: 'M6 12h12',
  more: `${drawCircle(5.5, 12, 0.7)}${drawCircle(12, 12, 0.7)}${drawCircle(18.5, 12, 0.7)}`,
  mute: `${SPEAKER}M15.5 9.5l5 5M20.5 9.5l-5 5`,
  note: `${drawCircle(9, 17.5, 3)}M12 17.5V3.5c1 3 5.5 3 5.5 7.5`,
  pause: 'M8.5 6h.8v12h-.8zM14.7 6h.8v12h-.8z',
  pedal: 'M4 5h16M9.5 5v7c0 2-1.5 2.8-1.5 4.8a4 3.7 0 0 0 8 0c0-2-1.5-2.8-1.5-4.8V5',
  play: 'M8 5.8v12.4L18.5 12z',
  plus: 'M6 12h12M12 6v12',
  restart: 'M4.5 12a7.5 7.5 0 1 0 2.3-5.4L4.5 8.8M4.5 4.3v4.5H9',
  rhythm: 'M5 10v4M9.7 5v14M14.3 8v8M19 11v2.5',
  ring: drawCircle(12, 12, 7),
  route: `${drawCircle(18, 5.5, 2.2)}${drawCircle(6, 18.5, 2.2)}M15.8 5.5H8.5a3.25 3.25 0 0 0 0 6.5h7a3.25 3.25 0 0 1 0 6.5H8.2`,
  search: `${drawCircle(11, 11, 6.5)}M16 16l4.5 4.5`,
  settings: `M4 8h8.5M17.5 8H20M4 16h2.5M11.5 16H20${drawCircle(15, 8, 2.5)}${drawCircle(9, 16, 2.5)}`,
  shield: 'M12 3.5l7 2.5v5.5c0 4.5-3 7.5-7 9-4-1.5-7-4.5-7-9V6zM9 12l2.2 2.2L15 10',
  skip: 'M6 6.5v11l8.5-5.5zM18 6v12',
  speaker: `${SPEAKER}M15 9.3a4 4 0 0 1 0 5.4M17.8 6.5a8 8 0 0 1 0 11`,
  stairs: 'M3.5 19.5H8V15h4.3v-4.5h4.2V6h4',
  star: 'M12 3.5l2.6 5.5 5.9.8-4.3 4.2 1 6-5.2-2.9L6.8 20l1-6-4.3-4.2L9.4 9z',
  stop: 'M8.5 7h7A1.5 1.5 0 0 1 17 8.5v7a1.5 1.5 0 0 1-1.5 1.5h-7A1.5 1.5 0 0 1 7 15.5v-7A1.5 1.5 0 0 1 8.5 7z',
  sun: `${drawCircle(12, 12, 3.8)}M12 3v1.8M12 19.2V21M3 12h1.8M19.2 12H21M5.6 5.6l1.3 1.3M17.1 17.1l1.3 1.3M5.6 18.4l1.3-1.3M17.1 6.9l1.3-1.3`,
  target: `${drawCircle(12, 12, 8.5)}${drawCircle(12, 12, 4.6)}${drawCircle(12, 12, 0.8)}`,
  textSize: 'M3 19l5-13 5 13M4.8 14.5h6.4M14.5 19l3.2-8 3.3 8M15.7 16.3h4',
  trash: 'M4.5 7h15M9.5 7V4.5h5V7M6.5 7l.9 13h9.2l.9-13',
  trend: 'M3.5 17l5.5-6 4 4 7.5-8M15.5 7h5v5',
  usb: 'M9.5 8V3.5h5V8M8 8h8v6a3 3 0 0 1-3 3h-2a3 3 0 0 1-3-3zM12 17v4',
} as const;

export type IconName = keyof typeof ICON_PATHS;

export const FILLED_ICONS: readonly IconName[] = ['pause', 'play', 'skip', 'stop'];
