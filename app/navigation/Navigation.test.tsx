import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/harness/renderApp';

it('opens on Today for a returning user', async () => {
  await renderApp();
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});
