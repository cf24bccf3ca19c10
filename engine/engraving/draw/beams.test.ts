import { compileNotation } from '@/engine/notation/compileNotation';
import { engraveBar, engraveBars, getBoxes, getExtent } from '@/test/harness/engraving';

/** The number of stems under each beam of notes on one pitch. */
function getGroupSizes(music: Parameters<typeof engraveBar>[0]) {
  const bar = engraveBar(music);
  const stems = getBoxes(bar, 'stem');
  return getBoxes(bar, 'beam').map(
    (beam) => stems.filter((stem) => stem.right > beam.left && stem.left < beam.right).length,
  );
}

describe('grouping', () => {
  it('beams 4/4 by half bars', () => {
    expect(getGroupSizes('R: F4/8 F F F F F F F')).toEqual([4, 4]);
  });

  it('beams 6/8 in threes', () => {
    expect(getGroupSizes('meter: 6/8\nR: F4/8 F F F F F')).toEqual([3, 3]);
  });

  it('counts the beats of a pickup from the end of the bar', () => {
    expect(getGroupSizes('meter: 6/8\nR: F4/8 F F F F | F/2.')).toEqual([2, 3]);
  });

  it('breaks a beam at a rest', () => {
    expect(getGroupSizes('meter: 6/8\nR: F4/8 r F r/4.')).toEqual([]);
  });

  it('follows the beaming of the file', () => {
    const score = compileNotation('meter: 2/4\nR: F4/8 F F F');
    const [, second, third] = score.bars[0].voices[0].chords;
    second.beams = ['begin'];
    third.beams = ['end'];
    expect(getGroupSizes(score)).toEqual([2]);
  });
});

describe('secondary beams', () => {
  it('joins sixteenth notes with two beams', () => {
    expect(getGroupSizes('meter: 1/4\nR: F4/16 F F F')).toEqual([4, 4]);
  });

  it('points the hook after a dotted note backwards', () => {
    const [primary, hook] = getBoxes(engraveBar('meter: 1/4\nR: F4/8. F/16'), 'beam');
    expect(hook.right).toBe(primary.right);
    expect(hook.right - hook.left).toBe(115);
  });

  it('breaks a secondary beam where the file does', () => {
    const score = compileNotation('meter: 1/4\nR: F4/16 F F F');
    const states = [
      ['begin', 'begin'],
      ['continue', 'end'],
      ['continue', 'begin'],
      ['end', 'end'],
    ] as const;
    score.bars[0].voices[0].chords.forEach((chord, index) => (chord.beams = [...states[index]]));
    expect(getGroupSizes(score)).toEqual([4, 2, 2]);
  });
});

describe('position', () => {
  const getTipYs = (text: string) =>
    getBoxes(engraveBar(`meter: 2/4\n${text}`), 'stem').map(({ top }) => top);

  it('slopes less than its notes', () => {
    const tipYs = getTipYs('R: E4/8 F G A');
    expect(tipYs[0] - tipYs[3]).toBeCloseTo(75, -1);
  });

  it('is level when an inner note is the nearest', () => {
    expect(new Set(getTipYs('R: E4/8 A G F')).size).toBe(1);
  });

  it('does not depend on the beams laid out before it', () => {
    const [, afterOther] = engraveBars('meter: 2/4\nR: C4/8 A4 D4 G4 | E4 F G A');
    const tipYs = getBoxes(afterOther, 'stem').map(({ top }) => top);
    expect(tipYs).toEqual(getTipYs('R: E4/8 F G A'));
  });

  it('runs between the staves when its notes are on both', () => {
    const bar = engraveBar('meter: 1/4\nR: s/4\nL: C3/16 G3 E4+upper G4+upper');
    const [, highestLowerHead, lowestUpperHead] = getBoxes(bar, 'notehead');
    expect(getExtent(bar, 'beam').top).toBeGreaterThan(lowestUpperHead.bottom);
    expect(getExtent(bar, 'beam').bottom).toBeLessThan(highestLowerHead.top);
  });
});
