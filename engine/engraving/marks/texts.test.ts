import { compileNotation } from '@/engine/notation/compileNotation';
import {
  engraveBar,
  engraveBars,
  engraveSystems,
  getBoxes,
  getExtent,
  listCollisions,
} from '@/test/harness/engraving';

it('puts the tempo above slurs and fingering', () => {
  const bar = engraveBar('tempo: 60 Andante\nR: (C6-3/2 E-5)');
  expect(getExtent(bar, 'text').bottom).toBeLessThan(getBoxes(bar, 'fingering')[0].top);
  expect(listCollisions([bar])).toEqual([]);
});

it('sets tempo words and a separate metronome value on one line', () => {
  const score = compileNotation('R: C5/1 | C/1 | C/1');
  score.bars[0].marks = [
    { kind: 'tempo', tick: 0, staff: 0, text: '', metronome: { value: 4, dotCount: 1, bpm: 60 } },
    { kind: 'tempo', tick: 0, staff: 0, text: 'Lento' },
  ];
  expect(getBoxes(engraveBar(score), 'text')).toHaveLength(1);
});

it('sets a word after the dynamic on its note', () => {
  const bar = engraveBar('R: !p "dolce" C5/4 D E F\nL: C3/1');
  expect(getExtent(bar, 'text').left).toBeGreaterThan(getExtent(bar, 'dynamic').right);
});

it('draws accented letters', () => {
  const getWordExtent = (word: string) => getExtent(engraveBar(`R: "${word}" C5/1`), 'text');
  const [plain, accented] = [getWordExtent('aeu'), getWordExtent('àéü')];
  expect(accented.bottom - accented.top).toBeGreaterThan(plain.bottom - plain.top + 30);
});

it('includes text that overruns its bar in the bar’s bounds', () => {
  const bar = engraveBar('R: "sempre molto espressivo" C5/1 | C/1 | C/1');
  expect(bar.bounds.right).toBeGreaterThan(bar.width + 500);
});

it('keeps the words of neighbouring bars apart', () => {
  expect(listCollisions(engraveBars('R: "sempre molto espressivo" C5/1 | !f "cantabile" C/1 | C/1'))).toEqual(
    [],
  );
});

it('wraps text that is wider than the system', () => {
  const [system] = engraveSystems(
    'R: "si deve suonare tutto questo pezzo delicatissimamente e senza sordino" C5/1 | C/1',
    300,
  );
  expect(system.bounds.right).toBeLessThanOrEqual(3000);
  expect(system.scale).toBe(0.1);
});
