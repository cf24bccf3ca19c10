import { engraveBar, engraveBrokenBars, getExtent } from '@/test/harness/engraving';

it('writes the notes under an 8va line an octave lower', () => {
  expect(engraveBar('R: !8va F6/2 !loco F5').noteheads.map(({ centerY }) => centerY)).toEqual([0, 0]);
});

it('runs above its notes', () => {
  const bar = engraveBar('R: !8va C7/4 D E !loco C5');
  expect(getExtent(bar, 'ottava').bottom).toBeLessThan(getExtent(bar, 'notehead').top);
});

it('stops after its last note', () => {
  const bar = engraveBar('R: !8va C7/4 D E !loco C5');
  const line = getExtent(bar, 'ottava');
  expect(line.right).toBeGreaterThan(bar.noteheads[2].centerX);
  expect(line.right).toBeLessThan(bar.noteheads[3].centerX);
});

it('runs below the staff for 8vb', () => {
  expect(getExtent(engraveBar('L: !8vb C2/2 !loco C3'), 'ottava').top).toBeGreaterThan(400);
});

it('continues on the next system', () => {
  const [, bar] = engraveBrokenBars('R: !8va F6/1 | F/2 !loco F5');
  expect(getExtent(bar, 'ottava').left).toBeLessThan(bar.noteheads[0].centerX);
});
