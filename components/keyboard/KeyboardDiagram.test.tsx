import { render, screen } from '@testing-library/react-native';

import { KeyboardDiagram } from './KeyboardDiagram';

it('shows a finger number as well as the name of its key', () => {
  render(
    <KeyboardDiagram
      range={{ lowestPitch: 60, highestPitch: 67 }}
      keyStates={new Map([[64, { fingering: { finger: 3, hand: 'R' } }]])}
      accessibilityLabel="Third finger on E"
    />,
  );
  expect(screen.getByRole('img', { name: 'Third finger on E' })).toHaveTextContent('C4DEFG3');
});
