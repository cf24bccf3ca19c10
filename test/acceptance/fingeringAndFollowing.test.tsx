import { screen, within } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '@/test/harness/renderApp';
import { tapKeys } from '@/test/harness/screenKeys';

const FIRST_BAR = [[48, 64], [64], [65], [67]];
const SECOND_BAR = [[55, 67], [65], [64], [62]];
const THIRD_BAR = [[52, 60], [60], [62], [64]];

async function openFollowMe() {
  const app = await renderApp();
  await app.navigateTo('Player', { pieceId: 'ode-to-joy', mode: 'play' });
  await screen.findByRole('button', { name: 'Stop' });
  await pressControl(/^Wait or follow/);
  await pressControl(/^Follow me/, 'radio');
}

async function playChords(chords) {
  for (const pitches of chords) {
    tapKeys(...pitches);
    await advanceTime(600);
  }
}

it('shows a suggested finger on the key of a note that has no written finger', async () => {
  await openFollowMe();
  await playChords(FIRST_BAR.slice(0, 2));
  const key = within(screen.getByLabelText('Piano keys')).getByLabelText('F4');
  expect(key.props.accessibilityHint).toContain('Right finger 4');
});

it('goes back with a player who restarts from the first bar', async () => {
  await openFollowMe();
  await playChords([...FIRST_BAR, ...SECOND_BAR, ...THIRD_BAR.slice(0, 3)]);
  expect(screen.getByText('Bar 3 of 16')).toBeOnTheScreen();

  await advanceTime(2000);
  await playChords([...FIRST_BAR, ...SECOND_BAR.slice(0, 1)]);
  expect(screen.getByText('Bar 2 of 16')).toBeOnTheScreen();
});
