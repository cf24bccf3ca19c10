import { createMidiFixture } from '@/test/fixtures/midiInputFixture';

async function connectPiano() {
  const fixture = createMidiFixture();
  const handle = fixture.usbMidi.plugIn('Piano');
  await fixture.midiInput.list();
  await fixture.midiInput.connect('usb:Piano');
  return { ...fixture, handle };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('announces a keyboard when it is plugged in', async () => {
  const { usbMidi, deviceLists } = createMidiFixture();
  usbMidi.plugIn('Piano');
  await jest.advanceTimersByTimeAsync(0);
  expect(deviceLists).toEqual([['Piano']]);
});

it('times a note by its hardware timestamp, on the clock', async () => {
  const { usbMidi, handle, events } = await connectPiano();
  usbMidi.sendData(handle, [0x90, 60, 100], { ageMs: 80 });
  expect(events).toEqual([['noteOn', 60, 100, 920]]);
});

it('reads the words that iOS sends', async () => {
  const { usbMidi, handle, events } = await connectPiano();
  usbMidi.sendData(handle, [0x20b0407f, 0x20803c40], { format: 'words' });
  expect(events).toEqual([
    ['controlChange', 64, 127, 1000],
    ['noteOff', 60, 1000],
  ]);
});

it('parses each port as its own stream', async () => {
  const { usbMidi, handle, events } = await connectPiano();
  usbMidi.sendData(handle, [0x90, 60]);
  usbMidi.sendData(handle, [0xf0, 1, 2], { portIndex: 1 });
  usbMidi.sendData(handle, [100]);
  expect(events).toEqual([['noteOn', 60, 100, 1000]]);
});

it('reports a disconnect when the keyboard is replugged between two listings', async () => {
  const { usbMidi, handle, events } = await connectPiano();
  usbMidi.unplug(handle);
  usbMidi.plugIn('Piano');
  await jest.advanceTimersByTimeAsync(0);
  expect(events).toEqual([['disconnect']]);
});

it('stays connected when another device is unplugged', async () => {
  const { usbMidi, events } = await connectPiano();
  usbMidi.unplug(usbMidi.plugIn('Drums'));
  await jest.advanceTimersByTimeAsync(0);
  expect(events).toEqual([]);
});

it('closes the previous keyboard when another connects', async () => {
  const { usbMidi, midiInput } = await connectPiano();
  const organHandle = usbMidi.plugIn('Organ');
  await midiInput.list();
  await midiInput.connect('usb:Organ');
  expect([...usbMidi.openHandles]).toEqual([organHandle]);
});

it('keeps the previous keyboard when another fails to open', async () => {
  const { usbMidi, midiInput, handle } = await connectPiano();
  usbMidi.plugIn('Organ');
  await midiInput.list();
  usbMidi.open.mockRejectedValueOnce(new Error('busy'));
  await expect(midiInput.connect('usb:Organ')).rejects.toThrow('busy');
  expect([...usbMidi.openHandles]).toEqual([handle]);
});

it('cancels a connection that completes after a disconnect', async () => {
  const { usbMidi, midiInput } = createMidiFixture();
  usbMidi.plugIn('Piano');
  await midiInput.list();
  const result = midiInput.connect('usb:Piano');
  void midiInput.disconnect();
  await expect(result).rejects.toThrow('cancelled');
  expect(usbMidi.openHandles.size).toBe(0);
});

it('stays connected to a keyboard that is chosen again while it is still opening', async () => {
  const { usbMidi, midiInput } = createMidiFixture();
  const handle = usbMidi.plugIn('Piano');
  usbMidi.plugIn('Organ');
  await midiInput.list();
  const results = ['usb:Piano', 'usb:Organ', 'usb:Piano'].map((id) => midiInput.connect(id));
  await Promise.allSettled(results);
  await expect(results[2]).resolves.toMatchObject({ name: 'Piano' });
  expect([...usbMidi.openHandles]).toEqual([handle]);
});
