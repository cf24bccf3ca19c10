import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/harness/renderComponent';

import { AppText } from './AppText';
import { Button } from './Button';
import { ScreenHeader } from './ScreenHeader';

it.each([
  ['title', 44],
  ['heading', 36],
  ['body', 26],
])('doubles %s text to %d pt', (variant, fontSize) => {
  renderComponent(<AppText variant={variant}>Minuet</AppText>, { fontScale: 2 });
  expect(screen.getByText('Minuet')).toHaveStyle({ fontSize });
});

it.each([
  ['tablet', 28],
  ['phone', 21],
  ['smallPhone', 18.2],
])('at a text scale of 2, sets a header button on a %s at %d pt', (deviceName, fontSize) => {
  const header = (
    <ScreenHeader title="Library">
      <Button label="Import" onPress={jest.fn()} />
    </ScreenHeader>
  );
  renderComponent(header, { deviceName, fontScale: 2 });
  expect(screen.getByText('Import')).toHaveStyle({ fontSize });
});
