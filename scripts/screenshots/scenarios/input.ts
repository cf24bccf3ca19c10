import { relaunchWithUnreadableStorage } from '@/scripts/preview/faults';
import { navigateTo, pressButton } from '@/scripts/preview/previewPage';

import { type Scenario, waitForText } from '../scenario';

const LONG_DEVICE_NAME = 'Concert Grand Digital Stage Piano CGX-8800 Professional (MIDI Port 1)';

export const INPUT_SCENARIOS: Scenario[] = [
  { name: 'input-first-session', isFreshInstall: true, open: (page) => waitForText(page, 'Press any key') },
  {
    name: 'input-first-session-connected',
    isFreshInstall: true,
    isPluggedIn: true,
    async open(page) {
      await waitForText(page, /^Connected$/);
      await page.evaluate(() =>
        clefstep.midi.sendEvent({ type: 'noteOn', pitch: 60, velocity: 72, timeMs: 0 }),
      );
      await waitForText(page, 'Velocity 72');
    },
  },
  {
    name: 'input-launch-failure',
    async open(page) {
      await relaunchWithUnreadableStorage(page);
      await waitForText(page, 'Your progress could not be opened');
    },
  },
  {
    name: 'input-long-name',
    async open(page) {
      await navigateTo(page, 'InputPicker');
      await page.evaluate(
        (name) => clefstep.midi.plugIn({ id: 'usb:long', name, transport: 'usb' }),
        LONG_DEVICE_NAME,
      );
      await waitForText(page, /^Connected$/);
      await page.evaluate(() => {
        for (const pitch of [43, 55, 64, 72, 78]) {
          clefstep.midi.sendEvent({ type: 'noteOn', pitch, velocity: 110, timeMs: 0 });
        }
      });
      await waitForText(page, 'Velocity 110');
    },
  },
  {
    name: 'input-scanning',
    async open(page) {
      await page.evaluate(() => void (clefstep.midi.scanBluetooth = () => new Promise(() => undefined)));
      await navigateTo(page, 'InputPicker');
      await pressButton(page, /Find Bluetooth/);
      await waitForText(page, 'Looking for keyboards');
    },
  },
  {
    name: 'input-connection-failed',
    bluetoothScenario: 'connection_fails',
    async open(page) {
      await navigateTo(page, 'InputPicker');
      await pressButton(page, /Find Bluetooth/);
      await pressButton(page, /Stage Piano/);
      await waitForText(page, 'The keyboard did not connect');
    },
  },
  {
    name: 'input-picker',
    isPluggedIn: true,
    async open(page) {
      await navigateTo(page, 'InputPicker');
      await pressButton(page, /Find Bluetooth/);
      await waitForText(page, 'Stage Piano');
    },
  },
  {
    name: 'input-bluetooth-blocked',
    bluetoothScenario: 'blocked',
    async open(page) {
      await navigateTo(page, 'InputPicker');
      await pressButton(page, /Find Bluetooth/);
      await waitForText(page, 'Bluetooth is blocked');
    },
  },
];
