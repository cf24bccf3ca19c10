import { clampScroll } from './clampScroll';

it('holds music that just fits the view at its start', () => {
  expect(clampScroll(100, -40, 360, 400)).toBe(-40);
});

it('scrolls longer music until its end and the margin are in view', () => {
  expect(clampScroll(900, -40, 600, 400)).toBe(256);
});

it('does not limit the scroll while neither end is mounted', () => {
  expect(clampScroll(900, -Infinity, Infinity, 400)).toBe(900);
});
