import { render, screen } from '@testing-library/react-native';

import { engravePreview } from '@/engine/engraving/wrappedLayout';
import { createScaleScore } from '@/test/harness/scoreViews';

import { PositionedBars } from './PositionedBars';
import { positionSystem } from './positionSystem';

it('reports a fallback bar once, however often it is rendered', () => {
  const score = createScaleScore(2);
  const system = engravePreview(score, 800, { staffSpace: 9 });
  const [plainBar, secondBar] = positionSystem(system, { left: 0, top: 0, width: 800, height: 220 }, 'row');
  const fallbackBar = { ...secondBar, bar: { ...secondBar.bar, isFallback: true } };
  const onFallbackBar = jest.fn();
  render(
    <PositionedBars score={score} positionedBars={[plainBar, fallbackBar]} onFallbackBar={onFallbackBar} />,
  );
  screen.rerender(
    <PositionedBars score={score} positionedBars={[fallbackBar]} onFallbackBar={onFallbackBar} />,
  );
  expect(onFallbackBar.mock.calls).toEqual([[1]]);
});
