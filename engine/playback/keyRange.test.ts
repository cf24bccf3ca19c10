import { compileNotation } from '@/engine/notation/compileNotation';
import { getWholeRange } from '@/engine/score/barRange';

import { findRangeSuggestion } from './keyRange';
import { DEFAULT_TOOLS } from './tools';

const TEN_WHITE_KEYS_WIDTH = 340;

function findSuggestion(notation, lockedTools = []) {
  const score = compileNotation(notation);
  return findRangeSuggestion({
    bars: score.bars,
    passage: getWholeRange(score),
    barIndex: 0,
    tools: DEFAULT_TOOLS,
    lockedTools,
    keyboardWidth: TEN_WHITE_KEYS_WIDTH,
  });
}

describe('findRangeSuggestion', () => {
  it('suggests nothing for a range that fits', () => {
    expect(findSuggestion('R: C4/2 E5 |')).toBeUndefined();
  });

  it('suggests the right hand when each hand fits alone', () => {
    expect(findSuggestion('R: C5/1 |\nL: C2/1 |')).toEqual({ kind: 'hand', hand: 'R' });
  });

  it('suggests a loop when the next bars fit', () => {
    expect(findSuggestion('R: C4/1 | D | E | F | C7 |')).toEqual({
      kind: 'loop',
      loop: { firstBarIndex: 0, lastBarIndex: 3 },
    });
  });

  it('suggests a keyboard when the tools that would help are locked', () => {
    expect(findSuggestion('R: C5/1 |\nL: C2/1 |', ['hands'])).toEqual({ kind: 'keyboard' });
  });
});
