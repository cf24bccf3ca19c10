import { createTouchTracker } from './touchTracker';

function createRecordedTracker() {
  const events = [];
  const tracker = createTouchTracker();
  tracker.onKeyChange((pitch, isDown, timeMs) =>
    events.push(`${isDown ? 'down' : 'up'} ${pitch} at ${timeMs}`),
  );
  return { tracker, events };
}

it('releases one key and presses the next when a touch slides', () => {
  const { tracker, events } = createRecordedTracker();
  tracker.setTouchPitch('a', 60, 10);
  tracker.setTouchPitch('a', 62, 20);
  expect(events).toEqual(['down 60 at 10', 'up 60 at 20', 'down 62 at 20']);
});

it('ignores movement within a key', () => {
  const { tracker, events } = createRecordedTracker();
  tracker.setTouchPitch('a', 60, 10);
  tracker.setTouchPitch('a', 60, 20);
  expect(events).toEqual(['down 60 at 10']);
});

it('holds a key until the last touch on it ends', () => {
  const { tracker, events } = createRecordedTracker();
  tracker.setTouchPitch('a', 60, 10);
  tracker.setTouchPitch('b', 60, 20);
  tracker.setTouchPitch('a', undefined, 30);
  tracker.setTouchPitch('b', undefined, 40);
  expect(events).toEqual(['down 60 at 10', 'up 60 at 40']);
});

it('releases every held key at once', () => {
  const { tracker, events } = createRecordedTracker();
  tracker.setTouchPitch('a', 60, 10);
  tracker.setTouchPitch('b', 64, 10);
  tracker.releaseAll(50);
  expect(events.slice(2)).toEqual(['up 60 at 50', 'up 64 at 50']);
});
