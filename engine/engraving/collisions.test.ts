import { engraveBar, listCollisions } from '@/test/harness/engraving';
import type { ElementBox, ElementKind } from '@/types/engraving';

function createBox(kind: ElementKind, left: number, source = {}): ElementBox {
  return { kind, source, left, right: left + 100, top: 0, bottom: 100 };
}

function createBar(elementBoxes: ElementBox[]) {
  return { ...engraveBar('R: C5/1'), width: 1000, elementBoxes };
}

it('reports two overlapping marks', () => {
  expect(listCollisions([createBar([createBox('dynamic', 0), createBox('hairpin', 50)])])).toEqual([
    ['dynamic', 'hairpin'],
  ]);
});

it('reports an overlap across a bar line', () => {
  expect(
    listCollisions([createBar([createBox('text', 950)]), createBar([createBox('fingering', 0)])]),
  ).toHaveLength(1);
});

it('reports a thin stem through a notehead', () => {
  expect(
    listCollisions([createBar([createBox('notehead', 0), { ...createBox('stem', 50), right: 62 }])]),
  ).toHaveLength(1);
});

it('counts the slices of one slur once', () => {
  const slur = {};
  expect(
    listCollisions([
      createBar([createBox('slur', 0, slur), createBox('slur', 100, slur), createBox('text', 50)]),
    ]),
  ).toHaveLength(1);
});

it('ignores boxes that only touch', () => {
  expect(listCollisions([createBar([createBox('notehead', 0), createBox('notehead', 90)])])).toEqual([]);
});

it('ignores a slur that crosses a stem', () => {
  expect(listCollisions([createBar([createBox('slur', 0), createBox('stem', 50)])])).toEqual([]);
});
