import {
  engraveBar,
  engraveBars,
  engraveBrokenBars,
  getExtent,
  listCollisions,
} from '@/test/harness/engraving';

it('joins two heads on the side away from their stems', () => {
  const bar = engraveBar('R: F4/2~ F');
  const [first, second] = bar.noteheads;
  const tie = getExtent(bar, 'tie');
  expect(tie.top).toBeGreaterThan(first.centerY);
  expect([tie.left - first.centerX, second.centerX - tie.right].map(Math.round)).toEqual([24, 24]);
});

it('curves the outer ties of a chord outwards', () => {
  const tie = getExtent(engraveBar('R: [F4~ C5~]/2 [F4 C5]'), 'tie');
  expect(tie.top).toBeLessThan(120);
  expect(tie.bottom).toBeGreaterThan(400);
});

it('starts after the dot', () => {
  expect(listCollisions(engraveBars('R: [B4~ D5~ F5~]/2. [B4 D5 F5]/4'))).toEqual([]);
});

it('continues across a bar line', () => {
  const [first, second] = engraveBars('R: C5/1~ | C/1');
  expect(getExtent(first, 'tie').right).toBeCloseTo(first.width, -1);
  expect(getExtent(second, 'tie').left).toBeCloseTo(0, -1);
});

it('draws a half on each side of a system break', () => {
  const [first, second] = engraveBrokenBars('R: C5/1~ | C/1');
  expect(getExtent(first, 'tie').right).toBeLessThan(first.width);
  expect(getExtent(second, 'tie').right).toBeLessThan(second.noteheads[0].centerX);
});

it('does not run through the notes of another voice', () => {
  expect(listCollisions(engraveBars('R: C5/2~+up C\nR2: A4/8 D5 D#5 B4 s/2'))).toEqual([]);
});
