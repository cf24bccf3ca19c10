import { renderHook } from '@testing-library/react-native';

import { compileNotation } from '@/engine/notation/compileNotation';

import { useTargetBarIndex } from './useTargetBarIndex';

it('returns to the focused bar when the cursor is removed', () => {
  const viewProps = { score: compileNotation('R: C4/1 | D | E | F |'), focusBarIndex: 3 };
  const { result, rerender } = renderHook((position) => useTargetBarIndex(viewProps, position));
  rerender({ barIndex: 1 });
  rerender(undefined);
  expect(result.current).toBe(3);
});
