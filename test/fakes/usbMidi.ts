import { EventEmitter } from 'node:events';

/** The module's clock has another origin than `performance.now()`. */
const CLOCK_OFFSET_MS = 5_000_000;

/** A fake of modules/usb-midi. As on Android, a device gets a new handle each time it is plugged in. */
export function createFakeUsbMidi() {
  const emitter = new EventEmitter();
  const openHandles = new Set();
  let devices = [];
  let nextHandle = 1;

  const usbMidi = {
    openHandles,
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    listDevices: async () => devices,
    open: jest.fn(async (handle) => void openHandles.add(handle)),
    close: async (handle) => void openHandles.delete(handle),
    getCurrentTimeMs: () => performance.now() + CLOCK_OFFSET_MS,

    plugIn(name) {
      const handle = nextHandle++;
      devices = [...devices, { handle, persistentId: name, name }];
      emitter.emit('onDevicesChange');
      return handle;
    },
    unplug(handle) {
      devices = devices.filter((device) => device.handle !== handle);
      emitter.emit('onDevicesChange');
    },
    sendData(handle, data, { ageMs = 0, portIndex = 0, format = 'bytes' } = {}) {
      const timeMs = usbMidi.getCurrentTimeMs() - ageMs;
      if (openHandles.has(handle)) emitter.emit('onPacket', { handle, portIndex, format, data, timeMs });
    },
  };
  return usbMidi;
}
