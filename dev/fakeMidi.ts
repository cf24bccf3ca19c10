import { createEmitter } from '@/engine/store/createEmitter';
import type { Clock } from '@/types/clock';
import type { InputEvent } from '@/types/input';
import type { BluetoothScanResult, MidiDevice, MidiInput } from '@/types/midi';

export const FAKE_USB_DEVICE: MidiDevice = {
  id: 'usb:digital-piano',
  name: 'Digital Piano',
  transport: 'usb',
};
export const FAKE_BLUETOOTH_DEVICE: MidiDevice = {
  id: 'bluetooth:stage-piano',
  name: 'Stage Piano',
  transport: 'bluetooth',
};

const SUSTAIN_CONTROLLER = 64;
const SCAN_DURATION_MS = 1200;
const WATCH_DURATION_MS = 3000;

/** How the next Bluetooth scan, and a connection to what it finds, turn out. */
export type BluetoothScenario =
  Exclude<BluetoothScanResult, 'finished'> | 'found' | 'none_found' | 'connection_fails';

export interface FakeMidi extends MidiInput {
  plugIn(device?: MidiDevice): void;
  /** Removes every device. */
  unplug(): void;
  setBluetoothScenario(scenario: BluetoothScenario): void;
  /** Delivers one event now, if a device is connected. */
  sendEvent(event: InputEvent): void;
  /** Delivers each event at its `timeMs` on `Clock`, in place of any earlier script. */
  replayEvents(events: InputEvent[]): void;
}

export function createFakeMidi(clock: Clock): FakeMidi {
  const devicesChange = createEmitter<[MidiDevice[]]>();
  const noteOn = createEmitter<[number, number, number]>();
  const noteOff = createEmitter<[number, number]>();
  const controlChange = createEmitter<[number, number, number]>();
  const disconnection = createEmitter();
  const scriptedPitches = new Set<number>();
  let isScriptedPedalDown = false;
  let devices: MidiDevice[] = [];
  let connectedDevice: MidiDevice | undefined;
  let bluetoothScenario: BluetoothScenario = 'found';
  let replayTimeout: ReturnType<typeof setTimeout> | undefined;

  function sendEvent(event: InputEvent): void {
    if (!connectedDevice) return;
    if (event.type === 'noteOn') noteOn.emit(event.pitch, event.velocity, event.timeMs);
    else if (event.type === 'noteOff') noteOff.emit(event.pitch, event.timeMs);
    else controlChange.emit(SUSTAIN_CONTROLLER, event.value, event.timeMs);
  }

  function sendScriptedEvent(event: InputEvent): void {
    if (event.type === 'sustain') isScriptedPedalDown = event.value > 0;
    else if (event.type === 'noteOn') scriptedPitches.add(event.pitch);
    else scriptedPitches.delete(event.pitch);
    sendEvent(event);
  }

  function scheduleEvent(events: InputEvent[], index: number): void {
    if (index >= events.length) return;
    const timeout = setTimeout(
      () => {
        let nextIndex = index;
        // Sending an event can make the app start another script, which replaces `replayTimeout`.
        while (replayTimeout === timeout && events[nextIndex]?.timeMs <= clock.getTimeMs()) {
          sendScriptedEvent(events[nextIndex++]);
        }
        if (replayTimeout === timeout) scheduleEvent(events, nextIndex);
      },
      Math.ceil(events[index].timeMs - clock.getTimeMs()),
    );
    replayTimeout = timeout;
  }

  function replayEvents(events: InputEvent[]): void {
    clearTimeout(replayTimeout);
    replayTimeout = undefined;
    const timeMs = clock.getTimeMs();
    const releases = [...scriptedPitches].map((pitch): InputEvent => ({ type: 'noteOff', pitch, timeMs }));
    if (isScriptedPedalDown) releases.push({ type: 'sustain', value: 0, timeMs });
    scheduleEvent([...releases, ...events], 0);
  }

  function plugIn(device: MidiDevice = FAKE_USB_DEVICE): void {
    devices = [...devices.filter(({ id }) => id !== device.id), device];
    devicesChange.emit(devices);
  }

  return {
    list: async () => devices,
    async scanBluetooth() {
      const scenario = bluetoothScenario;
      if (scenario !== 'found' && scenario !== 'none_found' && scenario !== 'connection_fails')
        return scenario;
      await new Promise((resolve) => setTimeout(resolve, SCAN_DURATION_MS));
      if (scenario !== 'none_found') plugIn(FAKE_BLUETOOTH_DEVICE);
      return 'finished';
    },
    watchDevice(id) {
      if (id !== FAKE_BLUETOOTH_DEVICE.id || bluetoothScenario !== 'found') return () => undefined;
      const timeout = setTimeout(() => plugIn(FAKE_BLUETOOTH_DEVICE), WATCH_DURATION_MS);
      return () => clearTimeout(timeout);
    },
    async connect(id) {
      const device = devices.find((candidate) => candidate.id === id);
      if (!device || (device.transport === 'bluetooth' && bluetoothScenario === 'connection_fails')) {
        throw new Error(`device ${id} did not connect`);
      }
      connectedDevice = device;
      return device;
    },
    async disconnect() {
      connectedDevice = undefined;
    },
    onDevicesChange: devicesChange.subscribe,
    onNoteOn: noteOn.subscribe,
    onNoteOff: noteOff.subscribe,
    onCC: controlChange.subscribe,
    onDisconnect: disconnection.subscribe,
    plugIn,
    unplug() {
      devices = [];
      devicesChange.emit(devices);
      if (!connectedDevice) return;
      connectedDevice = undefined;
      disconnection.emit();
    },
    setBluetoothScenario: (scenario) => void (bluetoothScenario = scenario),
    sendEvent,
    replayEvents,
  };
}
