import { screen } from '@testing-library/react-native';

import { advanceTime, advanceUntil, pressControl, renderApp } from '@/test/harness/renderApp';

const PIECE_TIMEOUT_MS = 60_000;

async function openPiece(level, options) {
  const app = await renderApp(options);
  await app.navigateTo('Tabs', { screen: 'Practice' });
  await pressControl(/^Sight reading/);
  await pressControl(new RegExp(`^Level ${level},`));
  await pressControl('New piece');
  return app;
}

const waitForReport = () => advanceUntil(() => screen.queryByText('Try again'));

it(
  'a perfect reading scores 100',
  async () => {
    await openPiece(3, { hasKeyboard: true, playingStyle: 'perfect' });
    await waitForReport();

    expect(screen.getByLabelText('Score 100 out of 100')).toBeOnTheScreen();
  },
  PIECE_TIMEOUT_MS,
);

it(
  '"New piece" previews a new piece after a learner\'s reading',
  async () => {
    const app = await openPiece(1, { hasKeyboard: true, playingStyle: 'learner' });
    await waitForReport();
    app.pianist.setStyle('silent');
    await pressControl('New piece');

    expect(screen.getByText('Look it through')).toBeOnTheScreen();
  },
  PIECE_TIMEOUT_MS,
);

it('the Player replaces the preview after 20 seconds', async () => {
  await openPiece(1);
  await advanceTime(20_000);

  expect(screen.getByRole('heading', { name: /^Four bars in C major/ })).toBeOnTheScreen();
});

it('the level is remembered after a relaunch', async () => {
  const app = await openPiece(4);
  await (await app.relaunchApp()).navigateTo('SightReading');

  expect(await screen.findByText('Level 4: On the move')).toBeOnTheScreen();
});
