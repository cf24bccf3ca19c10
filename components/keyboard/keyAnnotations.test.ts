import { layoutKeys } from '@/engine/keyboard/keyLayout';

import { getBadgePosition, layOutAnnotations, layOutDiagramAnnotations } from './keyAnnotations';

const OCTAVE = { lowestPitch: 60, highestPitch: 71 };
const HOME_INDICATOR_INSET = 21;

it('keeps the labels of a tall keyboard above the bottom inset', () => {
  const keys = layoutKeys(OCTAVE, 308, 166);
  expect(layOutAnnotations(keys, HOME_INDICATOR_INSET).labelBottom).toBe(HOME_INDICATOR_INSET);
});

it('keeps the badge of a white key in front of the black keys of a short keyboard', () => {
  const keys = layoutKeys(OCTAVE, 308, 108);
  const { y } = getBadgePosition(keys[0], layOutAnnotations(keys, HOME_INDICATOR_INSET));
  expect(y).toBeGreaterThanOrEqual(keys[1].height);
});

it('puts the badge at the front edge of a diagram key that is 60 points high', () => {
  const keys = layoutKeys(OCTAVE, 308, 60);
  expect(getBadgePosition(keys[0], layOutDiagramAnnotations(keys)).y).toBe(35);
});
