import { compileNotation } from '@/engine/notation/compileNotation';
import { drainTask } from '@/engine/tasks/runTask';
import { engraveSystems, getExtent, listCollisions, OPTIONS } from '@/test/harness/engraving';

import { createWrappedLayout, engravePreview } from './wrappedLayout';

const repeatBars = (bar: string, count: number) => `R: ${new Array(count).fill(bar).join(' | ')}`;
const SCALE = repeatBars('C5/4 D E F', 12);

describe('createWrappedLayout', () => {
  const layout = createWrappedLayout(compileNotation(SCALE), 700, OPTIONS);

  it('breaks the bars into consecutive systems', () => {
    expect(
      layout.systemRanges.map(({ firstBarIndex, lastBarIndex }) => [firstBarIndex, lastBarIndex]),
    ).toEqual([
      [0, 3],
      [4, 7],
      [8, 11],
    ]);
  });

  it('finds the system of a bar', () => {
    expect([0, 3, 4, 11].map(layout.getSystemIndex)).toEqual([0, 0, 1, 2]);
  });

  it('returns the same system on each request', () => {
    expect(layout.getSystem(1)).toBe(layout.getSystem(1));
  });

  it('justifies each system to the width', () => {
    expect(engraveSystems(SCALE, 700).map(({ width }) => width)).toEqual([7000, 7000, 7000]);
  });

  it('sets the bars side by side after the header', () => {
    const { header, bars } = layout.getSystem(0);
    expect([bars[0].x, bars[1].x]).toEqual([header.width, header.width + bars[0].bar.width]);
  });

  it('does not leave one bar alone on the last system', () => {
    expect(engraveSystems(repeatBars('C5/4 D E F', 5), 700).map(({ bars }) => bars.length)).toEqual([3, 2]);
  });

  it('leaves a nearly empty last system short', () => {
    expect(engraveSystems('R: C5/1', 700)[0].width).toBeLessThan(3000);
  });

  it('scales down a bar that is wider than the system', () => {
    const [system] = engraveSystems(`R: ${'C#5/32 C '.repeat(16)}`, 300);
    expect(system.bounds.right * system.scale).toBeCloseTo(300, 0);
    expect(listCollisions([system.bars[0].bar])).toEqual([]);
  });

  it('engraves a system that is too tall smaller, over the same width', () => {
    const [{ bounds, scale, width }] = engraveSystems(repeatBars('C7/4 C3 C7 C3', 12), 700, {
      maxSystemHeight: 100,
    });
    expect((bounds.bottom - bounds.top) * scale).toBeLessThanOrEqual(100.01);
    expect(width * scale).toBeCloseTo(700, -1);
  });

  it('encloses very high and low notes in the bounds', () => {
    const [{ bounds, bars }] = engraveSystems('R: C8/1\nL: A0/1', 700);
    expect(bounds).toMatchObject({
      top: getExtent(bars[0].bar, 'notehead').top,
      bottom: getExtent(bars[0].bar, 'notehead').bottom,
    });
  });
});

describe('engravePreview', () => {
  it('shows the first bars that fit', () => {
    expect(engravePreview(compileNotation(SCALE), 400, OPTIONS).bars.map(({ bar }) => bar.barIndex)).toEqual([
      0, 1,
    ]);
  });

  it('stretches a single note to the width', () => {
    expect(engravePreview(compileNotation('R: C5/1'), 400, OPTIONS).width).toBe(4000);
  });
});

it('returns the system that was prepared in steps', () => {
  const layout = createWrappedLayout(compileNotation(SCALE), 700, OPTIONS);

  const preparedSystem = drainTask(layout.prepareSystem(1));

  expect(layout.getSystem(1)).toBe(preparedSystem);
});
