import { findCollisions } from '@/engine/engraving/collisions';
import { createScrollingLayout } from '@/engine/engraving/scrollingLayout';
import { createWrappedLayout } from '@/engine/engraving/wrappedLayout';
import { compileNotation } from '@/engine/notation/compileNotation';
import type { Bounds, ElementBox, ElementKind, EngravedBar, EngravingOptions } from '@/types/engraving';
import type { Chord, ScoreExcerpt } from '@/types/score';

/** One point is ten engraving units. */
export const OPTIONS = { staffSpace: 10 };

type Music = string | ScoreExcerpt;

function compileMusic(music: Music) {
  return typeof music === 'string' ? compileNotation(music) : music;
}

/** Every bar of the scrolling layout. */
export function engraveBars(music: Music, options: Partial<EngravingOptions> = {}) {
  const score = compileMusic(music);
  const layout = createScrollingLayout(score, { ...OPTIONS, ...options });
  return score.bars.map(({ index }) => layout.getBar(index));
}

export function engraveBar(music: Music, options: Partial<EngravingOptions> = {}) {
  return engraveBars(music, options)[0];
}

export function engraveSystems(music: Music, widthPt: number, options: Partial<EngravingOptions> = {}) {
  const layout = createWrappedLayout(compileMusic(music), widthPt, { ...OPTIONS, ...options });
  return layout.systemRanges.map((_, systemIndex) => layout.getSystem(systemIndex));
}

/** Each bar on a system of its own. */
export function engraveBrokenBars(music: Music) {
  return engraveSystems(music, 100).map(({ bars }) => bars[0].bar);
}

/** Compiles `text` and changes its first chord, for what the notation cannot express. */
export function compileWithChord(text: string, changes: Partial<Chord>) {
  const score = compileNotation(text);
  Object.assign(score.bars[0].voices[0].chords[0], changes);
  return score;
}

/** From left to right, then from top to bottom. */
export function getBoxes(bar: EngravedBar, kind: ElementKind): ElementBox[] {
  return bar.elementBoxes
    .filter((box) => box.kind === kind)
    .sort((first, second) => first.left - second.left || first.top - second.top);
}

/** The box around all elements of one kind. */
export function getExtent(bar: EngravedBar, kind: ElementKind): Bounds {
  const boxes = getBoxes(bar, kind);
  if (boxes.length === 0) throw new Error(`bar ${bar.barIndex} has no element of kind ${kind}`);
  return {
    left: Math.min(...boxes.map(({ left }) => left)),
    top: Math.min(...boxes.map(({ top }) => top)),
    right: Math.max(...boxes.map(({ right }) => right)),
    bottom: Math.max(...boxes.map(({ bottom }) => bottom)),
  };
}

export function getCenterX({ left, right }: Bounds) {
  return (left + right) / 2;
}

export function getCenterY({ top, bottom }: Bounds) {
  return (top + bottom) / 2;
}

/** The kinds of each colliding pair, with the bars side by side. */
export function listCollisions(bars: EngravedBar[]) {
  let nextX = 0;
  const positionedBars = bars.map((bar) => {
    nextX += bar.width;
    return { x: nextX - bar.width, bar };
  });
  return findCollisions(positionedBars).map(({ first, second }) => [first.kind, second.kind]);
}
