import { render, screen } from '@testing-library/react-native';

import { PressedNoteStaff } from './PressedNoteStaff';

it.each([
  [21, 'A0 on the staff'],
  [58, 'B♭3 on the staff'],
  [66, 'F♯4 on the staff'],
  [108, 'C8 on the staff'],
  [5, 'Empty staff'],
  [undefined, 'Empty staff'],
])('draws pitch %s as "%s"', (pitch, label) => {
  render(<PressedNoteStaff pitch={pitch} />);
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});
