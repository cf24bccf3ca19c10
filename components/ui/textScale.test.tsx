import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PREVIEW_DEVICES } from '@/dev/panel/previewDevices';

import { AppText } from './AppText';
import { Button } from './Button';
import { ScreenHeader } from './ScreenHeader';
import { FontScaleContext } from './useLayout';

function renderAtDoubleSize(element, deviceName = 'smallPhone') {
  const { width, height, insets } = PREVIEW_DEVICES[deviceName];
  render(
    <SafeAreaProvider initialMetrics={{ frame: { x: 0, y: 0, width, height }, insets }}>
      <FontScaleContext value={2}>{element}</FontScaleContext>
    </SafeAreaProvider>,
  );
}

it.each([
  ['title', 44],
  ['heading', 36],
  ['body', 26],
])('doubles %s text to %d pt', (variant, fontSize) => {
  renderAtDoubleSize(<AppText variant={variant}>Minuet</AppText>);
  expect(screen.getByText('Minuet')).toHaveStyle({ fontSize });
});

it.each([
  ['tablet', 28],
  ['phone', 21],
  ['smallPhone', 18.2],
])('sets a header button on a %s at %d pt', (deviceName, fontSize) => {
  const header = (
    <ScreenHeader title="Library">
      <Button label="Import" onPress={jest.fn()} />
    </ScreenHeader>
  );
  renderAtDoubleSize(header, deviceName);
  expect(screen.getByText('Import')).toHaveStyle({ fontSize });
});
