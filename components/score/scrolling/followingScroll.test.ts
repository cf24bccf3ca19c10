import { getFollowingScroll } from './followingScroll';

const getScroll = (x, isPaged) => Math.round(getFollowingScroll({ x, followX: x }, 900, isPaged));

it('keeps the cursor a third of the way across', () => {
  expect(getScroll(1000, false)).toBe(700);
});

it('advances only by whole pages with reduced motion', () => {
  expect([0, 300, 530, 550, 1000].map((x) => getScroll(x, true))).toEqual([-198, -198, -198, 342, 342]);
});
