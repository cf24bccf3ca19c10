import { AMAZING_GRACE } from './amazingGrace';
import { ARABESQUE } from './arabesque';
import { AU_CLAIR_DE_LA_LUNE } from './auClairDeLaLune';
import { AULD_LANG_SYNE } from './auldLangSyne';
import type { BuiltInPiece } from './definePiece';
import { FRERE_JACQUES } from './frereJacques';
import { FUR_ELISE } from './furElise';
import { GREENSLEEVES } from './greensleeves';
import { GYMNOPEDIE } from './gymnopedie';
import { LIGHTLY_ROW } from './lightlyRow';
import { MARY_HAD_A_LITTLE_LAMB } from './maryHadALittleLamb';
import { MELODIE } from './melodie';
import { MINUET_IN_F } from './minuetInF';
import { MINUET_IN_G } from './minuetInG';
import { ODE_TO_JOY } from './odeToJoy';
import { PRELUDE_IN_C } from './preludeInC';
import { PRELUDE_IN_E_MINOR } from './preludeInEMinor';
import { SCARBOROUGH_FAIR } from './scarboroughFair';
import { SONATINA_IN_C } from './sonatinaInC';
import { SONATINA_IN_G } from './sonatinaInG';
import { TWINKLE_TWINKLE } from './twinkleTwinkle';
import { WHEN_THE_SAINTS } from './whenTheSaints';

/** In order of difficulty. */
export const BUILT_IN_PIECES: readonly BuiltInPiece[] = [
  MARY_HAD_A_LITTLE_LAMB,
  LIGHTLY_ROW,
  AU_CLAIR_DE_LA_LUNE,
  ODE_TO_JOY,
  TWINKLE_TWINKLE,
  WHEN_THE_SAINTS,
  FRERE_JACQUES,
  SCARBOROUGH_FAIR,
  AMAZING_GRACE,
  AULD_LANG_SYNE,
  GREENSLEEVES,
  MINUET_IN_G,
  MINUET_IN_F,
  MELODIE,
  SONATINA_IN_G,
  ARABESQUE,
  SONATINA_IN_C,
  PRELUDE_IN_C,
  FUR_ELISE,
  GYMNOPEDIE,
  PRELUDE_IN_E_MINOR,
];
