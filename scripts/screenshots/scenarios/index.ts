import type { Scenario } from '../scenario';

import { CALIBRATION_SCENARIOS } from './calibration';
import { INPUT_SCENARIOS } from './input';
import { LIBRARY_SCENARIOS } from './library';
import { METRONOME_SCENARIOS } from './metronome';
import { PIECE_SCENARIOS } from './piece';
import { PLAYER_SCENARIOS } from './player';
import { REPORT_SCENARIOS } from './report';
import { SETTINGS_SCENARIOS } from './settings';

export const SCENARIOS: Scenario[] = [
  ...INPUT_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...CALIBRATION_SCENARIOS,
  ...METRONOME_SCENARIOS,
  ...LIBRARY_SCENARIOS,
  ...PIECE_SCENARIOS,
  ...PLAYER_SCENARIOS,
  ...REPORT_SCENARIOS,
];
