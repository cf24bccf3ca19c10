import { createMemoryStores } from '@/test/fakes/stores';
import { renderApp } from '@/test/harness/renderApp';

it('is ready once its first screen is shown', async () => {
  const onReady = jest.fn();
  await renderApp({ onReady });
  expect(onReady).toHaveBeenCalledTimes(1);
});

it('is ready when the settings cannot be read, so that the error is visible', async () => {
  const onReady = jest.fn();
  const stores = createMemoryStores();
  stores.faults.failReads();
  await renderApp({ onReady, stores });
  expect(onReady).toHaveBeenCalledTimes(1);
});
