import { navigateTo, pressButton } from '@/scripts/preview/previewPage';

import { type Scenario, skipTimeUntil, waitForText } from '../scenario';

export const CALIBRATION_SCENARIOS: Scenario[] = [
  {
    name: 'calibration-offer',
    isPluggedIn: true,
    settings: { inputProfiles: {} },
    async open(page) {
      await navigateTo(page, 'Player', { pieceId: 'ode-to-joy', mode: 'grade' });
      await waitForText(page, 'Calibrate your timing first?');
    },
  },
  {
    name: 'calibration-screen-keys',
    settings: { inputProfiles: {} },
    async open(page) {
      await navigateTo(page, 'Calibration');
      await waitForText(page, 'Play along with the click');
    },
  },
  {
    name: 'calibration-running',
    isTransient: true,
    async open(page) {
      await navigateTo(page, 'Calibration');
      await pressButton(page, 'Start');
      await waitForText(page, 'One key on every click');
    },
  },
  {
    name: 'calibration-nothing-heard',
    isPluggedIn: true,
    settings: { inputProfiles: {} },
    async open(page) {
      await navigateTo(page, 'Calibration');
      await pressButton(page, 'Start');
      await skipTimeUntil(page.getByText('Nothing was heard'));
    },
  },
  {
    name: 'calibration-measured',
    isPluggedIn: true,
    playingStyle: 'perfect',
    async open(page) {
      await navigateTo(page, 'Calibration');
      await pressButton(page, 'Start');
      await skipTimeUntil(page.getByText('Timing calibrated'));
    },
  },
];
