import { render, screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';

import { compileNotation } from '@/engine/notation/compileNotation';
import { createScaleScore } from '@/test/harness/scoreViews';

import { ScorePreview } from './ScorePreview';

const listBarFrames = () =>
  screen.getAllByLabelText(/^Bar \d/, { includeHiddenElements: true }).map((bar) => bar.props.style[1]);

it('fills the width with the bars that fit', () => {
  render(<ScorePreview score={createScaleScore(20)} />);
  const { left, width } = listBarFrames().at(-1);
  expect(left + width).toBeCloseTo(844, -1);
});

it('keeps a flash card narrow', () => {
  render(<ScorePreview score={compileNotation('R: E5/1 |')} isMeterHidden maxStaffSpace={18} />);
  expect(listBarFrames()[0].width).toBeLessThan(300);
});

it('shrinks notes far from the staff to fit the height', () => {
  render(<ScorePreview score={compileNotation('R: C8/1 |\nL: A0/1 |')} maxStaffSpace={18} />);
  const heights = screen.UNSAFE_getAllByType(Svg).map((svg) => svg.props.height);
  expect(Math.max(...heights)).toBeLessThan(240);
});

it('is one image to a screen reader', () => {
  render(<ScorePreview score={createScaleScore(4)} accessibilityLabel="Opening bars" />);
  expect(screen.getByRole('img')).toHaveAccessibleName('Opening bars');
});
