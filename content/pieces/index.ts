import type { BuiltInPiece } from './definePiece';
import { MINUET_IN_G } from './minuetInG';
import { ODE_TO_JOY } from './odeToJoy';

/** In order of difficulty. */
export const BUILT_IN_PIECES: readonly BuiltInPiece[] = [ODE_TO_JOY, MINUET_IN_G];
