import { render, screen } from '@testing-library/react-native';

import { PressedNoteStaff } from './PressedNoteStaff';

it.each([
  [[21], 'A0 on the staff'],
  [[58], 'B♭3 on the staff'],
  [[66], 'F♯4 on the staff'],
  [[108], 'C8 on the staff'],
  [[5], 'Empty staff'],
  [[], 'Empty staff'],
  [[48, 50, 60, 62, 64, 65], 'D3, C4, D4, E4, F4 on the staff'],
])('draws pitches %j as "%s"', (pitches, expectedLabel) => {
  render(<PressedNoteStaff presses={pitches.map((pitch) => ({ pitch }))} />);
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});
