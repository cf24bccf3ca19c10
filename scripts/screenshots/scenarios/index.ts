import type { Scenario } from '../scenario';
import { CALIBRATION_SCENARIOS } from './calibration';
import { INPUT_SCENARIOS } from './input';
import { LIBRARY_SCENARIOS } from './library';
import { METRONOME_SCENARIOS } from './metronome';
import { PATH_SCENARIOS } from './path';
import { PIECE_SCENARIOS } from './piece';
import { PLAN_SCENARIOS } from './plan';
import { PLAYER_SCENARIOS } from './player';
import { PRACTICE_SCENARIOS } from './practice';
import { REPORT_SCENARIOS } from './report';
import { SETTINGS_SCENARIOS } from './settings';
import { SIGHT_READING_SCENARIOS } from './sightReading';
import { TODAY_SCENARIOS } from './today';
import { TRAINER_SCENARIOS } from './trainers';

export const SCENARIOS: Scenario[] = [
  ...INPUT_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...CALIBRATION_SCENARIOS,
  ...METRONOME_SCENARIOS,
  ...LIBRARY_SCENARIOS,
  ...PIECE_SCENARIOS,
  ...PLAYER_SCENARIOS,
  ...REPORT_SCENARIOS,
  ...TODAY_SCENARIOS,
  ...PLAN_SCENARIOS,
  ...PATH_SCENARIOS,
  ...PRACTICE_SCENARIOS,
  ...TRAINER_SCENARIOS,
  ...SIGHT_READING_SCENARIOS,
];
