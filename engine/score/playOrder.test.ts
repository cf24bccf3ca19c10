import { computePlayOrder } from './playOrder';

const END_REPEAT = { repeatCount: 2 };
const DA_CAPO = { jump: { to: 'start', text: 'D.C.' } };
const DAL_SEGNO = { jump: { to: 'segno', text: 'D.S.' } };

function createEnding(...passes) {
  return { volta: { passes, isStart: true, end: 'closed' } };
}

function getOrder(...bars) {
  return computePlayOrder(bars.map((bar, index) => ({ index, number: index + 1, ...bar })));
}

describe('repeats', () => {
  it('returns to the beginning without a start sign', () => {
    expect(getOrder({}, END_REPEAT, {})).toEqual([0, 1, 0, 1, 2]);
  });

  it('returns to the start sign as often as the count says', () => {
    expect(getOrder({}, { isRepeatStart: true, repeatCount: 3 })).toEqual([0, 1, 1, 1]);
  });

  it('returns to the bar after the previous repeat', () => {
    expect(getOrder(END_REPEAT, {}, END_REPEAT)).toEqual([0, 0, 1, 2, 1, 2]);
  });

  it('stops one bar past the limit', () => {
    expect(getOrder({ repeatCount: 1e9 })).toHaveLength(20_001);
  });
});

describe('voltas', () => {
  const firstEnding = { ...createEnding(1), ...END_REPEAT };

  it('plays each ending on its pass', () => {
    expect(getOrder({}, firstEnding, createEnding(2), {})).toEqual([0, 1, 0, 2, 3]);
  });

  it('plays an ending on each of its passes', () => {
    expect(getOrder({}, { ...createEnding(1, 2), ...END_REPEAT }, createEnding(3))).toEqual([
      0, 1, 0, 1, 0, 2,
    ]);
  });

  it('skips a first ending that has no second', () => {
    expect(getOrder({}, firstEnding, {})).toEqual([0, 1, 0, 2]);
  });

  it('starts a new repeat in a second ending', () => {
    const secondEnding = { ...createEnding(2), isRepeatStart: true };
    expect(getOrder({}, firstEnding, secondEnding, END_REPEAT)).toEqual([0, 1, 0, 2, 3, 2, 3]);
  });
});

describe('jumps', () => {
  it('ends at the Fine after a D.C., without repeats', () => {
    expect(getOrder(END_REPEAT, { hasFine: true }, DA_CAPO)).toEqual([0, 0, 1, 2, 0, 1]);
  });

  it('takes the last ending after a D.C.', () => {
    const bars = [{}, { ...createEnding(1), ...END_REPEAT }, { ...createEnding(2), hasFine: true }, DA_CAPO];
    expect(getOrder(...bars)).toEqual([0, 1, 0, 2, 3, 0, 2]);
  });

  it('takes a repeat before the jump in the same bar', () => {
    expect(getOrder({ hasFine: true }, { isRepeatStart: true, ...END_REPEAT, ...DA_CAPO })).toEqual([
      0, 1, 1, 0,
    ]);
  });

  it('goes from the segno to the coda', () => {
    const bars = [{}, { hasSegno: true }, { hasToCoda: true }, DAL_SEGNO, { hasCoda: true }];
    expect(getOrder(...bars)).toEqual([0, 1, 2, 3, 1, 2, 4]);
  });

  it('follows a jump only once', () => {
    expect(getOrder({}, DA_CAPO)).toEqual([0, 1, 0, 1]);
  });

  it('plays a further movement after the Fine', () => {
    expect(getOrder({ hasFine: true }, DA_CAPO, { number: 1 })).toEqual([0, 1, 0, 2]);
  });

  it('returns to the start of the movement that holds the D.C.', () => {
    expect(getOrder({}, {}, { number: 1, hasFine: true }, { number: 2, ...DA_CAPO })).toEqual([
      0, 1, 2, 3, 2,
    ]);
  });
});
