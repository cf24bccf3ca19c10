import { createInputStream } from './createInputStream';

function createRecordedStream() {
  const stream = createInputStream();
  const events = [];
  stream.subscribe((event) => events.push(event));
  return { stream, events };
}

it('subtracts the latency of the source of each event', () => {
  const { stream, events } = createRecordedStream();
  stream.setLatencies({ midi: 20, screen: 70 });

  stream.pushEvent({ type: 'noteOn', pitch: 60, velocity: 80, timeMs: 1000 }, 'midi');
  stream.pushEvent({ type: 'noteOn', pitch: 62, velocity: 80, timeMs: 1000 }, 'screen');

  expect(events.map((event) => event.timeMs)).toEqual([980, 930]);
});

it('releases only the keys and pedal that the MIDI keyboard holds', () => {
  const { stream, events } = createRecordedStream();
  stream.pushEvent({ type: 'noteOn', pitch: 60, velocity: 80, timeMs: 0 }, 'midi');
  stream.pushEvent({ type: 'noteOn', pitch: 62, velocity: 80, timeMs: 0 }, 'midi');
  stream.pushEvent({ type: 'noteOff', pitch: 62, timeMs: 5 }, 'midi');
  stream.pushEvent({ type: 'noteOn', pitch: 64, velocity: 80, timeMs: 6 }, 'screen');
  stream.pushEvent({ type: 'sustain', value: 127, timeMs: 7 }, 'midi');

  stream.releaseMidiKeys(10);

  expect(events.slice(5)).toEqual([
    { type: 'noteOff', pitch: 60, timeMs: 10 },
    { type: 'sustain', value: 0, timeMs: 10 },
  ]);
});
