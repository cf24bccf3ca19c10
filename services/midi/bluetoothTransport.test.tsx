import { act, renderHook } from '@testing-library/react-native';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager } from 'react-native-ble-plx';

import { DEFAULT_SETTINGS } from '@/constants/settings';
import { DeviceProvider, useDevice } from '@/context/DeviceContext';
import { ServicesProvider } from '@/context/ServicesContext';
import { SettingsProvider } from '@/context/SettingsContext';
import {
  powerOffPeripheral,
  powerOnPeripheral,
  radio,
  resetRadio,
  sendNotification,
  setRadioState,
} from '@/test/fakes/bleNativeModule';
import { createFakeReportSink } from '@/test/fakes/reportSink';
import { createMidiFixture } from '@/test/fixtures/midiInputFixture';

jest.mock('react-native-ble-plx/src/BleModule', () => ({
  BleModule: jest.requireActual('@/test/fakes/bleNativeModule').bleNativeModule,
  EventEmitter: jest.requireActual('react-native').NativeEventEmitter,
}));
jest.mock('@/context/ToastContext', () => ({ useToast: () => ({}) }));

const PIANO = { id: 'AA:01', name: 'Stage Piano' };
const PIANO_ID = 'bluetooth:AA:01';

const advanceTime = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function runScan(midiInput) {
  const result = midiInput.scanBluetooth();
  await advanceTime(6000);
  return result;
}

async function connectPiano() {
  const fixture = createMidiFixture();
  powerOnPeripheral(PIANO);
  await runScan(fixture.midiInput);
  await fixture.midiInput.connect(PIANO_ID);
  return fixture;
}

function simulateAndroid(apiLevel, status) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(status === 'granted');
  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (permissions) => Object.fromEntries(permissions.map((name) => [name, status])));
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  resetRadio();
});
afterEach(async () => {
  await new BleManager().destroy();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('scanning', () => {
  it('creates no Bluetooth client before the user scans', async () => {
    const { midiInput } = createMidiFixture();
    await midiInput.list();
    midiInput.watchDevice('usb:Piano');
    await advanceTime();
    expect(radio.clientCount).toBe(0);
  });

  it('lists advertising keyboards and those that the system has connected', async () => {
    const { midiInput, deviceLists } = createMidiFixture();
    powerOnPeripheral(PIANO);
    radio.systemPeripherals = [{ id: 'AA:02', name: null }];
    expect(await runScan(midiInput)).toBe('finished');
    expect(deviceLists.at(-1)).toEqual(['Stage Piano', 'Bluetooth keyboard']);
  });

  it('stops the radio scan when it finishes', async () => {
    await runScan(createMidiFixture().midiInput);
    expect(radio.isScanning).toBe(false);
  });

  it.each([
    ['PoweredOff', 'powered_off'],
    ['Unauthorized', 'blocked'],
    ['Unsupported', 'unsupported'],
  ])('reports the state %s, once the prompt is answered, as %s', async (state, expected) => {
    radio.state = 'Unknown';
    const result = createMidiFixture().midiInput.scanBluetooth();
    await advanceTime(60_000);
    setRadioState(state);
    expect(await result).toBe(expected);
  });

  it.each([
    ['denied', 'denied'],
    ['never_ask_again', 'blocked'],
  ])('reports the Android permission status %s as %s', async (status, expected) => {
    simulateAndroid(34, status);
    expect(await runScan(createMidiFixture().midiInput)).toBe(expected);
  });

  it.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('requests the permissions of API level %i', async (apiLevel, expected) => {
    const requestMultiple = simulateAndroid(apiLevel, 'granted');
    await runScan(createMidiFixture().midiInput);
    expect(requestMultiple.mock.calls).toEqual([[expected]]);
  });

  it('reports disabled location services', async () => {
    radio.scanErrorCode = BleErrorCode.LocationServicesDisabled;
    expect(await runScan(createMidiFixture().midiInput)).toBe('location_off');
  });
});

describe('a connection', () => {
  it('decodes a base64 notification into a note on the clock', async () => {
    const { events } = await connectPiano();
    sendNotification('h+iQPGQ=');
    expect(events).toEqual([['noteOn', 60, 100, 7000]]);
  });

  it.each([
    ['the keyboard powers off', () => powerOffPeripheral(PIANO)],
    ['Bluetooth is turned off', () => setRadioState('PoweredOff')],
  ])('reports one disconnect when %s', async (_title, loseConnection) => {
    const { events } = await connectPiano();
    loseConnection();
    await advanceTime();
    expect(events).toEqual([['disconnect']]);
  });

  it('reports no disconnect when the app closes it', async () => {
    const { midiInput, events } = await connectPiano();
    await midiInput.disconnect();
    await advanceTime();
    expect(events).toEqual([]);
  });

  it('is released when pairing is refused', async () => {
    radio.isPairingRefused = true;
    await expect(connectPiano()).rejects.toMatchObject({ errorCode: BleErrorCode.CharacteristicReadFailed });
    expect(radio.connectedIds.size).toBe(0);
  });
});

describe('the last keyboard', () => {
  async function launchProviders() {
    const storage = {
      getRecord: async () => ({ ...DEFAULT_SETTINGS, deviceId: PIANO_ID }),
      updateRecord: async () => undefined,
    };
    const services = {
      midiInput: createMidiFixture().midiInput,
      storage,
      reportSink: createFakeReportSink(),
    };
    const wrapper = ({ children }) => (
      <ServicesProvider services={services}>
        <SettingsProvider>
          <DeviceProvider>{children}</DeviceProvider>
        </SettingsProvider>
      </ServicesProvider>
    );
    const { result } = renderHook(useDevice, { wrapper });
    await advanceTime();
    await advanceTime();
    return () => result.current.device?.name;
  }

  it('reconnects at launch, which ends the scan', async () => {
    powerOnPeripheral(PIANO);
    const getDeviceName = await launchProviders();
    await advanceTime(30_000);
    expect([getDeviceName(), radio.isScanning]).toEqual(['Stage Piano', false]);
  });

  it('reconnects after powering off and on', async () => {
    powerOnPeripheral(PIANO);
    const getDeviceName = await launchProviders();
    act(() => powerOffPeripheral(PIANO));
    await advanceTime(60_000);
    expect(getDeviceName()).toBeUndefined();
    await act(async () => powerOnPeripheral(PIANO));
    await advanceTime();
    expect(getDeviceName()).toBe('Stage Piano');
  });

  it('reconnects when Bluetooth is turned on', async () => {
    radio.state = 'PoweredOff';
    powerOnPeripheral(PIANO);
    const getDeviceName = await launchProviders();
    setRadioState('PoweredOn');
    await advanceTime();
    await advanceTime();
    expect(getDeviceName()).toBe('Stage Piano');
  });

  it('is tried again after a failed connection', async () => {
    radio.isPairingRefused = true;
    powerOnPeripheral(PIANO);
    const getDeviceName = await launchProviders();
    radio.isPairingRefused = false;
    await advanceTime(10_000);
    await advanceTime();
    expect(getDeviceName()).toBe('Stage Piano');
  });

  it('is not replaced by another keyboard in range', async () => {
    powerOnPeripheral({ id: 'AA:02', name: 'Organ' });
    const getDeviceName = await launchProviders();
    expect(getDeviceName()).toBeUndefined();
  });

  it('is not scanned for in the background', async () => {
    await launchProviders();
    AppState.addEventListener.mock.lastCall[1]('background');
    await advanceTime();
    expect(radio.isScanning).toBe(false);
  });

  it('causes no prompt or scan after the permission is withdrawn', async () => {
    const requestMultiple = simulateAndroid(34, 'denied');
    await launchProviders();
    expect([requestMultiple.mock.calls.length, radio.clientCount]).toEqual([0, 0]);
  });
});
