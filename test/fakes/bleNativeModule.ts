import { DeviceEventEmitter } from 'react-native';

const CHARACTERISTIC = { id: 1, uuid: '7772e5db-3868-4112-a1a9-f2669d106bf3', isReadable: true };
const ERROR_CODES = { cancelled: 2, connectionFailed: 200, notConnected: 205, readFailed: 402 };

const formatError = (errorCode) => JSON.stringify({ errorCode });
const createError = (errorCode) => new Error(formatError(errorCode));

/** The state of the radio and of the peripherals around it. Tests change it directly. */
export const radio = {};

export function resetRadio() {
  Object.assign(radio, {
    clientCount: 0,
    state: 'PoweredOn',
    isScanning: false,
    scanErrorCode: undefined,
    isPairingRefused: false,
    advertisingPeripherals: [],
    systemPeripherals: [],
    connectedIds: new Set(),
    monitor: undefined,
  });
}

export function setRadioState(state) {
  radio.state = state;
  DeviceEventEmitter.emit('StateChangeEvent', state);
}

export function powerOnPeripheral(peripheral) {
  radio.advertisingPeripherals.push(peripheral);
  if (radio.isScanning) DeviceEventEmitter.emit('ScanEvent', [null, peripheral]);
}

export function powerOffPeripheral({ id }) {
  radio.advertisingPeripherals = radio.advertisingPeripherals.filter((peripheral) => peripheral.id !== id);
  if (!radio.connectedIds.delete(id)) return;
  radio.monitor?.reject(createError(ERROR_CODES.notConnected));
  DeviceEventEmitter.emit('DisconnectionEvent', [null, { id }]);
}

export function sendNotification(value) {
  DeviceEventEmitter.emit('ReadEvent', [null, { ...CHARACTERISTIC, value }, radio.monitor.transactionId]);
}

/** A fake of react-native-ble-plx's native module, so that tests run the library's own JavaScript. */
export const bleNativeModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener: () => undefined,
  removeListeners: () => undefined,
  createClient: () => void radio.clientCount++,
  destroyClient: async () => undefined,
  state: async () => radio.state,
  async startDeviceScan() {
    radio.isScanning = radio.scanErrorCode === undefined;
    if (!radio.isScanning) DeviceEventEmitter.emit('ScanEvent', [formatError(radio.scanErrorCode), null]);
    else
      radio.advertisingPeripherals.forEach((peripheral) =>
        DeviceEventEmitter.emit('ScanEvent', [null, peripheral]),
      );
  },
  stopDeviceScan: async () => void (radio.isScanning = false),
  connectedDevices: async () => radio.systemPeripherals,
  isDeviceConnected: async (id) => radio.connectedIds.has(id),
  async connectToDevice(id) {
    const peripheral = [...radio.advertisingPeripherals, ...radio.systemPeripherals].find(
      (other) => other.id === id,
    );
    if (!peripheral) throw createError(ERROR_CODES.connectionFailed);
    radio.connectedIds.add(id);
    return peripheral;
  },
  async cancelDeviceConnection(id) {
    if (!radio.connectedIds.delete(id)) throw createError(ERROR_CODES.notConnected);
    DeviceEventEmitter.emit('DisconnectionEvent', [null, { id }]);
    return { id };
  },
  discoverAllServicesAndCharacteristicsForDevice: async (id) => ({ id }),
  servicesForDevice: async () => [],
  requestConnectionPriorityForDevice: async (id) => ({ id }),
  characteristicsForDevice: async () => [CHARACTERISTIC],
  async readCharacteristic() {
    if (radio.isPairingRefused) throw createError(ERROR_CODES.readFailed);
    return CHARACTERISTIC;
  },
  monitorCharacteristic: (_id, transactionId) =>
    new Promise((_resolve, reject) => (radio.monitor = { transactionId, reject })),
  cancelTransaction: async () => radio.monitor?.reject(createError(ERROR_CODES.cancelled)),
};
