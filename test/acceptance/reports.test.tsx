import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '@/test/harness/renderApp';

async function forceStorageError(app) {
  app.stores.values.set('v1:pieceSummary:minuet-in-g', '{');
  await app.navigateTo('PieceDetail', { pieceId: 'minuet-in-g' });
  await screen.findByText('Not graded yet');
  await advanceTime();
}

it('acceptance check 11: with reports off, an error sends no event to the monitoring stand-in', async () => {
  const app = await renderApp();
  await app.navigateTo('Settings');
  await pressControl('Anonymous reports', 'switch');

  await forceStorageError(app);
  await app.relaunchApp();

  expect(app.downstreamSink.events).toEqual([]);
});

it('sends the same error to the monitoring stand-in when reports are on', async () => {
  const app = await renderApp();

  await forceStorageError(app);

  expect(app.downstreamSink.events).toEqual([{ area: 'storage', code: 'corrupt_record' }]);
});
